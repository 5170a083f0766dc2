import type { ApiRoute } from '../../context';
import { readInput } from '../../utils/validation';
import { putRoute, rowRoute } from '../changes/changes.routes';
import { changeFamily } from '../changes/changes.service';
import { retireTask, saveTask } from './tasks.service';
import { taskListSchema, taskSchema } from './tasks.validator';

export const taskRoutes: ApiRoute[] = [
  putRoute('/tasks', taskSchema, saveTask),
  rowRoute('delete', '/tasks/:id', retireTask),
  {
    method: 'put',
    path: '/tasks',
    answer: (call) => {
      const { tasks } = readInput(taskListSchema, call.body);
      return changeFamily(call, async (change) => {
        for (const { id, ...draft } of tasks) await saveTask(change, id, draft);
      });
    },
  },
];
