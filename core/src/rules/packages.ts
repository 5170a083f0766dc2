import { v5 as uuidV5 } from 'uuid';
import type { Task } from '../model/entities';
import { isSameName } from '../text/turkish';

/** What a task is recognised by: its title, and the id of the template that it comes from. */
export interface WantedTask {
  id?: string;
  titleTr: string;
  /** Knows a task that says the same in other words. */
  isLike?: (task: Task) => boolean;
}

export interface PackageTaskMatch {
  id: string;
  /** The child's task that already stands for the template, however it was edited since. */
  present: Task | undefined;
}

/** Derived, so that a retry and the other parent's phone name the same task. */
function packageTaskIdOf(templateId: string, childId: string, tasks: readonly Task[]): string {
  const deletedIds = new Set(tasks.filter((task) => task.deletedAt !== null).map(({ id }) => id));
  let id = uuidV5(templateId, childId);
  // The server never brings back a deleted id, so each one leads on to the next.
  while (deletedIds.has(id)) id = uuidV5(templateId, id);
  return id;
}

/**
 * The task that a child would then have twice: one of that title, or the one that a package made
 * of the template. `tasks` are the family's, deleted ones included.
 */
export function findExistingTask(
  wanted: WantedTask,
  childId: string,
  tasks: readonly Task[],
): Task | undefined {
  const id = wanted.id && packageTaskIdOf(wanted.id, childId, tasks);
  const matches = tasks
    .filter((task) => task.childId === childId && task.deletedAt === null && !task.onceDone)
    .filter(
      (task) => task.id === id || isSameName(task.title, wanted.titleTr) || wanted.isLike?.(task),
    );
  return matches.find((task) => task.active) ?? matches[0];
}

/** Where a package's template goes among the family's tasks. A one-off is no routine of its name. */
export function matchPackageTask(
  template: WantedTask & { id: string },
  childId: string,
  tasks: readonly Task[],
): PackageTaskMatch {
  const id = packageTaskIdOf(template.id, childId, tasks);
  const routines = tasks.filter((task) => !task.onceFrom);
  const present = findExistingTask({ ...template, id: undefined }, childId, routines);
  const own = tasks.find((task) => task.id === id);
  return { id, present: own?.active ? own : (present ?? own) };
}
