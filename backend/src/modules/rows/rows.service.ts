import { LIMITS, type RemovedRow } from '@aile-panosu/core';
import type { ChildRecord, Records } from '../../database/tables';
import { HttpError, LimitError } from '../../utils/httpError';
import { eraseRow, hasTombstone } from './erasure.repository';
import { includeRemoval, type FamilyChange } from './familyChange';
import {
  countRows,
  findRow,
  insertRows,
  type ChildKind,
  type OwnedKind,
  type NewRecord,
} from './rows.repository';

const MAX_STORED = { ...LIMITS.storedPerFamily, rewards: LIMITS.rewardsPerFamily };

export async function requireRow<Kind extends OwnedKind>(
  change: FamilyChange,
  kind: Kind,
  id: string,
): Promise<Records[Kind]> {
  const record = await findRow(change, kind, id);
  if (!record) throw new HttpError('not_found');
  return record;
}

/** A child of this family who has not been deleted. */
export async function requireChild(change: FamilyChange, id: string): Promise<ChildRecord> {
  const child = await requireRow(change, 'children', id);
  if (child.deletedAt !== null) throw new HttpError('not_found');
  return child;
}

/** Like `findRow`, but refuses a row of a deleted child. */
export async function findChildRow<Kind extends ChildKind>(
  change: FamilyChange,
  kind: Kind,
  id: string,
): Promise<Records[Kind] | undefined> {
  const record = await findRow(change, kind, id);
  if (record) await requireChild(change, record.childId);
  return record;
}

/** A draft in which the fields that were not edited have their stored values. */
export async function keepUnedited<Draft extends object>(
  change: FamilyChange,
  kind: OwnedKind | 'families',
  id: string,
  draft: Draft,
  edited?: string[],
): Promise<Draft> {
  if (!edited) return draft;
  const stored = kind === 'families' ? change.family : await findRow(change, kind, id);
  const kept = Object.entries(stored ?? {}).filter(
    ([field]) => field in draft && !edited.includes(field),
  );
  return { ...draft, ...Object.fromEntries(kept) };
}

export async function requireUnderLimit<Kind extends OwnedKind>(
  change: FamilyChange,
  kind: Kind,
  limit: string,
  max: number,
  among?: Partial<Records[Kind]>,
): Promise<void> {
  if ((await countRows(change, kind, among)) >= max) throw new LimitError(limit, max);
}

/** Creates a row under an id that a phone chose. A deleted id never comes back. */
export async function createRow<Kind extends keyof typeof MAX_STORED>(
  change: FamilyChange,
  kind: Kind,
  row: NewRecord<Kind> & { id: string },
): Promise<Records[Kind]> {
  if (await hasTombstone(change, { kind, id: row.id })) throw new HttpError('not_found');
  await requireUnderLimit(change, kind, `stored.${kind}`, MAX_STORED[kind]);
  const [record] = await insertRows(change, kind, [row]);
  return record as Records[Kind];
}

/** True where an earlier call has erased the row. The reply then says so again. */
export async function answerIfErased(change: FamilyChange, row: RemovedRow): Promise<boolean> {
  const isErased = await hasTombstone(change, row);
  if (isErased) includeRemoval(change.changed, row);
  return isErased;
}

/** Returns the erased row, or nothing where an earlier call has erased it. */
export async function eraseOnce<Kind extends ChildKind | 'children'>(
  change: FamilyChange,
  kind: Kind,
  id: string,
): Promise<Records[Kind] | undefined> {
  if (await answerIfErased(change, { kind, id })) return undefined;
  const record = await requireRow(change, kind, id);
  if ('childId' in record) await requireChild(change, record.childId);
  await eraseRow(change, kind, record);
  return record;
}
