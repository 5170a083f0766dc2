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
  const { result, events } = await database.transact(async ({ db, lock, scrub }) => {
    const pending: LiveEvent[] = [];
    const publishOnCommit = (event: LiveEvent): number => pending.push(event);
    return { result: await work({ db, lock, scrub, publishOnCommit }), events: pending };
  }, queue);
  for (const event of events) publisher.publish(event);
  return result;
}

/** Always in one order, so that two transactions never wait for each other. */
export async function lockAll({ lock }: Transaction, ids: string[]): Promise<void> {
  for (const id of new Set(ids.toSorted())) await lock(id);
}
