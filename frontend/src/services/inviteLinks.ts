import { isInviteLink, parseInviteLink } from '@aile-panosu/core';
import { translate } from '../locales/i18n';
import { persistStore } from '../storage/persistStore';
import { useAccountStore } from '../store/accountStore';
import { dropInvitation, useInvitationStore } from '../store/invitationStore';
import { showToast } from '../store/toastStore';
import { watchLinks } from './device/links';

function takeLink(link: string): void {
  const invitation = parseInviteLink(link);
  if (invitation) useInvitationStore.setState(invitation);
  else if (isInviteLink(link)) showToast(translate('setup.invitation.cutOff'), 'problem');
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
