import type { Absence, ChildDraft, Day, Edit, RestDayDraft, Streaks } from '@aile-panosu/core';
import { request, sendEdit } from './client';

export const saveChild = (id: string, draft: Edit<ChildDraft>): Promise<void> =>
  sendEdit('PUT', `/children/${id}`, draft);

export const removeChild = (
  id: string,
  purge: boolean,
  { ifDeleted = false } = {},
): Promise<void> => sendEdit('DELETE', `/children/${id}?purge=${purge}&ifDeleted=${ifDeleted}`);

export const restoreChild = (id: string): Promise<void> =>
  sendEdit('POST', `/children/${id}/restore`);

export const getStreaks = (id: string): Promise<Streaks> =>
  request('GET', `/children/${id}/streaks`);

export const saveRestDay = (id: string, draft: Edit<RestDayDraft>): Promise<void> =>
  sendEdit('PUT', `/rest-days/${id}`, draft);

export const removeRestDay = (id: string): Promise<void> => sendEdit('DELETE', `/rest-days/${id}`);

export const getAbsence = (day?: Day): Promise<{ absence: Absence | null }> =>
  request('GET', day ? `/absence?day=${day}` : '/absence');

export const postAbsenceAnswer = (to: Day): Promise<void> =>
  sendEdit('POST', '/absence/answer', { to });
