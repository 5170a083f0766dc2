import type { ChangeSet } from '@aile-panosu/core';
import type { FamilyRecord } from '../../config/tables';
import { inTransaction, type Caller, type RequestContext, type Transaction } from '../../context';
import { instantNow } from '../../utils/clock';
import { HttpError } from '../../utils/httpError';
import { findFamilyOfParent, saveFamilyProgress } from '../families/families.repository';
import { settleDays } from '../instances/settling.service';
import { changeSetOf, type FamilyChange } from './change';

type Work<Result> = (change: FamilyChange) => Promise<Result> | Result;

interface Outcome<Result> {
  result: Result;
  changeSet: ChangeSet;
}

/**
 * The one way into a family's data: settles elapsed days, does the work, and announces what was
 * written. The caller has locked the family, and read it after that.
 */
export async function runChange<Result>(
  { db, lock, scrub, publishOnCommit }: Transaction,
  family: FamilyRecord,
  work: Work<Result>,
): Promise<Outcome<Result>> {
  const now = instantNow();
  const cursor = family.counter;
  const change: FamilyChange = {
    db,
    lock,
    scrub,
    publishOnCommit,
    family,
    now,
    cursor,
    changed: new Map(),
  };
  await settleDays(change);
  const result = await work(change);
  const changeSet = changeSetOf(change, change.changed);
  if (change.cursor > family.counter) {
    await saveFamilyProgress(change);
    publishOnCommit({ type: 'changes', familyId: family.id, changeSet });
  }
  return { result, changeSet };
}

/** Membership is read again under the lock, since the parent may just have left. */
export async function runParentChange<Result>(
  tx: Transaction,
  { userId, familyId }: Pick<Caller, 'userId' | 'familyId'>,
  work: Work<Result>,
): Promise<Outcome<Result>> {
  if (familyId === null) throw new HttpError('no_family');
  await tx.lock(familyId);
  const [family] = await findFamilyOfParent(tx.db, { userId, familyId });
  if (!family) throw new HttpError('no_family');
  return runChange(tx, family, work);
}

function transactOnFamily<Result>(
  { backend, caller }: RequestContext,
  work: Work<Result>,
): Promise<Outcome<Result>> {
  return inTransaction(backend, (tx) => runParentChange(tx, caller, work));
}

/** Changes the caller's family, and answers with the change set. */
export async function changeFamily(
  context: RequestContext,
  work: Work<unknown>,
): Promise<ChangeSet> {
  return (await transactOnFamily(context, work)).changeSet;
}

/** Like `changeFamily`, but answers with what the work returns. */
export async function withFamily<Result>(
  context: RequestContext,
  work: Work<Result>,
): Promise<Result> {
  return (await transactOnFamily(context, work)).result;
}
