import type { RequestContext } from '../../context';
import { inTransaction } from '../../database/transaction';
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
import { lockOwnFamily, runChange } from '../changes/changes.service';
import { handOverFamily } from '../families/families.service';
import { withdrawFromNotes } from '../notes/notes.service';
import { deleteWithOwnedRows, insertTombstone } from '../rows/erasure.repository';
import type { FamilyChange } from '../rows/familyChange';
import { listRows } from '../rows/rows.repository';

const BARE_LOGIN = { ...NO_CONSENT, ...NO_RECOVERY, childModePinHash: null };

async function leaveFamily(change: FamilyChange, userId: string): Promise<void> {
  await updateLoneParent(change.db, userId, EMPTY_PARENT);
  const [remainingParent] = await listRows(change, 'parents');
  if (!remainingParent) return deleteWithOwnedRows(change, 'families', change.family.id);

  await insertTombstone(change, { kind: 'parents', id: userId });
  // The consent on which their notes rest leaves with them.
  await withdrawFromNotes(change, userId);
  await handOverFamily(change, remainingParent);
}

export async function eraseOwnData(
  context: RequestContext,
  { email, password, eraseAccount }: Erasure,
): Promise<void> {
  const account = await confirmPassword(context, password);
  if (account.email !== email) throw new HttpError('wrong_password');

  await inTransaction(context.backend, async (tx) => {
    const { db } = tx;
    await lockCheckedAccount(tx, account);
    // First, so that their sockets are closed before the new invitation code goes out.
    await endSessions(tx, account.id);

    const parent = await readOwnParent(db, account.id);
    if (parent.familyId === null) {
      await updateLoneParent(db, account.id, EMPTY_PARENT);
    } else {
      const family = await lockOwnFamily(tx, parent);
      await runChange(tx, family, (change) => leaveFamily(change, account.id));
    }

    if (eraseAccount) await deleteAccount(db, account.id);
    else await updateAccount(db, account.id, BARE_LOGIN);
    tx.scrub();
  });
}
