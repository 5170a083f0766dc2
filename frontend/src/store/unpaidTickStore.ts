import type { TaskInstance } from '@aile-panosu/core';
import { create } from 'zustand';
import { eraseRecords, readRecord, writeRecord } from '../storage/records';

const KEY = 'aile.unpaidTicks';

/** Ticks and claims that the server refused because their task was no longer due, until a parent answers. */
export const useUnpaidTickStore = create<{ instances: TaskInstance[] }>(() => ({ instances: [] }));

export function forgetUnpaidTick(id: string): void {
  useUnpaidTickStore.setState(({ instances }) => ({
    instances: instances.filter((instance) => instance.id !== id),
  }));
}

export function noteUnpaidTick(instance: TaskInstance): void {
  forgetUnpaidTick(instance.id);
  useUnpaidTickStore.setState(({ instances }) => ({ instances: [...instances, instance] }));
}

export async function restoreUnpaidTicks(): Promise<void> {
  useUnpaidTickStore.setState({ instances: (await readRecord<TaskInstance[]>(KEY)) ?? [] });
  useUnpaidTickStore.subscribe(
    ({ instances }) =>
      void (instances.length > 0 ? writeRecord(KEY, instances) : eraseRecords([KEY])),
  );
}
