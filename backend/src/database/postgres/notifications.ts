import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../tables';

/** Every running server holds this advisory lock, shared. A restore needs it alone. */
export const SERVING_LOCK = 0x41494c45;

const RECONNECT_AFTER_MS = 1000;
const TIMEOUT_MS = 10_000;

interface ChannelListener {
  onPayload: (payload: string) => void;
  /** Called when the connection is lost, and again when it is back. */
  onGap: () => void;
  onFault: (fault: unknown) => void;
}

export async function notifyChannel(db: Db, channel: string, payloads: string[]): Promise<void> {
  await sql`select pg_notify(${channel}, unnest(${payloads}::text[]))`.execute(db);
}

/** Keeps a LISTEN connection open through restarts. Returns the function that ends it. */
export async function listenOnChannel(
  url: string,
  channel: string,
  { onPayload, onGap, onFault }: ChannelListener,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let retry: NodeJS.Timeout | undefined;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: TIMEOUT_MS,
      // This connection only listens, so nothing else would notice that its other end is gone.
      keepAlive: true,
      keepAliveInitialDelayMillis: TIMEOUT_MS,
    });
    client.on('error', onFault).on('notification', ({ payload = '' }) => {
      try {
        onPayload(payload);
      } catch (fault) {
        onFault(fault);
      }
    });
    try {
      await client.connect();
      await client.query(`select pg_advisory_lock_shared(${SERVING_LOCK}); listen ${channel}`);
    } catch (fault) {
      await client.end();
      throw fault;
    }
    return client.once('end', () => {
      onGap();
      reconnectLater();
    });
  }

  function reconnectLater(): void {
    if (isStopped) return;
    retry = setTimeout(() => {
      connection = connect();
      connection.then(onGap, reconnectLater);
    }, RECONNECT_AFTER_MS);
  }

  let connection = connect();
  await connection;
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await connection.then((client) => client.end(), onFault);
  };
}
