import { findExistingTask, isSameName, type Task } from '@aile-panosu/core';
import type { TaskTemplate } from '../../content/library';
import { withLikeTasks } from '../../content/likeTasks';
import { useRoster, useTasksById } from '../../hooks/data';
import { translate } from '../../locales/i18n';
import { askToConfirm } from '../../store/confirmationStore';
import type { TaskValues } from './taskForm';

export interface ExistingTask {
  /** The child's. */
  name: string;
  task: Task;
}

export type FindExisting = (
  typed: Pick<TaskValues, 'title' | 'childIds' | 'slot'>,
) => ExistingTask[];

interface Source {
  task?: Task;
  template?: TaskTemplate;
  /** The id under which the form saves a child's task. After a lost reply it is there already. */
  idFor: (childId: string) => string;
}

/** Finds the tasks that the chosen children would have twice after a save. */
export function useExistingTasks({ task: edited, template, idFor }: Source): FindExisting {
  const children = useRoster();
  const tasks = [...useTasksById().values()];
  return ({ title, childIds, slot }) => {
    if (edited && isSameName(title, edited.title)) return [];
    const wanted = template && isSameName(title, template.titleTr) ? template : { titleTr: title };
    return children
      .filter(({ id }) => childIds.includes(id))
      .flatMap(({ id: childId, name }) => {
        const others = tasks.filter(({ id }) => id !== idFor(childId));
        const task = findExistingTask(withLikeTasks(wanted, slot), childId, others);
        return task ? { name, task } : [];
      });
  };
}

export function confirmSecondTask(existing: ExistingTask[]): Promise<boolean> | boolean {
  if (existing.length === 0) return true;
  return askToConfirm({
    title: translate('taskEditor.againQuestion'),
    body: translate('taskEditor.againBody', { names: existing.map(({ name }) => name).join(', ') }),
    confirmLabel: translate('common.saveAnyway'),
  });
}
