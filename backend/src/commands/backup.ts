import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { openDatabase, type DatabaseLocation } from '../database/open';
import { makeSelfContained } from '../database/sqlite/backupFile';
import type { Db } from '../database/tables';
import { describeContents, replaceAllRows, withSnapshot } from '../database/wholeTables';
import { closeAfter, describeDatabase, withExistingDatabase, withTempFile } from './databaseAccess';

async function writeSnapshot(source: Db, file: string): Promise<string> {
  return closeAfter(await openDatabase({ engine: 'sqlite', file }), async (copy) => {
    await withSnapshot(source, (snapshot) =>
      copy.transact(({ db }) => replaceAllRows(snapshot, db)),
    );
    await makeSelfContained(copy.db);
    return describeContents(copy.db);
  });
}

/** A backup is a SQLite file, whichever database it comes from. It gets its name once it is whole. */
export async function backUp(location: DatabaseLocation, path: string): Promise<void> {
  const file = resolve(path);
  if (existsSync(file)) throw new Error(`${file} already exists. Give the backup a new name.`);
  const contents = await withExistingDatabase(location, async ({ db }) => {
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    return withTempFile(dirname(file), async (tempFile) => {
      const written = await writeSnapshot(db, tempFile);
      await rename(tempFile, file);
      return written;
    });
  });
  console.log(`Backed up ${describeDatabase(location)} to ${file} (${contents}).`);
}
