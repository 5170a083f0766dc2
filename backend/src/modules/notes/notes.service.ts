import type { Note, NoteDraft } from '@aile-panosu/core';
import { HttpError } from '../../utils/httpError';
import { eraseRow } from '../rows/erasure.repository';
import type { FamilyChange } from '../rows/familyChange';
import { listRows, updateRow } from '../rows/rows.repository';
import { createRow, findChildRow, requireChild } from '../rows/rows.service';
import { hasNotesConsent } from './notes.repository';

export async function requireNotesConsent({ db }: FamilyChange, parentId: string): Promise<void> {
  if (!(await hasNotesConsent(db, parentId))) throw new HttpError('consent_required');
}

/** A note's author is the parent who last wrote its text. Only that needs consent. */
export async function saveNote(
  change: FamilyChange,
  id: string,
  { childId, ...edits }: NoteDraft,
  parentId: string,
): Promise<Note> {
  await requireChild(change, childId);
  const stored = await findChildRow(change, 'notes', id);
  if (stored?.text === edits.text) return updateRow(change, 'notes', stored, edits);

  await requireNotesConsent(change, parentId);
  const written = { ...edits, authorId: parentId };
  if (!stored) return createRow(change, 'notes', { ...written, id, childId });
  change.scrub();
  return updateRow(change, 'notes', stored, written);
}

/** Those about deleted children too. */
export async function eraseNotesOf(change: FamilyChange, parentId: string): Promise<void> {
  for (const note of await listRows(change, 'notes', { authorId: parentId })) {
    await eraseRow(change, 'notes', note);
  }
  for (const child of await listRows(change, 'children', { noteAuthorId: parentId })) {
    await updateRow(change, 'children', child, { note: '', noteAuthorId: null });
    change.scrub();
  }
}
