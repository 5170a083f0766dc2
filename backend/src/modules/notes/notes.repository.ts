import type { Db } from '../../database/tables';

export async function hasNotesConsent(db: Db, parentId: string): Promise<boolean> {
  const account = await db
    .selectFrom('accounts')
    .select('notesConsentAt')
    .where('id', '=', parentId)
    .executeTakeFirst();
  return Boolean(account?.notesConsentAt);
}
