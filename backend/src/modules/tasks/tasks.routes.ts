import type { ApiRoute } from '../../context';
import { bodyRoute, putRoute, rowRoute } from '../changes/routeBuilders';
import { removeTask, saveTask } from './tasks.service';
import { taskListSchema, taskSchema } from './tasks.validator';

export const taskRoutes: ApiRoute[] = [
  putRoute('/tasks', taskSchema, saveTask),
  rowRoute('delete', '/tasks/:id', removeTask),
  bodyRoute('put', '/tasks', taskListSchema, async (change, { tasks }) => {
    for (const { id, ...draft } of tasks) await saveTask(change, id, draft);
  }),
];
