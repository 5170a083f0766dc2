import { existsSync } from 'node:fs';
import type { DbConnection } from '../database/connection';
import { openDatabase, type DatabaseLocation } from '../database/open';
import { connectPostgres } from '../database/postgres/connect';
import { connectSqlite, IN_MEMORY } from '../database/sqlite/connect';
import { countMigrations } from '../database/wholeTables';

/** Without the user name and password. */
export function describeDatabase(location: DatabaseLocation): string {
  return location.engine === 'sqlite'
    ? location.file
    : location.url.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
}

export function connectWithoutMigrating(location: DatabaseLocation): DbConnection {
  return location.engine === 'sqlite'
    ? connectSqlite(location.file)
    : connectPostgres(location.url);
}

export async function closeAfter<Result>(
  database: DbConnection,
  work: (database: DbConnection) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** For commands that run beside a server: they neither create a database nor upgrade one. */
export async function withExistingDatabase<Result>(
  location: DatabaseLocation,
  work: (database: DbConnection) => Promise<Result>,
): Promise<Result> {
  const place = describeDatabase(location);
  const absent = `There is no Aile Panosu database at ${place}. Check DATA_DIR and DATABASE_URL.`;
  if (location.engine === 'sqlite' && !existsSync(location.file)) throw new Error(absent);

  const blank = await openDatabase({ engine: 'sqlite', file: IN_MEMORY });
  const known = await closeAfter(blank, ({ db }) => countMigrations(db));
  return closeAfter(connectWithoutMigrating(location), async (database) => {
    const applied = await countMigrations(database.db);
    if (applied === 0) throw new Error(absent);
    if (applied === known) return work(database);
    const age = applied > known ? 'a newer' : 'an older';
    throw new Error(`${place} belongs to ${age} release of Aile Panosu. Use that one's command.`);
  });
}
