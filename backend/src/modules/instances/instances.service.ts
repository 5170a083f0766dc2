import {
  applyMark,
  instanceIdOf,
  isScheduledOn,
  openInstance,
  type Day,
  type DayRange,
  type Instant,
  type Mark,
  type Task,
  type TaskInstance,
} from '@aile-panosu/core';
import type { ChildRecord, InstanceRecord } from '../../database/tables';
import { HttpError } from '../../utils/httpError';
import { listInstances } from '../days/days.repository';
import { familyDayOf, fillSkippedDay } from '../days/settling.service';
import { recordProgress } from '../progress/progress.service';
import { isHidden, type FamilyChange } from '../rows/familyChange';
import { findRow, insertRows, updateRow } from '../rows/rows.repository';
import { requireChild, requireRow } from '../rows/rows.service';
import { toWire } from '../rows/toWire';

const isAfter = (at: Instant, limit: Instant | null): boolean => limit !== null && at > limit;

async function requireInstance(
  change: FamilyChange,
  id: string,
  mark: Mark,
): Promise<InstanceRecord> {
  const { taskId, date } = mark;
  const instance = await findRow(change, 'instances', id);
  if (instance?.taskId === taskId && instance.date === date) return instance;
  if (id !== instanceIdOf(taskId, date)) throw new HttpError('validation', { id: 'invalid' });
  const task = await requireRow(change, 'tasks', taskId);
  const filled = await fillSkippedDay(change, task, mark);
  if (filled) return filled;
  await requireChild(change, task.childId);
  throw new HttpError('not_scheduled');
}

export async function markInstance(
  change: FamilyChange,
  id: string,
  mark: Mark,
  parentId: string,
): Promise<void> {
  const { family, now } = change;
  const at = mark.at < now ? mark.at : now;
  const stored = await requireInstance(change, id, { ...mark, at });
  const child = await requireRow(change, 'children', stored.childId);
  if (isAfter(at, child.deletedAt)) throw new HttpError('not_found');
  if (isHidden(stored) && isAfter(at, stored.droppedAt)) throw new HttpError('not_scheduled');

  const dayOf = (instant: Instant): Day => familyDayOf(instant, family);
  const context = { today: family.today, balance: child.pointsBalance, parentId, dayOf };
  const outcome = applyMark(stored, { status: mark.status, at }, context);
  if ('refusal' in outcome) throw new HttpError(outcome.refusal);

  // The rule copies the columns that it does not know.
  const marked = outcome.instance as InstanceRecord;
  // Phones have shown it until now, so taps made until now still count.
  const patch = isHidden(marked) && !isHidden(stored) ? { ...marked, droppedAt: now } : marked;
  const saved = await updateRow(change, 'instances', stored, patch);
  await recordProgress(change, child, { from: stored.date, before: [stored], after: [saved] });
}

/** Makes today's instance of a task appear or drop, as the task now asks. */
export async function updateTodayInstance(change: FamilyChange, task: Task): Promise<void> {
  const { today } = change.family;
  const stored = await findRow(change, 'instances', instanceIdOf(task.id, today));
  const isDue = isScheduledOn(task, today);
  if (isDue === (stored?.droppedAt === null)) return;

  const added = { excused: true, droppedAt: null };
  const after = stored
    ? [await updateRow(change, 'instances', stored, isDue ? added : { droppedAt: change.now })]
    : await insertRows(change, 'instances', [{ ...openInstance(task, today, today), ...added }]);
  const child = await requireChild(change, task.childId);
  await recordProgress(change, child, { from: today, before: stored && [stored], after });
}

/** For a child whose tasks were out of sight for a part of today. */
export async function excuseToday(change: FamilyChange, child: ChildRecord): Promise<void> {
  const { today } = change.family;
  const before = await listInstances(change.db, child.id, { from: today, to: today });
  const after = [];
  for (const instance of before) {
    after.push(await updateRow(change, 'instances', instance, { excused: true }));
  }
  await recordProgress(change, child, { from: today, before, after });
}

export async function listShownInstances(
  { db }: FamilyChange,
  { childId, ...range }: DayRange & { childId: string },
): Promise<TaskInstance[]> {
  const shown = (await listInstances(db, childId, range)).filter((record) => !isHidden(record));
  return shown.map((record) => toWire('instances', record));
}

export async function readInstances(
  change: FamilyChange,
  days: DayRange & { childId: string },
): Promise<{ instances: TaskInstance[] }> {
  await requireChild(change, days.childId);
  return { instances: await listShownInstances(change, days) };
}
