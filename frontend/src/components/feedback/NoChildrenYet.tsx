import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../buttons/PillButton';
import { EmptyState } from './EmptyState';

export function NoChildrenYet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState emoji="🌱" title={t('noChildren.title')} body={t('noChildren.body')}>
      <PillButton
        icon="add"
        label={t('noChildren.add')}
        onPress={() => navigation.navigate('ChildEditor')}
      />
    </EmptyState>
  );
}
