import type { Edit, TaskDraft } from '@aile-panosu/core';
import { sendEdit } from './client';

/** Saves all of them or none. */
export const saveTasks = (tasks: Edit<TaskDraft & { id: string }>[]): Promise<void> =>
  sendEdit('PUT', '/tasks', { tasks });

export const removeTask = (id: string): Promise<void> => sendEdit('DELETE', `/tasks/${id}`);
