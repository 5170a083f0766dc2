import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { Column } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { builtInAddress } from '../../../config/server';
import { useServerStore } from '../../../store/serverStore';

/** Says where the password will go, in a build whose server the parent chose. */
export function ChosenServer(): ReactElement | null {
  const { t } = useTranslation();
  const address = useServerStore((state) => state.address);
  if (builtInAddress) return null;
  return (
    <Column gap="none" centered>
      <AppText variant="small" tone="muted" centered>
        {address}
      </AppText>
      <PillButton
        variant="plain"
        size="compact"
        label={t('serverChoice.change')}
        onPress={() => useServerStore.setState({ isChanging: true })}
      />
    </Column>
  );
}
