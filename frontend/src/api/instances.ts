import type { ChangeSet, DayRange, Mark, TaskInstance } from '@aile-panosu/core';
import { request, sendEdit } from './client';

export const ensureInstances = (): Promise<void> => sendEdit('POST', '/instances/ensure');

export const putMark = (id: string, mark: Mark): Promise<ChangeSet> =>
  request('PUT', `/instances/${id}`, mark);

export const getInstances = (
  childId: string,
  { from, to }: DayRange,
): Promise<{ instances: TaskInstance[] }> =>
  request('GET', `/instances?childId=${childId}&from=${from}&to=${to}`);
