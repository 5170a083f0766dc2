import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { space, usePalette } from '../../theme';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={accent}
      style={{ margin: space.xl }}
    />
  );
}
