import { isOfferedTo, stageOf, type Child, type Reward } from '@aile-panosu/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { StarPill } from '../../../components/cards/StarPill';
import { Callout } from '../../../components/feedback/Callout';
import { Sheet } from '../../../components/feedback/Sheet';
import { useChildren, useRedemptions } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { useShownPrice } from '../../../hooks/useShownPrice';
import { errorMessageOf } from '../../../services/errorMessages';
import { redeemReward } from '../../../services/rewardRequests';
import { showToast } from '../../../store/toastStore';
import { sizes } from '../../../theme';

interface Props {
  reward: Reward;
  onClose: () => void;
}

/** A parent spends a child's points directly, or settles the request that the child has made. */
export function RedeemSheet({ reward, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const children = useChildren().filter(({ id }) => isOfferedTo(reward, id));
  const requests = useRedemptions().filter(({ rewardId }) => rewardId === reward.id);
  const { cost, follow } = useShownPrice(reward.cost);
  const isOpen = useRef(true);
  useEffect(() => () => void (isOpen.current = false), []);
  const redeem = useAction(async (child: Child) => {
    await follow(redeemReward({ rewardId: reward.id, childId: child.id, cost })).catch(
      (error: unknown) => {
        if (!isOpen.current) showToast(errorMessageOf(error), 'problem');
        throw error;
      },
    );
    onClose();
    showToast(t('store.redeemed', { name: child.name, title: reward.title }), 'praise');
  });

  function rowOf(child: Child): ReactElement {
    const own = requests.filter(({ childId }) => childId === child.id);
    const waiting = own.filter(({ status }) => status === 'requested').at(-1);
    const hasOneComing = own.some((request) => stageOf(request) === 'approved');
    const toGo = waiting ? 0 : cost - child.pointsBalance;
    const balance =
      toGo > 0
        ? t('common.pointsToGo', { points: toGo })
        : t('common.points', { points: child.pointsBalance });
    const details = [
      waiting ? t('store.alreadyAsked', { points: Math.min(cost, waiting.cost) }) : balance,
      hasOneComing && t('store.alreadyApproved'),
    ];
    return (
      <ListRow
        key={child.id}
        leading={<ChildIcon child={child} size={sizes.touch} />}
        title={child.name}
        detail={details.filter(Boolean).join(' · ')}
        trailing={
          toGo <= 0 && (
            <PillButton
              size="compact"
              label={t('store.redeem')}
              about={child.name}
              isBusy={redeem.isBusy}
              onPress={() => redeem.run(child)}
            />
          )
        }
      />
    );
  }

  return (
    <Sheet title={t('store.redeemFor')} onClose={onClose}>
      <ListRow
        leading={<RewardPicture reward={reward} />}
        title={reward.title}
        trailing={<StarPill points={cost} />}
      />
      <Panel>{children.map(rowOf)}</Panel>
      <Callout tone="problem" text={redeem.failure} />
    </Sheet>
  );
}
