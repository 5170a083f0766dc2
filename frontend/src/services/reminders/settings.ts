import { readRecord, writeRecord } from '../../storage/records';
import { useReminderStore } from '../../store/reminderStore';
import { deviceNotifier } from './deviceNotifier';
import { reconcileReminders, resetReminders } from './reconcile';

const IS_ON_KEY = 'aile.remindersOn';
const WAS_ASKED_KEY = 'aile.remindersAsked';

export async function loadReminderSettings(): Promise<void> {
  useReminderStore.setState({ isOn: (await readRecord<boolean>(IS_ON_KEY)) ?? true });
}

/** Switches reminders for this phone only. */
export async function setRemindersOn(isOn: boolean): Promise<void> {
  useReminderStore.setState({ isOn });
  if (!isOn) void deviceNotifier.dismissFired();
  await Promise.all([writeRecord(IS_ON_KEY, isOn), reconcileReminders()]);
}

/** Safe to call whenever a reminder is set: it asks only while the system allows that. */
export async function askReminderPermission(): Promise<void> {
  if ((await deviceNotifier.permission()) === 'undetermined') {
    await Promise.all([writeRecord(WAS_ASKED_KEY, true), deviceNotifier.askPermission()]);
  }
  await reconcileReminders();
}

/** For reminders that were set on another device, which would otherwise never fire on this one. */
export async function askReminderPermissionOnce(): Promise<void> {
  if (!deviceNotifier.needsPermission) return;
  const wasAsked = await readRecord<boolean>(WAS_ASKED_KEY);
  if (useReminderStore.getState().isOn && !wasAsked) await askReminderPermission();
}

export const canAskExactTiming = deviceNotifier.askExactTiming !== undefined;

export async function askExactTiming(): Promise<void> {
  await deviceNotifier.askExactTiming?.();
  await resetReminders();
}
