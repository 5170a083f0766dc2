import { create } from 'zustand';

interface ConnectionState {
  /** False while the system says that there is no network. Calls then fail at once. */
  hasNetwork: boolean;
  /** There is a network, and the last call reached the server. */
  isOnline: boolean;
  /** The live socket is signed in. */
  isLive: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isOnline: true,
  isLive: false,
}));

export function setServerReachable(hasReachedServer: boolean): void {
  useConnectionStore.setState(({ hasNetwork }) => ({ isOnline: hasNetwork && hasReachedServer }));
}
