import type { ApiRoute } from '../../context';
import { putRoute, queryRoute, rowBodyRoute } from '../changes/routeBuilders';
import { giveBonus, takeBackBonus } from './bonuses.service';
import { readPointsLines } from './lines.service';
import { bonusRemovalSchema, bonusSchema, linesQuerySchema } from './points.validator';

export const pointsRoutes: ApiRoute[] = [
  putRoute('/bonuses', bonusSchema, giveBonus),
  rowBodyRoute('delete', '/bonuses/:id', bonusRemovalSchema, takeBackBonus),
  queryRoute('/children/:id/points', linesQuerySchema, readPointsLines),
];
