import type { Day, TaskInstance } from '../model/entities';
import type { ChangeSet, RowKind, RowTypes } from '../model/wire';
import { compareTurkish } from '../text/turkish';
import {
  filterInstances,
  withoutChildren,
  withoutStraySteps,
  type FamilyCache,
  type InstancesByDay,
  type ListKind,
  type RowLists,
} from './familyCache';
import { descending, reuse, reuseList, ascending, type Comparator } from './rows';

type AnyRow = RowTypes[RowKind];

const idOf = (row: AnyRow): string => ('userId' in row ? row.userId : row.id);

/** Ids break ties, so that both phones show one order however the rows reached them. */
const LIST_ORDER: { [Kind in ListKind]: Comparator<RowTypes[Kind]> } = {
  families: ascending(idOf),
  parents: ascending((parent) => parent.joinedAt ?? '', idOf),
  children: ascending((child) => child.createdAt, idOf),
  tasks: ascending((task) => task.createdAt, idOf),
  rewards: (a, b) =>
    a.cost - b.cost || compareTurkish(a.title, b.title) || ascending<AnyRow>(idOf)(a, b),
  redemptions: descending((redemption) => redemption.createdAt, idOf),
  badges: ascending((badge) => badge.awardedAt, idOf),
  notes: descending((note) => note.date, idOf),
  goals: ascending((goal) => goal.endDate, idOf),
  goalSteps: ascending((step) => step.order, idOf),
  restDays: ascending((restDay) => restDay.from, idOf),
};
const LIST_KINDS = Object.keys(LIST_ORDER) as ListKind[];

function upsert<Row extends AnyRow>(known: Row[], changed: Row[], order: Comparator<Row>): Row[] {
  if (changed.length === 0) return known;
  const byId = new Map(known.map((row) => [idOf(row), row]));
  for (const row of changed) byId.set(idOf(row), reuse(byId.get(idOf(row)), row));
  return reuseList(known, [...byId.values()].sort(order));
}

function removedIds({ removed }: ChangeSet, kind: RowKind): Set<string> {
  return new Set(removed.filter((row) => row.kind === kind).map(({ id }) => id));
}

function mergeList<Kind extends ListKind>(
  kind: Kind,
  known: RowTypes[Kind][],
  changes: ChangeSet,
): RowTypes[Kind][] {
  const removed = removedIds(changes, kind);
  const kept = removed.size === 0 ? known : known.filter((row) => !removed.has(idOf(row)));
  return upsert<RowTypes[Kind]>(kept, changes.rows[kind] ?? [], LIST_ORDER[kind]);
}

function mergeLists(known: RowLists, changes: ChangeSet): RowLists {
  const lists = Object.fromEntries(
    LIST_KINDS.map((kind) => [kind, mergeList(kind, known[kind], changes)]),
  ) as RowLists;
  return withoutChildren(withoutStraySteps(lists, known), removedIds(changes, 'children'));
}

function mergeDays(known: InstancesByDay, changes: ChangeSet): InstancesByDay {
  const changed: Record<Day, TaskInstance[]> = {};
  for (const instance of changes.rows.instances ?? []) {
    (changed[instance.date] ??= []).push(instance);
  }
  const instanceIds = removedIds(changes, 'instances');
  const childIds = removedIds(changes, 'children');
  const days =
    instanceIds.size + childIds.size === 0
      ? { ...known }
      : filterInstances(known, ({ id, childId }) => !instanceIds.has(id) && !childIds.has(childId));
  for (const [day, instances] of Object.entries(changed)) {
    days[day] = upsert<TaskInstance>(days[day] ?? [], instances, ascending(idOf));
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
