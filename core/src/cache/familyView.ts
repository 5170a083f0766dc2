import type { Child, Day, Redemption, Task, TaskInstance } from '../model/entities';
import { entriesOf, type TaskEntry } from './entries';
import {
  NO_ROWS,
  withoutRows,
  type FamilyCache,
  type InstancesByDay,
  type RowLists,
} from './familyCache';
import { reuse, reuseList } from './reuse';

export type ChildIdentity = Pick<Child, 'id' | 'name' | 'birthDate' | 'color' | 'icon'>;

/** What screens show: the lists without deleted rows, and without a deleted child's rows. */
export interface FamilyView extends RowLists {
  /** The children without their figures, so that a mark leaves these rows as they are. */
  roster: ChildIdentity[];
  deletedChildren: Child[];
  /** Deleted tasks too, since their past days keep their titles. */
  tasksById: ReadonlyMap<string, Task>;
  /** Oldest day first. */
  entriesByDay: Record<Day, TaskEntry[]>;
  /** What `entriesByDay` was made from, so that the next view redoes only the days that changed. */
  sourceDays: InstancesByDay;
}

export const EMPTY_VIEW: FamilyView = {
  ...NO_ROWS,
  roster: [],
  deletedChildren: [],
  tasksById: new Map(),
  entriesByDay: {},
  sourceDays: {},
};

function reuseRows<Row extends { id: string }>(known: Row[], fresh: Row[]): Row[] {
  const byId = new Map(known.map((row) => [row.id, row]));
  return fresh.map((row) => reuse(byId.get(row.id), row));
}

function identityOf({ id, name, birthDate, color, icon }: Child): ChildIdentity {
  return { id, name, birthDate, color, icon };
}

/** The first release's server and cache keep no title in a request. */
function titledRequests({ redemptions, rewards }: RowLists): Redemption[] {
  return redemptions.map((request) => {
    const reward = request.title ? undefined : rewards.find(({ id }) => id === request.rewardId);
    return reward ? { ...request, title: reward.title, icon: reward.icon } : request;
  });
}

function indexTasks(tasks: Task[], known: FamilyView['tasksById']): FamilyView['tasksById'] {
  const isSame = tasks.length === known.size && tasks.every((task) => known.get(task.id) === task);
  return isSame ? known : new Map(tasks.map((task) => [task.id, task]));
}

/** Every row and entry that says the same as in `previous` is the same object. */
export function viewOf(cache: FamilyCache, previous: FamilyView): FamilyView {
  const deletedChildren = cache.lists.children.filter(({ deletedAt }) => deletedAt !== null);
  const lists = withoutRows(cache.lists, 'children', new Set(deletedChildren.map(({ id }) => id)));
  const tasksById = indexTasks(lists.tasks, previous.tasksById);

  const entriesOn = (day: Day, instances: TaskInstance[] = []): TaskEntry[] => {
    const known = previous.entriesByDay[day] ?? [];
    if (instances === previous.sourceDays[day] && tasksById === previous.tasksById) return known;
    const shown = known.map(({ instance }) => instance);
    return reuseList(known, entriesOf(reuseRows(shown, instances), tasksById));
  };
  const days = Object.keys(cache.days).sort();

  return {
    ...lists,
    children: reuseRows(previous.children, lists.children),
    roster: reuseRows(previous.roster, lists.children.map(identityOf)),
    tasks: lists.tasks.filter(({ deletedAt }) => deletedAt === null),
    redemptions: reuseRows(previous.redemptions, titledRequests(lists)),
    deletedChildren,
    tasksById,
    entriesByDay: Object.fromEntries(days.map((day) => [day, entriesOn(day, cache.days[day])])),
    sourceDays: cache.days,
  };
}
