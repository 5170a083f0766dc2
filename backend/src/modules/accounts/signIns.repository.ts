import type { Instant } from '@aile-panosu/core';
import { compileOnce } from '../../config/compileOnce';
import type { Db, SignInRecord } from '../../config/tables';

export const findSignIn = compileOnce((db, { id }: { id: string }) =>
  db
    .selectFrom('signIns')
    .innerJoin('parents', 'parents.id', 'signIns.userId')
    .select(['userId', 'familyId', 'lastUsedAt'])
    .where('signIns.id', '=', id),
);

export async function insertSignIn(db: Db, signIn: SignInRecord): Promise<void> {
  await db.insertInto('signIns').values(signIn).execute();
}

export async function touchSignIn(db: Db, id: string, lastUsedAt: Instant): Promise<void> {
  await db.updateTable('signIns').set({ lastUsedAt }).where('id', '=', id).execute();
}

/** Narrows "all of an account's sign-ins" by id. */
export interface SignInChoice {
  only?: string;
  except?: string;
}

/** Returns the ids of those deleted. */
export async function deleteSignIns(
  db: Db,
  userId: string,
  { only, except }: SignInChoice,
): Promise<string[]> {
  let query = db.deleteFrom('signIns').where('userId', '=', userId);
  if (only) query = query.where('id', '=', only);
  if (except) query = query.where('id', '!=', except);
  return (await query.returning('id').execute()).map(({ id }) => id);
}

export function deleteSignInsUnusedSince(db: Db, cutoff: Instant): Promise<SignInRecord[]> {
  return db.deleteFrom('signIns').where('lastUsedAt', '<', cutoff).returningAll().execute();
}
