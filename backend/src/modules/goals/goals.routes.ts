import type { ApiRoute } from '../../context';
import { bodyRoute, editRoute, rowRoute } from '../changes/routeBuilders';
import { eraseOnce } from '../rows/rows.service';
import { removeGoalStep, saveGoal, saveGoalStep, saveGoalWithSteps } from './goals.service';
import { goalSchema, goalStepSchema, goalWithStepsSchema } from './goals.validator';

export const goalRoutes: ApiRoute[] = [
  editRoute('/goals', 'goals', goalSchema, saveGoal),
  bodyRoute('put', '/goals', goalWithStepsSchema, saveGoalWithSteps),
  rowRoute('delete', '/goals/:id', (change, id) => eraseOnce(change, 'goals', id)),
  editRoute('/goal-steps', 'goalSteps', goalStepSchema, saveGoalStep),
  rowRoute('delete', '/goal-steps/:id', removeGoalStep),
];
