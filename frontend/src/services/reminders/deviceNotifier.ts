import { EVERY_DAY } from '@aile-panosu/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translate } from '../../locales/i18n';
import type { Notifier } from './notifier';

const CHANNEL_ID = 'reminders';
/** The system repeats a request on one weekday only, so a reminder takes one for each. */
const WEEKDAY_MARK = '#';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const deviceNotifier: Notifier = {
  async schedule(id, when, repeatWeekdays, text) {
    const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
    const content = { title: translate('reminders.title'), body: text, sound: true };
    await openChannel();
    if (repeatWeekdays.length === 0) {
      const trigger = { type: DATE, channelId: CHANNEL_ID, date: when } as const;
      await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
    }
    for (const weekday of repeatWeekdays) {
      await Notifications.scheduleNotificationAsync({
        identifier: id + WEEKDAY_MARK + weekday,
        content,
        trigger: {
          type: WEEKLY,
          channelId: CHANNEL_ID,
          // The system counts Sunday as 1.
          weekday: (weekday % 7) + 1,
          hour: when.getHours(),
          minute: when.getMinutes(),
        },
      });
    }
  },

  async cancel(id) {
    const identifiers = [id, ...EVERY_DAY.map((weekday) => id + WEEKDAY_MARK + weekday)];
    await Promise.all(
      identifiers.map((one) => Notifications.cancelScheduledNotificationAsync(one)),
    );
  },

  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // `status` is no guide: Android 13 says "denied" before it has ever asked.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async askPermission() {
    // Android 13 asks only once the app has a channel.
    await openChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async scheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return new Map(
      requests.map(({ identifier, content }) => [
        identifier.split(WEEKDAY_MARK)[0] ?? identifier,
        content.body ?? '',
      ]),
    );
  },

  dismissFired: () => Notifications.dismissAllNotificationsAsync(),
};
