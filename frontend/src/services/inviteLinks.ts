import { parseInviteLink } from '@aile-panosu/core';
import { persistStore } from '../storage/persistStore';
import { useAccountStore } from '../store/accountStore';
import { dropInvitation, useInvitationStore } from '../store/invitationStore';
import { watchLinks } from './device/links';

function takeLink(link: string): void {
  const invitation = parseInviteLink(link);
  if (invitation) useInvitationStore.setState(invitation);
}

/** Resolves once the link that opened the app, or one from before a restart, is in the store. */
export async function followInviteLinks(): Promise<void> {
  useAccountStore.subscribe(({ parent }, before) => {
    // It has been used, or its account has left the phone and the next one is not invited.
    const hasEntered = parent?.familyId && parent.familyId !== before.parent?.familyId;
    if (before.parent && (hasEntered || !parent)) dropInvitation();
  });
  await persistStore('aile.invitation', useInvitationStore);
  await watchLinks(takeLink);
}
