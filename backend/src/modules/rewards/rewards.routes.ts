import type { ApiRoute } from '../../context';
import { bodyRoute, editRoute, rowBodyRoute, rowRoute } from '../changes/routeBuilders';
import {
  decideRequest,
  markGiven,
  refundRequest,
  requestReward,
  withdrawRequest,
} from './requests.service';
import { saveReward } from './rewards.service';
import { redemptionSchema, rewardSchema, withdrawalSchema } from './rewards.validator';

export const rewardRoutes: ApiRoute[] = [
  editRoute('/rewards', 'rewards', rewardSchema, saveReward),
  bodyRoute('post', '/redemptions', redemptionSchema, requestReward),
  rowRoute('post', '/redemptions/:id/approve', (change, id, parentId) =>
    decideRequest(change, id, 'approved', parentId),
  ),
  rowRoute('post', '/redemptions/:id/decline', (change, id, parentId) =>
    decideRequest(change, id, 'declined', parentId),
  ),
  rowRoute('post', '/redemptions/:id/given', markGiven),
  rowRoute('post', '/redemptions/:id/refund', refundRequest),
  rowBodyRoute('post', '/redemptions/:id/withdraw', withdrawalSchema, withdrawRequest),
];
