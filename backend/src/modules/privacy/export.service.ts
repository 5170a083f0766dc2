import type { Session } from '../../context';
import { instantNow } from '../../utils/clock';
import { requireProfile } from '../accounts/profile.service';
import { isHidden, toWire, type FamilyChange } from '../changes/change';
import { withFamily } from '../changes/changes.service';
import { listRows } from '../changes/rows.repository';
import { MEMBER_KINDS } from '../sync/sync.repository';

async function readWholeFamily(change: FamilyChange): Promise<object> {
  const { inviteCode, ...family } = toWire('families', change.family);
  const data: Record<string, object> = { family };
  for (const kind of MEMBER_KINDS) {
    data[kind] = (await listRows(change, kind))
      .filter((record) => !('droppedAt' in record && isHidden(record)))
      .map((record) => toWire(kind, record));
  }
  return data;
}

/** The caller's account and all of their family's history, without a secret of any kind. */
export async function exportOwnData(session: Session): Promise<object> {
  const { backend, caller } = session;
  const { account, parent } = await requireProfile(backend.database.db, caller.userId);
  const { email, createdAt, notesConsentAt, notesConsentVersion } = account;
  return {
    exportedAt: instantNow(),
    account: {
      ...toWire('parents', parent),
      email,
      createdAt,
      notesConsentAt,
      notesConsentVersion,
    },
    ...(caller.familyId === null ? { family: null } : await withFamily(session, readWholeFamily)),
  };
}
