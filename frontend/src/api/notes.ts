import type { ChangeSet, NoteDraft } from '@aile-panosu/core';
import { call } from './client';

export const putNote = (id: string, draft: NoteDraft): Promise<ChangeSet> =>
  call('PUT', `/notes/${id}`, draft);

export const deleteNote = (id: string): Promise<ChangeSet> => call('DELETE', `/notes/${id}`);
