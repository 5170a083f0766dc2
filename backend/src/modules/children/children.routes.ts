import type { ApiRoute } from '../../context';
import { readId, readInput } from '../../utils/validation';
import { putRoute, rowRoute } from '../changes/changes.routes';
import { changeFamily, withFamily } from '../changes/changes.service';
import { readStreaks } from '../progress/progress.service';
import { removeChild, restoreChild, saveChild } from './children.service';
import { childRemovalSchema, childSchema } from './children.validator';

export const childRoutes: ApiRoute[] = [
  putRoute('/children', childSchema, saveChild),
  rowRoute('post', '/children/:id/restore', restoreChild),
  {
    method: 'delete',
    path: '/children/:id',
    answer: (call) =>
      changeFamily(call, (change) =>
        removeChild(change, readId(call.params), readInput(childRemovalSchema, call.query).purge),
      ),
  },
  {
    method: 'get',
    path: '/children/:id/streaks',
    answer: (call) => withFamily(call, (change) => readStreaks(change, readId(call.params))),
  },
];
