import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { ensurePrivateFile } from './connect';

/** Long enough for a server that is shutting down. */
const TIMEOUT_MS = 6000;

/**
 * Two servers on one file would not hear each other's changes. The lock is on a file of its own, so
 * that a backup can run, and the system lets go of it when a server is killed.
 */
export function lockForServing(file: string): { close: () => void } {
  const lockFile = join(dirname(file), 'server.lock');
  ensurePrivateFile(lockFile);
  const lock = new Sqlite(lockFile, { timeout: TIMEOUT_MS });
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw cause;
    const advice = 'Stop it, or use PostgreSQL for several.';
    throw new Error(`Another server is already running on ${file}. ${advice}`, { cause });
  }
}
