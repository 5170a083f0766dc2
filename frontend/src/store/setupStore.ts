import { create } from 'zustand';
import { useAccountStore } from './accountStore';

interface SetupState {
  /** Keeps Family Setup open after the family exists, until its code has been shown. */
  isFounding: boolean;
  /** A sign-in has ended since the app opened, so Welcome starts on signing in. */
  wasSignedOut: boolean;
}

export const useSetupStore = create<SetupState>(() => ({ isFounding: false, wasSignedOut: false }));

export function setFounding(isFounding: boolean): void {
  useSetupStore.setState({ isFounding });
}

useAccountStore.subscribe(({ parent }, before) => {
  if (before.parent && !parent) useSetupStore.setState({ isFounding: false, wasSignedOut: true });
});
