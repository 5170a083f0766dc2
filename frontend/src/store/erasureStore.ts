import { create } from 'zustand';
import { eraseRecords, readRecord, writeRecord } from '../storage/records';

const KEY = 'aile.erasureUnanswered';

/** An erasure was sent and no reply came. If the sign-in then ends, Welcome says what that means. */
export const useErasureStore = create<{ isUnanswered: boolean }>(() => ({ isUnanswered: false }));

export function setErasureUnanswered(isUnanswered: boolean): void {
  useErasureStore.setState({ isUnanswered });
  void (isUnanswered ? writeRecord(KEY, true) : eraseRecords([KEY]));
}

export async function restoreErasureState(): Promise<void> {
  useErasureStore.setState({ isUnanswered: (await readRecord<boolean>(KEY)) ?? false });
}
