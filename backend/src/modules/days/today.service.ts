import {
  instanceIdOf,
  isOpen,
  isScheduledOn,
  shiftDay,
  openInstance,
  type Day,
  type Task,
} from '@aile-panosu/core';
import type { ChildRecord, InstanceRecord, Records } from '../../database/tables';
import { recordProgress } from '../progress/progress.service';
import type { FamilyChange } from '../rows/familyChange';
import { findRow, insertRows, updateRow } from '../rows/rows.repository';
import { requireChild, requireRow } from '../rows/rows.service';
import { listInstances } from './days.repository';
import { hasFinishedToday } from './extras';

async function saveInstance(
  change: FamilyChange,
  task: Task,
  date: Day,
  stored: InstanceRecord | undefined,
  patch: Partial<InstanceRecord>,
): Promise<void> {
  const fresh = { ...openInstance(task, date, change.family.today), droppedAt: null, ...patch };
  const after = stored
    ? [await updateRow(change, 'instances', stored, patch)]
    : await insertRows(change, 'instances', [fresh]);
  const child = await requireRow(change, 'children', task.childId);
  const noted = await updateRow(change, 'children', child, { taskAddedAt: patch.addedAt });
  await recordProgress(change, noted, { from: date, before: stored && [stored], after });
}

/** Makes a one-off's instance of this date appear or drop, as the task now asks. */
export async function updateOneOffInstance(
  change: FamilyChange,
  task: Records['tasks'],
  date: Day,
): Promise<void> {
  if (date > change.family.today) return;
  const stored = await findRow(change, 'instances', instanceIdOf(task.id, date));
  if (task.onceFrom !== date || !isScheduledOn(task, date)) {
    if (stored?.once && stored.droppedAt === null)
      await saveInstance(change, task, date, stored, { droppedAt: change.now });
    return;
  }
  const shown = { once: true, skipped: false, provisional: false, droppedAt: null };
  // It has no later instance that could take up an edit.
  const open = { ...shown, status: 'pending', points: task.points, area: task.area } as const;
  await saveInstance(change, task, date, stored, !stored || isOpen(stored) ? open : shown);
  if (stored?.status === 'done') await updateRow(change, 'tasks', task, { onceDone: true });
}

/** Makes the instance that a task has for today appear or drop, as the task now asks. */
export async function updateTodayInstance(
  change: FamilyChange,
  task: Records['tasks'],
  { provisional = false } = {},
): Promise<void> {
  const {
    now,
    family: { today },
  } = change;
  if (task.onceFrom !== today) {
    const stored = await findRow(change, 'instances', instanceIdOf(task.id, today));
    const isDue = isScheduledOn(task, today);
    if (isDue !== (stored?.droppedAt === null)) {
      const extra = isDue && (await hasFinishedToday(change, task.childId));
      const added = {
        excused: true,
        once: false,
        extra,
        addedAt: now,
        droppedAt: null,
        provisional,
      };
      await saveInstance(change, task, today, stored, isDue ? added : { droppedAt: now });
    }
  }
  if (task.onceFrom !== null) await updateOneOffInstance(change, task, task.onceFrom);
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

/** For a child whose tasks were out of sight for a part of today. */
export async function excuseToday(change: FamilyChange, child: ChildRecord): Promise<void> {
  const { today } = change.family;
  const instances = await listInstances(change.db, child.id, { from: today, to: today });
  await updateInstances(change, child, today, instances, () => ({ excused: true }));
}
