import { randomUUID } from 'node:crypto';
import {
  INVITE_LENGTH,
  INVITE_PREFIX,
  parseInviteCode,
  type Family,
  type FamilyDraft,
  type OwnParent,
  type ParentRole,
} from '@aile-panosu/core';
import type { RequestContext } from '../../context';
import type { Db, FamilyRecord, ParentRecord } from '../../database/tables';
import { inTransaction, type Transaction } from '../../database/transaction';
import { dayInZone, instantNow } from '../../utils/clock';
import { HttpError } from '../../utils/httpError';
import { randomCode } from '../../utils/secrets';
import { lockProfile, readOwnParent } from '../accounts/profile.service';
import { runChange } from '../changes/changes.service';
import { settleDays } from '../days/settling.service';
import { zonesAfterMove } from '../days/zones';
import { deleteTombstone } from '../rows/erasure.repository';
import type { FamilyChange } from '../rows/familyChange';
import { listRows, updateRow } from '../rows/rows.repository';
import { toWire } from '../rows/toWire';
import { findFamily, insertFamily } from './families.repository';
import type { CreateFamilyInput, JoinFamilyInput } from './families.validator';

const PARENTS_PER_FAMILY = 2;

interface Membership {
  family: Family;
  parent: OwnParent;
}

async function generateInviteCode(db: Db): Promise<string> {
  const code = INVITE_PREFIX + randomCode(INVITE_LENGTH);
  return (await findFamily(db, 'inviteCode', code)) ? generateInviteCode(db) : code;
}

async function editFamily(change: FamilyChange, edits: Partial<FamilyRecord>): Promise<Family> {
  change.family = await updateRow(change, 'families', change.family, edits);
  return toWire('families', change.family);
}

async function addParent(
  change: FamilyChange,
  parent: ParentRecord,
  seat: { role: ParentRole; displayName?: string },
): Promise<void> {
  if ((await listRows(change, 'parents')).length >= PARENTS_PER_FAMILY) throw new HttpError('full');
  // They may have been in this family before.
  await deleteTombstone(change, { kind: 'parents', id: parent.id });
  const membership = { ...seat, familyId: change.family.id, joinedAt: change.now };
  await updateRow(change, 'parents', parent, membership);
}

function enterFamily(
  { backend, caller }: RequestContext,
  seat: { role: ParentRole; displayName?: string },
  lockFamily: (tx: Transaction) => Promise<FamilyRecord>,
): Promise<Membership> {
  return inTransaction(backend, async (tx) => {
    const { parent } = await lockProfile(tx, caller.userId);
    if (parent.familyId !== null) throw new HttpError('already_member');
    const family = await lockFamily(tx);
    await runChange(tx, family, (change) => addParent(change, parent, seat));
    return { family: toWire('families', family), parent: await readOwnParent(tx.db, parent.id) };
  });
}

export function createFamily(
  context: RequestContext,
  input: CreateFamilyInput,
): Promise<Membership> {
  const { name, timeZone, displayName } = input;
  return enterFamily(context, { role: 'founder', displayName }, async ({ db }) => {
    const now = instantNow();
    const family: FamilyRecord = {
      id: randomUUID(),
      name,
      timeZone,
      inviteCode: await generateInviteCode(db),
      createdBy: context.caller.userId,
      createdAt: now,
      epoch: randomUUID(),
      // Seating the founder is change 1, and this row is part of it.
      counter: 0,
      seq: 1,
      today: dayInZone(now, timeZone),
      settledAt: now,
      formerZones: '[]',
      skippedFrom: null,
      skippedTo: null,
      rewoundFrom: null,
      rewoundTo: null,
    };
    await insertFamily(db, family);
    return family;
  });
}

export function joinFamily(
  context: RequestContext,
  { code, displayName }: JoinFamilyInput,
): Promise<Membership> {
  const inviteCode = parseInviteCode(code);
  return enterFamily(context, { role: 'partner', displayName }, async ({ db, lock }) => {
    const seen = inviteCode && (await findFamily(db, 'inviteCode', inviteCode));
    if (!seen) throw new HttpError('invalid');
    await lock(seen.id);
    // The code may have been renewed while this call waited for the lock.
    const family = await findFamily(db, 'id', seen.id);
    if (family?.inviteCode !== inviteCode) throw new HttpError('invalid');
    return family;
  });
}

export async function renewInviteCode(change: FamilyChange): Promise<{ family: Family }> {
  return { family: await editFamily(change, { inviteCode: await generateInviteCode(change.db) }) };
}

export async function saveFamily(
  change: FamilyChange,
  id: string,
  draft: FamilyDraft,
): Promise<void> {
  if (id !== change.family.id) throw new HttpError('not_found');
  const hasMoved = draft.timeZone !== change.family.timeZone;
  const formerZones = hasMoved ? zonesAfterMove(change.family, change.now) : undefined;
  await editFamily(change, { ...draft, formerZones });
  await settleDays(change, { hasMoved });
}

/** Leaves the family to its other parent, with a code that no old link carries. */
export async function handOverFamily(
  change: FamilyChange,
  remainingParent: ParentRecord,
): Promise<void> {
  await updateRow(change, 'parents', remainingParent, { role: 'founder' });
  await editFamily(change, {
    createdBy: remainingParent.id,
    inviteCode: await generateInviteCode(change.db),
  });
}
