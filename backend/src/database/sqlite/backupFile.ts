import { existsSync } from 'node:fs';
import { copyFile, open } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Db } from '../tables';
import { ensurePrivateFile } from './privateFile';

/** The most that SQLite maps. The check's scattered reads then take half the time. */
const MAPPED_BYTES = 0x7fff0000;

/** Copies one moment of the database, without any trace of what was deleted. */
export async function vacuumInto(db: Db, file: string): Promise<void> {
  ensurePrivateFile(file);
  await sql`vacuum into ${file}`.execute(db);
}

/** So that it opens with no side files, from a read-only disk too. */
export async function makeSelfContained(db: Db): Promise<void> {
  await sql`pragma journal_mode = delete`.execute(db);
}

function checkBackup(file: string): void {
  const backup = new Sqlite(file, { readonly: true });
  try {
    backup.pragma(`mmap_size = ${MAPPED_BYTES}`);
    const isWhole = backup.pragma('integrity_check', { simple: true }) === 'ok';
    if (!isWhole) throw new Error('it is damaged');
    const columns = backup.pragma('table_info(families)') as { name: string }[];
    const isOurs = columns.some(({ name }) => name === 'epoch');
    if (!isOurs) throw new Error('it is not a backup of Aile Panosu');
  } finally {
    backup.close();
  }
}

async function copyPrivately(file: string, copy: string): Promise<void> {
  await copyFile(file, copy);
  const handle = await open(copy);
  await Promise.all([handle.chmod(0o600), handle.sync()]).finally(() => handle.close());
}

/** Throws unless the file is a whole backup of ours. */
export async function copyCheckedBackup(file: string, copy: string): Promise<void> {
  // A killed server's own file has its last commits beside it.
  const parts = ['', '-wal'].filter((part) => existsSync(file + part));
  // Other threads copy while this one checks.
  const copying = parts.map((part) => copyPrivately(file + part, copy + part));
  try {
    checkBackup(file);
  } finally {
    await Promise.all(copying);
  }
}
