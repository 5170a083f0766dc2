import {
  instanceIdOf,
  isOpen,
  isScheduledOn,
  shiftDay,
  type Day,
  type Task,
} from '@aile-panosu/core';
import type { ChildRecord, InstanceRecord, Records } from '../../database/tables';
import { recordProgress } from '../progress/progress.service';
import type { FamilyChange } from '../rows/familyChange';
import { findRow, updateRow } from '../rows/rows.repository';
import { requireChild } from '../rows/rows.service';
import { listInstances } from './days.repository';
import { hasFinishedToday } from './extras';
import { updateOneOffInstances } from './oneOffs.service';
import { saveInstance } from './saveInstance';

/** Makes the instance that a task has for today appear or drop, as the task now asks. */
export async function updateTodayInstance(
  change: FamilyChange,
  task: Records['tasks'],
  { provisional = false } = {},
): Promise<void> {
  const { today } = change.family;
  if (task.onceFrom !== null) await updateOneOffInstances(change, task);
  const stored = await findRow(change, 'instances', instanceIdOf(task.id, today));
  const isDue = task.onceFrom === null && isScheduledOn(task, today);
  if (stored?.once || isDue === (stored?.droppedAt === null)) return;

  const extra = isDue && (await hasFinishedToday(change, task.childId));
  const added = { excused: true, extra, addedAt: change.now, droppedAt: null, provisional };
  await saveInstance(change, task, today, stored, isDue ? added : { droppedAt: change.now });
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
    isScheduledOn(task, date)
      ? { points, area, once: date === task.onceFrom }
      : { droppedAt: change.now },
  );
}

/** For a child who was away, or whose tasks were out of sight, for a part of today. */
export async function excuseToday(change: FamilyChange, child: ChildRecord): Promise<void> {
  const { today } = change.family;
  const instances = await listInstances(change.db, child.id, { from: today, to: today });
  await updateInstances(change, child, today, instances, () => ({ excused: true }));
}
