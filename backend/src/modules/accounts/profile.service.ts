import { NOTES_CONSENT_VERSION, type OwnParent } from '@aile-panosu/core';
import type { RequestContext } from '../../context';
import type { AccountRecord, Db, ParentRecord } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { instantNow } from '../../utils/clock';
import { HttpError } from '../../utils/httpError';
import { inCallerTransaction, lockOwnFamily, runChange } from '../changes/changes.service';
import { withdrawFromNotes } from '../notes/notes.service';
import { takeSeq } from '../rows/familyChange';
import { updateRow } from '../rows/rows.repository';
import { toWire } from '../rows/toWire';
import { findAccount, findParent, updateAccount, updateLoneParent } from './accounts.repository';
import type { ProfileEdits } from './accounts.validator';

export const NO_CONSENT = { notesConsentAt: null, notesConsentVersion: null };

interface Profile {
  account: AccountRecord;
  parent: ParentRecord;
}

export async function requireProfile(db: Db, userId: string): Promise<Profile> {
  const account = await findAccount(db, 'id', userId);
  const parent = await findParent(db, userId);
  if (!account || !parent) throw new HttpError('unauthorized');
  return { account, parent };
}

/** While the lock is held, the account keeps its password and stays in or out of its family. */
export async function lockProfile({ db, lock }: Transaction, userId: string): Promise<Profile> {
  await lock(userId);
  return requireProfile(db, userId);
}

export async function readOwnParent(db: Db, userId: string): Promise<OwnParent> {
  const { account, parent } = await requireProfile(db, userId);
  const { email, childModePinHash, notesConsentVersion } = account;
  const notesConsent = notesConsentVersion === NOTES_CONSENT_VERSION;
  const hasOlderConsent = (notesConsentVersion !== null && !notesConsent) || undefined;
  return { ...toWire('parents', parent), email, childModePinHash, notesConsent, hasOlderConsent };
}

function changesPrivateFields(account: AccountRecord, edits: ProfileEdits): boolean {
  const { childModePinHash = account.childModePinHash, notesConsent } = edits;
  const consentVersion = notesConsent ? NOTES_CONSENT_VERSION : null;
  return (
    childModePinHash !== account.childModePinHash ||
    (notesConsent !== undefined && consentVersion !== account.notesConsentVersion)
  );
}

async function savePrivateEdits(
  db: Db,
  account: AccountRecord,
  { childModePinHash, notesConsent }: ProfileEdits,
): Promise<void> {
  if (childModePinHash !== undefined) await updateAccount(db, account.id, { childModePinHash });
  if (notesConsent === false) await updateAccount(db, account.id, NO_CONSENT);
  if (notesConsent && account.notesConsentVersion !== NOTES_CONSENT_VERSION) {
    const consent = { notesConsentAt: instantNow(), notesConsentVersion: NOTES_CONSENT_VERSION };
    await updateAccount(db, account.id, consent);
  }
}

export function saveProfile(context: RequestContext, edits: ProfileEdits): Promise<OwnParent> {
  const { displayName, notesConsent } = edits;
  return inCallerTransaction(context, async (tx) => {
    const { account, parent } = await lockProfile(tx, context.caller.userId);
    if (parent.familyId !== null) {
      const family = await lockOwnFamily(tx, toWire('parents', parent));
      await runChange(tx, family, async (change) => {
        // Read again under the family's lock: the role changes when the other parent leaves.
        const seated = (await requireProfile(tx.db, parent.id)).parent;
        const seq = changesPrivateFields(account, edits) ? takeSeq(change) : undefined;
        await updateRow(change, 'parents', seated, { displayName, seq });
        if (notesConsent === false) await withdrawFromNotes(change, parent.id);
      });
    } else if (displayName !== undefined) {
      await updateLoneParent(tx.db, parent.id, { displayName });
    }
    await savePrivateEdits(tx.db, account, edits);
    return readOwnParent(tx.db, parent.id);
  });
}
