import { LIMITS, type TaskDraft } from '@aile-panosu/core';
import type { Records } from '../../database/tables';
import { HttpError } from '../../utils/httpError';
import { endOneOff } from '../days/oneOffs.service';
import { updateEarlyInstances, updateTodayInstance } from '../days/today.service';
import type { FamilyChange } from '../rows/familyChange';
import { nextCreatedAt, updateRow } from '../rows/rows.repository';
import { createRow, findChildRow, requireChild, requireUnderLimit } from '../rows/rows.service';

type TaskRecord = Records['tasks'];

function requireRoom(change: FamilyChange, childId: string): Promise<void> {
  const among = { childId, deletedAt: null, onceDone: false };
  return requireUnderLimit(change, 'tasks', 'tasksPerChild', LIMITS.tasksPerChild, among);
}

async function addTask(change: FamilyChange, id: string, draft: TaskDraft): Promise<TaskRecord> {
  const { childId, icon = '', reminderTime = null, onceFrom = null, pausedUntil = null } = draft;
  await requireRoom(change, childId);
  const createdAt = await nextCreatedAt(change, 'tasks');
  const plan = { reminderTime, onceFrom, onceDone: false, pausedUntil };
  return createRow(change, 'tasks', { ...draft, ...plan, id, icon, createdAt, deletedAt: null });
}

async function editTask(
  change: FamilyChange,
  stored: TaskRecord,
  draft: TaskDraft,
): Promise<TaskRecord> {
  const { childId, ...edits } = draft;
  if (stored.onceFrom === null || edits.onceFrom !== null)
    return updateRow(change, 'tasks', stored, edits);
  if (stored.onceDone) await requireRoom(change, stored.childId);
  await endOneOff(change, stored);
  return updateRow(change, 'tasks', stored, { ...edits, onceDone: false });
}

async function followTask(change: FamilyChange, task: TaskRecord): Promise<void> {
  await updateTodayInstance(change, task);
  await updateEarlyInstances(change, task);
}

export async function saveTask(change: FamilyChange, id: string, draft: TaskDraft): Promise<void> {
  await requireChild(change, draft.childId);
  const stored = await findChildRow(change, 'tasks', id);
  if (stored?.deletedAt) throw new HttpError('not_found');
  await followTask(
    change,
    await (stored ? editTask(change, stored, draft) : addTask(change, id, draft)),
  );
}

/** The row stays, since past days still show its title. */
export async function removeTask(change: FamilyChange, id: string): Promise<void> {
  const stored = await findChildRow(change, 'tasks', id);
  if (!stored) throw new HttpError('not_found');
  const deletedAt = stored.deletedAt ?? change.now;
  await followTask(change, await updateRow(change, 'tasks', stored, { deletedAt }));
}
