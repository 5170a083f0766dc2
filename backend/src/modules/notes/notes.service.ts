import type { NoteCounts, NoteDraft } from '@aile-panosu/core';
import type { ChildRecord, NoteRecord } from '../../database/tables';
import { HttpError } from '../../utils/httpError';
import { eraseRow } from '../rows/erasure.repository';
import type { FamilyChange } from '../rows/familyChange';
import { listRows, updateRow } from '../rows/rows.repository';
import { createRow, findChildRow, requireChild } from '../rows/rows.service';
import { toWire } from '../rows/toWire';
import { hasNotesConsent, listNoteAuthors } from './notes.repository';

type ProfileNote = Pick<ChildRecord, 'note' | 'noteAuthorId' | 'noteCoAuthorId'>;

export const NO_PROFILE_NOTE: ProfileNote = { note: '', noteAuthorId: null, noteCoAuthorId: null };

/** A note's authors once this parent has changed its text. Only that needs consent. */
async function addAuthor(
  { db }: FamilyChange,
  authorIds: string[],
  parentId: string,
): Promise<[author: string, coAuthor: string | null]> {
  if (!(await hasNotesConsent(db, parentId))) throw new HttpError('consent_required');
  const [author = parentId, coAuthor = null] = new Set([...authorIds, parentId]);
  return [author, coAuthor];
}

export async function saveNote(
  change: FamilyChange,
  id: string,
  { childId, ...edits }: NoteDraft,
  parentId: string,
): Promise<NoteRecord> {
  await requireChild(change, childId);
  const stored = await findChildRow(change, 'notes', id);
  if (stored?.text === edits.text) return updateRow(change, 'notes', stored, edits);

  const authorIds = stored ? toWire('notes', stored).authorIds : [];
  const [authorId, coAuthorId] = await addAuthor(change, authorIds, parentId);
  const written = { ...edits, authorId, coAuthorId };
  if (!stored) return createRow(change, 'notes', { ...written, id, childId });
  change.scrub('notes');
  return updateRow(change, 'notes', stored, written);
}

/** The columns to write when a parent saves a child's profile with this note. */
export async function signProfileNote(
  change: FamilyChange,
  stored: ChildRecord | undefined,
  note: string | undefined,
  parentId: string,
): Promise<Partial<ProfileNote>> {
  if (note === undefined || note === stored?.note) return {};
  if (stored?.note) change.scrub('children');
  if (note === '') return NO_PROFILE_NOTE;
  const authorIds = stored ? toWire('children', stored).noteAuthorIds : [];
  const [noteAuthorId, noteCoAuthorId] = await addAuthor(change, authorIds, parentId);
  return { note, noteAuthorId, noteCoAuthorId };
}

/** Takes a parent off every note, about deleted children too, and erases those that were theirs alone. */
export async function withdrawFromNotes(change: FamilyChange, parentId: string): Promise<void> {
  const otherOf = (authorIds: string[]): string | undefined =>
    authorIds.find((id) => id !== parentId);
  for (const note of await listRows(change, 'notes')) {
    const authorId = otherOf(toWire('notes', note).authorIds);
    if (!authorId) await eraseRow(change, 'notes', note);
    else if (note.coAuthorId)
      await updateRow(change, 'notes', note, { authorId, coAuthorId: null });
  }
  for (const child of await listRows(change, 'children')) {
    const { noteAuthorIds } = toWire('children', child);
    if (!noteAuthorIds.includes(parentId)) continue;
    const noteAuthorId = otherOf(noteAuthorIds);
    if (!noteAuthorId) change.scrub('children');
    await updateRow(
      change,
      'children',
      child,
      noteAuthorId ? { noteAuthorId, noteCoAuthorId: null } : NO_PROFILE_NOTE,
    );
  }
}

export async function countNotes(
  { db, family }: FamilyChange,
  parentId: string,
): Promise<NoteCounts> {
  const notes = await listNoteAuthors(db, family.id);
  const erased = notes.filter((note) => note.authorId === parentId && !note.coAuthorId).length;
  return { erased, kept: notes.length - erased };
}
