import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { DbConnection } from '../connection';
import type { Tables } from '../tables';

const CONNECT_TIMEOUT_MS = 10_000;

const doNothing = (): void => {};

export function connectPostgres(url: string): DbConnection {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  pool.on('error', doNothing).on('connect', (client) => client.on('error', doNothing));
  const root = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    db: root,
    transact: (work) =>
      root.transaction().execute((db) =>
        work({
          db,
          // Unlike a row lock, an advisory lock writes nothing to disk.
          lock: async (id) => {
            await sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(db);
          },
          // Autovacuum reclaims deleted rows.
          scrub: doNothing,
        }),
      ),
    close: () => root.destroy(),
  };
}
