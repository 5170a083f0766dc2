import type { DbConnection } from './connection';
import { migrate } from './migrate';
import { connectPostgres } from './postgres/connect';
import { connectSqlite } from './sqlite/connect';

export type DatabaseLocation =
  { engine: 'sqlite'; file: string } | { engine: 'postgres'; url: string };

/** Brings the schema up to date, and connects. */
export async function openDatabase(
  location: DatabaseLocation,
  onScrubFault?: (fault: unknown) => void,
): Promise<DbConnection> {
  if (location.engine === 'postgres') {
    const patient = connectPostgres(location.url);
    await migrate(patient.db).finally(patient.close);
    return connectPostgres(location.url, { isServing: true });
  }
  const connection = connectSqlite(location.file, onScrubFault);
  try {
    // Kysely opens a transaction for migrations on PostgreSQL only.
    await connection.transact(({ db }) => migrate(db));
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
