import type { Db, FamilyRecord } from '../../database/tables';

export function findFamily(
  db: Db,
  by: 'id' | 'inviteCode',
  value: string,
): Promise<FamilyRecord | undefined> {
  return db.selectFrom('families').selectAll().where(by, '=', value).executeTakeFirst();
}

export async function insertFamily(db: Db, family: FamilyRecord): Promise<void> {
  await db.insertInto('families').values(family).execute();
}

export async function countFamilies(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom('families')
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}
