import type { ApiRoute, PublicRequest } from './context';
import { aboutRoutes } from './modules/about/about.routes';
import { accountRoutes, publicAuthRoutes } from './modules/accounts/accounts.routes';
import { childRoutes } from './modules/children/children.routes';
import { familyRoutes } from './modules/families/families.routes';
import { goalRoutes } from './modules/goals/goals.routes';
import { instanceRoutes } from './modules/instances/instances.routes';
import { noteRoutes } from './modules/notes/notes.routes';
import { pointsRoutes } from './modules/points/points.routes';
import { privacyRoutes } from './modules/privacy/privacy.routes';
import { restDayRoutes } from './modules/restDays/restDays.routes';
import { rewardRoutes } from './modules/rewards/rewards.routes';
import { syncRoutes } from './modules/sync/sync.routes';
import { taskRoutes } from './modules/tasks/tasks.routes';

export const PUBLIC_ROUTES: ApiRoute<PublicRequest>[] = [...aboutRoutes, ...publicAuthRoutes];

/** The busiest come first, since Express tries them in order. */
export const SIGNED_IN_ROUTES: ApiRoute[] = [
  ...instanceRoutes,
  ...syncRoutes,
  ...rewardRoutes,
  ...pointsRoutes,
  ...childRoutes,
  ...taskRoutes,
  ...restDayRoutes,
  ...noteRoutes,
  ...goalRoutes,
  ...familyRoutes,
  ...accountRoutes,
  ...privacyRoutes,
];

const firstSegmentOf = (path: string): string | undefined => path.split('/', 2)[1];

const API_SEGMENTS = new Set(
  [...PUBLIC_ROUTES, ...SIGNED_IN_ROUTES, { path: '/live' }].map(({ path }) =>
    firstSegmentOf(path),
  ),
);

/** The API's paths are English and the web app's are Turkish, so the first segment tells them apart. */
export function isApiPath(path: string): boolean {
  return API_SEGMENTS.has(firstSegmentOf(path));
}
