import { create } from 'zustand';

export interface DueReminder {
  id: string;
  text: string;
  dueAt: number;
}

/** In a browser, the reminders that have come up and not been put away. */
export const useDueReminderStore = create<{ due: DueReminder[] }>(() => ({ due: [] }));

export function removeDueReminders(isOver: (reminder: DueReminder) => boolean): void {
  const { due } = useDueReminderStore.getState();
  if (due.some(isOver)) useDueReminderStore.setState({ due: due.filter((it) => !isOver(it)) });
}
