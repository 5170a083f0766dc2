import { isToDo, type Day, type FamilyView, type Task } from '@aile-panosu/core';
import { ALL_CHILDREN } from '../../store/childModeStore';

const isOf = (reminderId: string, row: { id: string }): boolean => reminderId.startsWith(row.id);

/** In child mode, only the tasks of whoever was handed the phone come up. */
export function isForViewer(reminderId: string, childId: string | null, tasks: Task[]): boolean {
  const isOwn = (task: Task): boolean => childId === ALL_CHILDREN || task.childId === childId;
  return childId === null || tasks.some((task) => isOwn(task) && isOf(reminderId, task));
}

export function isStillToDo(reminderId: string, view: FamilyView, today: Day): boolean {
  const entries = view.entriesByDay[today] ?? [];
  return (
    entries.some(({ task, instance }) => isOf(reminderId, task) && isToDo(instance)) ||
    view.notes.some((note) => isOf(reminderId, note) && note.remind)
  );
}
