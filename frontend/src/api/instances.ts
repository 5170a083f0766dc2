import type { ChangeSet, DayRange, Mark, TaskInstance } from '@aile-panosu/core';
import { request, requestChanges, sendEdit } from './client';
import { decodeRows } from './decode';

export const ensureInstances = (): Promise<void> => sendEdit('POST', '/instances/ensure');

export const putMark = (id: string, mark: Mark): Promise<ChangeSet> =>
  requestChanges('PUT', `/instances/${id}`, mark);

export async function getInstances(
  childId: string,
  { from, to }: DayRange,
): Promise<TaskInstance[]> {
  const url = `/instances?childId=${childId}&from=${from}&to=${to}`;
  const { instances } = await request<{ instances: TaskInstance[] }>('GET', url);
  return decodeRows('instances', instances);
}
