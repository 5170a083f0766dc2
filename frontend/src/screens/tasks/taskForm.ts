import {
  EVERY_DAY,
  firstDayAmong,
  isPausedOn,
  parseWholeNumber,
  type Day,
  type Edit,
  type Slot,
  type Task,
  type TaskDraft,
} from '@aile-panosu/core';
import { asEdit } from '../../api/edit';
import type { TaskTemplate } from '../../content/library';
import { suggestPicture } from '../../content/pictureSuggestions';

export interface TaskValues {
  childIds: string[];
  title: string;
  icon: string;
  area: Task['area'];
  points: string;
  slot: Task['slot'];
  weekdays: number[];
  isOnce: boolean;
  onceFrom: string;
  reminds: boolean;
  reminderTime: string;
  active: boolean;
}

export const USUAL_REMINDER_TIMES: Record<Task['slot'], string> = {
  morning: '07:30',
  noon: '13:00',
  evening: '18:30',
  night: '20:30',
  unknown: '18:30',
};

export function valuesOfTask(task: Task, today: Day): TaskValues {
  const { childId, title, icon, area, points, slot, weekdays, onceFrom, reminderTime } = task;
  return {
    childIds: [childId],
    title,
    icon,
    area,
    points: String(points),
    slot,
    weekdays,
    isOnce: onceFrom !== null,
    onceFrom: onceFrom ?? today,
    reminds: reminderTime !== null,
    reminderTime: reminderTime ?? '',
    active: !isPausedOn(task, today),
  };
}

export function valuesOfNewTask(
  childIds: string[],
  { today, presentSlot }: { today: Day; presentSlot: Slot },
  { template, title = '' }: { template?: TaskTemplate; title?: string },
): TaskValues {
  const weekdays = template?.defaultWeekdays ?? EVERY_DAY;
  return {
    childIds,
    title: template?.titleTr ?? title,
    icon: template?.icon ?? suggestPicture(title) ?? '',
    area: template?.area ?? 'responsibility',
    points: String(template?.defaultPoints ?? 5),
    slot: template?.defaultSlot ?? presentSlot,
    weekdays: [...weekdays],
    isOnce: template?.once ?? false,
    onceFrom: template?.once ? firstDayAmong(weekdays, today) : today,
    reminds: false,
    reminderTime: '',
    active: true,
  };
}

/** One independent task for each chosen child. */
export function draftsOf({
  childIds,
  points,
  reminds,
  reminderTime,
  isOnce,
  ...rest
}: TaskValues): TaskDraft[] {
  return childIds.map((childId) => ({
    ...rest,
    childId,
    points: parseWholeNumber(points),
    reminderTime: reminds ? reminderTime : null,
    ...(isOnce ? { weekdays: [] } : { onceFrom: null }),
    // Switching a task on also ends a pause.
    pausedUntil: rest.active ? null : undefined,
  }));
}

/** The weekdays and a one-off's date go together, or two parents could leave a task with both. */
export function editOf(draft: TaskDraft, shown: TaskValues): Edit<TaskDraft> {
  const { edited = [] } = asEdit(draft, draftsOf(shown)[0]);
  const days = ['weekdays', 'onceFrom'];
  const movesDays = days.some((field) => edited.includes(field));
  return { ...draft, edited: movesDays ? [...new Set([...edited, ...days])] : edited };
}

/** For a value that a shortcut sets. */
export const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };
