import type { Reward } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { Section } from '../../../components/layout/Section';
import { Icon } from '../../../components/text/Icon';
import { SUGGESTED_REWARDS } from '../../../content/suggestedRewards';

export function RewardIdeas({ rewards }: { rewards: readonly Reward[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ideas = SUGGESTED_REWARDS.filter(
    ({ titleTr }) => !rewards.some(({ title }) => title === titleTr),
  );
  if (ideas.length === 0) return null;
  return (
    <Section title={t('store.ideas')}>
      <Panel>
        {ideas.map((idea) => (
          <ListRow
            key={idea.id}
            leading={<RewardPicture reward={idea} />}
            title={idea.titleTr}
            detail={t('common.points', { points: idea.cost })}
            trailing={<Icon name="add-circle" size={28} tone="accent" />}
            onPress={() => navigation.navigate('RewardEditor', { suggestionId: idea.id })}
          />
        ))}
      </Panel>
    </Section>
  );
}
