import type { ChangeSet, TaskDraft } from '@aile-panosu/core';
import { call } from './client';

export const putTask = (id: string, draft: TaskDraft): Promise<ChangeSet> =>
  call('PUT', `/tasks/${id}`, draft);

export const putTasks = (tasks: (TaskDraft & { id: string })[]): Promise<ChangeSet> =>
  call('PUT', '/tasks', { tasks });

export const deleteTask = (id: string): Promise<ChangeSet> => call('DELETE', `/tasks/${id}`);
