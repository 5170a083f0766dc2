import { randomUUID } from 'node:crypto';
import { daysBetween, isOpen, shiftDay, type Day } from '@aile-panosu/core';
import type { ChildRecord, FamilyRecord } from '../../database/tables';
import { isHidden, type FamilyChange } from '../rows/familyChange';
import { listRows, updateRow } from '../rows/rows.repository';
import { listInstances } from './days.repository';
import { updateInstances, updateTodayInstance } from './today.service';
import { familyDayOf } from './zones';

// When the clock steps back, nothing tells which of its two readings was the wrong one. So the days
// after today are only kept out of sight, and can be either planned afresh or taken up again.

/** With a new epoch, since a phone keeps the days around its today and must read others now. */
async function restartPhones(change: FamilyChange, edits: Partial<FamilyRecord>): Promise<void> {
  change.family = await updateRow(change, 'families', change.family, {
    ...edits,
    epoch: randomUUID(),
  });
}

/** Makes a day that had ended today again. */
export async function rewindDays(
  change: FamilyChange,
  former: Day,
  hasMoved: boolean,
): Promise<void> {
  const { today, skippedTo } = change.family;
  await restartPhones(change, {
    rewoundFrom: hasMoved ? null : former,
    rewoundTo: hasMoved ? null : today,
    skippedTo: skippedTo !== null && skippedTo >= today ? shiftDay(today, -1) : skippedTo,
  });
  for (const child of await listRows(change, 'children')) {
    // A move may have excused the later days, which the child will now get in full.
    const days = { from: today, to: hasMoved ? former : today };
    const open = (await listInstances(change.db, child.id, days)).filter(isOpen);
    await updateInstances(change, child, today, open, ({ date }) =>
      date === today ? { status: 'pending' } : { excused: false },
    );
    if (child.deletedAt !== null) continue;
    const tasks = await listRows(change, 'tasks', { childId: child.id });
    for (const task of tasks) await updateTodayInstance(change, task);
  }
}

/** Ends the past day that a slow clock showed, without the tasks that it gained as "today". */
async function closeReplayedDay(change: FamilyChange, child: ChildRecord, day: Day): Promise<void> {
  const stored = await listInstances(change.db, child.id, { from: day, to: day });
  const shown = stored.filter((instance) => !isHidden(instance));
  const open = shown.filter(isOpen);
  const wasFinished = open.length < shown.length && open.every(({ excused }) => excused);
  const laterTaskIds = (await listRows(change, 'tasks', { childId: child.id }))
    .filter(({ createdAt }) => familyDayOf(createdAt, change.family) > day)
    .map(({ id }) => id);
  await updateInstances(change, child, day, open, ({ taskId, excused }) => ({
    status: 'missed',
    excused: excused || child.deletedAt !== null,
    droppedAt: excused && (wasFinished || laterTaskIds.includes(taskId)) ? change.now : null,
  }));
}

/**
 * Where a clock that was set back has now leapt to where it was, takes up the days in between as
 * they stand. Returns the last day that needs no planning.
 */
export async function resumeRewoundDays(change: FamilyChange, former: Day): Promise<Day> {
  const { today, rewoundFrom, rewoundTo } = change.family;
  if (rewoundFrom === null || rewoundTo === null || today < rewoundFrom) return former;
  // A clock that has walked most of the way there was the right one.
  if (daysBetween(rewoundTo, former) >= daysBetween(former, rewoundFrom)) return former;

  await restartPhones(change, { rewoundFrom: null, rewoundTo: null });
  for (const stored of await listRows(change, 'children')) {
    // The days in which a child can be brought back must not count from the slow clock's date.
    const wasJustDeleted =
      stored.deletedAt !== null && familyDayOf(stored.deletedAt, change.family) >= rewoundTo;
    const child = await updateRow(
      change,
      'children',
      stored,
      wasJustDeleted ? { deletedAt: change.now } : {},
    );
    await closeReplayedDay(change, child, former);
  }
  return rewoundFrom < today ? rewoundFrom : shiftDay(today, -1);
}
