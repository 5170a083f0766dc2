import { isDeepStrictEqual } from 'node:util';
import type { Instant, KindUnder, RowKind } from '@aile-panosu/core';
import type { SelectQueryBuilder } from 'kysely';
import { compileOnce, type PreparedQuery } from '../../database/compileOnce';
import { anyTable, type AnyTables, type Records, type SyncColumns } from '../../database/tables';
import { HttpError } from '../../utils/httpError';
import { includeRow, takeSeq, type FamilyChange } from './familyChange';

export type ChildKind = KindUnder<'children'>;

/** The kinds of row that are made in a family and never leave it. */
export type OwnedKind = Exclude<KindUnder<'families'>, 'parents'>;

export type NewRecord<Kind extends RowKind> = Omit<Records[Kind], keyof SyncColumns>;

type Columns = Record<string, unknown>;

/** Keeps a bulk insert within both databases' limits on parameters. */
const ROWS_PER_INSERT = 500;

const queriesByShape = new Map<string, PreparedQuery<Columns, unknown>>();

function queryOfShape(
  shape: string,
  build: Parameters<typeof compileOnce<Columns, unknown>>[0],
): PreparedQuery<Columns, unknown> {
  const query = queriesByShape.get(shape) ?? compileOnce(build);
  queriesByShape.set(shape, query);
  return query;
}

/** Finds nothing of another family. */
export async function findRow<Kind extends OwnedKind>(
  { db, family }: FamilyChange,
  kind: Kind,
  id: string,
): Promise<Records[Kind] | undefined> {
  const select = queryOfShape(kind, (handle, values) =>
    anyTable(handle).selectFrom<string>(kind).selectAll().where('id', '=', values.id),
  );
  const [record] = (await select(db, { id })) as Records[Kind][];
  return record?.familyId === family.id ? record : undefined;
}

/** The family's rows whose columns equal those given. */
function matchingRows(
  { db, family }: FamilyChange,
  kind: RowKind,
  equal: object,
): SelectQueryBuilder<AnyTables, string, object> {
  return anyTable(db)
    .selectFrom<string>(kind)
    .where((where) => where.and({ ...equal, familyId: family.id }));
}

export async function listRows<Kind extends OwnedKind | 'parents'>(
  change: FamilyChange,
  kind: Kind,
  equal: Partial<Records[Kind]> = {},
): Promise<Records[Kind][]> {
  const records: unknown[] = await matchingRows(change, kind, equal).selectAll().execute();
  return records as Records[Kind][];
}

export async function countRows<Kind extends OwnedKind>(
  change: FamilyChange,
  kind: Kind,
  equal: Partial<Records[Kind]> = {},
): Promise<number> {
  const { count } = await matchingRows(change, kind, equal)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Refuses an id that is taken, which can only be another family's. */
export async function insertRows<Kind extends OwnedKind>(
  change: FamilyChange,
  kind: Kind,
  rows: NewRecord<Kind>[],
): Promise<Records[Kind][]> {
  const records = rows.map(
    (row) => ({ ...row, familyId: change.family.id, seq: takeSeq(change) }) as Records[Kind],
  );
  for (let start = 0; start < records.length; start += ROWS_PER_INSERT) {
    const chunk: object[] = records.slice(start, start + ROWS_PER_INSERT);
    const { numInsertedOrUpdatedRows } = await anyTable(change.db)
      .insertInto<string>(kind)
      .values(chunk)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirstOrThrow();
    if (Number(numInsertedOrUpdatedRows) < chunk.length) throw new HttpError('not_found');
  }
  for (const record of records) includeRow(change.changed, kind, record);
  return records;
}

/**
 * Writes the columns that differ, skipping undefined ones, and nothing if none does. The row goes
 * into the change set either way, so that a repeated call is answered like the first.
 */
export async function updateRow<Kind extends RowKind>(
  change: FamilyChange,
  kind: Kind,
  record: Records[Kind],
  patch: Partial<Records[Kind]>,
): Promise<Records[Kind]> {
  const updated = { ...record } as Records[Kind] & Columns;
  const columns: string[] = [];
  for (const [column, value] of Object.entries<unknown>(patch)) {
    const stored = updated[column];
    if (value === undefined || value === stored || isDeepStrictEqual(value, stored)) continue;
    (updated as Columns)[column] = value;
    columns.push(column);
  }
  if (columns.length > 0) {
    updated.seq = takeSeq(change);
    const update = queryOfShape(`${kind} ${columns.join()}`, (db, values) =>
      anyTable(db)
        .updateTable<string>(kind)
        .set(Object.fromEntries([...columns, 'seq'].map((column) => [column, values[column]])))
        .where('id', '=', values.id),
    );
    await update(change.db, updated);
  }
  includeRow(change.changed, kind, updated);
  return updated;
}

/** Later than that of any such row of the family, since rows are shown in the order of it. */
export async function nextCreatedAt(
  { db, family, now }: FamilyChange,
  kind: 'children' | 'tasks',
): Promise<Instant> {
  const { latest } = await db
    .selectFrom(kind)
    .select(({ fn }) => fn.max<Instant | null>('createdAt').as('latest'))
    .where('familyId', '=', family.id)
    .executeTakeFirstOrThrow();
  return latest === null || latest < now ? now : new Date(Date.parse(latest) + 1).toISOString();
}
