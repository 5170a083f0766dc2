import { NOTES_CONSENT_VERSION } from '@aile-panosu/core';
import type { Db } from '../../database/tables';

export async function hasNotesConsent(db: Db, parentId: string): Promise<boolean> {
  const account = await db
    .selectFrom('accounts')
    .select('notesConsentVersion')
    .where('id', '=', parentId)
    .executeTakeFirst();
  return account?.notesConsentVersion === NOTES_CONSENT_VERSION;
}

type Authors = Record<'authorId' | 'coAuthorId', string | null>;

/** One entry for each of a family's notes, those in profiles too. */
export function listNoteAuthors(db: Db, familyId: string): Promise<Authors[]> {
  return db
    .selectFrom('children')
    .select(['noteAuthorId as authorId', 'noteCoAuthorId as coAuthorId'])
    .where('familyId', '=', familyId)
    .where('note', '!=', '')
    .unionAll(
      db.selectFrom('notes').select(['authorId', 'coAuthorId']).where('familyId', '=', familyId),
    )
    .execute();
}
