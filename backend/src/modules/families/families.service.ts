import { randomUUID } from 'node:crypto';
import {
  INVITE_LENGTH,
  INVITE_PREFIX,
  readInviteCode,
  type Family,
  type FamilyDraft,
  type OwnParent,
  type ParentRole,
} from '@aile-panosu/core';
import type { Db, FamilyRecord, ParentRecord } from '../../config/tables';
import { inTransaction, type Session, type UnitOfWork } from '../../context';
import { dayInZone, instantNow } from '../../utils/clock';
import { Refusal } from '../../utils/refusal';
import { randomCode } from '../../utils/secrets';
import { lockProfile, readOwnParent } from '../accounts/profile.service';
import { toWire, type FamilyChange } from '../changes/change';
import { runChange } from '../changes/changes.service';
import { deleteTombstone, listRows, updateRow } from '../changes/rows.repository';
import { settleDays } from '../instances/settling.service';
import { findFamily, insertFamily } from './families.repository';
import type { Founding, Joining } from './families.validator';

const PARENTS_PER_FAMILY = 2;

interface Membership {
  family: Family;
  parent: OwnParent;
}

async function drawInviteCode(db: Db): Promise<string> {
  const code = INVITE_PREFIX + randomCode(INVITE_LENGTH);
  return (await findFamily(db, 'inviteCode', code)) ? drawInviteCode(db) : code;
}

async function editFamily(change: FamilyChange, edits: Partial<FamilyRecord>): Promise<Family> {
  change.family = await updateRow(change, 'families', change.family, edits);
  return toWire('families', change.family);
}

async function seatParent(
  change: FamilyChange,
  parent: ParentRecord,
  seat: { role: ParentRole; displayName?: string },
): Promise<void> {
  if ((await listRows(change, 'parents')).length >= PARENTS_PER_FAMILY) throw new Refusal('full');
  // They may have been in this family before.
  await deleteTombstone(change, { kind: 'parents', id: parent.id });
  const membership = { ...seat, familyId: change.family.id, joinedAt: change.now };
  await updateRow(change, 'parents', parent, membership);
}

function enterFamily(
  { backend, caller }: Session,
  seat: { role: ParentRole; displayName?: string },
  lockFamily: (unit: UnitOfWork) => Promise<FamilyRecord>,
): Promise<Membership> {
  return inTransaction(backend, async (unit) => {
    const { parent } = await lockProfile(unit, caller.userId);
    if (parent.familyId !== null) throw new Refusal('already_member');
    const family = await lockFamily(unit);
    await runChange(unit, family, (change) => seatParent(change, parent, seat));
    return { family: toWire('families', family), parent: await readOwnParent(unit.db, parent.id) };
  });
}

export function foundFamily(session: Session, founding: Founding): Promise<Membership> {
  const { name, timeZone, displayName } = founding;
  return enterFamily(session, { role: 'founder', displayName }, async ({ db }) => {
    const now = instantNow();
    const family: FamilyRecord = {
      id: randomUUID(),
      name,
      timeZone,
      inviteCode: await drawInviteCode(db),
      createdBy: session.caller.userId,
      createdAt: now,
      epoch: randomUUID(),
      // Seating the founder is change 1, and this row is part of it.
      counter: 0,
      seq: 1,
      today: dayInZone(now, timeZone),
      settledAt: now,
      formerZone: timeZone,
      movedAt: now,
      skippedFrom: null,
      skippedTo: null,
    };
    await insertFamily(db, family);
    return family;
  });
}

export function joinFamily(session: Session, { code, displayName }: Joining): Promise<Membership> {
  const inviteCode = readInviteCode(code);
  return enterFamily(session, { role: 'partner', displayName }, async ({ db, lock }) => {
    const seen = inviteCode && (await findFamily(db, 'inviteCode', inviteCode));
    if (!seen) throw new Refusal('invalid');
    await lock(seen.id);
    // The code may have been renewed while this call waited for the lock.
    const family = await findFamily(db, 'id', seen.id);
    if (family?.inviteCode !== inviteCode) throw new Refusal('invalid');
    return family;
  });
}

export async function renewInviteCode(change: FamilyChange): Promise<{ family: Family }> {
  return { family: await editFamily(change, { inviteCode: await drawInviteCode(change.db) }) };
}

export async function saveFamily(
  change: FamilyChange,
  id: string,
  draft: FamilyDraft,
): Promise<void> {
  if (id !== change.family.id) throw new Refusal('not_found');
  const formerZone = change.family.timeZone;
  const move = draft.timeZone !== formerZone && { formerZone, movedAt: change.now };
  await editFamily(change, { ...draft, ...move });
  await settleDays(change, { cutShort: true });
}

/** Leaves the family to its other parent, with a code that no old link carries. */
export async function handOverFamily(change: FamilyChange, heir: ParentRecord): Promise<void> {
  await updateRow(change, 'parents', heir, { role: 'founder' });
  await editFamily(change, { createdBy: heir.id, inviteCode: await drawInviteCode(change.db) });
}
