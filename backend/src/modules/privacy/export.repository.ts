import type { KindUnder } from '@aile-panosu/core';
import { anyTable, type Records } from '../../database/tables';
import type { FamilyChange } from '../rows/familyChange';

export async function listRowIds(
  { db, family }: FamilyChange,
  kind: KindUnder<'families'>,
): Promise<string[]> {
  const rows = await anyTable(db)
    .selectFrom<string>(kind)
    .select('id')
    .where('familyId', '=', family.id)
    .orderBy('seq')
    .orderBy('id')
    .execute();
  return rows.map(({ id }) => id as string);
}

/**
 * In the order of the ids, without the rows that are gone or no longer the family's.
 * Not through `findRow`, with which large exports peak half as high again in memory.
 */
export async function listRowsById<Kind extends KindUnder<'families'>>(
  { db, family }: FamilyChange,
  kind: Kind,
  ids: string[],
): Promise<Records[Kind][]> {
  const rows: unknown[] = await anyTable(db)
    .selectFrom<string>(kind)
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  const own = (rows as Records[Kind][]).filter(({ familyId }) => familyId === family.id);
  const byId = new Map(own.map((row) => [row.id, row]));
  return ids.map((id) => byId.get(id)).filter((row) => row !== undefined);
}
