import type { ChangeSet, ChildDraft, RestDayDraft, Streaks } from '@aile-panosu/core';
import { request } from './client';

export const putChild = (id: string, draft: ChildDraft): Promise<ChangeSet> =>
  request('PUT', `/children/${id}`, draft);

export const deleteOrPurgeChild = (id: string, purge: boolean): Promise<ChangeSet> =>
  request('DELETE', `/children/${id}?purge=${purge}`);

export const postChildRestore = (id: string): Promise<ChangeSet> =>
  request('POST', `/children/${id}/restore`);

export const getStreaks = (id: string): Promise<Streaks> =>
  request('GET', `/children/${id}/streaks`);

export const putRestDay = (id: string, draft: RestDayDraft): Promise<ChangeSet> =>
  request('PUT', `/rest-days/${id}`, draft);

export const deleteRestDay = (id: string): Promise<ChangeSet> =>
  request('DELETE', `/rest-days/${id}`);
