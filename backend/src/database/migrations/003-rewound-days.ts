import { sql, type Kysely } from 'kysely';

export async function addRewoundDays(db: Kysely<unknown>): Promise<void> {
  await sql`alter table families add column "rewoundFrom" text`.execute(db);
  await sql`alter table families add column "rewoundTo" text`.execute(db);
}
