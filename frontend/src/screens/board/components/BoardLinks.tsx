import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { Icon, type IconName } from '../../../components/text/Icon';
import { useRewards } from '../../../hooks/data';

const icon = (name: IconName): ReactElement => <Icon name={name} tone="accent" />;

export const BoardLinks = memo(function BoardLinks({
  childId,
}: {
  childId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRewards = useRewards().length > 0;
  return (
    <Panel gap="xs">
      {!hasRewards && (
        <ListRow
          leading={icon('gift-outline')}
          title={t('board.firstReward')}
          detail={t('board.firstRewardDetail')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Store' })}
        />
      )}
      <ListRow
        leading={icon('document-text-outline')}
        title={t('board.notes')}
        onPress={() => navigation.navigate('Notes', childId ? { childId } : undefined)}
      />
      <ListRow
        leading={icon('calendar-outline')}
        title={t('days.title')}
        onPress={() => navigation.navigate('DayList')}
      />
      <ListRow
        leading={icon('leaf-outline')}
        title={t('rest.title')}
        onPress={() => navigation.navigate('RestDays')}
      />
      <ListRow
        leading={icon('person-add-outline')}
        title={t('board.addChild')}
        onPress={() => navigation.navigate('ChildEditor')}
      />
    </Panel>
  );
});
