import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { WaitingRow } from '../../../components/cards/WaitingRow';
import { AppText } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useRewardRequests, type RewardRequest } from '../../../hooks/useRewardRequests';
import { answerRequest } from '../../../services/rewardRequests';

export function WaitingRequests(): ReactElement | null {
  const { t } = useTranslation();
  // Oldest first, so that a new request moves no button under a thumb.
  const waiting = useRewardRequests()
    .filter(({ redemption }) => redemption.status === 'requested')
    .reverse();
  if (waiting.length === 0) return null;
  return (
    <Panel role="group" aria-label={t('store.requests')} background="waitingSoft">
      <AppText variant="heading" level={2}>
        {t('store.requests')}
      </AppText>
      {waiting.map((request) => (
        <RequestRow key={request.redemption.id} {...request} />
      ))}
    </Panel>
  );
}

function RequestRow({ redemption, reward, child }: RewardRequest): ReactElement {
  const { t } = useTranslation();
  const approval = useAction(() => answerRequest(redemption.id, 'approve'), { asToast: true });
  const decline = useAction(() => answerRequest(redemption.id, 'decline'), { asToast: true });
  const button = {
    size: 'compact',
    grow: true,
    about: `${child.name}, ${reward.title}`,
    disabled: approval.isBusy || decline.isBusy,
  } as const;
  const detail = t('store.requestDetail', { name: child.name, points: redemption.cost });
  return (
    <WaitingRow
      summary={
        <ListRow leading={<RewardPicture reward={reward} />} title={reward.title} detail={detail} />
      }
    >
      <ActionButton {...button} variant="soft" label={t('store.decline')} action={decline} />
      <ActionButton {...button} label={t('store.approve')} action={approval} />
    </WaitingRow>
  );
}
