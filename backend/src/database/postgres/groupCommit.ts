import { CompiledQuery, type PostgresPool } from 'kysely';
import type { DbTransaction } from '../connection';
import { withOneClient } from './sharedClients';
import { ConnectionLostError, LOCK_EACH_SQL, LOCK_SQL, SHORT_LOCK_WAIT_SQL } from './statements';

const MAX_GROUP_SIZE = 32;
/** While a group is under way, the next gathers for this long. */
const GATHER_MS = 8;

type Work<Result> = (transaction: DbTransaction) => Promise<Result>;

interface Job {
  /** The one id that it may lock in a group. No other job under way has the same. */
  lockId: string;
  work: Work<unknown>;
  answer: (result: unknown) => void;
  fail: (error: unknown) => void;
}

export function runAlone<Result>(pool: PostgresPool, work: Work<Result>): Promise<Result> {
  return withOneClient(pool, (db) =>
    db.transaction().execute(() =>
      work({
        db,
        lock: async (id) => void (await db.executeQuery(CompiledQuery.raw(LOCK_SQL, [id]))),
        // Autovacuum reclaims deleted rows.
        scrub() {},
      }),
    ),
  );
}

async function runSideBySide(jobs: Job[], shared: DbTransaction): Promise<unknown[]> {
  await shared.db.executeQuery(CompiledQuery.raw(SHORT_LOCK_WAIT_SQL));
  await shared.db.executeQuery(
    CompiledQuery.raw(LOCK_EACH_SQL, [jobs.map(({ lockId }) => lockId)]),
  );
  const results = jobs.map(async ({ lockId, work }) =>
    work({
      ...shared,
      // A lock keeps out other transactions, but not the other jobs of this one.
      lock: (id) =>
        id === lockId ? Promise.resolve() : Promise.reject(new Error('Must run alone')),
    }),
  );
  await Promise.allSettled(results);
  return Promise.all(results);
}

/**
 * Transactions that arrive together run as one, and so share their round trips and their commit.
 * If any of them fails, or meets a lock, all is undone and each runs again alone.
 */
export function groupCommits(
  pool: PostgresPool,
): <Result>(lockId: string, work: Work<Result>) => Promise<Result> {
  const waiting: Job[] = [];
  let groupsUnderWay = 0;

  async function runGroup(jobs: Job[]): Promise<void> {
    const runEachAlone = (): void =>
      jobs.forEach(({ work, answer }) => answer(runAlone(pool, work)));
    if (jobs.length === 1) return runEachAlone();
    let hasConnected = false;
    try {
      const results = await runAlone(pool, (shared) => {
        hasConnected = true;
        return runSideBySide(jobs, shared);
      });
      jobs.forEach(({ answer }, at) => answer(results[at]));
    } catch (error) {
      if (hasConnected && !(error instanceof ConnectionLostError)) return runEachAlone();
      for (const { fail } of jobs) fail(error);
    }
  }

  function runWaiting(): void {
    while (waiting.length > 0) {
      groupsUnderWay += 1;
      void runGroup(waiting.splice(0, MAX_GROUP_SIZE)).then(() => (groupsUnderWay -= 1));
    }
  }

  return (lockId, work) =>
    new Promise((answer, fail) => {
      if (waiting.length === 0) {
        if (groupsUnderWay === 0) setImmediate(runWaiting);
        else setTimeout(runWaiting, GATHER_MS);
      }
      waiting.push({ lockId, work, answer: answer as Job['answer'], fail });
    });
}
