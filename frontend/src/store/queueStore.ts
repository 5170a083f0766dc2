import type { QueuedMark } from '@aile-panosu/core';
import { create } from 'zustand';

interface QueueState {
  /** The signed-in parent's unsent marks, oldest first. */
  marks: QueuedMark[];
}

export const useQueueStore = create<QueueState>(() => ({ marks: [] }));
