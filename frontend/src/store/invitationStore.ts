import { create } from 'zustand';

/** The code of an opened invitation link, until it is used or turns out to be of no use. */
export const useInvitationStore = create<{ code: string | null }>(() => ({ code: null }));

export function dropInvitation(): void {
  useInvitationStore.setState({ code: null });
}
