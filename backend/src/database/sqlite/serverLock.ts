import { dirname, join } from 'node:path';
import { tryFileLock, type FileLock } from './fileLock';

/** Long enough for a server that is shutting down. */
const TIMEOUT_MS = 6000;

/** A file of its own, so that a backup can run. */
export const serverLockFileOf = (file: string): string => join(dirname(file), 'server.lock');

/** Two servers on one file would not hear each other's changes. */
export function lockForServing(file: string): FileLock {
  const lock = tryFileLock(serverLockFileOf(file), TIMEOUT_MS);
  if (lock) return lock;
  throw new Error(
    `Another server is already running on ${file}. Stop it, or use PostgreSQL for several.`,
  );
}
