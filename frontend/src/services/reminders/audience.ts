import type { Task } from '@aile-panosu/core';

/** In child mode, only that child's own tasks come up. Reminders' ids start with that of their row. */
export function isForViewer(reminderId: string, childId: string | null, tasks: Task[]): boolean {
  return (
    childId === null ||
    tasks.some((task) => task.childId === childId && reminderId.startsWith(task.id))
  );
}
