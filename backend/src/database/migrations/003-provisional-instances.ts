import { sql, type Kysely } from 'kysely';

export async function addProvisionalInstances(db: Kysely<unknown>): Promise<void> {
  await sql`alter table instances add column provisional boolean default false`.execute(db);
}
