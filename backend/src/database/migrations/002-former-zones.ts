import { sql, type Kysely } from 'kysely';

/** A family remembered one change of time zone. It now keeps a list of them, as JSON. */
export async function listFormerZones(db: Kysely<unknown>): Promise<void> {
  await sql`alter table families add column "formerZones" text not null default '[]'`.execute(db);
  await sql`update families
    set "formerZones" = '[{"zone":"' || "formerZone" || '","until":"' || "movedAt" || '"}]'
    where "formerZone" <> "timeZone"`.execute(db);
  await sql`alter table families drop column "formerZone"`.execute(db);
  await sql`alter table families drop column "movedAt"`.execute(db);
}
