import { sql } from 'kysely';
import { StillServingError, type DbConnection } from '../connection';
import { migrate } from '../migrate';
import type { Db } from '../tables';
import { SERVING_LOCK } from './notifications';

/** Migrates the database, and fills it in one transaction. */
export async function restorePostgres(
  target: DbConnection,
  fill: (db: Db) => Promise<void>,
): Promise<void> {
  await target.transact(async ({ db }) => {
    const { rows } = await sql`select where pg_try_advisory_xact_lock(${SERVING_LOCK})`.execute(db);
    if (rows.length === 0) throw new StillServingError();
    // On another connection, since Kysely opens a transaction of its own for it.
    await migrate(target.db);
    // A server that is just reconnecting holds no lock yet, so its calls are made to wait.
    await sql`lock table accounts, families`.execute(db);
    await fill(db);
    // Or the first server would plan its statements for empty tables.
    await sql`analyze`.execute(db);
  });
}
