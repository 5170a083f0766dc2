import {
  applyMark,
  ascending,
  instanceIdOf,
  withoutTapsAfter,
  type Day,
  type DayRange,
  type Instant,
  type Mark,
  type TaskInstance,
} from '@aile-panosu/core';
import type { ChildRecord, InstanceRecord } from '../../database/tables';
import { CLOCK_TOLERANCE_MS, instantNow } from '../../utils/clock';
import { HttpError } from '../../utils/httpError';
import { findOutermostDay, listInstances } from '../days/days.repository';
import { findLateExtras } from '../days/extras';
import { updateOneOffInstances } from '../days/oneOffs.service';
import { fillSkippedDay } from '../days/skippedDays.service';
import { updateInstances } from '../days/today.service';
import { calendarDayOf, familyDayOf } from '../days/zones';
import { recordProgress } from '../progress/progress.service';
import { includeRow, isHidden, isPremature, type FamilyChange } from '../rows/familyChange';
import { findRow, updateRow } from '../rows/rows.repository';
import { requireChild, requireRow } from '../rows/rows.service';
import { toWire } from '../rows/toWire';

const isAfter = (at: Instant, limit: Instant | null): boolean => limit !== null && at > limit;

/** No tap is later than the server's own clock. */
export function dateTap({ now }: FamilyChange, sentAt: Instant): Instant {
  return sentAt < now ? sentAt : now;
}

/** A tap that was made before the child was deleted still counts. */
export async function requireChildAt(
  change: FamilyChange,
  id: string,
  at: Instant,
): Promise<ChildRecord> {
  const child = await requireRow(change, 'children', id);
  if (isAfter(at, child.deletedAt)) throw new HttpError('not_found');
  return child;
}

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

/** A phone took that later day for today: by its own clock, or because the server once did. */
async function wasShownEarly(
  { db, family }: FamilyChange,
  { childId, date }: InstanceRecord,
  { at }: Mark,
): Promise<boolean> {
  return calendarDayOf(at, family) >= date || (await findOutermostDay(db, childId, 'max')) === date;
}

async function markLateExtras(
  change: FamilyChange,
  { childId, date }: InstanceRecord,
): Promise<void> {
  const extras = await findLateExtras(change, childId, date);
  const child = await requireRow(change, 'children', childId);
  await updateInstances(change, child, date, extras, () => ({ extra: true }));
}

export async function markInstance(
  change: FamilyChange,
  id: string,
  mark: Mark,
  parentId: string,
): Promise<void> {
  const { family, now } = change;
  const at = dateTap(change, mark.at);
  const stored = await requireInstance(change, id, mark);
  const child = await requireChildAt(change, stored.childId, at);
  // A one-off whose date was moved has had two instances. Either takes a mark, and only one pays.
  const oneOff = stored.once ? await requireRow(change, 'tasks', stored.taskId) : undefined;
  if (oneOff?.onceDone && stored.status !== 'done')
    return includeRow(change.changed, 'instances', stored);
  const wasMoved = oneOff?.active && oneOff.deletedAt === null;
  if (isHidden(stored) && isAfter(at, stored.droppedAt) && !wasMoved)
    throw new HttpError('not_scheduled');
  if (isPremature(stored, family.today) && !(await wasShownEarly(change, stored, mark))) {
    throw new HttpError('not_scheduled');
  }

  const dayOf = (instant: Instant): Day => familyDayOf(instant, family);
  const context = { today: family.today, balance: child.pointsBalance, parentId, dayOf };
  const ordered = withoutTapsAfter(instantNow(CLOCK_TOLERANCE_MS), stored, at);
  const outcome = applyMark(ordered, { ...mark, at, sentAt: mark.at, arrivedAt: now }, context);
  if ('refusal' in outcome) throw new HttpError(outcome.refusal);

  // The rule copies the columns that it does not know.
  const marked = outcome.instance as InstanceRecord;
  // Phones have shown it until now, so taps made until now still count.
  const patch = isHidden(marked) && !isHidden(stored) ? { ...marked, droppedAt: now } : marked;
  const saved = await updateRow(change, 'instances', stored, patch);
  await recordProgress(change, child, { from: stored.date, before: [stored], after: [saved] });
  if (oneOff) await updateOneOffInstances(change, oneOff);
  if (at < (child.taskAddedAt ?? '')) await markLateExtras(change, saved);
}

export async function listShownInstances(
  { db, family }: FamilyChange,
  { childId, ...range }: DayRange & { childId: string },
): Promise<TaskInstance[]> {
  const shown = (await listInstances(db, childId, range)).filter(
    (record) => !isHidden(record) && !isPremature(record, family.today),
  );
  shown.sort(
    ascending(
      (row) => row.date,
      (row) => row.id,
    ),
  );
  return shown.map((record) => toWire('instances', record));
}

export async function readInstances(
  change: FamilyChange,
  days: DayRange & { childId: string },
): Promise<{ instances: TaskInstance[] }> {
  await requireChild(change, days.childId);
  return { instances: await listShownInstances(change, days) };
}
