import { pointsSummaryOf, formatNumber, type Reward } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { StarPill } from '../../../components/cards/StarPill';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Column, Row } from '../../../components/layout/Stack';
import { LinearProgress } from '../../../components/progress/LinearProgress';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useRewards } from '../../../hooks/data';
import { useRewardRequests } from '../../../hooks/useRewardRequests';
import { isTeen, type ChildViewProps } from '../childView';
import { SmilingStar } from '../drawings/StarFlower';

interface Props extends ChildViewProps {
  onChoose: (rewardId: string) => void;
}

function Savings({ child, band, setAside }: ChildViewProps & { setAside: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel background="accentFill">
      <Row>
        <Column gap="none" grow>
          <AppText variant="strong" tone="onFill">
            {t('childMode.store.savings')}
          </AppText>
          <AppText variant="display" tone="onFill">
            {formatNumber(child.pointsBalance)}
          </AppText>
          {setAside > 0 && (
            <AppText variant="label" tone="onFill">
              {t('childMode.store.setAside', { points: setAside })}
            </AppText>
          )}
        </Column>
        {isTeen(band) ? <Icon name="star" size={44} tone="star" /> : <SmilingStar size={88} />}
      </Row>
    </Panel>
  );
}

function Offer({ child, band, reward, onChoose }: Props & { reward: Reward }): ReactElement {
  const { t } = useTranslation();
  const points = reward.cost - child.pointsBalance;
  const toGo = t('childMode.store.toGo', { points });
  return (
    <Panel role="group" aria-label={reward.title}>
      <ListRow
        leading={<RewardPicture reward={reward} size={isTeen(band) ? undefined : 84} />}
        title={reward.title}
        trailing={<StarPill points={reward.cost} />}
      />
      {points > 0 ? (
        <Column gap="xs">
          <LinearProgress
            value={child.pointsBalance}
            total={reward.cost}
            label={toGo}
            color={child.color}
          />
          <AppText aria-hidden variant="label" tone="muted">
            {toGo}
          </AppText>
        </Column>
      ) : (
        <PillButton
          size="child"
          variant={isTeen(band) ? 'soft' : 'filled'}
          icon={isTeen(band) ? undefined : 'heart'}
          label={t('childMode.store.want')}
          about={reward.title}
          onPress={() => onChoose(reward.id)}
        />
      )}
    </Panel>
  );
}

export function ChildStore(props: Props): ReactElement {
  const { t } = useTranslation();
  const rewards = useRewards().filter(({ archived }) => !archived);
  const waiting = useRewardRequests(props.child.id).filter(
    ({ redemption }) => redemption.status === 'requested',
  );
  const { setAside } = pointsSummaryOf(
    props.child,
    waiting.map(({ redemption }) => redemption),
  );

  return (
    <>
      <Savings {...props} setAside={setAside} />
      {waiting.length > 0 && (
        <Panel role="group" aria-label={t('childMode.store.requests')} background="waitingSoft">
          {waiting.map(({ redemption, reward }) => (
            <ListRow
              key={redemption.id}
              leading={<RewardPicture reward={reward} />}
              title={reward.title}
              detail={t('childMode.store.waiting')}
              trailing={<Icon name="hourglass" size={30} tone="waiting" />}
            />
          ))}
        </Panel>
      )}
      {rewards.map((reward) => (
        <Offer key={reward.id} {...props} reward={reward} />
      ))}
      {rewards.length === 0 && (
        <EmptyState
          emoji="🎈"
          title={t('childMode.store.emptyTitle')}
          body={t('childMode.store.emptyBody')}
        />
      )}
    </>
  );
}
