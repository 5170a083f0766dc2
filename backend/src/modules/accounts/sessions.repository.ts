import type { Instant } from '@aile-panosu/core';
import { compileOnce } from '../../database/compileOnce';
import type { Db, SessionRecord } from '../../database/tables';

export const findSession = compileOnce((db, { id }: { id: string }) =>
  db
    .selectFrom('signIns')
    .innerJoin('parents', 'parents.id', 'signIns.userId')
    .select(['userId', 'familyId', 'lastUsedAt'])
    .where('signIns.id', '=', id),
);

export async function insertSession(db: Db, session: SessionRecord): Promise<void> {
  await db.insertInto('signIns').values(session).execute();
}

export const touchSession = compileOnce((db, { id, lastUsedAt }: Omit<SessionRecord, 'userId'>) =>
  db.updateTable('signIns').set({ lastUsedAt }).where('id', '=', id),
);

/** Narrows "all of an account's sign-ins" by id. */
export interface SessionFilter {
  only?: string;
  except?: string;
}

/** Returns the ids of those deleted. */
export async function deleteSessions(
  db: Db,
  userId: string,
  { only, except }: SessionFilter,
): Promise<string[]> {
  let query = db.deleteFrom('signIns').where('userId', '=', userId);
  if (only) query = query.where('id', '=', only);
  if (except) query = query.where('id', '!=', except);
  return (await query.returning('id').execute()).map(({ id }) => id);
}

export function deleteSessionsUnusedSince(db: Db, cutoff: Instant): Promise<SessionRecord[]> {
  return db.deleteFrom('signIns').where('lastUsedAt', '<', cutoff).returningAll().execute();
}
