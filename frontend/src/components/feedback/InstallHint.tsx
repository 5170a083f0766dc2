import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstallOffer } from '../../services/device/installOffer';
import { dismissInstallHint, useInstallHintStore } from '../../store/installHintStore';
import { useInvitation } from '../../store/invitationStore';
import { PillButton } from '../buttons/PillButton';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Callout } from './Callout';

interface Props {
  isBeforeSignUp?: boolean;
  otherwise?: ReactElement | null;
}

/** Comes before sign-up only on iOS, where the installed app has a storage of its own. */
export function InstallHint({ isBeforeSignUp, otherwise = null }: Props): ReactElement | null {
  const { t } = useTranslation();
  const offer = useInstallOffer();
  const isDismissed = useInstallHintStore((state) => state.isDismissed);
  const { code } = useInvitation();
  if (!offer || isDismissed || (isBeforeSignUp && offer.way !== 'share')) return otherwise;
  return (
    <Callout
      icon={offer.way === 'share' ? 'share-outline' : 'download-outline'}
      text={t(`install.${offer.way}`)}
    >
      {isBeforeSignUp && code && (
        <AppText variant="label" selectable centered>
          {t('install.code', { code })}
        </AppText>
      )}
      <Row gap="sm" wrap centered>
        {offer.way === 'button' && (
          <PillButton size="compact" label={t('install.now')} onPress={offer.install} />
        )}
        <PillButton
          variant="plain"
          size="compact"
          label={t('install.dismiss')}
          onPress={dismissInstallHint}
        />
      </Row>
    </Callout>
  );
}
