import type Sqlite from 'better-sqlite3';
import type { DbConnection, DbTransaction } from '../connection';
import type { Db } from '../tables';
import type { Scrubber } from './scrub';

/** In a rush, the first callers are answered without waiting for the last. */
const MAX_GROUP_SIZE = 100;

interface Job {
  /** Does the work, and returns the step that tells its caller. */
  run: (transaction: DbTransaction) => Promise<() => void>;
  fail: (error: unknown) => void;
}

/**
 * Transactions that arrive together share one commit, and so one sync to disk. Each runs in a
 * savepoint, so that it fails alone. The group holds the only connection, so no other read sees its
 * rows early, and no caller hears anything before the commit.
 */
export function groupCommits(
  sqlite: Sqlite.Database,
  root: Db,
  scrubber: Scrubber,
): DbConnection['transact'] {
  const begin = sqlite.prepare('begin immediate');
  const commit = sqlite.prepare('commit');
  const savepoint = sqlite.prepare('savepoint job');
  const release = sqlite.prepare('release job');
  const waiting: Job[] = [];

  async function runJob({ run, fail }: Job, transaction: DbTransaction): Promise<() => void> {
    savepoint.run();
    const answer = await run(transaction).catch((error: unknown) => {
      // A full disk undoes the whole transaction, and with it the whole group.
      if (!sqlite.inTransaction) throw error;
      sqlite.exec('rollback to job');
      return () => fail(error);
    });
    release.run();
    return answer;
  }

  async function runGroup(jobs: Job[], db: Db): Promise<void> {
    const transaction: DbTransaction = {
      db,
      // Jobs run one after another, so there is never anyone to wait for.
      lock: () => Promise.resolve(),
      scrub: scrubber.request,
    };
    const answers = [];
    begin.run();
    try {
      for (const job of jobs) answers.push(await runJob(job, transaction));
      commit.run();
    } finally {
      if (sqlite.inTransaction) sqlite.exec('rollback');
    }
    for (const answer of answers) answer();
  }

  function runWaiting(countBefore: number): void {
    // Node accepts one new connection a turn, so a rush would otherwise pay for a commit each.
    if (waiting.length > countBefore && waiting.length < MAX_GROUP_SIZE) return scheduleGroup();
    const jobs = waiting.splice(0, MAX_GROUP_SIZE);
    if (waiting.length > 0) scheduleGroup();
    root
      .connection()
      .execute((db) => runGroup(jobs, db))
      .catch((error: unknown) => jobs.forEach(({ fail }) => fail(error)));
  }

  function scheduleGroup(): void {
    setImmediate(runWaiting, waiting.length);
    // By then the group's callers have their replies.
    setImmediate(scrubber.runQuick);
  }

  return (work) =>
    new Promise((resolve, fail) => {
      if (waiting.length === 0) scheduleGroup();
      waiting.push({
        run: async (transaction) => {
          const result = await work(transaction);
          return () => resolve(result);
        },
        fail,
      });
    });
}
