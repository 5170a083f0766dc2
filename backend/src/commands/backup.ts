import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { sql } from 'kysely';
import { openDatabase, type DatabaseLocation } from '../config/database';
import type { Db } from '../config/tables';
import { closeAfter, describeDatabase, withExistingDatabase, withTempFile } from './databaseAccess';
import { describeContents, replaceAllRows } from './tables.repository';

/** Copies one moment of the source, without holding up its writers. */
async function writeSnapshot(source: Db, file: string): Promise<string> {
  return closeAfter(await openDatabase({ engine: 'sqlite', file }), async (copy) => {
    await source
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((snapshot) => copy.transact(({ db }) => replaceAllRows(snapshot, db)));
    // So that it opens with no side files, from a read-only disk too.
    await sql`pragma journal_mode = delete`.execute(copy.db);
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
