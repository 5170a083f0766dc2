import type { DbConnection } from './connection';
import { migrate } from './migrate';
import { connectPostgres } from './postgres/connect';
import { connectSqlite } from './sqlite/connect';

export type DatabaseLocation =
  { engine: 'sqlite'; file: string } | { engine: 'postgres'; url: string };

/** Connects, and brings the schema up to date. */
export async function openDatabase(location: DatabaseLocation): Promise<DbConnection> {
  const isSqlite = location.engine === 'sqlite';
  const connection = isSqlite ? connectSqlite(location.file) : connectPostgres(location.url);
  try {
    // Kysely opens a transaction for migrations on PostgreSQL only.
    await (isSqlite ? connection.transact(({ db }) => migrate(db)) : migrate(connection.db));
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
