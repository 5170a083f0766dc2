import type { ApiRoute } from '../../context';
import { parseInput } from '../../utils/validation';
import { bodyRoute, editRoute, rowRoute } from '../changes/routeBuilders';
import { keepUnedited } from '../rows/rows.service';
import { removeTask, saveTask } from './tasks.service';
import { taskListSchema, taskSchema } from './tasks.validator';

export const taskRoutes: ApiRoute[] = [
  editRoute('/tasks', 'tasks', taskSchema, saveTask),
  rowRoute('delete', '/tasks/:id', removeTask),
  bodyRoute('put', '/tasks', taskListSchema, async (change, { tasks }) => {
    for (const { id, edited, ...draft } of tasks) {
      const merged = await keepUnedited(change, 'tasks', id, draft, edited);
      await saveTask(change, id, parseInput(taskSchema, merged));
    }
  }),
];
