import { compileOnce } from '../../config/compileOnce';
import type { Db, FamilyRecord } from '../../config/tables';
import type { FamilyChange } from '../changes/change';

export const findFamilyOfParent = compileOnce(
  (db, { userId, familyId }: { userId: string; familyId: string }) =>
    db
      .selectFrom('families')
      .innerJoin('parents', 'parents.familyId', 'families.id')
      .selectAll('families')
      .where('families.id', '=', familyId)
      .where('parents.id', '=', userId),
);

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

type Progress = Pick<FamilyRecord, 'id' | 'counter' | 'today' | 'settledAt'>;

const updateProgress = compileOnce((db, { id, counter, today, settledAt }: Progress) =>
  db.updateTable('families').set({ counter, today, settledAt }).where('id', '=', id),
);

/** Stores how far the family's changes and days have come. */
export async function saveFamilyProgress({ db, family, cursor }: FamilyChange): Promise<void> {
  const { id, today, settledAt } = family;
  await updateProgress(db, { id, counter: cursor, today, settledAt });
}

/** Takes all that is the family's along. */
export async function deleteFamily(db: Db, id: string): Promise<void> {
  await db.deleteFrom('families').where('id', '=', id).execute();
}
