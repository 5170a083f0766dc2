import type { ServerInfo } from '@aile-panosu/core';
import type { ApiRoute, PublicRequest } from '../../context';
import { probeDatabase } from './about.repository';

export const aboutRoutes: ApiRoute<PublicRequest>[] = [
  { method: 'get', path: '/health', handler: ({ backend }) => probeDatabase(backend.database.db) },
  {
    method: 'get',
    path: '/about',
    handler: ({ backend: { about }, readOrigin }): ServerInfo => ({
      ...about,
      publicUrl: about.publicUrl ?? readOrigin(),
    }),
  },
];
