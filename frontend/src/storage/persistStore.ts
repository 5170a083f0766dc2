import type { StoreApi } from 'zustand';
import { readRecord, writeRecord } from './records';

/** Fills a small store from the phone's storage, and writes each later change back. */
export async function persistStore<State>(key: string, store: StoreApi<State>): Promise<void> {
  const stored = await readRecord<State>(key);
  if (stored) store.setState(stored);
  store.subscribe((state) => void writeRecord(key, state));
}
