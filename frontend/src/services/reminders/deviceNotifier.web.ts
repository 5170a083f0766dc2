import { addDays } from 'date-fns/addDays';
import { translate } from '../../locales/i18n';
import { useChildModeStore } from '../../store/childModeStore';
import { useClockStore } from '../../store/clockStore';
import {
  removeDueReminders,
  useDueReminderStore,
  type DueReminder,
} from '../../store/dueReminderStore';
import { readFamilyView, useViewStore } from '../../store/viewStore';
import { isForViewer, isStillToDo } from './relevance';
import type { Notifier } from './notifier';

const CHECK_MS = 3000;
/** A reminder that is older than this is of no more use, as when the device slept through it. */
const USEFUL_MS = 30 * 60_000;

/** Safari has none outside an installed app. */
const hasNotifications = 'Notification' in window && 'serviceWorker' in navigator;

const waiting = new Map<string, { when: Date; weekdays: readonly number[]; text: string }>();

/** By its tag, the notifications of several tabs are one. */
const tagOf = ({ id, dueAt }: DueReminder): string => `${id}@${dueAt}`;

async function closeNotifications(tag?: string): Promise<void> {
  if (!hasNotifications) return;
  const shown = await (await navigator.serviceWorker.ready).getNotifications({ tag });
  for (const notification of shown) notification.close();
}

async function show(reminder: DueReminder): Promise<void> {
  const { id, text } = reminder;
  useDueReminderStore.setState(({ due }) => ({ due: [...due, reminder] }));
  if (!hasNotifications || Notification.permission !== 'granted') return;
  if (!isForViewer(id, useChildModeStore.getState().childId, readFamilyView().tasks)) return;
  const details = { body: text, tag: tagOf(reminder), icon: '/icon-192.png', lang: 'tr' };
  await (
    await navigator.serviceWorker.ready
  ).showNotification(translate('reminders.title'), details);
}

function showDueReminders(): void {
  const now = Date.now();
  removeDueReminders(({ dueAt }) => now - dueAt > USEFUL_MS);
  for (const [id, reminder] of waiting) {
    const { weekdays, text } = reminder;
    while (waiting.has(id) && reminder.when.getTime() <= now) {
      const dueAt = reminder.when.getTime();
      const isItsDay = weekdays.length === 0 || weekdays.includes(reminder.when.getDay() || 7);
      if (isItsDay && now - dueAt <= USEFUL_MS) show({ id, text, dueAt }).catch(console.warn);
      if (weekdays.length === 0) waiting.delete(id);
      reminder.when = addDays(reminder.when, 1);
    }
  }
}

// A long timer would fall behind while the device sleeps.
setInterval(showDueReminders, CHECK_MS);

useViewStore.subscribe(({ view }) =>
  removeDueReminders(({ id }) => !isStillToDo(id, view, useClockStore.getState().today)),
);

useDueReminderStore.subscribe(({ due }, before) => {
  for (const gone of before.due.filter((it) => !due.includes(it)))
    void closeNotifications(tagOf(gone));
});

/** Reminds while the page is open. Only a push service could wake a closed one, and the app uses none. */
export const deviceNotifier: Notifier = {
  capacity: Infinity,
  needsPermission: false,

  schedule: (id, when, weekdays, text) =>
    Promise.resolve(void waiting.set(id, { when, weekdays, text })),

  cancel: (id) => Promise.resolve(void waiting.delete(id)),

  permission() {
    const permission = hasNotifications ? Notification.permission : 'unsupported';
    return Promise.resolve(permission === 'default' ? 'undetermined' : permission);
  },

  async askPermission() {
    await Notification.requestPermission();
  },

  scheduled() {
    // A new plan has only what is still to come, and would cancel what has just come due.
    showDueReminders();
    return Promise.resolve(new Map([...waiting].map(([id, { text }]) => [id, text])));
  },

  dismissFired() {
    removeDueReminders(() => true);
    return closeNotifications();
  },
};
