import Sqlite from 'better-sqlite3';
import { ensurePrivateFile } from './privateFile';

export interface FileLock {
  close: () => void;
}

/** A lock that the system lets go of when its process is killed. Null while another holds it. */
export function tryFileLock(file: string, timeout = 0): FileLock | null {
  ensurePrivateFile(file);
  const lock = new Sqlite(file, { timeout });
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (cause) {
    lock.close();
    if ((cause as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw cause;
    return null;
  }
}
