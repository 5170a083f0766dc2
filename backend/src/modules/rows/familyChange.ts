import {
  isOpen,
  type ChangeSet,
  type Day,
  type Instant,
  type RemovedRow,
  type RowKind,
  type RowTypes,
  type TaskInstance,
} from '@aile-panosu/core';
import type { FamilyRecord, InstanceRecord, Records } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { utcOffsetAt } from '../../utils/clock';
import { toWire } from './toWire';

/** The rows of a change set in the making, by kind and id. Null stands for a removed row. */
export type ChangedRows = Map<RowKind, Map<string, RowTypes[RowKind] | null>>;

/** One transaction on one family, which it holds locked. */
export interface FamilyChange extends Transaction {
  family: FamilyRecord;
  now: Instant;
  /** The family's counter, or one more once this change has written something. */
  cursor: number;
  changed: ChangedRows;
}

/** A dropped instance shows only while a mark holds it up. */
export function isHidden(instance: InstanceRecord): boolean {
  return instance.droppedAt !== null && isOpen(instance);
}

/** So does one that a wrong clock or zone has opened before its day. */
export function isPremature(instance: TaskInstance, today: Day): boolean {
  return instance.date > today && isOpen(instance);
}

function include(
  changed: ChangedRows,
  kind: RowKind,
  id: string,
  row: RowTypes[RowKind] | null,
): void {
  changed.set(kind, (changed.get(kind) ?? new Map<string, typeof row>()).set(id, row));
}

export function includeRow<Kind extends RowKind>(
  changed: ChangedRows,
  kind: Kind,
  record: Records[Kind],
): void {
  const hidden = kind === 'instances' && isHidden(record as InstanceRecord);
  include(changed, kind, record.id, hidden ? null : toWire(kind, record));
}

export function includeRemoval(changed: ChangedRows, { kind, id }: RemovedRow): void {
  include(changed, kind, id, null);
}

/** The number to stamp on a row that is being written. A change that never asks takes none. */
export function takeSeq(change: FamilyChange): number {
  change.cursor = change.family.counter + 1;
  return change.cursor;
}

export function changeSetOf(
  { family, now, cursor }: FamilyChange,
  changed: ChangedRows,
): ChangeSet {
  const rows: Partial<Record<RowKind, RowTypes[RowKind][]>> = {};
  const removed: RemovedRow[] = [];
  for (const [kind, byId] of changed) {
    for (const [id, row] of byId) {
      const isShown =
        row && !(kind === 'instances' && isPremature(row as TaskInstance, family.today));
      if (isShown) (rows[kind] ??= []).push(row);
      else removed.push({ kind, id });
    }
  }
  return {
    epoch: family.epoch,
    since: family.counter,
    cursor,
    more: false,
    now,
    today: family.today,
    utcOffsetMinutes: utcOffsetAt(now, family.timeZone),
    rows: rows as ChangeSet['rows'],
    removed,
  };
}
