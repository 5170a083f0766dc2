import { z } from 'zod';
import type { ApiRoute } from '../../context';
import { readInput } from '../../utils/validation';
import { withFamily } from '../changes/changes.service';
import { readChangesSince } from './sync.service';

const syncQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,16}$/)
    .transform(Number)
    .default(0),
  initial: z.stringbool().default(false),
});

export const syncRoutes: ApiRoute[] = [
  {
    method: 'get',
    path: '/sync',
    answer: (call) => {
      const query = readInput(syncQuerySchema, call.query);
      return withFamily(call, (change) => readChangesSince(change, query));
    },
  },
];
