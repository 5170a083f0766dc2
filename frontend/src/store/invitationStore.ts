import { create } from 'zustand';
import { useServerStore } from './serverStore';

export interface InvitationState {
  code: string | null;
  /** Null where the link named none. */
  server: string | null;
}

/** An opened invitation link, until it is used or turns out to be of no use. */
export const useInvitationStore = create<InvitationState>(() => ({ code: null, server: null }));

export function dropInvitation(): void {
  useInvitationStore.setState({ code: null, server: null });
}

/** The code only where it is for the app's own server, so that it is never sent to another. */
export function useInvitation(): { code: string | null; otherServer: string | null } {
  const { code, server } = useInvitationStore();
  const isOwn = useServerStore(({ address }) => server === null || server === address);
  return isOwn ? { code, otherServer: null } : { code: null, otherServer: server };
}
