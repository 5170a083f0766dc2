import type { ApiRoute } from '../../context';
import { parseInput } from '../../utils/validation';
import { erasureSchema } from '../accounts/accounts.validator';
import { eraseOwnData } from './erasure.service';
import { exportOwnData } from './export.service';

export const privacyRoutes: ApiRoute[] = [
  { method: 'get', path: '/me/export', tightLimit: 'account', handler: exportOwnData },
  {
    method: 'delete',
    path: '/me',
    tightLimit: 'account',
    handler: (request) => eraseOwnData(request, parseInput(erasureSchema, request.body)),
  },
];
