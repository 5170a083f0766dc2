import { LIMITS, type TaskDraft } from '@aile-panosu/core';
import type { Records } from '../../database/tables';
import { HttpError } from '../../utils/httpError';
import {
  updateEarlyInstances,
  updateOneOffInstance,
  updateTodayInstance,
} from '../days/today.service';
import type { FamilyChange } from '../rows/familyChange';
import { nextCreatedAt, updateRow } from '../rows/rows.repository';
import { createRow, findChildRow, requireChild, requireUnderLimit } from '../rows/rows.service';

type TaskRecord = Records['tasks'];

async function addTask(change: FamilyChange, id: string, draft: TaskDraft): Promise<TaskRecord> {
  const { childId, icon = '', reminderTime = null, onceFrom = null, pausedUntil = null } = draft;
  await requireUnderLimit(change, 'tasks', 'tasksPerChild', LIMITS.tasksPerChild, {
    childId,
    deletedAt: null,
    onceDone: false,
  });
  const createdAt = await nextCreatedAt(change, 'tasks');
  const plan = { reminderTime, onceFrom, onceDone: false, pausedUntil };
  return createRow(change, 'tasks', { ...draft, ...plan, id, icon, createdAt, deletedAt: null });
}

async function followTask(
  change: FamilyChange,
  task: TaskRecord,
  before?: TaskRecord,
): Promise<void> {
  if (before?.onceFrom && before.onceFrom !== task.onceFrom)
    await updateOneOffInstance(change, task, before.onceFrom);
  await updateTodayInstance(change, task);
  await updateEarlyInstances(change, task);
}

export async function saveTask(change: FamilyChange, id: string, draft: TaskDraft): Promise<void> {
  const { childId, ...edits } = draft;
  await requireChild(change, childId);
  const stored = await findChildRow(change, 'tasks', id);
  if (stored?.deletedAt) throw new HttpError('not_found');
  if (!stored) return followTask(change, await addTask(change, id, draft));
  const onceDone = stored.onceDone && edits.onceFrom !== null;
  await followTask(
    change,
    await updateRow(change, 'tasks', stored, { ...edits, onceDone }),
    stored,
  );
}

/** The row stays, since past days still show its title. */
export async function removeTask(change: FamilyChange, id: string): Promise<void> {
  const stored = await findChildRow(change, 'tasks', id);
  if (!stored) throw new HttpError('not_found');
  const deletedAt = stored.deletedAt ?? change.now;
  await followTask(change, await updateRow(change, 'tasks', stored, { deletedAt }));
}
