import type { ApiRoute } from '../../context';
import { bodyRoute, editRoute, rowRoute } from '../changes/routeBuilders';
import { decideRequest, requestReward, saveReward } from './rewards.service';
import { redemptionSchema, rewardSchema } from './rewards.validator';

export const rewardRoutes: ApiRoute[] = [
  editRoute('/rewards', 'rewards', rewardSchema, saveReward),
  bodyRoute('post', '/redemptions', redemptionSchema, requestReward),
  rowRoute('post', '/redemptions/:id/approve', (change, id, parentId) =>
    decideRequest(change, id, 'approved', parentId),
  ),
  rowRoute('post', '/redemptions/:id/decline', (change, id, parentId) =>
    decideRequest(change, id, 'declined', parentId),
  ),
];
