import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { DbConnection } from '../connection';
import type { Tables } from '../tables';
import { watchWrites } from '../writeWatch';
import { createQueues } from './queues';
import { LOCK_SQL, withPipelinedStatements } from './statements';

// Each is well under the 15 seconds after which the app gives up.
const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 8000;
const QUEUE_TIMEOUT_MS = 5000;
/** The second frees the locks of a server process that has frozen or been cut off. */
const DATABASE_TIMEOUTS = `set lock_timeout = '3s'; set idle_in_transaction_session_timeout = '10s'`;

const doNothing = (): void => {};

export function connectPostgres(url: string, { hasTimeouts = false } = {}): DbConnection {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // In pipeline mode, a query that times out also ends its connection.
    pipeline: true,
    ...(hasTimeouts && {
      query_timeout: QUERY_TIMEOUT_MS,
      onConnect: (client) => void client.query(DATABASE_TIMEOUTS).catch(doNothing),
    }),
  });
  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  pool.on('error', doNothing).on('connect', (client) => client.on('error', doNothing));
  const dialect = new PostgresDialect({ pool: withPipelinedStatements(pool) });
  const root = new Kysely<Tables>({ dialect });
  const enqueue = createQueues(QUEUE_TIMEOUT_MS);

  const transact: DbConnection['transact'] = (work, queue) => {
    if (queue !== undefined) return enqueue(queue, () => transact(work));
    return root.transaction().execute((db) =>
      work({
        db,
        lock: async (id) => void (await db.executeQuery(CompiledQuery.raw(LOCK_SQL, [id]))),
        // Autovacuum reclaims deleted rows.
        scrub: doNothing,
      }),
    );
  };

  return { db: root, ...watchWrites(transact), close: () => root.destroy() };
}
