import type { ChangeSet, DayRange, Mark, TaskInstance } from '@aile-panosu/core';
import { call } from './client';

export const postEnsure = (): Promise<ChangeSet> => call('POST', '/instances/ensure');

export const putMark = (id: string, mark: Mark): Promise<ChangeSet> =>
  call('PUT', `/instances/${id}`, mark);

export const getInstances = (
  childId: string,
  { from, to }: DayRange,
): Promise<{ instances: TaskInstance[] }> =>
  call('GET', `/instances?childId=${childId}&from=${from}&to=${to}`);
