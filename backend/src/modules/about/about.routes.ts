import type { ServerInfo } from '@aile-panosu/core';
import type { ApiRoute, PublicRequest } from '../../context';
import { checkHealth } from './about.service';

export const aboutRoutes: ApiRoute<PublicRequest>[] = [
  { method: 'get', path: '/health', handler: ({ backend }) => checkHealth(backend) },
  {
    method: 'get',
    path: '/about',
    handler: ({ backend: { about }, readOrigin }): ServerInfo => ({
      ...about,
      publicUrl: about.publicUrl ?? readOrigin(),
    }),
  },
];
