import type { ChangeSet, TaskDraft } from '@aile-panosu/core';
import { request } from './client';

export const putTask = (id: string, draft: TaskDraft): Promise<ChangeSet> =>
  request('PUT', `/tasks/${id}`, draft);

export const putTasks = (tasks: (TaskDraft & { id: string })[]): Promise<ChangeSet> =>
  request('PUT', '/tasks', { tasks });

export const deleteTask = (id: string): Promise<ChangeSet> => request('DELETE', `/tasks/${id}`);
