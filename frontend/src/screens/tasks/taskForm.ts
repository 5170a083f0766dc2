import {
  EVERY_DAY,
  parseWholeNumber,
  type Slot,
  type Task,
  type TaskDraft,
} from '@aile-panosu/core';
import type { TaskTemplate } from '../../content/library';

export interface TaskValues {
  childIds: string[];
  title: string;
  icon: string;
  area: Task['area'];
  points: string;
  slot: Task['slot'];
  weekdays: number[];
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

export function valuesOfTask({
  childId,
  title,
  icon,
  area,
  points,
  slot,
  weekdays,
  reminderTime,
  active,
}: Task): TaskValues {
  const reminder = { reminds: reminderTime !== null, reminderTime: reminderTime ?? '' };
  return {
    childIds: [childId],
    title,
    icon,
    area,
    points: String(points),
    slot,
    weekdays,
    active,
    ...reminder,
  };
}

export function valuesOfNewTask(
  childIds: string[],
  presentSlot: Slot,
  template?: TaskTemplate,
): TaskValues {
  return {
    childIds,
    title: template?.titleTr ?? '',
    icon: template?.icon ?? '',
    area: template?.area ?? 'responsibility',
    points: String(template?.defaultPoints ?? 5),
    slot: template?.defaultSlot ?? presentSlot,
    weekdays: [...EVERY_DAY],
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
  ...rest
}: TaskValues): TaskDraft[] {
  return childIds.map((childId) => ({
    ...rest,
    childId,
    points: parseWholeNumber(points),
    reminderTime: reminds ? reminderTime : null,
  }));
}

/** For a value that a shortcut sets. */
export const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };
