import { inviteLinkOf } from '@aile-panosu/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../hooks/data';
import { shareText } from '../../services/device/shareText';
import { isHomeServer, serverAddress } from '../../store/serverStore';
import { showToast } from '../../store/toastStore';
import { radii, space, themedStyles } from '../../theme';
import { PillButton } from '../buttons/PillButton';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Panel } from './Panel';
import { QrCode } from './QrCode';

interface Props {
  code: string;
  explanation: string;
  canShare?: boolean;
  /** Buttons beside the one that shares. */
  children?: ReactNode;
}

export function InviteCodeCard({
  code,
  explanation,
  canShare = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Offline, the address by which this phone knows the server is the best that there is.
  const link = inviteLinkOf(useServerInfo().data?.publicUrl ?? serverAddress() ?? '', code);

  async function share(): Promise<void> {
    const message = t('setup.code.message', { code, link });
    try {
      if ((await shareText(message)) === 'copied') showToast(t('setup.code.copied'));
    } catch {
      showToast(t('setup.code.notShared'), 'problem');
    }
  }

  return (
    <Panel role="group" aria-label={t('setup.code.label')}>
      <AppText variant="strong">{t('setup.code.label')}</AppText>
      <AppText variant="title" selectable centered style={styles.code}>
        {code}
      </AppText>
      <AppText variant="small" tone="muted">
        {explanation}
      </AppText>
      <Row gap="sm" wrap>
        {canShare && (
          <PillButton grow icon="share-social" label={t('setup.code.share')} onPress={share} />
        )}
        {children}
      </Row>
      {canShare && (
        <>
          <QrCode text={link} label={t('setup.code.qr')} />
          <AppText variant="small" tone="muted" centered>
            {t(isHomeServer() ? 'setup.code.scanAtHome' : 'setup.code.scan')}
          </AppText>
        </>
      )}
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  code: { paddingVertical: space.md, borderRadius: radii.tile, backgroundColor: palette.starSoft },
}));
