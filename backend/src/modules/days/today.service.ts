import {
  instanceIdOf,
  isOpen,
  isScheduledOn,
  shiftDay,
  openInstance,
  type Day,
  type Task,
} from '@aile-panosu/core';
import type { ChildRecord, InstanceRecord } from '../../database/tables';
import { recordProgress } from '../progress/progress.service';
import type { FamilyChange } from '../rows/familyChange';
import { findRow, insertRows, updateRow } from '../rows/rows.repository';
import { requireChild } from '../rows/rows.service';
import { listInstances } from './days.repository';

/** Makes today's instance of a task appear or drop, as the task now asks. */
export async function updateTodayInstance(
  change: FamilyChange,
  task: Task,
  { provisional = false } = {},
): Promise<void> {
  const { today } = change.family;
  const stored = await findRow(change, 'instances', instanceIdOf(task.id, today));
  const isDue = isScheduledOn(task, today);
  if (isDue === (stored?.droppedAt === null)) return;

  const added = { excused: true, droppedAt: null, provisional };
  const after = stored
    ? [await updateRow(change, 'instances', stored, isDue ? added : { droppedAt: change.now })]
    : await insertRows(change, 'instances', [{ ...openInstance(task, today, today), ...added }]);
  const child = await requireChild(change, task.childId);
  await recordProgress(change, child, { from: today, before: stored && [stored], after });
}

/** Writes to instances of one child, none of them before the day `from`, and counts the effect. */
export async function updateInstances(
  change: FamilyChange,
  child: ChildRecord,
  from: Day,
  before: InstanceRecord[],
  patchOf: (instance: InstanceRecord) => Partial<InstanceRecord>,
): Promise<void> {
  const after = [];
  for (const instance of before) {
    after.push(await updateRow(change, 'instances', instance, patchOf(instance)));
  }
  await recordProgress(change, child, { from, before, after });
}

/** Carries an edit of a task into the days that a wrong clock or zone has opened too early. */
export async function updateEarlyInstances(change: FamilyChange, task: Task): Promise<void> {
  const { id, childId, points, area } = task;
  const from = shiftDay(change.family.today, 1);
  const later = await listInstances(change.db, childId, { from, to: '9999-12-31' });
  const early = later.filter((instance) => instance.taskId === id && isOpen(instance));
  if (early.length === 0) return;
  await updateInstances(change, await requireChild(change, childId), from, early, ({ date }) =>
    isScheduledOn(task, date) ? { points, area } : { droppedAt: change.now },
  );
}

/** For a child whose tasks were out of sight for a part of today. */
export async function excuseToday(change: FamilyChange, child: ChildRecord): Promise<void> {
  const { today } = change.family;
  const instances = await listInstances(change.db, child.id, { from: today, to: today });
  await updateInstances(change, child, today, instances, () => ({ excused: true }));
}
