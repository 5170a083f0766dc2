import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Db } from '../tables';
import { ensurePrivateFile } from './privateFile';

const PAGES_PER_STEP = 20_000;

/** Copies one moment of the database, without any trace of what was deleted. */
export async function vacuumInto(db: Db, file: string): Promise<void> {
  ensurePrivateFile(file);
  await sql`vacuum into ${file}`.execute(db);
}

/** So that it opens with no side files, from a read-only disk too. */
export async function makeSelfContained(db: Db): Promise<void> {
  await sql`pragma journal_mode = delete`.execute(db);
}

/** Throws unless the file is a whole backup of ours. */
export async function copyCheckedBackup(file: string, copy: string): Promise<void> {
  const backup = new Sqlite(file, { readonly: true });
  try {
    const isWhole = backup.pragma('integrity_check', { simple: true }) === 'ok';
    if (!isWhole) throw new Error('it is damaged');
    const columns = backup.pragma('table_info(families)') as { name: string }[];
    const isOurs = columns.some(({ name }) => name === 'epoch');
    if (!isOurs) throw new Error('it is not a backup of Aile Panosu');
    ensurePrivateFile(copy);
    await backup.backup(copy, { progress: () => PAGES_PER_STEP });
  } finally {
    backup.close();
  }
}
