import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { NoteCountsNotice } from '../../../components/feedback/NoteCountsNotice';
import { Sheet } from '../../../components/feedback/Sheet';
import { AppText } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { updateOwnParent } from '../../../services/account';
import { useAccountStore } from '../../../store/accountStore';
import { showToast } from '../../../store/toastStore';
import { SettingRow } from './SettingRow';

export function ConsentRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const canWithdraw = useAccountStore(
    ({ parent }) => parent?.notesConsent || parent?.hasOlderConsent,
  );
  return (
    <>
      {canWithdraw && (
        <SettingRow
          icon="document-text-outline"
          isDestructive
          title={t('settings.consent.label')}
          detail={t('settings.consent.detail')}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <WithdrawalSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function WithdrawalSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const withdrawal = useAction(async () => {
    await updateOwnParent({ notesConsent: false });
    onClose();
    showToast(t('settings.consent.withdrawn'));
  });
  return (
    <Sheet title={t('settings.consent.question')} onClose={onClose}>
      <AppText>{t('settings.consent.consequence')}</AppText>
      <NoteCountsNotice />
      <ActionButton variant="danger" label={t('settings.consent.confirm')} action={withdrawal} />
      <PillButton variant="soft" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
