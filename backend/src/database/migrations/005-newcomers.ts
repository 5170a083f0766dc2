import { sql, type Kysely } from 'kysely';

/** Partners who joined earlier are no newcomers, and keep their equal rights. */
export async function addNewcomers(db: Kysely<unknown>): Promise<void> {
  await sql`alter table families add column "newcomerId" text`.execute(db);
}
