import { readInviteCode } from '@aile-panosu/core';
import { keepOnPhone } from '../storage/keepOnPhone';
import { useAccountStore } from '../store/accountStore';
import { dropInvitation, useInvitationStore } from '../store/invitationStore';
import { watchLinks } from './device/links';

function takeLink(link: string): void {
  const code = readInviteCode(/\/katil\/([^/?#]+)/i.exec(link)?.[1] ?? '');
  if (code) useInvitationStore.setState({ code });
}

/** Resolves once the link that opened the app, or one from before a restart, is in the store. */
export async function followInviteLinks(): Promise<void> {
  useAccountStore.subscribe(({ parent }, before) => {
    const hasEnteredFamily = before.parent?.familyId === null && parent?.familyId;
    if (hasEnteredFamily) dropInvitation();
  });
  await keepOnPhone('aile.invitation', useInvitationStore);
  await watchLinks(takeLink);
}
