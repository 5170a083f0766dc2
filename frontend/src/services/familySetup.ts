import { readInviteCode, type Family } from '@aile-panosu/core';
import { failedWith } from '../api/callFailure';
import { translate } from '../locales/i18n';
import { dropInvitation, useInvitationStore } from '../store/invitationStore';
import { showNotice } from '../store/noticeStore';
import { setFounding } from '../store/setupStore';
import { foundFamily, joinFamily } from './account';

/** That refusal opens the family's Board, so the form is gone before it could say why. */
function tellIfMember(error: unknown): void {
  if (failedWith(error, 'already_member')) {
    showNotice(translate('failure.already_member'), 'problem');
  }
}

export async function foundAndShowCode(name: string, displayName: string): Promise<Family> {
  setFounding(true);
  try {
    return await foundFamily(name, displayName);
  } catch (error) {
    setFounding(false);
    tellIfMember(error);
    throw error;
  }
}

/** Of a pasted message, only the code is sent. */
export async function joinWithTypedCode(typed: string, displayName: string): Promise<void> {
  const code = readInviteCode(typed) ?? '';
  try {
    await joinFamily(code, displayName);
  } catch (error) {
    const isFromLink = code === useInvitationStore.getState().code;
    if (isFromLink && failedWith(error, 'invalid', 'full')) dropInvitation();
    tellIfMember(error);
    throw error;
  }
}
