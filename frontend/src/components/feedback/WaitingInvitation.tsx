import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openInPhoneApp } from '../../services/device/links';
import { useInvitation } from '../../store/invitationStore';
import { PillButton } from '../buttons/PillButton';
import { Callout } from './Callout';

/** Shows only after an invitation link was opened. */
export function WaitingInvitation({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  const { code } = useInvitation();
  if (code === null) return null;
  return (
    <Callout icon="mail-open" text={text}>
      {openInPhoneApp && (
        <PillButton
          variant="plain"
          size="compact"
          icon="phone-portrait-outline"
          label={t('setup.invitation.openInApp')}
          onPress={() => openInPhoneApp?.(code)}
        />
      )}
    </Callout>
  );
}
