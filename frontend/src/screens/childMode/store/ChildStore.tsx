import { pointsAccountOf, showNumber, type Reward } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { StarPill } from '../../../components/cards/StarPill';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Column, Row } from '../../../components/layout/Flow';
import { FillBar } from '../../../components/progress/FillBar';
import { Copy } from '../../../components/text/Copy';
import { Glyph } from '../../../components/text/Glyph';
import { useRewards } from '../../../hooks/data';
import { useRewardRequests } from '../../../hooks/useRewardRequests';
import { SmilingStar } from '../drawings/StarFlower';
import { isSober, type Reader } from '../reader';

interface Props extends Reader {
  onWish: (rewardId: string) => void;
}

function Savings({ child, band, setAside }: Reader & { setAside: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel ground="accentFill">
      <Row>
        <Column gap="none" grow>
          <Copy variant="strong" tone="onFill">
            {t('childMode.store.savings')}
          </Copy>
          <Copy variant="display" tone="onFill">
            {showNumber(child.pointsBalance)}
          </Copy>
          {setAside > 0 && (
            <Copy variant="label" tone="onFill">
              {t('childMode.store.setAside', { points: setAside })}
            </Copy>
          )}
        </Column>
        {isSober(band) ? <Glyph name="star" size={44} tone="star" /> : <SmilingStar size={88} />}
      </Row>
    </Panel>
  );
}

function Offer({ child, band, reward, onWish }: Props & { reward: Reward }): ReactElement {
  const { t } = useTranslation();
  const points = reward.cost - child.pointsBalance;
  const toGo = t('childMode.store.toGo', { points });
  return (
    <Panel role="group" aria-label={reward.title}>
      <ListRow
        leading={<RewardPicture reward={reward} size={isSober(band) ? undefined : 84} />}
        title={reward.title}
        trailing={<StarPill points={reward.cost} />}
      />
      {points > 0 ? (
        <Column gap="xs">
          <FillBar
            value={child.pointsBalance}
            total={reward.cost}
            label={toGo}
            color={child.color}
          />
          <Copy aria-hidden variant="label" tone="muted">
            {toGo}
          </Copy>
        </Column>
      ) : (
        <PillButton
          size="child"
          variant={isSober(band) ? 'soft' : 'filled'}
          icon={isSober(band) ? undefined : 'heart'}
          label={t('childMode.store.want')}
          about={reward.title}
          onPress={() => onWish(reward.id)}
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
  const { setAside } = pointsAccountOf(
    props.child,
    waiting.map(({ redemption }) => redemption),
  );

  return (
    <>
      <Savings {...props} setAside={setAside} />
      {waiting.length > 0 && (
        <Panel role="group" aria-label={t('childMode.store.requests')} ground="waitingSoft">
          {waiting.map(({ redemption, reward }) => (
            <ListRow
              key={redemption.id}
              leading={<RewardPicture reward={reward} />}
              title={reward.title}
              detail={t('childMode.store.waiting')}
              trailing={<Glyph name="hourglass" size={30} tone="waiting" />}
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
