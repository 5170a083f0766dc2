import { isPausedOn, matchPackageTask } from '@aile-panosu/core';
import { saveTasks } from '../api/tasks';
import { templatesOf, type TaskPackage } from '../content/library';
import { useClockStore } from '../store/clockStore';
import { readFamilyView } from '../store/viewStore';
import { syncFamily } from './sync/changes';

export interface PackageOutcome {
  added: number;
  /** The child had these already. They stay as the parents left them. */
  kept: number;
  /** Those of the kept ones that are paused. */
  paused: number;
}

/** Gives a child the tasks of a package that they lack: all of them, or none. */
export async function addPackage(pack: TaskPackage, childId: string): Promise<PackageOutcome> {
  // With a stale cache, a task that the other parent added and then edited would be written over.
  await syncFamily();
  const tasks = [...readFamilyView().tasksById.values()];
  const { today } = useClockStore.getState();
  const places = templatesOf(pack).map((template) => ({
    template,
    ...matchPackageTask(template, childId, tasks),
  }));
  const drafts = places
    .filter(({ present }) => !present)
    .map(({ id, template }) => ({
      id,
      childId,
      title: template.titleTr,
      icon: template.icon,
      area: template.area,
      points: template.defaultPoints,
      slot: template.defaultSlot,
      weekdays: pack.weekdays,
      active: true,
    }));
  if (drafts.length > 0) await saveTasks(drafts);
  return {
    added: drafts.length,
    kept: places.length - drafts.length,
    paused: places.filter(({ present }) => present && isPausedOn(present, today)).length,
  };
}
