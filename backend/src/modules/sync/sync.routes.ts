import { z } from 'zod';
import type { ApiRoute } from '../../context';
import { queryRoute } from '../changes/routeBuilders';
import { readChangesSince } from './sync.service';

const syncQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,16}$/)
    .transform(Number)
    .default(0),
  initial: z.stringbool().default(false),
  lateTicks: z.stringbool().default(false),
});

export const syncRoutes: ApiRoute[] = [queryRoute('/sync', syncQuerySchema, readChangesSince)];
