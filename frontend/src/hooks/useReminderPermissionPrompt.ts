import { useEffect } from 'react';
import { askReminderPermissionOnce } from '../services/reminders/settings';
import { useView } from './data/useView';

/** For a parent's screens only, so that a child is never the one who answers the system. */
export function useReminderPermissionPrompt(): void {
  const hasReminders = useView(
    ({ tasks, notes }) =>
      tasks.some(({ active, reminderTime }) => active && reminderTime !== null) ||
      notes.some(({ remind }) => remind),
  );
  useEffect(() => {
    if (hasReminders) void askReminderPermissionOnce();
  }, [hasReminders]);
}
