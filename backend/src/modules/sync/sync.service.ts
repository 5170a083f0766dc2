import { ascending, kindsUnder, ROW_KINDS, type ChangeSet, type RowKind } from '@aile-panosu/core';
import type { Records } from '../../database/tables';
import { listOldKeptInstances } from '../days/days.repository';
import {
  includeRemoval,
  includeRow,
  changeSetOf,
  type FamilyChange,
  type ChangedRows,
} from '../rows/familyChange';
import { listRows } from '../rows/rows.repository';
import { toWire } from '../rows/toWire';
import { findNthSeq, listChanged, type SyncScope } from './sync.repository';

const MEMBER_KINDS = kindsUnder('families');

/** A page ends with the change that brings one kind to this many rows. It never splits a change. */
const ROWS_PER_PAGE = 1000;
/** A note can be as large as thirty other rows. */
const NOTES_PER_PAGE = 100;

async function findPageEnd(change: FamilyChange, scope: SyncScope): Promise<number> {
  let end = change.cursor;
  for (const table of [...MEMBER_KINDS, 'tombstones'] as const) {
    const size = table === 'notes' ? NOTES_PER_PAGE : ROWS_PER_PAGE;
    end = Math.min(end, (await findNthSeq(change, table, scope, size)) ?? end);
  }
  return end;
}

/** The database's own order shifts as it tidies a table, and the same rows should give one reply. */
function inChangeOrder<Kind extends RowKind>(
  kind: Kind,
  records: Records[Kind][],
): Records[Kind][] {
  const { order } = ROW_KINDS[kind];
  return records.sort((a, b) => a.seq - b.seq || order(toWire(kind, a), toWire(kind, b)));
}

async function listOldInstances(change: FamilyChange): Promise<Records['instances'][]> {
  const instances = [];
  for (const { id } of await listRows(change, 'children', { deletedAt: null }))
    instances.push(...(await listOldKeptInstances(change.db, id, change.family.today)));
  return instances;
}

export async function readChangesSince(
  change: FamilyChange,
  { since, initial, lateTicks }: { since: number; initial: boolean; lateTicks: boolean },
): Promise<ChangeSet> {
  const changed: ChangedRows = new Map();
  // A phone that is ahead holds a database from before a restore. The epoch tells it so.
  if (since >= change.cursor) return { ...changeSetOf(change, changed), since: change.cursor };

  const scope = { since, isFirst: initial || since === 0 };
  const cursor = await findPageEnd(change, scope);
  const more = cursor < change.cursor;

  const { family } = change;
  if (since < family.seq && family.seq <= cursor) includeRow(changed, 'families', family);
  for (const kind of MEMBER_KINDS) {
    for (const record of inChangeOrder(kind, await listChanged(change, kind, scope, cursor)))
      includeRow(changed, kind, record);
  }
  const tombstones = await listChanged(change, 'tombstones', scope, cursor);
  tombstones.sort(
    ascending(
      (row) => row.seq,
      (row) => row.kind,
      (row) => row.id,
    ),
  );
  for (const gone of tombstones) includeRemoval(changed, gone);
  // On the last page, or one that is confirmed between two pages would wait on the phone for ever.
  if (scope.isFirst && !more) {
    for (const old of inChangeOrder('instances', await listOldInstances(change)))
      if (lateTicks || old.once || old.status === 'claimed') includeRow(changed, 'instances', old);
  }
  return { ...changeSetOf(change, changed), since, cursor, more };
}
