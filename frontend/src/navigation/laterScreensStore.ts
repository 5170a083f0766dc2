import { create } from 'zustand';
import { loadHttp } from '../api/client';
import { reloadIfStale } from '../services/offlineApp';
import { createBackoff } from '../services/sync/backoff';
import type * as screens from './laterScreens';

export type LaterScreens = typeof screens;

interface LaterScreensState {
  screens: LaterScreens | null;
  hasFailed: boolean;
}

export const useLaterScreensStore = create<LaterScreensState>(() => ({
  screens: null,
  hasFailed: false,
}));

const backoff = createBackoff(loadLaterScreens);

/** Tries until it has all the app's scripts. `React.lazy` would keep a failure for good. */
export function loadLaterScreens(): void {
  if (useLaterScreensStore.getState().screens) return;
  Promise.all([import('./laterScreens'), loadHttp()]).then(
    ([screens]) => useLaterScreensStore.setState({ screens }),
    () => {
      useLaterScreensStore.setState({ hasFailed: true });
      // A server that was upgraded meanwhile no longer has this release's scripts.
      void reloadIfStale();
      backoff.retryLater();
    },
  );
}
