import { parseInviteCode, type Family } from '@aile-panosu/core';
import { hasErrorCode } from '../api/requestError';
import { translate } from '../locales/i18n';
import { dropInvitation, useInvitationStore } from '../store/invitationStore';
import { setCreatingFamily } from '../store/setupStore';
import { showToast } from '../store/toastStore';
import { createFamily, joinFamily } from './account';

/** That refusal opens the family's Board, so the form is gone before it could say why. */
function tellIfMember(error: unknown): void {
  if (hasErrorCode(error, 'already_member')) {
    showToast(translate('failure.already_member'), 'problem');
  }
}

export async function createFamilyAndShowCode(name: string, displayName: string): Promise<Family> {
  setCreatingFamily(true);
  try {
    return await createFamily(name, displayName);
  } catch (error) {
    setCreatingFamily(false);
    tellIfMember(error);
    throw error;
  }
}

/** Of a pasted message, only the code is sent. */
export async function joinWithTypedCode(typed: string, displayName: string): Promise<void> {
  const code = parseInviteCode(typed) ?? '';
  try {
    await joinFamily(code, displayName);
  } catch (error) {
    const isFromLink = code === useInvitationStore.getState().code;
    if (isFromLink && hasErrorCode(error, 'invalid', 'full')) dropInvitation();
    tellIfMember(error);
    throw error;
  }
}
