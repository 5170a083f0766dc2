import { chownSync, existsSync, renameSync, statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { StillServingError } from '../connection';
import { tryFileLock } from './fileLock';
import { moveIntoPlace } from './privateFile';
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

function swapFiles(file: string, copy: string, savedFile: string): void {
  // Root may be restoring for the server's own user.
  const { uid, gid } = statSync(file);
  if (uid !== statSync(copy).uid) chownSync(copy, uid, gid);
  renameSync(file, savedFile);
  try {
    moveIntoPlace(copy, file);
  } catch (error) {
    renameSync(savedFile, file);
    throw error;
  }
}

/** Makes the copy the database. True where there was one before, which lives on as `savedFile`. */
export function restoreSqlite(file: string, copy: string, savedFile: string): boolean {
  const lock = tryFileLock(serverLockFileOf(file));
  if (!lock) throw new StillServingError();
  try {
    const hasData = existsSync(file);
    // Without a database, this removes side files that the new one would take for its own.
    foldInSideFiles(file);
    if (hasData) swapFiles(file, copy, savedFile);
    else moveIntoPlace(copy, file);
    return hasData;
  } finally {
    lock.close();
  }
}
