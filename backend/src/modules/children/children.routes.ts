import type { ApiRoute } from '../../context';
import { parseId, parseInput } from '../../utils/validation';
import { changeFamily, withFamily } from '../changes/changes.service';
import { editRoute, rowRoute } from '../changes/routeBuilders';
import { readStreaks } from '../progress/progress.service';
import { removeChild, restoreChild, saveChild } from './children.service';
import { childRemovalSchema, childSchema } from './children.validator';

export const childRoutes: ApiRoute[] = [
  editRoute('/children', 'children', childSchema, saveChild),
  rowRoute('post', '/children/:id/restore', restoreChild),
  {
    method: 'delete',
    path: '/children/:id',
    handler: (request) =>
      changeFamily(request, (change) =>
        removeChild(change, parseId(request.params), parseInput(childRemovalSchema, request.query)),
      ),
  },
  {
    method: 'get',
    path: '/children/:id/streaks',
    handler: (request) =>
      withFamily(request, (change) => readStreaks(change, parseId(request.params))),
  },
];
