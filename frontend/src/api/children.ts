import type { ChangeSet, ChildDraft, RestDayDraft, Streaks } from '@aile-panosu/core';
import { call } from './client';

export const putChild = (id: string, draft: ChildDraft): Promise<ChangeSet> =>
  call('PUT', `/children/${id}`, draft);

export const deleteOrPurgeChild = (id: string, purge: boolean): Promise<ChangeSet> =>
  call('DELETE', `/children/${id}?purge=${purge}`);

export const postChildRestore = (id: string): Promise<ChangeSet> =>
  call('POST', `/children/${id}/restore`);

export const getStreaks = (id: string): Promise<Streaks> => call('GET', `/children/${id}/streaks`);

export const putRestDay = (id: string, draft: RestDayDraft): Promise<ChangeSet> =>
  call('PUT', `/rest-days/${id}`, draft);

export const deleteRestDay = (id: string): Promise<ChangeSet> => call('DELETE', `/rest-days/${id}`);
