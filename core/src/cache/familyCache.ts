import type { Day, TaskInstance } from '../model/entities';
import {
  ALL_KINDS,
  isOwnerKind,
  OWNER_FIELDS,
  ROW_KINDS,
  rowIdOf,
  type AnyRow,
  type RowKind,
  type RowTypes,
} from '../model/rowKinds';
import type { ChangeSet } from '../model/wire';
import { firstCachedDay, wallClockAt } from '../rules/days';
import { reuseList } from './reuse';

export type ListKind = Exclude<RowKind, 'instances'>;
export type RowLists = { [Kind in ListKind]: RowTypes[Kind][] };
/** Instances are kept by day, so that a mark copies one day and not the whole history. */
export type InstancesByDay = Record<Day, TaskInstance[]>;

/** A family's rows exactly as the server had them at `cursor`, on its day `today`. */
export interface FamilyCache extends Pick<
  ChangeSet,
  'epoch' | 'cursor' | 'today' | 'utcOffsetMinutes'
> {
  lists: RowLists;
  days: InstancesByDay;
}

export const LIST_KINDS = ALL_KINDS.filter((kind) => kind !== 'instances');

export function buildLists(
  listOf: <Kind extends ListKind>(kind: Kind) => RowTypes[Kind][],
): RowLists {
  return Object.fromEntries(LIST_KINDS.map((kind) => [kind, listOf(kind)])) as RowLists;
}

export const NO_ROWS = buildLists(() => []);

/** The cache into which a first sync is merged. */
export function emptyCache({ epoch, today, utcOffsetMinutes }: ChangeSet): FamilyCache {
  return { epoch, cursor: 0, today, utcOffsetMinutes, lists: NO_ROWS, days: {} };
}

export function groupByDay(instances: readonly TaskInstance[] = []): InstancesByDay {
  const days: InstancesByDay = {};
  for (const instance of instances) (days[instance.date] ??= []).push(instance);
  return days;
}

export function filterInstances(
  days: InstancesByDay,
  keeps: (instance: TaskInstance) => boolean,
): InstancesByDay {
  return Object.fromEntries(
    Object.entries(days)
      .map(([day, instances]) => [day, reuseList(instances, instances.filter(keeps))] as const)
      .filter(([, instances]) => instances.length > 0),
  );
}

/** The lists without these rows and all that they own. */
export function withoutRows(lists: RowLists, kind: ListKind, ids: ReadonlySet<unknown>): RowLists {
  if (ids.size === 0) return lists;
  const rest = { ...lists, [kind]: lists[kind].filter((row) => !ids.has(rowIdOf(row))) };
  if (!isOwnerKind(kind)) return rest;
  const isOwned = (row: AnyRow): boolean => ids.has(Reflect.get(row, OWNER_FIELDS[kind]));
  return LIST_KINDS.filter((owned) => ROW_KINDS[owned].owner === kind).reduce(
    (kept, owned) => withoutRows(kept, owned, new Set(lists[owned].filter(isOwned).map(rowIdOf))),
    rest,
  );
}

/** What is worth storing: the recent days, whatever waits for a parent, and the named instances. */
export function pruneCache(cache: FamilyCache, instanceIds: readonly string[] = []): FamilyCache {
  const firstDay = firstCachedDay(cache.today);
  const named = new Set(instanceIds);
  const redemptions = cache.lists.redemptions.filter(
    ({ decidedAt }) =>
      decidedAt === null || wallClockAt(decidedAt, cache.utcOffsetMinutes).day >= firstDay,
  );
  const days = filterInstances(
    cache.days,
    ({ id, date, status }) => date >= firstDay || status === 'claimed' || named.has(id),
  );
  return { ...cache, lists: { ...cache.lists, redemptions }, days };
}
