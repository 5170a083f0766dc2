import { isDeepStrictEqual } from 'node:util';
import type { Instant, KindUnder, RowKind } from '@aile-panosu/core';
import { queryOfShape, type Columns } from '../../database/compileOnce';
import { loadById } from '../../database/loadById';
import { anyTable, type Db, type Records, type SyncColumns } from '../../database/tables';
import { HttpError } from '../../utils/httpError';
import { includeRow, takeSeq, type FamilyChange } from './familyChange';

export type ChildKind = KindUnder<'children'>;

/** The kinds of row that are made in a family and never leave it. */
export type OwnedKind = Exclude<KindUnder<'families'>, 'parents'>;

export type NewRecord<Kind extends RowKind> = Omit<Records[Kind], keyof SyncColumns>;

/** Few, so that each length of insert can be built and planned once. */
const ROWS_PER_INSERT = 10;

/** Finds nothing of another family. */
export async function findRow<Kind extends OwnedKind>(
  { db, family }: FamilyChange,
  kind: Kind,
  id: string,
): Promise<Records[Kind] | undefined> {
  const record = (await loadById(db, kind, id)) as Records[Kind] | undefined;
  return record?.familyId === family.id ? record : undefined;
}

/** Reads, or counts, the family's rows whose columns equal those given. */
function selectMatching(
  { db, family }: FamilyChange,
  kind: RowKind,
  equal: Columns,
  output: 'rows' | 'count',
): Promise<unknown[]> {
  const wanted: Columns = { ...equal, familyId: family.id };
  const tests = Object.keys(wanted).map((column) => [column, wanted[column] === null] as const);
  const select = queryOfShape(`${output} of ${kind} ${tests.join()}`, (handle, values) => {
    const matching = anyTable(handle)
      .selectFrom<string>(kind)
      .where((where) =>
        where.and(
          tests.map(([column, isNull]) =>
            isNull ? where(column, 'is', null) : where(column, '=', values[column]),
          ),
        ),
      );
    return output === 'rows'
      ? matching.selectAll()
      : matching.select(({ fn }) => fn.countAll().as('count'));
  });
  return select(db, wanted);
}

export function listRows<Kind extends OwnedKind | 'parents'>(
  change: FamilyChange,
  kind: Kind,
  equal: Partial<Records[Kind]> = {},
): Promise<Records[Kind][]> {
  return selectMatching(change, kind, equal, 'rows') as Promise<Records[Kind][]>;
}

export async function countRows<Kind extends OwnedKind>(
  change: FamilyChange,
  kind: Kind,
  equal: Partial<Records[Kind]> = {},
): Promise<number> {
  const [{ count }] = (await selectMatching(change, kind, equal, 'count')) as [{ count: unknown }];
  return Number(count);
}

/** Returns how many of the records were new. They all have the same columns. */
async function insertNew(db: Db, kind: RowKind, records: object[]): Promise<number> {
  const columns = Object.keys(records[0] ?? {});
  const insert = queryOfShape(`${records.length} new ${kind} ${columns.join()}`, (handle, values) =>
    anyTable(handle)
      .insertInto<string>(kind)
      .values(
        records.map((_, row) =>
          Object.fromEntries(
            columns.map((column, at) => [column, values[row * columns.length + at]]),
          ),
        ),
      )
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id'),
  );
  const values: object = (records as Columns[]).flatMap((record) =>
    columns.map((column) => record[column]),
  );
  return (await insert(db, values as Columns)).length;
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
    const chunk = records.slice(start, start + ROWS_PER_INSERT);
    if ((await insertNew(change.db, kind, chunk)) < chunk.length) throw new HttpError('not_found');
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
