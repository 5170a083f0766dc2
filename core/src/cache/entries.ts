import { SLOT_GROUPS, type Task, type TaskInstance } from '../model/entities';
import { ascending } from '../model/order';

/** An instance with the task that gives it its title, picture and slot. */
export interface TaskEntry {
  instance: TaskInstance;
  task: Task;
}

const ENTRY_ORDER = ascending<TaskEntry>(
  ({ instance }) => instance.date,
  ({ task }) => SLOT_GROUPS.indexOf(task.slot),
  ({ task }) => task.createdAt,
  ({ task }) => task.id,
);

/** Lets an entry keep its identity for as long as its two rows do. */
const knownEntries = new WeakMap<TaskInstance, TaskEntry>();

function entryOf(instance: TaskInstance, task: Task): TaskEntry {
  const known = knownEntries.get(instance);
  if (known?.task === task) return known;
  const entry = { instance, task };
  knownEntries.set(instance, entry);
  return entry;
}

/** By day, slot and the order in which tasks were added. Leaves out instances of other tasks. */
export function entriesOf(
  instances: readonly TaskInstance[],
  tasksById: ReadonlyMap<string, Task>,
): TaskEntry[] {
  return instances
    .flatMap((instance) => {
      const task = tasksById.get(instance.taskId);
      return task ? [entryOf(instance, task)] : [];
    })
    .sort(ENTRY_ORDER);
}

/** A mark leaves the other days' lists as they are, so only its own day is searched again. */
export function dayFilter(keeps: (entry: TaskEntry) => boolean): (day: TaskEntry[]) => TaskEntry[] {
  const known = new WeakMap<TaskEntry[], TaskEntry[]>();
  return (day) => {
    const kept = known.get(day) ?? day.filter(keeps);
    known.set(day, kept);
    return kept;
  };
}
