import { create } from 'zustand';
import { isHomeServer, useServerStore } from './serverStore';

interface InvitationState {
  code: string | null;
  /** Null where the link named none. */
  server: string | null;
}

/** An opened invitation link, until it is used or turns out to be of no use. */
export const useInvitationStore = create<InvitationState>(() => ({ code: null, server: null }));

export function dropInvitation(): void {
  useInvitationStore.setState({ code: null, server: null });
}

/** A network holds one home server, which has both a name and a number. */
export function isInvitationFor(address: string | null, named: string | null): boolean {
  return named === null || named === address || (isHomeServer(named) && isHomeServer(address));
}

/** The code only where it is for the app's own server, so that it is never sent to another. */
export function useInvitation(): { code: string | null; otherServer: string | null } {
  const { code, server } = useInvitationStore();
  const isOwn = useServerStore(({ address }) => isInvitationFor(address, server));
  return isOwn ? { code, otherServer: null } : { code: null, otherServer: server };
}
