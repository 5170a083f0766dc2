import { stageOf } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { RefundButton } from '../../../components/buttons/RefundButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { WaitingRow } from '../../../components/cards/WaitingRow';
import { PagedList } from '../../../components/layout/PagedList';
import { AppText } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useRewardRequests } from '../../../hooks/useRewardRequests';
import { answerRequest, markGiven } from '../../../services/rewardRequests';

const GROUPS = [
  { stage: 'requested', title: 'store.requests', background: 'waitingSoft', Answers: Decisions },
  { stage: 'approved', title: 'store.toGive', background: 'starSoft', Answers: Delivery },
] as const;

interface AnswerProps {
  id: string;
  about: string;
}

/** The requests that wait for an answer, and the approved ones that wait for their reward. */
export function WaitingRequests(): ReactElement[] {
  const { t } = useTranslation();
  // Oldest first, so that a new request moves no button under a thumb.
  const requests = useRewardRequests().reverse();
  return GROUPS.flatMap(({ stage, title, background, Answers }) => {
    const waiting = requests.filter((request) => stageOf(request) === stage);
    if (waiting.length === 0) return [];
    return (
      <Panel key={stage} role="group" aria-label={t(title)} background={background}>
        <AppText variant="heading" level={2}>
          {t(title)}
        </AppText>
        <PagedList
          items={waiting}
          renderItem={({ id, child: { name }, cost: points, ...reward }) => (
            <WaitingRow
              key={id}
              summary={
                <ListRow
                  leading={<RewardPicture reward={reward} />}
                  title={reward.title}
                  detail={t(`store.requestDetail.${stage}`, { name, points })}
                />
              }
            >
              <Answers id={id} about={`${name}, ${reward.title}`} />
            </WaitingRow>
          )}
        />
      </Panel>
    );
  });
}

function Decisions({ id, about }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const approval = useAction(() => answerRequest(id, 'approve'), { asToast: true });
  const decline = useAction(() => answerRequest(id, 'decline'), { asToast: true });
  const disabled = approval.isBusy || decline.isBusy;
  const button = { size: 'compact', grow: true, about, disabled } as const;
  return (
    <>
      <ActionButton {...button} variant="soft" label={t('store.decline')} action={decline} />
      <ActionButton {...button} label={t('store.approve')} action={approval} />
    </>
  );
}

function Delivery({ id, about }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const giving = useAction(() => markGiven(id), { asToast: true });
  return (
    <>
      <RefundButton requestId={id} about={about} isGiven={false} />
      <ActionButton
        grow
        size="compact"
        about={about}
        label={t('store.decided.given')}
        action={giving}
      />
    </>
  );
}
