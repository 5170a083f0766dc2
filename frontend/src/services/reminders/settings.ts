import { readRecord, writeRecord } from '../../storage/records';
import { useReminderStore } from '../../store/reminderStore';
import { deviceNotifier } from './deviceNotifier';
import { reconcileReminders } from './reconcile';

const IS_ON_KEY = 'aile.remindersOn';

export async function loadReminderSettings(): Promise<void> {
  useReminderStore.setState({ isOn: (await readRecord<boolean>(IS_ON_KEY)) ?? true });
}

/** Switches reminders for this phone only. */
export async function setRemindersOn(isOn: boolean): Promise<void> {
  useReminderStore.setState({ isOn });
  await Promise.all([writeRecord(IS_ON_KEY, isOn), reconcileReminders()]);
}

/** Safe to call whenever a reminder is set: it asks only while the system allows that. */
export async function askReminderPermission(): Promise<void> {
  if ((await deviceNotifier.permission()) === 'undetermined') await deviceNotifier.askPermission();
  await reconcileReminders();
}
