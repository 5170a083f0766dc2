import type { ApiRoute } from '../../context';
import { readInput } from '../../utils/validation';
import { erasureSchema } from '../accounts/accounts.validator';
import { eraseOwnData } from './erasure.service';
import { exportOwnData } from './export.service';

export const privacyRoutes: ApiRoute[] = [
  { method: 'get', path: '/me/export', tightLimit: 'account', answer: exportOwnData },
  {
    method: 'delete',
    path: '/me',
    tightLimit: 'account',
    answer: (call) => eraseOwnData(call, readInput(erasureSchema, call.body)),
  },
];
