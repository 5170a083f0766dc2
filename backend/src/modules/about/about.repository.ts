import type { Db } from '../../database/tables';

/** Throws where the database cannot be read. */
export async function probeDatabase(db: Db): Promise<void> {
  await db.selectFrom('families').select('id').limit(1).execute();
}
