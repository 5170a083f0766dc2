import { isToDo, type Day, type FamilyView, type Task } from '@aile-panosu/core';

const isOf = (reminderId: string, row: { id: string }): boolean => reminderId.startsWith(row.id);

/** In child mode, only that child's own tasks come up. */
export function isForViewer(reminderId: string, childId: string | null, tasks: Task[]): boolean {
  return (
    childId === null || tasks.some((task) => task.childId === childId && isOf(reminderId, task))
  );
}

export function isStillToDo(reminderId: string, view: FamilyView, today: Day): boolean {
  const entries = view.entriesByDay[today] ?? [];
  return (
    entries.some(({ task, instance }) => isOf(reminderId, task) && isToDo(instance)) ||
    view.notes.some((note) => isOf(reminderId, note) && note.remind)
  );
}
