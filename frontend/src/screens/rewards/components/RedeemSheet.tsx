import type { Child, Reward } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { StarPill } from '../../../components/cards/StarPill';
import { Callout } from '../../../components/feedback/Callout';
import { Sheet } from '../../../components/feedback/Sheet';
import { useChildren } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { useDraftIds } from '../../../hooks/useDraftIds';
import { requestReward } from '../../../services/rewardRequests';
import { showToast } from '../../../store/toastStore';
import { sizes } from '../../../theme';

interface Props {
  reward: Reward;
  onClose: () => void;
}

/** A parent spends a child's points directly, with no request to wait for. */
export function RedeemSheet({ reward, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();
  const idFor = useDraftIds();
  const redeem = useAction(async (child: Child) => {
    await requestReward({
      id: idFor(child.id),
      rewardId: reward.id,
      childId: child.id,
      approve: true,
    });
    onClose();
    showToast(t('store.redeemed', { name: child.name, title: reward.title }), 'praise');
  });

  return (
    <Sheet title={t('store.redeemFor')} onClose={onClose}>
      <ListRow
        leading={<RewardPicture reward={reward} />}
        title={reward.title}
        trailing={<StarPill points={reward.cost} />}
      />
      <Panel>
        {children.map((child) => {
          const toGo = reward.cost - child.pointsBalance;
          return (
            <ListRow
              key={child.id}
              leading={<ChildIcon child={child} size={sizes.touch} />}
              title={child.name}
              detail={
                toGo > 0
                  ? t('common.pointsToGo', { points: toGo })
                  : t('common.points', { points: child.pointsBalance })
              }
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
        })}
      </Panel>
      <Callout tone="problem" text={redeem.failure} />
    </Sheet>
  );
}
