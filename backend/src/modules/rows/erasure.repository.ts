import {
  isOwnerKind,
  kindsOwnedBy,
  kindsUnder,
  OWNER_FIELDS,
  type RemovedRow,
  type RowKind,
} from '@aile-panosu/core';
import { anyTable } from '../../database/tables';
import { includeRemoval, takeSeq, type FamilyChange } from './familyChange';
import { listRows, updateRow, type OwnedKind } from './rows.repository';

/** Tells phones, now and at their next sync, that the row is gone. */
export async function insertTombstone(change: FamilyChange, removed: RemovedRow): Promise<void> {
  await change.db
    .insertInto('tombstones')
    .values({ ...removed, familyId: change.family.id, seq: takeSeq(change) })
    .execute();
  includeRemoval(change.changed, removed);
}

export async function hasTombstone(
  { db, family }: FamilyChange,
  removed: RemovedRow,
): Promise<boolean> {
  const found = await db
    .selectFrom('tombstones')
    .select('id')
    .where((where) => where.and({ ...removed, familyId: family.id }))
    .executeTakeFirst();
  return found !== undefined;
}

export async function deleteTombstone(
  { db, family }: FamilyChange,
  removed: RemovedRow,
): Promise<void> {
  await db
    .deleteFrom('tombstones')
    .where((where) => where.and({ ...removed, familyId: family.id }))
    .execute();
}

async function deleteRows(
  { db, scrub }: FamilyChange,
  kind: RowKind,
  column: string,
  id: string,
): Promise<void> {
  const { numDeletedRows } = await anyTable(db)
    .deleteFrom<string>(kind)
    .where(column, '=', id)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) scrub(kind);
}

/** Deletes a family or a child with all that is theirs, and tells no phone. */
export async function deleteWithOwnedRows(
  change: FamilyChange,
  owner: 'families' | 'children',
  id: string,
): Promise<void> {
  // A parent's row stays with their account.
  for (const kind of kindsUnder(owner)
    .filter((name) => name !== 'parents')
    .reverse()) {
    await deleteRows(change, kind, OWNER_FIELDS[owner], id);
  }
  await deleteRows(change, owner, 'id', id);
}

async function eraseOwnedRows(change: FamilyChange, owner: OwnedKind, id: string): Promise<void> {
  if (!isOwnerKind(owner)) return;
  for (const kind of kindsOwnedBy(owner)) {
    const owned = await listRows(change, kind, { [OWNER_FIELDS[owner]]: id });
    for (const row of owned) await eraseRow(change, kind, row);
  }
}

async function takeOffRewards(change: FamilyChange, childId: string): Promise<void> {
  for (const reward of await listRows(change, 'rewards')) {
    if (!reward.childIds?.includes(childId)) continue;
    const childIds = reward.childIds.filter((id) => id !== childId);
    await updateRow(change, 'rewards', reward, { childIds });
  }
}

/** Deletes a row and all that it owns for good, from the database's files too. */
export async function eraseRow(
  change: FamilyChange,
  kind: OwnedKind,
  { id }: { id: string },
): Promise<void> {
  await insertTombstone(change, { kind, id });
  if (kind === 'children') {
    await takeOffRewards(change, id);
    // One tombstone stands for a child's years of rows.
    return deleteWithOwnedRows(change, kind, id);
  }
  await eraseOwnedRows(change, kind, id);
  await deleteRows(change, kind, 'id', id);
}
