import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Settings } from '../config/settings';
import { StillServingError } from '../database/connection';
import { openDatabase, type DatabaseLocation } from '../database/open';
import { connectPostgres } from '../database/postgres/connect';
import { restorePostgres } from '../database/postgres/restore';
import { copyCheckedBackup } from '../database/sqlite/backupFile';
import { connectSqlite } from '../database/sqlite/connect';
import { restoreSqlite } from '../database/sqlite/restore';
import {
  countRows,
  describeContents,
  renewEpochs,
  replaceAllRows,
  requireAllTables,
} from '../database/wholeTables';
import { instantNow } from '../utils/clock';
import { writeBackup } from './backup';
import { closeAfter, describeDatabase } from './databaseAccess';
import { withTempFile } from './tempFile';

const STILL_SERVING = 'A server is still running on this database. Stop it, then restore again.';

/** The copy is what gets upgraded, so that the operator's file stays as it is. */
async function prepareCopy(file: string, copy: string): Promise<string> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new Error('there is no such file');
  await copyCheckedBackup(file, copy);
  return closeAfter(await openDatabase({ engine: 'sqlite', file: copy }), ({ transact }) =>
    transact(async ({ db }) => {
      await requireAllTables(db);
      await renewEpochs(db);
      return describeContents(db);
    }),
  );
}

/** True where there was data to save. */
async function replaceDatabase(
  location: DatabaseLocation,
  copy: string,
  savedFile: string,
): Promise<boolean> {
  if (location.engine === 'sqlite') return restoreSqlite(location.file, copy, savedFile);
  let hasData = false;
  await closeAfter(connectPostgres(location.url), (target) =>
    restorePostgres(target, async (db) => {
      hasData = (await countRows(db, 'accounts')) > 0;
      if (hasData) await writeBackup(db, 'postgres', savedFile);
      await closeAfter(connectSqlite(copy), (source) => replaceAllRows(source.db, db));
    }),
  );
  return hasData;
}

function withAdvice(cause: NodeJS.ErrnoException, place: string): Error {
  const isInUse = cause.code === 'SQLITE_BUSY' || cause instanceof StillServingError;
  if (isInUse) return new Error(STILL_SERVING, { cause });
  if (!/^SQLITE_(CORRUPT|NOTADB)/.test(cause.code ?? '')) return cause;
  return new Error(`${place} is damaged. Rename its folder, then restore again.`, { cause });
}

/** The data is replaced in one step, so a failure at any point leaves it as it was. */
export async function restoreBackup({ database, dataDir }: Settings, path: string): Promise<void> {
  const file = resolve(path);
  const place = describeDatabase(database);
  const savedFile = join(dataDir, `before-restore-${instantNow().replace(/[:.]/g, '-')}.sqlite`);
  await withTempFile(dataDir, async (copy) => {
    const contents = await prepareCopy(file, copy).catch((cause: Error) => {
      throw new Error(`Nothing was changed. Cannot restore ${file}: ${cause.message}`, { cause });
    });
    const hasSaved = await replaceDatabase(database, copy, savedFile).catch((cause: Error) => {
      throw withAdvice(cause, place);
    });
    console.log(`Restored ${file} to ${place} (${contents}).`);
    if (hasSaved) {
      console.log(`The data that it replaced is saved in ${savedFile}`);
      console.log('Restore that file to go back, and delete it once you are sure.');
    }
  });
  console.log('Start the server. Phones catch up by themselves.');
}
