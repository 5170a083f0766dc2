import type { ApiRoute } from '../../context';
import { changeFamily } from '../changes/changes.service';
import { putRoute, queryRoute } from '../changes/routeBuilders';
import { markInstance, readInstances } from './instances.service';
import { instanceQuerySchema, markSchema } from './instances.validator';

export const instanceRoutes: ApiRoute[] = [
  putRoute('/instances', markSchema, markInstance),
  // Every change starts by settling the family's days, so there is nothing left to do.
  {
    method: 'post',
    path: '/instances/ensure',
    handler: (request) => changeFamily(request, () => {}),
  },
  queryRoute('/instances', instanceQuerySchema, readInstances),
];
