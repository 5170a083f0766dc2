import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { openDatabase, type DatabaseLocation } from '../database/open';
import { makeSelfContained, vacuumInto } from '../database/sqlite/backupFile';
import { moveIntoPlace } from '../database/sqlite/privateFile';
import type { Db } from '../database/tables';
import { describeContents, replaceAllRows, withSnapshot } from '../database/wholeTables';
import { closeAfter, describeDatabase, withExistingDatabase } from './databaseAccess';
import { withTempFile } from './tempFile';

/** A backup is a SQLite file, whichever database it comes from. It gets its name once it is whole. */
export function writeBackup(
  source: Db,
  engine: DatabaseLocation['engine'],
  file: string,
): Promise<string> {
  return withTempFile(dirname(file), async (tempFile) => {
    if (engine === 'sqlite') await vacuumInto(source, tempFile);
    const copy = await openDatabase({ engine: 'sqlite', file: tempFile });
    const contents = await closeAfter(copy, async () => {
      if (engine === 'postgres') await copy.transact(({ db }) => replaceAllRows(source, db));
      await makeSelfContained(copy.db);
      return describeContents(copy.db);
    });
    moveIntoPlace(tempFile, file);
    return contents;
  });
}

export async function backUp(location: DatabaseLocation, path: string): Promise<void> {
  const file = resolve(path);
  if (existsSync(file)) throw new Error(`${file} already exists. Give the backup a new name.`);
  const write = (source: Db): Promise<string> => writeBackup(source, location.engine, file);
  const contents = await withExistingDatabase(location, ({ db }) =>
    location.engine === 'sqlite' ? write(db) : withSnapshot(db, write),
  );
  console.log(`Backed up ${describeDatabase(location)} to ${file} (${contents}).`);
}
