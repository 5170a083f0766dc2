import { inTransaction, type Session } from '../../context';
import { Refusal } from '../../utils/refusal';
import {
  BLANK_PARENT,
  deleteAccount,
  updateAccount,
  updateLoneParent,
} from '../accounts/accounts.repository';
import type { Erasure } from '../accounts/accounts.validator';
import { confirmPassword, lockCheckedAccount, NO_RECOVERY } from '../accounts/passwords.service';
import { NO_CONSENT, readOwnParent } from '../accounts/profile.service';
import { endSignIns } from '../accounts/signIns.service';
import type { FamilyChange } from '../changes/change';
import { runParentChange } from '../changes/changes.service';
import { insertTombstone, listRows } from '../changes/rows.repository';
import { deleteFamily } from '../families/families.repository';
import { handOverFamily } from '../families/families.service';
import { eraseNotesOf } from '../notes/notes.service';

const BARE_LOGIN = { ...NO_CONSENT, ...NO_RECOVERY, childModePinHash: null };

async function leaveFamily(change: FamilyChange, userId: string): Promise<void> {
  await updateLoneParent(change.db, userId, BLANK_PARENT);
  const [heir] = await listRows(change, 'parents');
  if (!heir) return deleteFamily(change.db, change.family.id);

  await insertTombstone(change, { kind: 'parents', id: userId });
  // The consent on which their notes rest leaves with them.
  await eraseNotesOf(change, userId);
  await handOverFamily(change, heir);
}

export async function eraseOwnData(
  session: Session,
  { email, password, eraseAccount }: Erasure,
): Promise<void> {
  const account = await confirmPassword(session, password);
  if (account.email !== email) throw new Refusal('wrong_password');

  await inTransaction(session.backend, async (unit) => {
    const { db } = unit;
    await lockCheckedAccount(unit, account);
    // First, so that their sockets are closed before the new invitation code goes out.
    await endSignIns(unit, account.id);

    const parent = await readOwnParent(db, account.id);
    if (parent.familyId === null) await updateLoneParent(db, account.id, BLANK_PARENT);
    else await runParentChange(unit, parent, (change) => leaveFamily(change, account.id));

    if (eraseAccount) await deleteAccount(db, account.id);
    else await updateAccount(db, account.id, BARE_LOGIN);
    unit.scrub();
  });
}
