import { statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { DbConnection } from '../config/connection';
import { openDatabase, type DatabaseLocation } from '../config/database';
import { migrate } from '../config/migrate';
import type { Db } from '../config/tables';
import { SERVING_LOCK } from '../modules/live/live.channel';
import {
  closeAfter,
  connectWithoutMigrating,
  describeDatabase,
  withTempFile,
} from './databaseAccess';
import { describeContents, renewEpochs, replaceAllRows } from './tables.repository';

const STILL_SERVING = 'A server is still running on this database. Stop it, then restore again.';

/** The copy is what gets upgraded, so that the operator's file stays as it is. */
async function openCheckedCopy(file: string, copy: string): Promise<DbConnection> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new Error('there is no such file');
  const backup = new Sqlite(file, { readonly: true });
  try {
    const isWhole = backup.pragma('integrity_check', { simple: true }) === 'ok';
    if (!isWhole) throw new Error('it is damaged');
    const columns = backup.pragma('table_info(families)') as { name: string }[];
    const isOurs = columns.some(({ name }) => name === 'epoch');
    if (!isOurs) throw new Error('it is not a backup of Aile Panosu');
    await backup.backup(copy);
  } finally {
    backup.close();
  }
  return openDatabase({ engine: 'sqlite', file: copy });
}

type Fill = (db: Db) => Promise<void>;

async function fillSqlite(target: DbConnection, fill: Fill): Promise<void> {
  // In this mode, a transaction cannot begin while another process has the file open.
  await sql`pragma locking_mode = exclusive`.execute(target.db);
  await sql`pragma busy_timeout = 0`.execute(target.db);
  await target.transact(async ({ db }) => {
    await migrate(db);
    await fill(db);
  });
}

async function fillPostgres(target: DbConnection, fill: Fill): Promise<void> {
  await target.transact(async ({ db }) => {
    const { rows } = await sql`select where pg_try_advisory_xact_lock(${SERVING_LOCK})`.execute(db);
    if (rows.length === 0) throw new Error(STILL_SERVING);
    // On another connection, since Kysely opens a transaction of its own for it.
    await migrate(target.db);
    // A server that is just reconnecting holds no lock yet, so its calls are made to wait.
    await sql`lock table accounts, families`.execute(db);
    await fill(db);
  });
}

/** One transaction, so a failure at any point leaves the present data as it was. */
async function replaceDatabase(location: DatabaseLocation, source: Db): Promise<void> {
  const fillAlone = location.engine === 'sqlite' ? fillSqlite : fillPostgres;
  await closeAfter(connectWithoutMigrating(location), (target) =>
    fillAlone(target, async (db) => {
      await replaceAllRows(source, db);
      await renewEpochs(db);
    }),
  );
}

function withAdvice(cause: NodeJS.ErrnoException, place: string): Error {
  if (cause.code === 'SQLITE_BUSY') return new Error(STILL_SERVING, { cause });
  if (!/^SQLITE_(CORRUPT|NOTADB)/.test(cause.code ?? '')) return cause;
  return new Error(`${place} is damaged. Rename its folder, then restore again.`, { cause });
}

export async function restoreBackup(location: DatabaseLocation, path: string): Promise<void> {
  const file = resolve(path);
  const place = describeDatabase(location);
  // The open copy stays readable once its name is gone, so an interrupted restore leaves none behind.
  const source = await withTempFile(tmpdir(), (copy) => openCheckedCopy(file, copy)).catch(
    (cause: Error) => {
      throw new Error(`Nothing was changed. Cannot restore ${file}: ${cause.message}`, { cause });
    },
  );
  const contents = await closeAfter(source, async ({ db }) => {
    await replaceDatabase(location, db).catch((cause: Error) => {
      throw withAdvice(cause, place);
    });
    return describeContents(db);
  });
  console.log(`Restored ${file} to ${place} (${contents}).`);
  console.log('Start the server. Phones catch up by themselves.');
}
