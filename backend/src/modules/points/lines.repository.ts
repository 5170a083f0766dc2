import type { Instant } from '@aile-panosu/core';
import { anyTable, type Db, type Records } from '../../database/tables';

/** The column by which each kind of line is dated. Each has an index with the child's id. */
interface DatedBy {
  instances: 'doneAt';
  bonuses: 'at';
  redemptions: 'createdAt' | 'returnedAt';
}

export interface LineWindow {
  childId: string;
  /** The time and the id of the latest row to read. */
  at: Instant;
  id: string;
  /** The time of the oldest row to read. */
  since: Instant;
  limit: number;
}

/** Newest first. */
export async function listLatest<Kind extends keyof DatedBy>(
  db: Db,
  kind: Kind,
  column: DatedBy[Kind] & string,
  { childId, at, id, since, limit }: LineWindow,
): Promise<Records[Kind][]> {
  const time: string = column;
  const rows: unknown[] = await anyTable(db)
    .selectFrom<string>(kind)
    .selectAll()
    .where('childId', '=', childId)
    .where(time, '<=', at)
    .where(time, '>=', since)
    .where((where) => where(time, '<', at).or('id', '<=', id))
    .orderBy(time, 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows as Records[Kind][];
}
