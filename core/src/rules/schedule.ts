import { v5 as uuidV5 } from 'uuid';
import type { Day, Task, TaskInstance } from '../model/entities';
import { weekdayOf } from './days';

export const EVERY_DAY: readonly number[] = [1, 2, 3, 4, 5, 6, 7];
export const SCHOOL_WEEK: readonly number[] = [1, 2, 3, 4, 5];
export const WEEKEND: readonly number[] = [6, 7];

/** Derived, so that an offline phone and the server give one instance the same name. */
export function instanceIdOf(taskId: string, date: Day): string {
  return uuidV5(date, taskId);
}

export function isScheduledOn(
  task: Pick<Task, 'active' | 'deletedAt' | 'weekdays'>,
  date: Day,
): boolean {
  return task.active && task.deletedAt === null && task.weekdays.includes(weekdayOf(date));
}

/** Neither done nor claimed. */
export function isOpen({ status }: Pick<TaskInstance, 'status'>): boolean {
  return status === 'pending' || status === 'missed';
}

/** The status of an instance that nobody has marked. */
export function openStatusOn(date: Day, today: Day): 'pending' | 'missed' {
  return date < today ? 'missed' : 'pending';
}

export function openInstance(
  task: Pick<Task, 'id' | 'childId' | 'points' | 'area'>,
  date: Day,
  today: Day,
): TaskInstance {
  return {
    id: instanceIdOf(task.id, date),
    taskId: task.id,
    childId: task.childId,
    date,
    status: openStatusOn(date, today),
    points: task.points,
    area: task.area,
    excused: false,
    pointsAwarded: 0,
    doneBy: null,
    doneAt: null,
    markedAt: null,
    claimedAt: null,
    returnedAt: null,
  };
}
