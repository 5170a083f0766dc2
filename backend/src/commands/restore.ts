import { statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import type { DbConnection } from '../database/connection';
import { openDatabase, type DatabaseLocation } from '../database/open';
import { restorePostgres, StillServingError } from '../database/postgres/restore';
import { copyCheckedBackup } from '../database/sqlite/backupFile';
import { restoreSqlite } from '../database/sqlite/restore';
import type { Db } from '../database/tables';
import { describeContents, renewEpochs, replaceAllRows } from '../database/wholeTables';
import {
  closeAfter,
  connectWithoutMigrating,
  describeDatabase,
  withTempFile,
} from './databaseAccess';

const STILL_SERVING = 'A server is still running on this database. Stop it, then restore again.';

/** The copy is what gets upgraded, so that the operator's file stays as it is. */
async function openCheckedCopy(file: string, copy: string): Promise<DbConnection> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new Error('there is no such file');
  await copyCheckedBackup(file, copy);
  return openDatabase({ engine: 'sqlite', file: copy });
}

/** One transaction, so a failure at any point leaves the present data as it was. */
async function replaceDatabase(location: DatabaseLocation, source: Db): Promise<void> {
  const restore = location.engine === 'sqlite' ? restoreSqlite : restorePostgres;
  await closeAfter(connectWithoutMigrating(location), (target) =>
    restore(target, async (db) => {
      await replaceAllRows(source, db);
      await renewEpochs(db);
    }),
  );
}

function withAdvice(cause: NodeJS.ErrnoException, place: string): Error {
  const isInUse = cause.code === 'SQLITE_BUSY' || cause instanceof StillServingError;
  if (isInUse) return new Error(STILL_SERVING, { cause });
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
