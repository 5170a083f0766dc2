import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { PrivacyLink } from '../../../components/buttons/PrivacyLink';
import { ErasureSheet } from '../../../components/feedback/ErasureSheet';
import { Column, Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { signOut } from '../../../services/account';
import { useAccountStore } from '../../../store/accountStore';

/** What Settings would offer, for an account that has no family and so no Settings. */
export function AccountLinks(): ReactElement {
  const { t } = useTranslation();
  const email = useAccountStore(({ parent }) => parent?.email);
  const [isErasing, setErasing] = useState(false);
  return (
    <Column gap="none">
      <AppText variant="small" tone="muted" centered>
        {email}
      </AppText>
      <Row gap="none" wrap centered>
        <PrivacyLink />
        <PillButton
          variant="plain"
          size="compact"
          label={t('settings.signOut.label')}
          onPress={signOut}
        />
        <PillButton
          variant="plainDanger"
          size="compact"
          label={t('settings.erasure.loginTitle')}
          onPress={() => setErasing(true)}
        />
      </Row>
      {isErasing && <ErasureSheet standing="noFamily" onClose={() => setErasing(false)} />}
    </Column>
  );
}
