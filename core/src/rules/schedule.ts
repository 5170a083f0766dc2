import { v5 as uuidV5 } from 'uuid';
import type { Day, Task, TaskInstance } from '../model/entities';
import { shiftDay, weekdayOf } from './days';

export const EVERY_DAY: readonly number[] = [1, 2, 3, 4, 5, 6, 7];
export const SCHOOL_WEEK: readonly number[] = [1, 2, 3, 4, 5];
export const WEEKEND: readonly number[] = [6, 7];

/** Derived, so that an offline phone and the server give one instance the same name. */
export function instanceIdOf(taskId: string, date: Day): string {
  return uuidV5(date, taskId);
}

/** Of an Aferin that stands in for a refused tick, so that two phones give it once. */
export function bonusIdOf({ id }: TaskInstance): string {
  return uuidV5('bonus', id);
}

/** Switched off, or paused until that date or later. */
export function isPausedOn(
  task: Pick<Task, 'active' | 'pausedUntil' | 'onceFrom'>,
  date: Day,
): boolean {
  return !task.active || (!task.onceFrom && date <= (task.pausedUntil ?? ''));
}

/** Whether the task has an instance of this date. */
export function isScheduledOn(task: Task, date: Day): boolean {
  if (isPausedOn(task, date) || task.deletedAt !== null) return false;
  if (task.onceFrom) return task.onceFrom === date && !task.onceDone;
  return task.weekdays.includes(weekdayOf(date));
}

/** The first day from `from` on that is one of the weekdays. */
export function firstDayAmong(weekdays: readonly number[], from: Day): Day {
  const week = EVERY_DAY.map((_, offset) => shiftDay(from, offset));
  return week.find((day) => weekdays.includes(weekdayOf(day))) ?? from;
}

/** About how many days of all these tasks earn the points. Null where none of them repeats. */
export function daysToEarn(points: number, tasks: readonly Task[]): number | null {
  const perWeek = tasks
    .filter(({ active }) => active)
    .reduce((sum, task) => sum + task.points * task.weekdays.length, 0);
  return perWeek > 0 ? Math.max(1, Math.round((points * EVERY_DAY.length) / perWeek)) : null;
}

/** Neither done nor claimed. */
export function isOpen({ status }: Pick<TaskInstance, 'status'>): boolean {
  return status === 'pending' || status === 'missed';
}

/** Open, and not set aside. */
export function isToDo(instance: TaskInstance): boolean {
  return isOpen(instance) && !instance.skipped;
}

/** The status of an instance that nobody has marked. */
export function openStatusOf(
  { date, once }: Pick<TaskInstance, 'date' | 'once'>,
  today: Day,
): 'pending' | 'missed' {
  return date < today && !once ? 'missed' : 'pending';
}

export function openInstance(
  task: Pick<Task, 'id' | 'childId' | 'points' | 'area' | 'onceFrom'>,
  date: Day,
  today: Day,
): TaskInstance {
  const once = task.onceFrom === date;
  return {
    id: instanceIdOf(task.id, date),
    taskId: task.id,
    childId: task.childId,
    date,
    status: openStatusOf({ date, once }, today),
    points: task.points,
    area: task.area,
    excused: false,
    skipped: false,
    once,
    extra: false,
    pointsAwarded: 0,
    doneBy: null,
    doneAt: null,
    markedAt: null,
    claimedAt: null,
    returnedAt: null,
    taps: null,
  };
}
