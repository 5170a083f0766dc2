import { openInstance, type Day, type Task } from '@aile-panosu/core';
import type { InstanceRecord } from '../../database/tables';
import { recordProgress } from '../progress/progress.service';
import type { FamilyChange } from '../rows/familyChange';
import { insertRows, updateRow } from '../rows/rows.repository';
import { requireRow } from '../rows/rows.service';

/** Patches a task's instance of one date, or creates it, and counts the effect. */
export async function saveInstance(
  change: FamilyChange,
  task: Task,
  date: Day,
  stored: InstanceRecord | undefined,
  patch: Partial<InstanceRecord>,
): Promise<void> {
  const after = stored
    ? [await updateRow(change, 'instances', stored, patch)]
    : await insertRows(change, 'instances', [
        { ...openInstance(task, date, change.family.today), droppedAt: null, ...patch },
      ]);
  const child = await requireRow(change, 'children', task.childId);
  const noted = await updateRow(change, 'children', child, { taskAddedAt: patch.addedAt });
  await recordProgress(change, noted, { from: date, before: stored && [stored], after });
}
