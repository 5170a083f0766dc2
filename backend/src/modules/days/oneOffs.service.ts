import {
  descending,
  instanceIdOf,
  isOpen,
  isScheduledOn,
  openStatusOf,
  type Day,
  type Task,
} from '@aile-panosu/core';
import type { InstanceRecord, Records } from '../../database/tables';
import { isHidden, type FamilyChange } from '../rows/familyChange';
import { findRow, updateRow } from '../rows/rows.repository';
import { listOneOffInstances } from './days.repository';
import { saveInstance } from './saveInstance';

/** An open instance follows its task, since no later one could take up an edit. True if it is done. */
async function show(change: FamilyChange, task: Task, date: Day): Promise<boolean> {
  const stored = await findRow(change, 'instances', instanceIdOf(task.id, date));
  const shown = { once: true, skipped: false, provisional: false, droppedAt: null };
  const open = { ...shown, status: 'pending', points: task.points, area: task.area } as const;
  await saveInstance(change, task, date, stored, !stored || isOpen(stored) ? open : shown);
  return stored?.status === 'done';
}

/** Leaves a one-off with one instance in sight at most: the done one, else a claimed one, else that of its date. */
export async function updateOneOffInstances(
  change: FamilyChange,
  task: Records['tasks'],
): Promise<void> {
  const {
    now,
    family: { today },
  } = change;
  const instances = await listOneOffInstances(change.db, task);
  instances.sort(descending((row) => row.date));
  const inStatus = (status: string): InstanceRecord | undefined =>
    instances.find((row) => row.status === status);
  const marked = inStatus('done') ?? inStatus('claimed');
  const date = task.onceFrom ?? '';
  const isDue = !marked && isScheduledOn({ ...task, onceDone: false }, date);

  for (const instance of instances) {
    const stays = instance === marked || (isDue && instance.date === date);
    if (!stays && !isHidden(instance))
      await saveInstance(change, task, instance.date, instance, {
        status: 'pending',
        droppedAt: now,
      });
  }
  const onceDone =
    isDue && date <= today ? await show(change, task, date) : marked?.status === 'done';
  if (onceDone !== task.onceDone) await updateRow(change, 'tasks', task, { onceDone });
}

/** For a one-off that now repeats. Its marks stay, and its open instance goes. */
export async function endOneOff(change: FamilyChange, task: Task): Promise<void> {
  for (const instance of await listOneOffInstances(change.db, task)) {
    const plain = { date: instance.date, once: false };
    const dropped = { status: openStatusOf(plain, change.family.today), droppedAt: change.now };
    await saveInstance(change, task, instance.date, instance, {
      ...plain,
      ...(isOpen(instance) && dropped),
    });
  }
}
