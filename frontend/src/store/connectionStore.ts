import { create } from 'zustand';

interface ConnectionState {
  /** False while the system says that there is no network. Calls then fail at once. */
  hasNetwork: boolean;
  /** There is a network, and the last call reached the server. */
  isOnline: boolean;
  /** The live socket is signed in. */
  isLive: boolean;
  /** The server's last answer was that it no longer serves this app. */
  isOutdated: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isOnline: true,
  isLive: false,
  isOutdated: false,
}));

export function setServerReachable(hasReachedServer: boolean): void {
  useConnectionStore.setState(({ hasNetwork }) => ({ isOnline: hasNetwork && hasReachedServer }));
}
