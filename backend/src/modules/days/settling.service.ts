import {
  daysBetween,
  daysIn,
  goalStatusOf,
  isScheduledOn,
  isWithin,
  LIMITS,
  openInstance,
  shiftDay,
  type Day,
  type Instant,
  type Mark,
  type Task,
} from '@aile-panosu/core';
import type { ChildRecord, FamilyRecord, InstanceRecord } from '../../database/tables';
import { dayInZone } from '../../utils/clock';
import { recordProgress } from '../progress/progress.service';
import { takeSeq, type FamilyChange } from '../rows/familyChange';
import { countRows, insertRows, listRows, updateRow } from '../rows/rows.repository';
import { requireRow } from '../rows/rows.service';
import { listInstances } from './days.repository';
import { purgeOverdueChildren } from './purge.service';

interface Elapsed {
  /** The day that was today until now. */
  ended: Day;
  /** The days to fill, up to the new today. */
  days: Day[];
  cutShort: boolean;
}

/** After a move to a zone further west, today stays put until the new calendar catches up. */
export function familyDayOf(instant: Instant, family: FamilyRecord): Day {
  if (instant >= family.settledAt) return family.today;
  return dayInZone(instant, instant < family.movedAt ? family.formerZone : family.timeZone);
}

/** A family with very many tasks gets fewer days, so that its return holds up nobody else. */
async function firstDayToFill(change: FamilyChange): Promise<Day> {
  const tasks = await countRows(change, 'tasks', { active: true, deletedAt: null });
  const days = Math.min(LIMITS.settledDays, Math.ceil(LIMITS.settledInstances / tasks));
  return shiftDay(change.family.today, 1 - days);
}

/** Returns the first day to fill, and notes the days before it that stay blank. */
async function skipOldDays(change: FamilyChange, ended: Day): Promise<Day> {
  const [skippedFrom, first] = [shiftDay(ended, 1), await firstDayToFill(change)];
  if (first <= skippedFrom) return skippedFrom;
  const skipped = { skippedFrom, skippedTo: shiftDay(first, -1) };
  change.family = await updateRow(change, 'families', change.family, skipped);
  return first;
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
      .map((task) => ({
        ...openInstance(task, date, change.family.today),
        excused: cutShort,
        droppedAt: null,
      })),
  );
  const opened = await insertRows(change, 'instances', due);
  await recordProgress(change, child, { from: ended, before, after: [...closed, ...opened] });
}

async function expireGoals(change: FamilyChange): Promise<void> {
  for (const goal of await listRows(change, 'goals', { status: 'open' })) {
    // An open goal is not achieved, so its steps need not be read.
    const status = goalStatusOf(goal.endDate, [], change.family.today);
    if (status !== goal.status) await updateRow(change, 'goals', goal, { status });
  }
}

/**
 * Does what each midnight since the family's last call would have done. `cutShort` says that a
 * change of time zone, and not the clock, has turned the day, so neither day may end a streak.
 */
export async function settleDays(change: FamilyChange, { cutShort = false } = {}): Promise<void> {
  const ended = change.family.today;
  const today = dayInZone(change.now, change.family.timeZone);
  if (today <= ended) return;

  change.family = { ...change.family, today, settledAt: change.now };
  // A new day is news even to a family with no tasks.
  takeSeq(change);
  const elapsed = {
    ended,
    days: daysIn({ from: await skipOldDays(change, ended), to: today }),
    cutShort,
  };

  await purgeOverdueChildren(change);
  for (const child of await listRows(change, 'children')) await settleChild(change, child, elapsed);
  await expireGoals(change);
}

/**
 * Fills in a day that settling passed over, for a mark made while an offline phone showed it.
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
  const daysLate = daysBetween(date, familyDayOf(at, family));
  const wasShown = existed(marked) && daysLate >= 0 && daysLate < LIMITS.settledDays;
  const { skippedFrom: from, skippedTo: to } = family;
  const wasSkipped = from !== null && to !== null && isWithin(date, { from, to });
  if (!wasShown || !wasSkipped) return undefined;

  // Alone on its day, one tick would count as a whole day in the streak.
  const isBlank = (await listInstances(change.db, childId, { from: date, to: date })).length === 0;
  const others = (isBlank ? await listRows(change, 'tasks', { childId }) : []).filter(
    (task) => task.id !== marked.id && isScheduledOn(task, date) && existed(task),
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
