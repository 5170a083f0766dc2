import type { RequestContext } from '../../context';
import { HttpError } from '../../utils/httpError';
import {
  EMPTY_PARENT,
  deleteAccount,
  updateAccount,
  updateLoneParent,
} from '../accounts/accounts.repository';
import type { Erasure } from '../accounts/accounts.validator';
import { confirmPassword, lockCheckedAccount, NO_RECOVERY } from '../accounts/passwords.service';
import { NO_CONSENT, readOwnParent } from '../accounts/profile.service';
import { endSessions } from '../accounts/sessions.service';
import { inCallerTransaction, lockOwnFamily, runChange } from '../changes/changes.service';
import { leaveFamily } from '../families/membership.service';

const BARE_LOGIN = { ...NO_CONSENT, ...NO_RECOVERY, childModePinHash: null };

export async function eraseOwnData(
  context: RequestContext,
  { email, password, eraseAccount }: Erasure,
): Promise<void> {
  const account = await confirmPassword(context, password);
  if (account.email !== email) throw new HttpError('wrong_password');

  await inCallerTransaction(context, async (tx) => {
    const { db } = tx;
    await lockCheckedAccount(tx, account);
    await endSessions(tx, account.id);

    const parent = await readOwnParent(db, account.id);
    if (parent.familyId !== null) {
      const family = await lockOwnFamily(tx, parent);
      await runChange(tx, family, (change) => leaveFamily(change, account.id));
    }

    await updateLoneParent(db, account.id, EMPTY_PARENT);
    if (eraseAccount) await deleteAccount(db, account.id);
    else await updateAccount(db, account.id, BARE_LOGIN);
    tx.scrub('accounts', 'parents');
  });
}
