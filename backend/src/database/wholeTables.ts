import { randomUUID } from 'node:crypto';
import { ALL_KINDS, type RowKind } from '@aile-panosu/core';
import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { anyTable, type Db, type Tables } from './tables';

const ROW_KEYS = Object.fromEntries(ALL_KINDS.map((kind) => [kind, ['id']])) as Record<
  RowKind,
  ['id']
>;

/** Each table's primary key. A table comes after those that it refers to. */
const KEYS: { [Table in keyof Tables]: (keyof Tables[Table] & string)[] } = {
  accounts: ['id'],
  signIns: ['id'],
  ...ROW_KEYS,
  clockReadings: ['id'],
  tallies: ['childId', 'date'],
  tombstones: ['familyId', 'kind', 'id'],
};

const ROWS_PER_BATCH = 500;

type Row = Record<string, unknown>;

export async function countRows(db: Db, table: string): Promise<number> {
  const { count } = await anyTable(db)
    .selectFrom(table)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function describeContents(db: Db): Promise<string> {
  return `families: ${await countRows(db, 'families')}, accounts: ${await countRows(db, 'accounts')}`;
}

export async function countMigrations(db: Db): Promise<number> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const hasAny = tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE);
  return hasAny ? countRows(db, DEFAULT_MIGRATION_TABLE) : 0;
}

function readBatch(db: Db, table: string, key: string[], after?: Row): Promise<Row[]> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const batch = anyTable(db).selectFrom(table).selectAll().orderBy(columns).limit(ROWS_PER_BATCH);
  if (!after) return batch.execute();
  const last = sql.join(key.map((column) => after[column]));
  return batch.where(sql<boolean>`(${columns}) > (${last})`).execute();
}

export async function requireAllTables(db: Db): Promise<void> {
  for (const [table, key] of Object.entries(KEYS)) await readBatch(db, table, key);
}

/** Reads one moment of the database, without holding up its writers. */
export function withSnapshot<Result>(
  db: Db,
  read: (snapshot: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

/** Makes the target's rows those of the source. Either may be SQLite or PostgreSQL. */
export async function replaceAllRows(source: Db, target: Db): Promise<void> {
  for (const table of Object.keys(KEYS).reverse()) {
    await anyTable(target).deleteFrom(table).execute();
  }
  for (const [table, key] of Object.entries(KEYS)) {
    let rows = await readBatch(source, table, key);
    while (rows.length > 0) {
      await anyTable(target).insertInto(table).values(rows).execute();
      rows = await readBatch(source, table, key, rows.at(-1));
    }
  }
}

/** A phone that sees a new epoch keeps its unsent marks and reads everything else afresh. */
export async function renewEpochs(db: Db): Promise<void> {
  for (const { id } of await db.selectFrom('families').select('id').execute()) {
    await db.updateTable('families').set({ epoch: randomUUID() }).where('id', '=', id).execute();
  }
}
