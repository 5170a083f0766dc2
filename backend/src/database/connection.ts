import type { Db, Tables } from './tables';

export interface DbTransaction {
  db: Db;
  /** Waits for other transactions that hold this id. Lock an account before its family. */
  lock: (id: string) => Promise<void>;
  /** Asks that the text which these tables have lost leaves the database's files too. */
  scrub: (...tables: (keyof Tables)[]) => void;
}

/** All that differs between SQLite and PostgreSQL. */
export interface DbConnection {
  /** For single reads. Inside `transact`, use the transaction's own handle: this one would hang. */
  db: Db;
  /**
   * Settles only after the commit. The work may wait for nothing but the database, and may be undone
   * and run again. `queue` is the id that it will lock: transactions of one queue take turns, so
   * that together they hold only one connection.
   */
  transact: <Result>(
    work: (transaction: DbTransaction) => Promise<Result>,
    queue?: string,
  ) => Promise<Result>;
  /** False while the disk is full or takes no writes. */
  isWritable: () => Promise<boolean>;
  close: () => Promise<void>;
}

/** A restore has met a server that is still running. */
export class StillServingError extends Error {
  override readonly name = 'StillServingError';
}
