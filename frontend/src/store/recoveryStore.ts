import { create } from 'zustand';

/** What Welcome hands to the recovery form. As a route's parameter it would show in the address. */
export const useRecoveryStore = create<{ email: string }>(() => ({ email: '' }));

export function setRecoveryEmail(email: string): void {
  useRecoveryStore.setState({ email });
}
