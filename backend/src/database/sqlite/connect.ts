import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { DbConnection } from '../connection';
import type { Tables } from '../tables';
import { groupCommits } from './groupCommit';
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

/** SQLite gives its side files the mode of the main one, so other users can read none of them. */
export function ensurePrivateFile(file: string): void {
  if (existsSync(file)) return;
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}

export function connectSqlite(file: string): DbConnection {
  if (file !== IN_MEMORY) ensurePrivateFile(file);
  const sqlite = new Sqlite(file);
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: withStatementCache(sqlite) }),
  });
  const scrubber = createScrubber(sqlite);
  const transact = groupCommits(sqlite, db, scrubber);

  async function close(): Promise<void> {
    // Lets the transactions that are already waiting go first.
    await transact(() => Promise.resolve())
      .then(() => scrubber.runIfDue({ isLastChance: true }))
      .finally(() => db.destroy());
  }

  return { db, transact, close };
}
