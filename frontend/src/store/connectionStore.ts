import { create } from 'zustand';

interface ConnectionState {
  /** The system's word, which can be wrong. It stops no call, and any answer overrules it. */
  hasNetwork: boolean;
  /** The last call reached the server, or the system has since found a network. */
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
  useConnectionStore.setState(({ hasNetwork }) => ({
    hasNetwork: hasNetwork || hasReachedServer,
    isOnline: hasReachedServer,
  }));
}
