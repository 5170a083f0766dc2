import type { ReminderPermission } from '../../store/reminderStore';

/** Reminders on the device itself. No push service takes part. */
export interface Notifier {
  /** How many reminders can wait at once. One for every day counts once. */
  capacity: number;
  /** False where the app shows them itself, and the permission only adds a notification. */
  needsPermission: boolean;
  /**
   * Fires once at `when`, or, with weekdays (1 is Monday), at that time of day on each of them.
   * Replaces a reminder that has the same id.
   */
  schedule(id: string, when: Date, repeatWeekdays: readonly number[], text: string): Promise<void>;
  cancel(id: string): Promise<void>;
  permission(): Promise<ReminderPermission>;
  /** Shows the system's question, where the system still allows that. */
  askPermission(): Promise<void>;
  /** Opens the system's switch for punctual alarms, where it has one. Resolves on the return. */
  askExactTiming?: () => Promise<unknown>;
  /** The text of each waiting reminder by its id, those of earlier runs too. */
  scheduled(): Promise<Map<string, string>>;
  /** Takes the reminders that have fired off the notification list. */
  dismissFired(): Promise<void>;
}
