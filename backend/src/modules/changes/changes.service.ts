import type { ChangeSet } from '@aile-panosu/core';
import type { FamilyRecord } from '../../config/tables';
import { inTransaction, type Caller, type Session, type UnitOfWork } from '../../context';
import { instantNow } from '../../utils/clock';
import { Refusal } from '../../utils/refusal';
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
  { db, lock, scrub, announce }: UnitOfWork,
  family: FamilyRecord,
  work: Work<Result>,
): Promise<Outcome<Result>> {
  const now = instantNow();
  const cursor = family.counter;
  const change: FamilyChange = { db, lock, scrub, announce, family, now, cursor, bag: new Map() };
  await settleDays(change);
  const result = await work(change);
  const changeSet = changeSetOf(change, change.bag);
  if (change.cursor > family.counter) {
    await saveFamilyProgress(change);
    announce({ type: 'changes', familyId: family.id, changeSet });
  }
  return { result, changeSet };
}

/** Membership is read again under the lock, since the parent may just have left. */
export async function runParentChange<Result>(
  unit: UnitOfWork,
  { userId, familyId }: Pick<Caller, 'userId' | 'familyId'>,
  work: Work<Result>,
): Promise<Outcome<Result>> {
  if (familyId === null) throw new Refusal('no_family');
  await unit.lock(familyId);
  const [family] = await findFamilyOfParent(unit.db, { userId, familyId });
  if (!family) throw new Refusal('no_family');
  return runChange(unit, family, work);
}

function transactOnFamily<Result>(
  { backend, caller }: Session,
  work: Work<Result>,
): Promise<Outcome<Result>> {
  return inTransaction(backend, (unit) => runParentChange(unit, caller, work));
}

/** Changes the caller's family, and answers with the change set. */
export async function changeFamily(session: Session, work: Work<unknown>): Promise<ChangeSet> {
  return (await transactOnFamily(session, work)).changeSet;
}

/** Like `changeFamily`, but answers with what the work returns. */
export async function withFamily<Result>(session: Session, work: Work<Result>): Promise<Result> {
  return (await transactOnFamily(session, work)).result;
}
