import { EVERY_DAY } from '@aile-panosu/core';
import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translate } from '../../locales/i18n';
import { useChildModeStore } from '../../store/childModeStore';
import { readFamilyView } from '../../store/viewStore';
import { isForViewer } from './relevance';
import type { Notifier } from './notifier';

const CHANNEL_ID = 'reminders';
/** The system repeats a request daily or on one weekday, so other reminders take one for each day. */
const WEEKDAY_MARK = '#';
/** Android refuses an app's 501st alarm. */
const CAPACITY = Platform.OS === 'ios' ? 64 : 400;
/** From this version, 14, the right to exact alarms is off until the parent turns it on. */
const ANDROID_WITH_ALARM_SWITCH = 34;

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification({ request }) {
    const { childId } = useChildModeStore.getState();
    const showsNow = isForViewer(request.identifier, childId, readFamilyView().tasks);
    // The others wait in the list for the parent. On Android it is silence that keeps a banner away.
    return Promise.resolve({
      shouldShowBanner: showsNow,
      shouldPlaySound: showsNow,
      shouldShowList: true,
      shouldSetBadge: false,
    });
  },
});

async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  // Without our channel, the library uses one of its own.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  }).catch(() => {});
}

type Trigger = Notifications.SchedulableNotificationTriggerInput;

function triggersOf(id: string, when: Date, weekdays: readonly number[]): [string, Trigger][] {
  const { DAILY, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const time = { hour: when.getHours(), minute: when.getMinutes() };
  if (weekdays.length === 0) return [[id, { type: DATE, date: when }]];
  if (weekdays.length === EVERY_DAY.length) return [[id, { type: DAILY, ...time }]];
  // The system counts Sunday as 1.
  return weekdays.map((day) => [
    id + WEEKDAY_MARK + day,
    { type: WEEKLY, weekday: (day % 7) + 1, ...time },
  ]);
}

const openAlarmSwitch = (): Promise<unknown> =>
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });

export const deviceNotifier: Notifier = {
  capacity: CAPACITY,
  needsPermission: true,
  askExactTiming:
    Platform.OS === 'android' && Platform.Version >= ANDROID_WITH_ALARM_SWITCH
      ? openAlarmSwitch
      : undefined,

  async schedule(id, when, repeatWeekdays, text) {
    const content = { title: translate('reminders.title'), body: text, sound: true };
    await openChannel();
    for (const [identifier, trigger] of triggersOf(id, when, repeatWeekdays)) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content,
        trigger: { ...trigger, channelId: CHANNEL_ID },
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
