import { create } from 'zustand';
import { useAccountStore } from './accountStore';

interface SetupState {
  /** Keeps Family Setup open after the family exists, until its code has been shown. */
  isCreatingFamily: boolean;
  /** A sign-in has ended since the app opened, so Welcome starts on signing in. */
  wasSignedOut: boolean;
}

export const useSetupStore = create<SetupState>(() => ({
  isCreatingFamily: false,
  wasSignedOut: false,
}));

export function setCreatingFamily(isCreatingFamily: boolean): void {
  useSetupStore.setState({ isCreatingFamily });
}

useAccountStore.subscribe(({ parent }, before) => {
  if (before.parent && !parent)
    useSetupStore.setState({ isCreatingFamily: false, wasSignedOut: true });
});
