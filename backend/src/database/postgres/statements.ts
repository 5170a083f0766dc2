import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { RESULTLESS_SQL } from '../compileOnce';

/** Unlike a row lock, an advisory lock writes nothing to disk. */
export const LOCK_SQL = 'select pg_advisory_xact_lock(hashtextextended($1, 0))';

/** Longer texts are bulk inserts, which come in too many lengths to be worth keeping. */
const MAX_PREPARED_SQL_LENGTH = 2000;

const statementNames = new Map<string, string>();

/** A connection plans a named statement only once. */
function nameOf(text: string): string | undefined {
  if (text.length > MAX_PREPARED_SQL_LENGTH) return undefined;
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

/**
 * In a transaction, a statement without a result saves its round trip. PostgreSQL still runs all in
 * order, and the next statement that has a result, at the latest the commit, fails in its place.
 */
function adapt(client: pg.PoolClient): PostgresPoolClient {
  const unanswered: Promise<unknown>[] = [];
  const { stream } = client.connection;
  let isInTransaction = false;

  async function query(text: string, values: unknown[]): Promise<unknown> {
    // Gathered into one packet with the statement that is waited for.
    if (unanswered.length === 0) stream.cork();
    const name = values.length > 0 ? nameOf(text) : undefined;
    const answer = client.query({ name, text, values });
    unanswered.push(answer);
    if (text === 'begin' || text === 'commit' || text === 'rollback')
      isInTransaction = text === 'begin';
    if (isInTransaction && (text === 'begin' || text === LOCK_SQL || RESULTLESS_SQL.has(text))) {
      answer.catch(() => {});
      return {};
    }
    stream.uncork();
    await Promise.all(unanswered.splice(0));
    return answer;
  }

  return { query, release: (isBroken?: boolean) => client.release(isBroken) } as PostgresPoolClient;
}

/** For a pool whose clients are in pipeline mode. */
export function withPipelinedStatements(pool: pg.Pool): PostgresPool {
  return { connect: async () => adapt(await pool.connect()), end: () => pool.end() };
}
