import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';

export function ContinueButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <PillButton size="child" icon="checkmark" label={t('common.ok')} onPress={onPress} />;
}
