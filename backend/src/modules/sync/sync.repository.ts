import { firstCachedDay, firstCachedInstant, kindsUnder, type KindUnder } from '@aile-panosu/core';
import type { SelectQueryBuilder } from 'kysely';
import { anyTable, type AnyTables, type Tables } from '../../database/tables';
import type { FamilyChange } from '../rows/familyChange';

type SyncedTable = KindUnder<'families'> | 'tombstones';

const CHILD_KINDS = kindsUnder('children');

export interface SyncScope {
  since: number;
  /** A first sync leaves out old instances and Aferins, and the rows of deleted children. */
  isFirst: boolean;
}

function presentChildIds({
  db,
  family,
}: FamilyChange): SelectQueryBuilder<Tables, 'children', { id: string }> {
  return db
    .selectFrom('children')
    .select('children.id')
    .where('children.familyId', '=', family.id)
    .where('children.deletedAt', 'is', null);
}

function changedRows(
  change: FamilyChange,
  table: SyncedTable,
  { since, isFirst }: SyncScope,
): SelectQueryBuilder<AnyTables, string, object> {
  const changed = anyTable(change.db).selectFrom<string>(table).where('seq', '>', since);
  if (!isFirst || !CHILD_KINDS.some((kind) => kind === table)) {
    return changed.where('familyId', '=', change.family.id);
  }
  // Without the family's id, the database goes by child and day and skips the years before.
  return changed
    .where('childId', 'in', presentChildIds(change))
    .$if(table === 'instances', (query) =>
      query.where('date', '>=', firstCachedDay(change.family.today)),
    )
    .$if(table === 'bonuses', (query) =>
      query.where('at', '>=', firstCachedInstant(change.family.today)),
    );
}

/** The change number of the table's nth changed row, if it has that many. */
export async function findNthSeq(
  change: FamilyChange,
  table: SyncedTable,
  scope: SyncScope,
  nth: number,
): Promise<number | undefined> {
  const row = await changedRows(change, table, scope)
    .select('seq')
    .orderBy('seq')
    .limit(1)
    .offset(nth - 1)
    .executeTakeFirst();
  return row?.seq as number | undefined;
}

export async function listChanged<Table extends SyncedTable>(
  change: FamilyChange,
  table: Table,
  scope: SyncScope,
  upTo: number,
): Promise<Tables[Table][]> {
  const rows: unknown[] = await changedRows(change, table, scope)
    .where('seq', '<=', upTo)
    .selectAll()
    .execute();
  return rows as Tables[Table][];
}
