import { v5 as uuidV5 } from 'uuid';
import type { Task } from '../model/entities';
import { searchKeyOf } from '../text/turkish';

type KnownTask = Pick<
  Task,
  'id' | 'childId' | 'title' | 'active' | 'pausedUntil' | 'onceFrom' | 'deletedAt'
>;

export interface PackageTaskMatch {
  id: string;
  /** The child's task that already stands for the template, however it was edited since. */
  present: KnownTask | undefined;
}

/**
 * Where a package's template goes among the family's tasks, deleted ones included. The id is
 * derived, so that a retry and the other parent's phone name the same task.
 */
export function matchPackageTask(
  template: { id: string; titleTr: string },
  childId: string,
  tasks: readonly KnownTask[],
): PackageTaskMatch {
  const own = tasks.filter((task) => task.childId === childId);
  const deletedIds = new Set(own.filter((task) => task.deletedAt !== null).map((task) => task.id));
  let id = uuidV5(template.id, childId);
  // The server never brings back a deleted id, so each one leads on to the next.
  while (deletedIds.has(id)) id = uuidV5(template.id, id);

  const titleKey = searchKeyOf(template.titleTr);
  const isNamesake = (task: KnownTask): boolean =>
    !task.onceFrom && searchKeyOf(task.title) === titleKey;
  const matches = own.filter(
    (task) => task.deletedAt === null && (task.id === id || isNamesake(task)),
  );
  return { id, present: matches.find((task) => task.active) ?? matches[0] };
}
