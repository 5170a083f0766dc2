import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceButton } from '../../components/buttons/BalanceButton';
import { PillButton } from '../../components/buttons/PillButton';
import { ChildIcon } from '../../components/cards/ChildIcon';
import { Panel } from '../../components/cards/Panel';
import { Page } from '../../components/layout/Page';
import { TextRow } from '../../components/layout/TextRow';
import { ChildName } from '../../components/text/ChildName';
import { useRoster } from '../../hooks/data';
import { sizes } from '../../theme';
import { DecidedRequests } from './components/DecidedRequests';
import { RewardShelves } from './components/RewardShelves';
import { WaitingRequests } from './components/WaitingRequests';

export function StoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useRoster();
  const addButton = (
    <PillButton
      size="compact"
      icon="add"
      label={t('store.add')}
      onPress={() => navigation.navigate('RewardEditor')}
    />
  );

  return (
    <Page title={t('store.title')} actions={addButton}>
      <WaitingRequests />
      {children.length > 0 && (
        <Panel background="accentFill" gap="sm">
          {children.map((child) => (
            <TextRow
              key={child.id}
              leading={<ChildIcon child={child} size={sizes.touch} />}
              trailing={<BalanceButton child={child} />}
            >
              <ChildName name={child.name} tone="onFill" />
            </TextRow>
          ))}
        </Panel>
      )}
      <RewardShelves />
      <DecidedRequests />
    </Page>
  );
}
