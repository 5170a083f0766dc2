import type { Edit, NoteDraft } from '@aile-panosu/core';
import { sendEdit } from './client';

export const saveNote = (id: string, draft: Edit<NoteDraft>): Promise<void> =>
  sendEdit('PUT', `/notes/${id}`, draft);

export const removeNote = (id: string): Promise<void> => sendEdit('DELETE', `/notes/${id}`);
