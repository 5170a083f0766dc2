import { sql, type Kysely } from 'kysely';

export async function createClockReadings(db: Kysely<unknown>): Promise<void> {
  await sql`create table "clockReadings" (id text primary key, "readAt" text not null)`.execute(db);
}
