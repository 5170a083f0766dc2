import type { ApiRoute } from '../../context';
import { readInput } from '../../utils/validation';
import { putRoute, rowRoute } from '../changes/changes.routes';
import { changeFamily } from '../changes/changes.service';
import { decideRequest, requestReward, saveReward } from './rewards.service';
import { redemptionSchema, rewardSchema } from './rewards.validator';

export const rewardRoutes: ApiRoute[] = [
  putRoute('/rewards', rewardSchema, saveReward),
  {
    method: 'post',
    path: '/redemptions',
    answer: (call) => {
      const draft = readInput(redemptionSchema, call.body);
      return changeFamily(call, (change) => requestReward(change, draft, call.caller.userId));
    },
  },
  rowRoute('post', '/redemptions/:id/approve', (change, id, parentId) =>
    decideRequest(change, id, 'approved', parentId),
  ),
  rowRoute('post', '/redemptions/:id/decline', (change, id, parentId) =>
    decideRequest(change, id, 'declined', parentId),
  ),
];
