import { useEffect } from 'react';
import { translate } from '../locales/i18n';
import { dropInvitation, useInvitationStore } from '../store/invitationStore';
import { showToast } from '../store/toastStore';
import { useFamily } from './data';

/** For the screens of a parent with a family. A link opened in child mode waits for them. */
export function useInvitationToast(): void {
  const code = useInvitationStore((state) => state.code);
  const ownCode = useFamily()?.inviteCode;
  useEffect(() => {
    if (!code || !ownCode) return;
    if (code === ownCode) showToast(translate('setup.invitation.ownFamily'));
    else showToast(translate('setup.invitation.alreadyMember'), 'problem');
    dropInvitation();
  }, [code, ownCode]);
}
