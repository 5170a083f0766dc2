import { sql, type Kysely } from 'kysely';

export async function addNoteCoAuthors(db: Kysely<unknown>): Promise<void> {
  await sql`alter table notes add column "coAuthorId" text`.execute(db);
  await sql`alter table children add column "noteCoAuthorId" text`.execute(db);
}
