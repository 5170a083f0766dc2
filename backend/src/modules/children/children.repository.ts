import { firstCachedDay, firstCachedInstant, kindsUnder, type Instant } from '@aile-panosu/core';
import { anyTable, type Db, type Records } from '../../database/tables';
import { listOldKeptInstances } from '../days/days.repository';
import { includeRow, takeSeq, type FamilyChange } from '../rows/familyChange';
import { updateRow, type ChildKind } from '../rows/rows.repository';

/** Puts all that a phone keeps of a child into this change again. */
export async function resendChildRows(change: FamilyChange, childId: string): Promise<void> {
  const { today } = change.family;
  for (const kind of kindsUnder('children')) {
    const records: unknown[] = await anyTable(change.db)
      .updateTable<string>(kind)
      .set({ seq: takeSeq(change) })
      .where('childId', '=', childId)
      .$if(kind === 'instances', (update) => update.where('date', '>=', firstCachedDay(today)))
      .$if(kind === 'bonuses', (update) => update.where('at', '>=', firstCachedInstant(today)))
      .returningAll()
      .execute();
    for (const record of records) includeRow(change.changed, kind, record as Records[ChildKind]);
  }
  for (const old of await listOldKeptInstances(change.db, childId, today))
    await updateRow(change, 'instances', old, { seq: takeSeq(change) });
}

export async function listFamiliesWithChildDeletedBy(db: Db, cutoff: Instant): Promise<string[]> {
  const rows = await db
    .selectFrom('children')
    .select('familyId')
    .where('deletedAt', '<=', cutoff)
    .execute();
  return [...new Set(rows.map(({ familyId }) => familyId))];
}
