import type { ApiRoute } from '../../context';
import { putRoute, rowRoute } from '../changes/routeBuilders';
import { eraseOnce } from '../rows/rows.service';
import { removeGoalStep, saveGoal, saveGoalStep } from './goals.service';
import { goalSchema, goalStepSchema } from './goals.validator';

export const goalRoutes: ApiRoute[] = [
  putRoute('/goals', goalSchema, saveGoal),
  rowRoute('delete', '/goals/:id', (change, id) => eraseOnce(change, 'goals', id)),
  putRoute('/goal-steps', goalStepSchema, saveGoalStep),
  rowRoute('delete', '/goal-steps/:id', removeGoalStep),
];
