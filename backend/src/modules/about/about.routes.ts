import type { AboutServer } from '@aile-panosu/core';
import type { ApiRoute, PublicCall } from '../../context';
import { probeDatabase } from './about.repository';

export const aboutRoutes: ApiRoute<PublicCall>[] = [
  { method: 'get', path: '/health', answer: ({ backend }) => probeDatabase(backend.database.db) },
  {
    method: 'get',
    path: '/about',
    answer: ({ backend: { about }, readOrigin }): AboutServer => ({
      ...about,
      publicUrl: about.publicUrl ?? readOrigin(),
    }),
  },
];
