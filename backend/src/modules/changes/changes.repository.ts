import { compileOnce } from '../../database/compileOnce';
import type { FamilyRecord } from '../../database/tables';
import type { FamilyChange } from '../rows/familyChange';

export const findFamilyOfParent = compileOnce(
  (db, { userId, familyId }: { userId: string; familyId: string }) =>
    db
      .selectFrom('families')
      .innerJoin('parents', 'parents.familyId', 'families.id')
      .selectAll('families')
      .where('families.id', '=', familyId)
      .where('parents.id', '=', userId),
);

type Progress = Pick<FamilyRecord, 'id' | 'counter' | 'today' | 'settledAt'>;

const updateProgress = compileOnce((db, { id, counter, today, settledAt }: Progress) =>
  db.updateTable('families').set({ counter, today, settledAt }).where('id', '=', id),
);

/** Stores how far the family's changes and days have come. */
export async function saveFamilyProgress({ db, family, cursor }: FamilyChange): Promise<void> {
  const { id, today, settledAt } = family;
  await updateProgress(db, { id, counter: cursor, today, settledAt });
}
