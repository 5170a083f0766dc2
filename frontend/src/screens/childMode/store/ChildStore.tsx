import { formatNumber, isOfferedTo, stageOf, type Reward } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { StarPill } from '../../../components/cards/StarPill';
import { Callout } from '../../../components/feedback/Callout';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Column, Row } from '../../../components/layout/Stack';
import { LinearProgress } from '../../../components/progress/LinearProgress';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useRedemptions, useRewards } from '../../../hooks/data';
import { sizes } from '../../../theme';
import { isTeen, type ChildViewProps } from '../childView';
import { SmilingStar } from '../drawings/StarFlower';
import { OwnRequests } from './OwnRequests';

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

interface OfferProps extends Props {
  reward: Reward;
  isAskedFor: boolean;
}

function OfferAnswer({ child, band, reward, isAskedFor, onChoose }: OfferProps): ReactElement {
  const { t } = useTranslation();
  const points = reward.cost - child.pointsBalance;
  if (isAskedFor)
    return (
      <Callout icon="hourglass" minHeight={sizes.childTouch} text={t('childMode.store.asked')} />
    );
  if (points > 0) {
    const toGo = t('childMode.store.toGo', { points });
    return (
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
    );
  }
  return (
    <PillButton
      size="child"
      variant={isTeen(band) ? 'soft' : 'filled'}
      icon={isTeen(band) ? undefined : 'heart'}
      label={t('childMode.store.want')}
      about={reward.title}
      onPress={() => onChoose(reward.id)}
    />
  );
}

export function ChildStore(props: Props): ReactElement {
  const { t } = useTranslation();
  const { child, band } = props;
  const rewards = useRewards().filter((reward) => isOfferedTo(reward, child.id));
  const requests = useRedemptions(child.id);
  const waiting = requests.filter(({ status }) => status === 'requested');

  return (
    <>
      <Savings {...props} setAside={waiting.reduce((sum, { cost }) => sum + cost, 0)} />
      <OwnRequests
        waiting={waiting}
        coming={requests.filter((request) => stageOf(request) === 'approved')}
      />
      {rewards.map((reward) => (
        <Panel key={reward.id} role="group" aria-label={reward.title}>
          <ListRow
            leading={<RewardPicture reward={reward} size={isTeen(band) ? undefined : 84} />}
            title={reward.title}
            trailing={<StarPill points={reward.cost} />}
          />
          <OfferAnswer
            {...props}
            reward={reward}
            isAskedFor={waiting.some(({ rewardId }) => rewardId === reward.id)}
          />
        </Panel>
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
