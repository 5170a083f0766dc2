import type { Day, Task } from '@aile-panosu/core';
import { restoreUnknownValues } from '../api/decode';
import { saveTasks } from '../api/tasks';

/** Even with the longest titles, so many tasks fit into one call. */
const TASKS_PER_CALL = 50;

/** Pauses them until that day has ended. Null ends the pause. */
export async function pauseTasks(tasks: readonly Task[], pausedUntil: Day | null): Promise<void> {
  const edits = tasks.map((task) =>
    restoreUnknownValues({ ...task, pausedUntil, edited: ['pausedUntil'] }, task),
  );
  while (edits.length > 0) await saveTasks(edits.splice(0, TASKS_PER_CALL));
}
