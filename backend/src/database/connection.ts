import type { Db } from './tables';

export interface DbTransaction {
  db: Db;
  /** Waits for other transactions that hold this id. Lock an account before its family. */
  lock: (id: string) => Promise<void>;
  /** Asks that what this transaction deletes leaves the database's files once it commits. */
  scrub: () => void;
}

/** All that differs between SQLite and PostgreSQL. */
export interface DbConnection {
  /** For single reads. Inside `transact`, use the transaction's own handle: this one would hang. */
  db: Db;
  /** Settles only after the commit. The work may wait for nothing but the database. */
  transact: <Result>(work: (transaction: DbTransaction) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}
