import type { ApiRoute } from '../../context';
import { editRoute, rowRoute } from '../changes/routeBuilders';
import { childDaysSchema } from '../instances/instances.validator';
import { removeRestDays, saveRestDays } from './restDays.service';

export const restDayRoutes: ApiRoute[] = [
  editRoute('/rest-days', 'restDays', childDaysSchema, saveRestDays),
  rowRoute('delete', '/rest-days/:id', removeRestDays),
];
