import type { Day, Instant, TaskInstance } from '../model/entities';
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
import { firstCachedDay, firstCachedInstant } from '../rules/days';
import { isUnderWay } from '../rules/requests';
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

/** What is worth storing: the recent days, whatever still waits, and the named rows. */
export function pruneCache(cache: FamilyCache, ids: readonly string[] = []): FamilyCache {
  const firstDay = firstCachedDay(cache.today);
  const since = firstCachedInstant(cache.today);
  const named = new Set(ids);
  const isRecent = (at: Instant | null): boolean => at !== null && at >= since;
  const redemptions = cache.lists.redemptions.filter(
    (row) =>
      isUnderWay(row) || [row.createdAt, row.decidedAt, row.givenAt, row.returnedAt].some(isRecent),
  );
  const bonuses = cache.lists.bonuses.filter(({ id, at }) => isRecent(at) || named.has(id));
  const days = filterInstances(
    cache.days,
    ({ id, date, status, doneAt }) =>
      // Of an earlier day, only a one-off is still pending.
      date >= firstDay ||
      ['claimed', 'pending'].includes(status) ||
      isRecent(doneAt) ||
      named.has(id),
  );
  return { ...cache, lists: { ...cache.lists, redemptions, bonuses }, days };
}
