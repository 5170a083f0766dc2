import { daysIn, isScheduledOn, LIMITS, openInstance, shiftDay, type Day } from '@aile-panosu/core';
import type { ChildRecord } from '../../config/tables';
import { dayInZone } from '../../utils/clock';
import { takeSeq, type FamilyChange } from '../changes/change';
import { insertRows, listRows, updateRow } from '../changes/rows.repository';
import { purgeOverdueChildren } from '../children/purge.service';
import { expireGoals } from '../goals/goals.service';
import { recordProgress } from '../progress/progress.service';
import { listInstances } from './instances.repository';

interface Elapsed {
  /** The day that was today until now. */
  ended: Day;
  /** The days to fill, up to the new today. */
  days: Day[];
  cutShort: boolean;
}

async function settleChild(
  change: FamilyChange,
  child: ChildRecord,
  { ended, days, cutShort }: Elapsed,
): Promise<void> {
  const isDeleted = child.deletedAt !== null;
  const lastDay = await listInstances(change.db, child.id, { from: ended, to: ended });
  const before = lastDay.filter(({ status }) => status === 'pending');
  const closed = [];
  for (const instance of before) {
    const excused = instance.excused || cutShort || isDeleted;
    closed.push(await updateRow(change, 'instances', instance, { status: 'missed', excused }));
  }

  const tasks = isDeleted
    ? []
    : await listRows(change, 'tasks', { childId: child.id, deletedAt: null });
  const due = days.flatMap((date) =>
    tasks
      .filter((task) => isScheduledOn(task, date))
      .map((task) => ({ ...openInstance(task, date, change.family.today), droppedAt: null })),
  );
  const opened = await insertRows(change, 'instances', due);
  await recordProgress(change, child, { from: ended, before, after: [...closed, ...opened] });
}

/**
 * Does what each midnight since the family's last call would have done. `cutShort` says that a
 * change of time zone, and not the clock, has ended the day, which must end no streak.
 */
export async function settleDays(change: FamilyChange, { cutShort = false } = {}): Promise<void> {
  const ended = change.family.today;
  const today = dayInZone(change.now, change.family.timeZone);
  if (today <= ended) return;

  change.family = { ...change.family, today, settledAt: change.now };
  // A new day is news even to a family with no tasks.
  takeSeq(change);
  const window = daysIn({ from: shiftDay(today, 1 - LIMITS.settledDays), to: today });
  const elapsed = { ended, days: window.filter((day) => day > ended), cutShort };

  await purgeOverdueChildren(change);
  for (const child of await listRows(change, 'children')) await settleChild(change, child, elapsed);
  await expireGoals(change);
}
