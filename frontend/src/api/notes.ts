import type { ChangeSet, NoteDraft } from '@aile-panosu/core';
import { request } from './client';

export const putNote = (id: string, draft: NoteDraft): Promise<ChangeSet> =>
  request('PUT', `/notes/${id}`, draft);

export const deleteNote = (id: string): Promise<ChangeSet> => request('DELETE', `/notes/${id}`);
