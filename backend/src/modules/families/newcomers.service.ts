import type { ChangeSet } from '@aile-panosu/core';
import type { RequestContext } from '../../context';
import { lockAll } from '../../database/transaction';
import { HttpError } from '../../utils/httpError';
import { confirmPassword, lockCheckedAccount } from '../accounts/passwords.service';
import { inCallerTransaction, lockOwnFamily, runChange } from '../changes/changes.service';
import { hasTombstone } from '../rows/erasure.repository';
import { includeRemoval, type FamilyChange } from '../rows/familyChange';
import { listRows } from '../rows/rows.repository';
import { editFamily } from './families.service';
import { leaveFamily } from './membership.service';

async function requireFounderAndPartner(
  change: FamilyChange,
  founderId: string,
  partnerId: string,
): Promise<void> {
  const [partner] = await listRows(change, 'parents', { id: partnerId });
  if (!partner && partnerId !== change.family.newcomerId) throw new HttpError('not_found');
  if (founderId !== change.family.createdBy || partnerId === founderId)
    throw new HttpError('not_removable');
}

/** From now on the two parents have equal rights. */
export async function confirmNewcomer(
  change: FamilyChange,
  id: string,
  callerId: string,
): Promise<void> {
  await requireFounderAndPartner(change, callerId, id);
  await editFamily(change, { newcomerId: null });
}

async function dismissNewcomer(change: FamilyChange, id: string, callerId: string): Promise<void> {
  const removed = { kind: 'parents', id } as const;
  if (await hasTombstone(change, removed)) return includeRemoval(change.changed, removed);
  await requireFounderAndPartner(change, callerId, id);
  if (change.family.newcomerId !== id) throw new HttpError('not_removable');
  await editFamily(change, { newcomerId: null });
  await leaveFamily(change, id);
}

export async function removeNewcomer(
  context: RequestContext,
  id: string,
  password: string,
): Promise<ChangeSet> {
  const account = await confirmPassword(context, password);
  return inCallerTransaction(context, async (tx) => {
    await lockAll(tx, [account.id, id]);
    await lockCheckedAccount(tx, account);
    const family = await lockOwnFamily(tx, context.caller);
    return (await runChange(tx, family, (change) => dismissNewcomer(change, id, account.id)))
      .changeSet;
  });
}
