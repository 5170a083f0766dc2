import type { ChangeSet } from '@aile-panosu/core';
import type { Caller, RequestContext } from '../../context';
import type { FamilyRecord } from '../../database/tables';
import { inTransaction, type Transaction } from '../../database/transaction';
import { instantNow } from '../../utils/clock';
import { HttpError } from '../../utils/httpError';
import { settleDays } from '../days/settling.service';
import { changeSetOf, type FamilyChange } from '../rows/familyChange';
import { findFamilyOfParent, saveFamilyProgress } from './changes.repository';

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
export async function lockOwnFamily(
  { db, lock }: Transaction,
  { userId, familyId }: Pick<Caller, 'userId' | 'familyId'>,
): Promise<FamilyRecord> {
  if (familyId === null) throw new HttpError('no_family');
  await lock(familyId);
  const [family] = await findFamilyOfParent(db, { userId, familyId });
  if (!family) throw new HttpError('no_family');
  return family;
}

/** A transaction that waits its turn behind the others of the caller's family. */
export function inCallerTransaction<Result>(
  { backend, caller }: RequestContext,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return inTransaction(backend, work, caller.familyId ?? caller.userId);
}

function runOwnChange<Result>(
  context: RequestContext,
  work: Work<Result>,
): Promise<Outcome<Result>> {
  return inCallerTransaction(context, async (tx) =>
    runChange(tx, await lockOwnFamily(tx, context.caller), work),
  );
}

/** Changes the caller's family, and answers with the change set. */
export async function changeFamily(
  context: RequestContext,
  work: Work<unknown>,
): Promise<ChangeSet> {
  return (await runOwnChange(context, work)).changeSet;
}

/** Like `changeFamily`, but answers with what the work returns. */
export async function withFamily<Result>(
  context: RequestContext,
  work: Work<Result>,
): Promise<Result> {
  return (await runOwnChange(context, work)).result;
}
