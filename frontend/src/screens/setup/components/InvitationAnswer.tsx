import { isEmptyFamily } from '@aile-panosu/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { Sheet } from '../../../components/feedback/Sheet';
import { OwnNameField } from '../../../components/fields/FamilyFields';
import { AppText } from '../../../components/text/AppText';
import { useFamily } from '../../../hooks/data';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { translate } from '../../../locales/i18n';
import { joinFamily } from '../../../services/account';
import { refreshOwnParent } from '../../../services/session';
import { useAccountStore } from '../../../store/accountStore';
import { useFamilyStore } from '../../../store/familyStore';
import { dropInvitation, useInvitation, useInvitationStore } from '../../../store/invitationStore';
import { showToast } from '../../../store/toastStore';

async function declineInvitation(code: string, ownCode: string): Promise<void> {
  // They may have been removed from that family while the app was closed.
  await refreshOwnParent();
  if (!useAccountStore.getState().parent?.familyId || useInvitationStore.getState().code !== code)
    return;
  if (code === ownCode) showToast(translate('setup.invitation.ownFamily'));
  else showToast(translate('setup.invitation.alreadyMember'), 'problem');
  dropInvitation();
}

/** For the screens of a parent with a family. A link opened in child mode waits for them. */
export function InvitationAnswer(): ReactElement | null {
  const { code } = useInvitation();
  const family = useFamily();
  const ownCode = family?.inviteCode;
  const isEmpty = useFamilyStore(({ cache }) => cache !== null && isEmptyFamily(cache.lists));
  const canMove = isEmpty && code !== ownCode;
  useEffect(() => {
    if (code && ownCode && !canMove) void declineInvitation(code, ownCode);
  }, [code, ownCode, canMove]);
  return code && family && canMove ? <MoveSheet code={code} familyName={family.name} /> : null;
}

function MoveSheet({ code, familyName }: { code: string; familyName: string }): ReactElement {
  const { t } = useTranslation();
  const ownName = useAccountStore(({ parent }) => parent?.displayName ?? '');
  const { control, submit } = useSubmitForm({ displayName: ownName }, async ({ displayName }) => {
    const { name } = await joinFamily(code, displayName);
    showToast(t('setup.move.done', { name }));
  });
  return (
    <Sheet title={t('setup.move.question')} onClose={dropInvitation}>
      <AppText>{t('setup.move.consequence', { name: familyName })}</AppText>
      <OwnNameField control={control} name="displayName" />
      <ActionButton label={t('setup.move.confirm')} action={submit} />
      <PillButton variant="soft" label={t('common.cancel')} onPress={dropInvitation} />
    </Sheet>
  );
}
