import type { LiveEvent, Publisher } from '../publisher';
import type { DbConnection, DbTransaction } from './connection';

export interface Transaction extends DbTransaction {
  publishOnCommit: (event: LiveEvent) => void;
}

export async function inTransaction<Result>(
  { database, publisher }: { database: DbConnection; publisher: Publisher },
  work: (tx: Transaction) => Promise<Result>,
  queue?: string,
): Promise<Result> {
  const events: LiveEvent[] = [];
  const result = await database.transact(
    ({ db, lock, scrub }) =>
      work({ db, lock, scrub, publishOnCommit: (event) => events.push(event) }),
    queue,
  );
  for (const event of events) publisher.publish(event);
  return result;
}

/** Always in one order, so that two transactions never wait for each other. */
export async function lockAll({ lock }: Transaction, ids: string[]): Promise<void> {
  for (const id of new Set(ids.toSorted())) await lock(id);
}
