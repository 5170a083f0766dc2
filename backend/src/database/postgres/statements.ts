import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { RESULTLESS_SQL } from '../compileOnce';

/** Unlike a row lock, an advisory lock writes nothing to disk. */
export const LOCK_SQL = 'select pg_advisory_xact_lock(hashtextextended($1, 0))';
export const LOCK_EACH_SQL =
  'select pg_advisory_xact_lock(hashtextextended(unnest($1::text[]), 0))';
export const SHORT_LOCK_WAIT_SQL = `set local lock_timeout = '20ms'`;
const OPENING_SQL = ['begin', SHORT_LOCK_WAIT_SQL, LOCK_SQL, LOCK_EACH_SQL];

/** Longer texts are bulk inserts, which come in too many lengths to be worth keeping. */
const MAX_PREPARED_SQL_LENGTH = 2000;

const ENDS_CONNECTION = /^(08|57P|25P03)/;

/** Whether its transaction was committed is not known. */
export class ConnectionLostError extends Error {
  override readonly name = 'ConnectionLostError';
}

const statementNames = new Map<string, string>();

/** A connection plans a named statement only once. */
function nameOf(text: string): string | undefined {
  if (text.length > MAX_PREPARED_SQL_LENGTH) return undefined;
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

function send(client: pg.PoolClient, text: string, values: unknown[]): Promise<unknown> {
  return new Promise((resolve, reject) => {
    // Not from a config object, which `pg` copies at a twentieth of a mark's cost.
    const query = new pg.Query(text, values, (error, result) =>
      error ? reject(error) : resolve(result),
    );
    client.query(Object.assign(query, { name: values.length > 0 ? nameOf(text) : undefined }));
  });
}

/**
 * Statements that are ready together go out in one packet. In a transaction, one without a result
 * is not waited for: the next that has a result, at the latest the commit, fails in its place.
 */
export function pipelined(client: pg.PoolClient): PostgresPoolClient {
  const { stream } = client.connection;
  const unanswered: Promise<unknown>[] = [];
  let isInTransaction = false;
  let isBroken = false;

  async function query(text: string, values: unknown[]): Promise<unknown> {
    if (!stream.writableCorked) {
      stream.cork();
      setImmediate(() => stream.uncork());
    }
    const answer = send(client, text, values).catch((cause: Error) => {
      if (cause instanceof pg.DatabaseError && !ENDS_CONNECTION.test(cause.code ?? '')) throw cause;
      isBroken = true;
      throw new ConnectionLostError(cause.message, { cause });
    });
    // It may fail before anyone waits for it.
    answer.catch(() => {});
    unanswered.push(answer);
    if (text === 'begin' || text === 'commit' || text === 'rollback')
      isInTransaction = text === 'begin';
    if (isInTransaction && (OPENING_SQL.includes(text) || RESULTLESS_SQL.has(text))) {
      return {};
    }
    await Promise.all(unanswered.splice(0));
    return answer;
  }

  return { query, release: () => client.release(isBroken) } as PostgresPoolClient;
}
