import {
  daysBetween,
  goalStatusOf,
  isScheduledOn,
  isWithin,
  LIMITS,
  openInstance,
  rollOverDays,
  type Day,
  type Instant,
  type Mark,
  type Rollover,
  type Task,
} from '@aile-panosu/core';
import type { ChildRecord, FamilyRecord, InstanceRecord } from '../../database/tables';
import { dayInZone } from '../../utils/clock';
import { recordProgress } from '../progress/progress.service';
import { takeSeq, type FamilyChange } from '../rows/familyChange';
import { insertRows, listRows, updateRow } from '../rows/rows.repository';
import { requireRow } from '../rows/rows.service';
import { listInstances } from './days.repository';
import { purgeOverdueChildren } from './purge.service';

/** After a move to a zone further west, today stays put until the new calendar catches up. */
export function familyDayOf(instant: Instant, family: FamilyRecord): Day {
  if (instant >= family.settledAt) return family.today;
  return dayInZone(instant, instant < family.movedAt ? family.formerZone : family.timeZone);
}

async function saveRollover(
  change: FamilyChange,
  child: ChildRecord,
  ended: Day,
  { close, opened }: Rollover,
): Promise<void> {
  const lastDay = await listInstances(change.db, child.id, { from: ended, to: ended });
  const before = lastDay.filter((instance) => close(instance) !== instance);
  const closed = [];
  for (const instance of before) {
    closed.push(await updateRow(change, 'instances', instance, close(instance)));
  }
  const due = opened
    .filter(({ childId }) => childId === child.id)
    .map((instance) => ({ ...instance, droppedAt: null }));
  const after = [...closed, ...(await insertRows(change, 'instances', due))];
  await recordProgress(change, child, { from: ended, before, after });
}

async function expireGoals(change: FamilyChange): Promise<void> {
  for (const goal of await listRows(change, 'goals', { status: 'open' })) {
    // An open goal is not achieved, so its steps need not be read.
    const status = goalStatusOf(goal.endDate, [], change.family.today);
    if (status !== goal.status) await updateRow(change, 'goals', goal, { status });
  }
}

/** Does what each midnight since the family's last call would have done. */
export async function settleDays(change: FamilyChange, { cutShort = false } = {}): Promise<void> {
  const ended = change.family.today;
  const today = dayInZone(change.now, change.family.timeZone);
  if (today <= ended) return;

  change.family = { ...change.family, today, settledAt: change.now };
  // A new day is news even to a family with no tasks.
  takeSeq(change);
  await purgeOverdueChildren(change);

  const children = await listRows(change, 'children');
  const tasks = await listRows(change, 'tasks', { deletedAt: null });
  const rollover = rollOverDays({ children, tasks }, { ended, today, cutShort });
  if (rollover.skipped) {
    const { from: skippedFrom, to: skippedTo } = rollover.skipped;
    change.family = await updateRow(change, 'families', change.family, { skippedFrom, skippedTo });
  }
  for (const child of children) await saveRollover(change, child, ended, rollover);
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
