import { z } from 'zod';
import type { ApiRoute } from '../../context';
import { dayField } from '../../utils/validation';
import { bodyRoute, editRoute, queryRoute, rowRoute } from '../changes/routeBuilders';
import { childDaysSchema } from '../instances/instances.validator';
import { answerAbsence, readAbsence } from './absence.service';
import { removeRestDays, saveRestDays } from './restDays.service';

const restDaysSchema = childDaysSchema.safeExtend({ excuseToday: z.boolean().optional() });

export const restDayRoutes: ApiRoute[] = [
  editRoute('/rest-days', 'restDays', restDaysSchema, saveRestDays),
  rowRoute('delete', '/rest-days/:id', removeRestDays),
  queryRoute('/absence', z.object({ day: dayField.optional() }), readAbsence),
  bodyRoute('post', '/absence/answer', z.object({ to: dayField }), answerAbsence),
];
