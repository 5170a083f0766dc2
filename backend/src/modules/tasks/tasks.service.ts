import { LIMITS, type Task, type TaskDraft } from '@aile-panosu/core';
import { HttpError } from '../../utils/httpError';
import { updateEarlyInstances, updateTodayInstance } from '../days/today.service';
import type { FamilyChange } from '../rows/familyChange';
import { nextCreatedAt, updateRow } from '../rows/rows.repository';
import { createRow, findChildRow, requireChild, requireUnderLimit } from '../rows/rows.service';

async function addTask(change: FamilyChange, id: string, draft: TaskDraft): Promise<Task> {
  const { childId, icon = '', reminderTime = null } = draft;
  await requireUnderLimit(change, 'tasks', 'tasksPerChild', LIMITS.tasksPerChild, {
    childId,
    deletedAt: null,
  });
  const createdAt = await nextCreatedAt(change, 'tasks');
  const task = { ...draft, id, icon, reminderTime, createdAt, deletedAt: null };
  return createRow(change, 'tasks', task);
}

async function followTask(change: FamilyChange, task: Task): Promise<void> {
  await updateTodayInstance(change, task);
  await updateEarlyInstances(change, task);
}

export async function saveTask(change: FamilyChange, id: string, draft: TaskDraft): Promise<void> {
  const { childId, ...edits } = draft;
  await requireChild(change, childId);
  const stored = await findChildRow(change, 'tasks', id);
  if (stored?.deletedAt) throw new HttpError('not_found');
  const task = await (stored
    ? updateRow(change, 'tasks', stored, edits)
    : addTask(change, id, draft));
  await followTask(change, task);
}

/** The row stays, since past days still show its title. */
export async function removeTask(change: FamilyChange, id: string): Promise<void> {
  const stored = await findChildRow(change, 'tasks', id);
  if (!stored) throw new HttpError('not_found');
  const deletedAt = stored.deletedAt ?? change.now;
  await followTask(change, await updateRow(change, 'tasks', stored, { deletedAt }));
}
