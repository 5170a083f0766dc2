import type { Day, TaskInstance } from '../model/entities';
import type { ChangeSet, RowKind, RowTypes } from '../model/wire';
import { firstCachedDay, wallClockAt } from '../rules/days';
import { reuseList } from './rows';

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

export const NO_ROWS: RowLists = {
  families: [],
  parents: [],
  children: [],
  tasks: [],
  rewards: [],
  redemptions: [],
  badges: [],
  notes: [],
  goals: [],
  goalSteps: [],
  restDays: [],
};

/** The cache into which a first sync is merged. */
export function emptyCache({ epoch, today, utcOffsetMinutes }: ChangeSet): FamilyCache {
  return { epoch, cursor: 0, today, utcOffsetMinutes, lists: NO_ROWS, days: {} };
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

/** The lists without these children and all that is theirs. */
export function withoutChildren(lists: RowLists, childIds: ReadonlySet<string>): RowLists {
  if (childIds.size === 0) return lists;
  const ofOthers = <Row extends { childId: string }>(rows: Row[]): Row[] =>
    rows.filter(({ childId }) => !childIds.has(childId));
  return withoutStraySteps(
    {
      ...lists,
      children: lists.children.filter(({ id }) => !childIds.has(id)),
      tasks: ofOthers(lists.tasks),
      redemptions: ofOthers(lists.redemptions),
      badges: ofOthers(lists.badges),
      notes: ofOthers(lists.notes),
      goals: ofOthers(lists.goals),
      restDays: ofOthers(lists.restDays),
    },
    lists,
  );
}

/** The lists without the steps of the goals that they have lost since `before`. */
export function withoutStraySteps(lists: RowLists, before: RowLists): RowLists {
  if (lists.goals === before.goals) return lists;
  const lost = new Set(before.goals.map(({ id }) => id));
  for (const { id } of lists.goals) lost.delete(id);
  return { ...lists, goalSteps: lists.goalSteps.filter(({ goalId }) => !lost.has(goalId)) };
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
