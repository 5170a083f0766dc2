import type { ApiRoute } from '../../context';
import { bodyRoute, editRoute, rowRoute } from '../changes/routeBuilders';
import { keepUnedited } from '../rows/rows.service';
import { removeTask, saveTask } from './tasks.service';
import { taskListSchema, taskSchema } from './tasks.validator';

export const taskRoutes: ApiRoute[] = [
  editRoute('/tasks', 'tasks', taskSchema, saveTask),
  rowRoute('delete', '/tasks/:id', removeTask),
  bodyRoute('put', '/tasks', taskListSchema, async (change, { tasks }) => {
    for (const { id, edited, ...draft } of tasks) {
      await saveTask(change, id, await keepUnedited(change, 'tasks', id, draft, edited));
    }
  }),
];
