import { hostOf, isHomeNetworkHost } from '@aile-panosu/core';
import { create } from 'zustand';
import { builtInAddress } from '../config/server';

interface ServerState {
  /** Null until the parent has chosen one. It changes only while nobody is signed in. */
  address: string | null;
  isChanging: boolean;
}

export const useServerStore = create<ServerState>(() => ({
  address: builtInAddress,
  isChanging: false,
}));

export const serverAddress = (): string | null => useServerStore.getState().address;

/** Such a server is out of reach away from home, however good the phone's internet. */
export const isHomeServer = (address = serverAddress()): boolean =>
  address !== null && isHomeNetworkHost(hostOf(address));
