import { LIMITS, type Task, type TaskDraft } from '@aile-panosu/core';
import { Refusal } from '../../utils/refusal';
import type { FamilyChange } from '../changes/change';
import { nextCreatedAt, updateRow } from '../changes/rows.repository';
import { createRow, findChildRow, requireChild, requireRoom } from '../changes/rows.service';
import { alignToday } from '../instances/instances.service';

async function addTask(change: FamilyChange, id: string, draft: TaskDraft): Promise<Task> {
  const { childId, icon = '', reminderTime = null } = draft;
  await requireRoom(change, 'tasks', LIMITS.tasksPerChild, { childId, deletedAt: null });
  const createdAt = await nextCreatedAt(change, 'tasks');
  const task = { ...draft, id, icon, reminderTime, createdAt, deletedAt: null };
  return createRow(change, 'tasks', task);
}

export async function saveTask(change: FamilyChange, id: string, draft: TaskDraft): Promise<void> {
  const { childId, ...edits } = draft;
  await requireChild(change, childId);
  const stored = await findChildRow(change, 'tasks', id);
  if (stored?.deletedAt) throw new Refusal('not_found');
  const task = await (stored
    ? updateRow(change, 'tasks', stored, edits)
    : addTask(change, id, draft));
  await alignToday(change, task);
}

/** The row stays, since past days still show its title. */
export async function retireTask(change: FamilyChange, id: string): Promise<void> {
  const stored = await findChildRow(change, 'tasks', id);
  if (!stored) throw new Refusal('not_found');
  const deletedAt = stored.deletedAt ?? change.now;
  await alignToday(change, await updateRow(change, 'tasks', stored, { deletedAt }));
}
