import { isOfferedTo, type Reward } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { Column } from '../../../components/layout/Stack';
import { TextRow } from '../../../components/layout/TextRow';
import { Icon } from '../../../components/text/Icon';
import { useRoster, useRewards } from '../../../hooks/data';
import { sizes, space } from '../../../theme';
import { RedeemSheet } from './RedeemSheet';
import { RewardIdeas } from './RewardIdeas';

/** Ideas stay on offer until the shelf has this many rewards. */
const WELL_STOCKED = 3;

export function RewardShelves(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useRoster();
  const rewards = useRewards();
  const [wantsArchive, setWantsArchive] = useState(false);
  const [redeemedId, setRedeemedId] = useState<string | null>(null);

  const hasArchive = rewards.some(({ archived }) => archived);
  const isArchive = wantsArchive && hasArchive;
  const shelf = rewards.filter(({ archived }) => archived === isArchive);
  const redeemed = shelf.find(({ id }) => id === redeemedId);
  const shelves = [
    { value: false, label: t('store.onShelf') },
    { value: true, label: t('store.archived') },
  ];

  function detailOf({ cost, childIds }: Reward): string {
    const names = children.filter(({ id }) => childIds?.includes(id)).map(({ name }) => name);
    const points = t('common.points', { points: cost });
    return childIds ? `${points} · ${names.join(', ') || t('store.forNobody')}` : points;
  }

  const redeemButtonOf = (reward: Reward): ReactNode =>
    children.some(({ id }) => isOfferedTo(reward, id)) && (
      <PillButton
        size="compact"
        variant="soft"
        label={t('store.redeem')}
        about={reward.title}
        onPress={() => setRedeemedId(reward.id)}
      />
    );

  return (
    <Column>
      {hasArchive && (
        <SegmentedControl
          label={t('store.shelves')}
          choices={shelves}
          value={isArchive}
          onChange={setWantsArchive}
        />
      )}
      {shelf.length === 0 && (
        <EmptyState emoji="🎁" title={t('store.empty')} body={t('store.emptyBody')} />
      )}
      <PagedList
        items={shelf}
        renderItem={(reward) => (
          <Panel key={reward.id} style={{ padding: space.md }}>
            <TextRow gap="sm" pictures={2 * sizes.touch} trailing={redeemButtonOf(reward)}>
              <ListRow
                leading={<RewardPicture reward={reward} />}
                title={reward.title}
                detail={detailOf(reward)}
                trailing={<Icon name="create-outline" size={20} tone="muted" />}
                onPress={() => navigation.navigate('RewardEditor', { rewardId: reward.id })}
              />
            </TextRow>
          </Panel>
        )}
      />
      {!isArchive && shelf.length < WELL_STOCKED && <RewardIdeas rewards={rewards} />}
      {redeemed && <RedeemSheet reward={redeemed} onClose={() => setRedeemedId(null)} />}
    </Column>
  );
}
