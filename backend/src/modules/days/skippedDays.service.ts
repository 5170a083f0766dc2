import {
  daysBetween,
  isScheduledOn,
  isWithin,
  LIMITS,
  openInstance,
  shiftDay,
  type Mark,
  type Task,
} from '@aile-panosu/core';
import type { InstanceRecord } from '../../database/tables';
import { recordProgress } from '../progress/progress.service';
import type { FamilyChange } from '../rows/familyChange';
import { insertRows, listRows } from '../rows/rows.repository';
import { requireRow } from '../rows/rows.service';
import { listInstances } from './days.repository';
import { calendarDayOf, familyDayOf } from './zones';

/**
 * Fills in a day that settling passed over, or that a slow server has yet to reach, for a mark made
 * while an offline phone showed it.
 * Returns the marked task's instance, or nothing where no phone can have shown one.
 */
export async function fillSkippedDay(
  change: FamilyChange,
  marked: Task,
  { date, at }: Mark,
): Promise<InstanceRecord | undefined> {
  const { family } = change;
  const { childId } = marked;
  const existed = ({ createdAt, deletedAt }: Task): boolean =>
    familyDayOf(createdAt, family) < date && (deletedAt === null || at <= deletedAt);
  const daysLate = daysBetween(date, calendarDayOf(at, family));
  const wasShown =
    existed(marked) &&
    (marked.onceFrom ?? date) === date &&
    daysLate >= 0 &&
    daysLate < LIMITS.settledDays;
  const { skippedFrom: from, skippedTo: to } = family;
  const wasSkipped = from !== null && to !== null && isWithin(date, { from, to });
  if (!wasShown || !(wasSkipped || date === shiftDay(family.today, 1))) return undefined;

  // Alone on its day, one tick would count as a whole day in the streak.
  const isBlank = (await listInstances(change.db, childId, { from: date, to: date })).every(
    ({ once }) => once,
  );
  const others = (isBlank ? await listRows(change, 'tasks', { childId }) : []).filter(
    (task) => task.id !== marked.id && isScheduledOn(task, date) && existed(task) && !task.onceFrom,
  );
  const due = [marked, ...others].map((task) => ({
    ...openInstance(task, date, family.today),
    droppedAt: null,
  }));
  const after = await insertRows(change, 'instances', due);
  const child = await requireRow(change, 'children', childId);
  await recordProgress(change, child, { from: date, after });
  return after[0];
}
