import type { QueuedMark } from '@aile-panosu/core';
import { create } from 'zustand';

interface QueueState {
  /** The signed-in parent's unsent marks, oldest first. */
  marks: QueuedMark[];
  /** The last try to send one failed. */
  isStalled: boolean;
}

export const useQueueStore = create<QueueState>(() => ({ marks: [], isStalled: false }));
