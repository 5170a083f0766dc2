import type { ApiRoute } from '../../context';
import { putRoute, rowRoute } from '../changes/routeBuilders';
import { childDaysSchema } from '../instances/instances.validator';
import { removeRestDays, saveRestDays } from './restDays.service';

export const restDayRoutes: ApiRoute[] = [
  putRoute('/rest-days', childDaysSchema, saveRestDays),
  rowRoute('delete', '/rest-days/:id', removeRestDays),
];
