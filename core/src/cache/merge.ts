import { ROW_KINDS, rowIdOf, type RowKind, type RowTypes } from '../model/rowKinds';
import type { ChangeSet } from '../model/wire';
import {
  buildLists,
  filterInstances,
  groupByDay,
  LIST_KINDS,
  withoutRows,
  type FamilyCache,
  type InstancesByDay,
  type RowLists,
} from './familyCache';
import { reuse, reuseList } from './reuse';

function upsert<Kind extends RowKind>(
  kind: Kind,
  known: RowTypes[Kind][] = [],
  changed: RowTypes[Kind][] = [],
): RowTypes[Kind][] {
  if (changed.length === 0) return known;
  const byId = new Map(known.map((row) => [rowIdOf(row), row]));
  for (const row of changed) byId.set(rowIdOf(row), reuse(byId.get(rowIdOf(row)), row));
  return reuseList(known, [...byId.values()].sort(ROW_KINDS[kind].order));
}

function removedIds({ removed }: ChangeSet, kind: RowKind): Set<string> {
  return new Set(removed.filter((row) => row.kind === kind).map(({ id }) => id));
}

function mergeLists(known: RowLists, changes: ChangeSet): RowLists {
  return LIST_KINDS.reduce(
    (lists, kind) => withoutRows(lists, kind, removedIds(changes, kind)),
    buildLists((kind) => upsert(kind, known[kind], changes.rows[kind])),
  );
}

function mergeDays(known: InstancesByDay, changes: ChangeSet): InstancesByDay {
  const instanceIds = removedIds(changes, 'instances');
  const childIds = removedIds(changes, 'children');
  const days =
    instanceIds.size + childIds.size === 0
      ? { ...known }
      : filterInstances(known, ({ id, childId }) => !instanceIds.has(id) && !childIds.has(childId));
  for (const [day, instances] of Object.entries(groupByDay(changes.rows.instances))) {
    days[day] = upsert('instances', days[day], instances);
  }
  return days;
}

/**
 * Whether a reply or a push can be merged alone. After a gap, in another epoch, or as one page of
 * several, it could pair a balance with the instances of another moment, so the phone syncs instead.
 */
export function canMerge(cache: FamilyCache, changes: ChangeSet): boolean {
  return changes.epoch === cache.epoch && changes.since <= cache.cursor && !changes.more;
}

/** Ignores a set that a later one has overtaken. Whatever is unchanged keeps its identity. */
export function mergeChanges(cache: FamilyCache, changes: ChangeSet): FamilyCache {
  if (changes.cursor < cache.cursor) return cache;
  const { cursor, utcOffsetMinutes } = changes;
  const today = changes.today > cache.today ? changes.today : cache.today;
  if (cursor === cache.cursor) return reuse(cache, { ...cache, today, utcOffsetMinutes });
  const lists = mergeLists(cache.lists, changes);
  return { ...cache, cursor, today, utcOffsetMinutes, lists, days: mergeDays(cache.days, changes) };
}
