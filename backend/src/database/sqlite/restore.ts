import { sql } from 'kysely';
import type { DbConnection } from '../connection';
import { migrate } from '../migrate';
import type { Db } from '../tables';

/** Migrates and fills the database in one transaction, or fails with `SQLITE_BUSY`. */
export async function restoreSqlite(
  target: DbConnection,
  fill: (db: Db) => Promise<void>,
): Promise<void> {
  // In this mode, a transaction cannot begin while another process has the file open.
  await sql`pragma locking_mode = exclusive`.execute(target.db);
  await sql`pragma busy_timeout = 0`.execute(target.db);
  await target.transact(async ({ db }) => {
    await migrate(db);
    await fill(db);
  });
}
