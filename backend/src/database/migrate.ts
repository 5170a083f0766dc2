import { Migrator, type Migration } from 'kysely';
import { createFirstSchema } from './migrations/001-first-schema';
import { listFormerZones } from './migrations/002-former-zones';
import { addProvisionalInstances } from './migrations/003-provisional-instances';
import { addNoteCoAuthors } from './migrations/004-note-co-authors';
import { addNewcomers } from './migrations/005-newcomers';
import { createClockReadings } from './migrations/006-clock-readings';
import { addChangesOfPlan } from './migrations/007-changes-of-plan';
import type { Db } from './tables';

/** Listed in code, since the server ships as one bundle. */
const MIGRATIONS: Record<string, Migration> = {
  '001-first-schema': { up: createFirstSchema },
  '002-former-zones': { up: listFormerZones },
  '003-provisional-instances': { up: addProvisionalInstances },
  '004-note-co-authors': { up: addNoteCoAuthors },
  '005-newcomers': { up: addNewcomers },
  '006-clock-readings': { up: createClockReadings },
  '007-changes-of-plan': { up: addChangesOfPlan },
};

const UNKNOWN_MIGRATION = /previously executed migration .* is missing/;

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error === undefined) return;
  const cause = error as Error;
  if (!UNKNOWN_MIGRATION.test(cause.message)) throw cause;
  throw new Error('This database comes from a newer release of Aile Panosu. Upgrade to open it.', {
    cause,
  });
}
