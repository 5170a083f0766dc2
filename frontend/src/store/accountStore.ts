import type { OwnParent } from '@aile-panosu/core';
import { create } from 'zustand';

interface AccountState {
  token: string | null;
  parent: OwnParent | null;
}

export const useAccountStore = create<AccountState>(() => ({ token: null, parent: null }));
