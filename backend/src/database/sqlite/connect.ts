import { statfs } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { MINUTE_MS } from '../../utils/clock';
import type { DbConnection } from '../connection';
import type { Tables } from '../tables';
import { watchWrites } from '../writeWatch';
import { groupCommits } from './groupCommit';
import { ensurePrivateFile } from './privateFile';
import { createScrubber } from './scrub';
import { withStatementCache } from './statements';

export const IN_MEMORY = ':memory:';

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // Every commit is still synced. Copying to the main file less often writes a busy page once.
  'wal_autocheckpoint = 8000',
  'foreign_keys = ON',
  'secure_delete = ON',
  'temp_store = MEMORY',
];

/** Large tables gather their scrubs. Twice an hour leaves room for a second try within the hour. */
const GATHERED_SCRUB_MS = 25 * MINUTE_MS;
const MIN_FREE_BYTES = 1024 * 1024;

async function hasFreeSpace(file: string): Promise<boolean> {
  const { bavail, bsize } = await statfs(file);
  return bavail * bsize >= MIN_FREE_BYTES;
}

export function connectSqlite(
  file: string,
  onScrubFault: (fault: unknown) => void = console.error,
): DbConnection {
  if (file !== IN_MEMORY) ensurePrivateFile(file);
  const sqlite = new Sqlite(file);
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: withStatementCache(sqlite) }),
  });
  const scrubber = createScrubber(sqlite, onScrubFault);
  const gatheredScrubs = setInterval(scrubber.runAll, GATHERED_SCRUB_MS).unref();
  const { transact, isWritable } = watchWrites(groupCommits(sqlite, db, scrubber));

  return {
    db,
    transact,
    isWritable: async () => (file === IN_MEMORY || (await hasFreeSpace(file))) && isWritable(),
    async close() {
      clearInterval(gatheredScrubs);
      // Lets the transactions that are already waiting go first.
      await transact(() => Promise.resolve())
        .then(scrubber.runAll)
        .finally(() => db.destroy());
    },
  };
}
