import { create } from 'zustand';

interface SetupState {
  /** Keeps Family Setup open after the family exists, until its code has been shown. */
  isFounding: boolean;
}

export const useSetupStore = create<SetupState>(() => ({ isFounding: false }));
