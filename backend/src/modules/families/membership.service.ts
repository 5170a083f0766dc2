import { randomUUID } from 'node:crypto';
import {
  isEmptyFamily,
  parseInviteCode,
  type Family,
  type OwnParent,
  type ParentRole,
} from '@aile-panosu/core';
import type { RequestContext } from '../../context';
import type { FamilyRecord, ParentRecord } from '../../database/tables';
import { lockAll, type Transaction } from '../../database/transaction';
import { dayInZone, instantNow } from '../../utils/clock';
import { HttpError, LimitError } from '../../utils/httpError';
import { EMPTY_PARENT, updateLoneParent } from '../accounts/accounts.repository';
import { lockProfile, readOwnParent } from '../accounts/profile.service';
import { inCallerTransaction, lockOwnFamily, runChange } from '../changes/changes.service';
import { withdrawFromNotes } from '../notes/notes.service';
import { deleteTombstone, deleteWithOwnedRows, insertTombstone } from '../rows/erasure.repository';
import type { FamilyChange } from '../rows/familyChange';
import { listRows, updateRow } from '../rows/rows.repository';
import { toWire } from '../rows/toWire';
import { countFamilies, findFamily, insertFamily } from './families.repository';
import { editFamily, generateInviteCode } from './families.service';
import type { CreateFamilyInput, JoinFamilyInput } from './families.validator';

const PARENTS_PER_FAMILY = 2;

interface Membership {
  family: Family;
  parent: OwnParent;
}

async function enterFamily(
  tx: Transaction,
  locked: FamilyRecord,
  { id, displayName: knownName }: ParentRecord,
  { role, displayName = knownName }: { role: ParentRole; displayName?: string },
): Promise<Membership> {
  const { result: family } = await runChange(tx, locked, async (change) => {
    if ((await listRows(change, 'parents')).length >= PARENTS_PER_FAMILY)
      throw new HttpError('full');
    // They may have been in this family before.
    await deleteTombstone(change, { kind: 'parents', id });
    const seat = { role, displayName, familyId: locked.id, joinedAt: change.now };
    await updateRow(change, 'parents', { ...EMPTY_PARENT, id, displayName: knownName }, seat);
    return editFamily(change, { newcomerId: role === 'partner' ? id : null });
  });
  return { family, parent: await readOwnParent(tx.db, id) };
}

/** Leaves the family to its other parent, with a code that no old link carries, or else erases it. */
export async function leaveFamily(change: FamilyChange, userId: string): Promise<void> {
  // Ahead of the change itself, so that their sockets are closed before the new code goes out.
  change.publishOnCommit({ type: 'familyLeft', userId });
  await updateLoneParent(change.db, userId, { ...EMPTY_PARENT, displayName: undefined });
  const [remaining] = await listRows(change, 'parents');
  if (!remaining) return deleteWithOwnedRows(change, 'families', change.family.id);

  await insertTombstone(change, { kind: 'parents', id: userId });
  await withdrawFromNotes(change, userId);
  await updateRow(change, 'parents', remaining, { role: 'founder' });
  const inviteCode = await generateInviteCode(change.db);
  // A newcomer who leaves unasked is still shown, since they have seen everything.
  const newcomerId = change.family.newcomerId === userId ? userId : null;
  await editFamily(change, { createdBy: remaining.id, inviteCode, newcomerId });
}

async function leaveIfEmpty(change: FamilyChange, userId: string): Promise<void> {
  const rows = {
    parents: await listRows(change, 'parents'),
    children: await listRows(change, 'children'),
    rewards: await listRows(change, 'rewards'),
  };
  if (!isEmptyFamily(rows)) throw new HttpError('already_member');
  await leaveFamily(change, userId);
}

async function requireRoomForFamily(tx: Transaction, maxFamilies: number | null): Promise<void> {
  if (maxFamilies === null) return;
  // Founders take turns, or two could each see the last free place.
  await tx.lock('families');
  if ((await countFamilies(tx.db)) >= maxFamilies)
    throw new LimitError('familiesPerServer', maxFamilies);
}

export function createFamily(
  context: RequestContext,
  { name, timeZone, displayName }: CreateFamilyInput,
): Promise<Membership> {
  return inCallerTransaction(context, async (tx) => {
    const { parent } = await lockProfile(tx, context.caller.userId);
    if (parent.familyId !== null) throw new HttpError('already_member');
    await requireRoomForFamily(tx, context.backend.maxFamilies);
    const now = instantNow();
    const family: FamilyRecord = {
      id: randomUUID(),
      name,
      timeZone,
      inviteCode: await generateInviteCode(tx.db),
      createdBy: parent.id,
      createdAt: now,
      newcomerId: null,
      epoch: randomUUID(),
      // Seating the founder is change 1, and this row is part of it.
      counter: 0,
      seq: 1,
      today: dayInZone(now, timeZone),
      settledAt: now,
      formerZones: '[]',
      skippedFrom: null,
      skippedTo: null,
    };
    await insertFamily(tx.db, family);
    return enterFamily(tx, family, parent, { role: 'founder', displayName });
  });
}

export function joinFamily(
  context: RequestContext,
  { code, displayName, leaveEmptyFamily }: JoinFamilyInput,
): Promise<Membership> {
  const inviteCode = parseInviteCode(code);
  return inCallerTransaction(context, async (tx) => {
    const { parent } = await lockProfile(tx, context.caller.userId);
    if (parent.familyId !== null && !leaveEmptyFamily) throw new HttpError('already_member');
    const seen = inviteCode && (await findFamily(tx.db, 'inviteCode', inviteCode));
    if (!seen) throw new HttpError('invalid');
    if (seen.id === parent.familyId) throw new HttpError('already_member');
    await lockAll(tx, [seen.id, parent.familyId ?? seen.id]);
    // The code may have been renewed while this call waited for the lock.
    const family = await findFamily(tx.db, 'id', seen.id);
    if (family?.inviteCode !== inviteCode) throw new HttpError('invalid');
    if (parent.familyId !== null) {
      const own = await lockOwnFamily(tx, toWire('parents', parent));
      await runChange(tx, own, (change) => leaveIfEmpty(change, parent.id));
    }
    return enterFamily(tx, family, parent, { role: 'partner', displayName });
  });
}
