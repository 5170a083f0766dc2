import {
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import type { Db, Tables } from '../tables';

const ADAPTER = new PostgresAdapter();

/** `compileOnce` keeps its queries by adapter, so all handles have the same. */
class OneAdapterDialect extends PostgresDialect {
  override createAdapter(): PostgresAdapter {
    return ADAPTER;
  }
}

export function handleOn(pool: PostgresPool): Db {
  return new Kysely<Tables>({ dialect: new OneAdapterDialect({ pool }) });
}

/** Lends a handle on one connection. Unlike Kysely's own, it sends queries side by side. */
export async function withOneClient<Result>(
  pool: PostgresPool,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const lent = Promise.resolve({ ...client, release() {} });
  return work(handleOn({ ...pool, connect: () => lent })).finally(() => client.release());
}

/** A pool for single statements. Those of one turn of the event loop share a connection. */
export function shareEachTurn(pool: PostgresPool): PostgresPool {
  let current: { client: Promise<PostgresPoolClient>; users: number } | undefined;
  return {
    ...pool,
    async connect() {
      if (!current?.users) {
        current = { client: pool.connect(), users: 0 };
        setImmediate(() => (current = undefined));
      }
      const shared = current;
      shared.users += 1;
      const client = await shared.client;
      return { ...client, release: () => (shared.users -= 1) === 0 && client.release() };
    },
  };
}
