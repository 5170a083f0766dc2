import { birthDateRule, LIMITS, ZERO_TOTALS, type ChildDraft } from '@aile-panosu/core';
import type { ChildRecord } from '../../database/tables';
import { HttpError } from '../../utils/httpError';
import { updateTodayInstance, excuseToday } from '../days/today.service';
import { NO_PROFILE_NOTE, signProfileNote } from '../notes/notes.service';
import { includeRow, type FamilyChange } from '../rows/familyChange';
import { findRow, listRows, nextCreatedAt, updateRow } from '../rows/rows.repository';
import { createRow, eraseOnce, requireUnderLimit, requireRow } from '../rows/rows.service';
import { resendChildRows } from './children.repository';
import type { ChildRemoval } from './children.validator';

const STARTING_TOTALS = {
  ...ZERO_TOTALS,
  responsibilityDone: 0,
  selfcareDone: 0,
  socialDone: 0,
  academicDone: 0,
  physicalDone: 0,
};

function requireUnderChildLimit(change: FamilyChange): Promise<void> {
  return requireUnderLimit(change, 'children', 'childrenPerFamily', LIMITS.childrenPerFamily, {
    deletedAt: null,
  });
}

export async function saveChild(
  change: FamilyChange,
  id: string,
  draft: ChildDraft,
  parentId: string,
): Promise<ChildRecord> {
  const birthDate = birthDateRule(change.family.today)(draft.birthDate);
  if ('problem' in birthDate) throw new HttpError('validation', { birthDate: birthDate.problem });
  const stored = await findRow(change, 'children', id);
  if (stored?.deletedAt) throw new HttpError('not_found');

  const note = await signProfileNote(change, stored, draft.note, parentId);
  if (stored) return updateRow(change, 'children', stored, { ...draft, ...note });

  await requireUnderChildLimit(change);
  const createdAt = await nextCreatedAt(change, 'children');
  const child = {
    ...draft,
    ...NO_PROFILE_NOTE,
    ...note,
    ...STARTING_TOTALS,
    id,
    createdAt,
    deletedAt: null,
  };
  return createRow(change, 'children', child);
}

export async function removeChild(
  change: FamilyChange,
  id: string,
  { purge, ifDeleted }: ChildRemoval,
): Promise<void> {
  const child = await findRow(change, 'children', id);
  if (ifDeleted && child?.deletedAt === null) throw new HttpError('not_deleted');
  if (purge || !child) await eraseOnce(change, 'children', id);
  else await updateRow(change, 'children', child, { deletedAt: child.deletedAt ?? change.now });
}

export async function restoreChild(change: FamilyChange, id: string): Promise<void> {
  const child = await requireRow(change, 'children', id);
  if (child.deletedAt === null) return includeRow(change.changed, 'children', child);
  await requireUnderChildLimit(change);
  await excuseToday(change, await updateRow(change, 'children', child, { deletedAt: null }));
  await resendChildRows(change, id);
  const tasks = await listRows(change, 'tasks', { childId: id, deletedAt: null });
  for (const task of tasks) await updateTodayInstance(change, task);
}
