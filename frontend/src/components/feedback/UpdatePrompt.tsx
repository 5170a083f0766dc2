import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Callout } from './Callout';

export function UpdatePrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout
      tone="problem"
      icon="refresh"
      text={t(Platform.OS === 'web' ? 'update.web' : 'update.phone')}
    />
  );
}
