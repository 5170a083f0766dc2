import type { AccountRecord, Db, ParentRecord } from '../../database/tables';

/** A parent who is in no family and has given no name. */
export const EMPTY_PARENT = { familyId: null, displayName: '', role: null, joinedAt: null, seq: 0 };

export function findAccount(
  db: Db,
  by: 'id' | 'email',
  value: string,
): Promise<AccountRecord | undefined> {
  return db.selectFrom('accounts').selectAll().where(by, '=', value).executeTakeFirst();
}

/** False where the e-mail address is taken. */
export async function insertAccount(
  db: Db,
  account: Pick<AccountRecord, 'id' | 'email' | 'passwordHash' | 'createdAt'>,
): Promise<boolean> {
  const inserted = await db
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return false;
  await db
    .insertInto('parents')
    .values({ ...EMPTY_PARENT, id: account.id })
    .execute();
  return true;
}

export async function updateAccount(
  db: Db,
  id: string,
  edits: Partial<AccountRecord>,
): Promise<void> {
  await db.updateTable('accounts').set(edits).where('id', '=', id).execute();
}

export async function deleteAccount(db: Db, id: string): Promise<void> {
  await db.deleteFrom('accounts').where('id', '=', id).execute();
}

export function findParent(db: Db, id: string): Promise<ParentRecord | undefined> {
  return db.selectFrom('parents').selectAll().where('id', '=', id).executeTakeFirst();
}

/** For a parent outside a family. Inside one, `updateRow` also tells the phones. */
export async function updateLoneParent(
  db: Db,
  id: string,
  edits: Partial<ParentRecord>,
): Promise<void> {
  await db.updateTable('parents').set(edits).where('id', '=', id).execute();
}
