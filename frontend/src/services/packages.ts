import {
  ageBandOn,
  isPausedOn,
  matchPackageTask,
  type ChildIdentity,
  type Day,
  type PackageTaskMatch,
  type Task,
} from '@aile-panosu/core';
import { saveTasks } from '../api/tasks';
import { templatesOf, type TaskPackage, type TaskTemplate } from '../content/library';
import { withLikeTasks } from '../content/likeTasks';
import { useClockStore } from '../store/clockStore';
import { readFamilyView } from '../store/viewStore';
import { syncFamily } from './sync/changes';

export interface PackagePlace extends PackageTaskMatch {
  template: TaskTemplate;
}

export interface PackageOutcome {
  child: ChildIdentity;
  added: number;
  /** The child had these already. They stay as the parents left them. */
  kept: number;
  /** Those of the kept ones that are paused. */
  paused: number;
}

/** The package's list for a child's age, with the tasks that the child has of it. */
export function planPackage(
  pack: TaskPackage,
  child: ChildIdentity,
  tasksById: ReadonlyMap<string, Task>,
  today: Day,
): PackagePlace[] {
  const tasks = [...tasksById.values()];
  return templatesOf(pack, ageBandOn(child.birthDate, today)).map((template) => ({
    template,
    ...matchPackageTask(withLikeTasks(template, template.defaultSlot), child.id, tasks),
  }));
}

/** Gives children the tasks of a package that they lack: all of them, or none. */
export async function addPackage(pack: TaskPackage, childIds: string[]): Promise<PackageOutcome[]> {
  // With a stale cache, a task that the other parent added and then edited would be written over.
  await syncFamily();
  const { roster, tasksById } = readFamilyView();
  const { today } = useClockStore.getState();
  const plans = roster
    .filter(({ id }) => childIds.includes(id))
    .map((child) => ({ child, places: planPackage(pack, child, tasksById, today) }));
  const drafts = plans.flatMap(({ child, places }) =>
    places
      .filter(({ present }) => !present)
      .map(({ id, template }) => ({
        id,
        childId: child.id,
        title: template.titleTr,
        icon: template.icon,
        area: template.area,
        points: template.defaultPoints,
        slot: template.defaultSlot,
        weekdays: pack.weekdays,
        active: true,
      })),
  );
  if (drafts.length > 0) await saveTasks(drafts);
  return plans.map(({ child, places }) => {
    const kept = places.flatMap(({ present }) => present ?? []);
    const paused = kept.filter((task) => isPausedOn(task, today));
    return { child, added: places.length - kept.length, kept: kept.length, paused: paused.length };
  });
}
