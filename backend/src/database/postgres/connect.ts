import pg from 'pg';
import { createQueues } from '../../utils/queues';
import type { DbConnection } from '../connection';
import { watchWrites } from '../writeWatch';
import { groupCommits, runAlone } from './groupCommit';
import { handleOn, shareEachTurn } from './sharedClients';
import { pipelined } from './statements';

// Each is well under the 15 seconds after which the app gives up.
const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 8000;
const QUEUE_TIMEOUT_MS = 5000;
/** The second frees the locks of a server process that has frozen or been cut off. */
const DATABASE_TIMEOUTS = `set lock_timeout = '3s'; set idle_in_transaction_session_timeout = '10s'`;

const doNothing = (): void => {};

/** Only a server's waits have limits: a backup or a migration takes as long as it takes. */
export function connectPostgres(url: string, { isServing = false } = {}): DbConnection {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // In pipeline mode, a query that times out also ends its connection.
    pipeline: true,
    ...(isServing && {
      query_timeout: QUERY_TIMEOUT_MS,
      onConnect: (client) => void client.query(DATABASE_TIMEOUTS).catch(doNothing),
    }),
  });
  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  pool.on('error', doNothing).on('connect', (client) => client.on('error', doNothing));
  const clients = { connect: () => pool.connect().then(pipelined), end: () => pool.end() };
  const enqueue = createQueues(QUEUE_TIMEOUT_MS);
  const runInGroup = groupCommits(clients);

  return {
    db: handleOn(isServing ? shareEachTurn(clients) : clients),
    ...watchWrites((work, queue) =>
      queue === undefined ? runAlone(clients, work) : enqueue(queue, () => runInGroup(queue, work)),
    ),
    close: clients.end,
  };
}
