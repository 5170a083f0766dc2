import { existsSync, linkSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { StillServingError } from '../connection';
import { tryFileLock } from './fileLock';
import { serverLockFileOf } from './serverLock';

/** Fails with `SQLITE_BUSY` while another process has the file open. */
function foldInSideFiles(file: string): void {
  const sqlite = new Sqlite(file, { timeout: 0 });
  try {
    sqlite.pragma('journal_mode = delete');
  } finally {
    sqlite.close();
  }
}

/**
 * Keeps servers away while `replace` puts another file in the database's place. The present file, if
 * there is one, lives on as `savedFile`, and then the result is true.
 */
export async function restoreSqlite(
  file: string,
  savedFile: string,
  replace: () => Promise<void>,
): Promise<boolean> {
  const lock = tryFileLock(serverLockFileOf(file));
  if (!lock) throw new StillServingError();
  try {
    const hasData = existsSync(file);
    // Without a database, this removes side files that the new one would take for its own.
    foldInSideFiles(file);
    if (hasData) linkSync(file, savedFile);
    await replace();
    return hasData;
  } finally {
    lock.close();
  }
}
