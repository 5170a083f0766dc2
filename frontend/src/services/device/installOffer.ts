import { create } from 'zustand';

/** How a browser installs the app: by Safari's share sheet, from its menu, or at the app's request. */
export type InstallOffer = { way: 'share' | 'menu' } | { way: 'button'; install: () => unknown };

/** The phone app is installed already. */
export const useInstallOffer = create<InstallOffer | null>(() => null);
