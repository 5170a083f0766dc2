import { instanceIdOf, isScheduledOn, openInstance, type Day, type Task } from '@aile-panosu/core';
import type { ChildRecord, InstanceRecord } from '../../database/tables';
import { recordProgress } from '../progress/progress.service';
import type { FamilyChange } from '../rows/familyChange';
import { findRow, insertRows, updateRow } from '../rows/rows.repository';
import { requireChild } from '../rows/rows.service';
import { listInstances } from './days.repository';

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

/** For a child whose tasks were out of sight for a part of today. */
export async function excuseToday(change: FamilyChange, child: ChildRecord): Promise<void> {
  const { today } = change.family;
  const instances = await listInstances(change.db, child.id, { from: today, to: today });
  await updateInstances(change, child, today, instances, () => ({ excused: true }));
}
