import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from './PillButton';

export function PrivacyLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PillButton
      variant="plain"
      size="compact"
      label={t('privacy.title')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
