import type { Reward } from '@aile-panosu/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, NoReplyError } from '../../../api/requestError';
import { PillButton } from '../../../components/buttons/PillButton';
import { PLAIN_REWARD_PICTURE, RewardPicture } from '../../../components/cards/RewardPicture';
import { StarPill } from '../../../components/cards/StarPill';
import { Callout } from '../../../components/feedback/Callout';
import { useRedemptions } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { useShownPrice } from '../../../hooks/useShownPrice';
import { newId } from '../../../services/ids';
import { withdrawRequest } from '../../../services/marks';
import { requestReward } from '../../../services/rewardRequests';
import type { ChildViewProps } from '../childView';
import { useBackButton } from '../useBackButton';
import { useLine } from '../useLine';
import { ContinueButton } from './ContinueButton';
import { FullScreenMessage } from './FullScreenMessage';

/** The second half of a double tap on the reward must not answer the question. */
const DOUBLE_TAP_MS = 500;

type RequestProblem = 'offline' | 'saveMore' | 'repriced' | 'withdrawn' | 'other';

function problemOf(error: unknown): RequestProblem {
  if (hasErrorCode(error, 'offline', 'timeout')) return 'offline';
  if (hasErrorCode(error, 'not_enough_points')) return 'saveMore';
  if (hasErrorCode(error, 'price_changed')) return 'repriced';
  return hasErrorCode(error, 'not_found') ? 'withdrawn' : 'other';
}

interface Props extends ChildViewProps {
  reward: Reward;
  onClose: () => void;
}

/** Asks with the reward's picture, a thumb and a back arrow, and then says that the request went. */
export function RewardRequestPage({ child, band, reward, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [problem, setProblem] = useState<RequestProblem | null>(null);
  const [takesAnswer, setTakesAnswer] = useState(false);
  const [isUnanswered, setUnanswered] = useState(false);
  const { cost, follow } = useShownPrice(reward.cost);
  const askedLine = useLine('asked', band);
  // Read from the cache, so that a request whose reply was lost still shows as sent.
  const status = useRedemptions(child.id).find((request) => request.id === id)?.status;
  const asking = useAction(async () => {
    setProblem(null);
    await follow(requestReward({ id, rewardId: reward.id, childId: child.id, cost })).catch(
      (error: unknown) => {
        if (error instanceof NoReplyError || hasErrorCode(error, 'server_fault'))
          setUnanswered(true);
        setProblem(problemOf(error));
      },
    );
  });

  /** Leaving the question also stops a request that may be on its way. */
  function leave(): void {
    if (!status && (asking.isBusy || isUnanswered)) withdrawRequest(id);
    onClose();
  }
  useBackButton(leave);

  useEffect(() => {
    const timer = setTimeout(() => setTakesAnswer(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (status === 'approved' || status === 'declined') onClose();
  }, [status, onClose]);

  if (status) {
    return (
      <FullScreenMessage
        key="asked"
        picture="⏳"
        color={child.color}
        title={t('childMode.wish.sent')}
        sentence={askedLine}
        answers={<ContinueButton onPress={onClose} />}
      >
        <RewardPicture reward={reward} size={72} />
      </FullScreenMessage>
    );
  }

  const answers = (
    <>
      <Callout
        tone="problem"
        icon={problem === 'offline' ? 'cloud-offline' : 'leaf'}
        text={problem && t(`childMode.wish.${problem}`)}
      />
      <PillButton
        size="child"
        icon="thumbs-up"
        label={t('childMode.wish.yes')}
        isBusy={asking.isBusy}
        disabled={!takesAnswer}
        onPress={asking.run}
      />
      <PillButton
        size="child"
        variant="soft"
        icon="arrow-undo"
        label={t('childMode.wish.no')}
        onPress={leave}
      />
    </>
  );
  return (
    <FullScreenMessage
      picture={reward.icon || PLAIN_REWARD_PICTURE}
      title={t('childMode.wish.question')}
      sentence={reward.title}
      answers={answers}
    >
      <StarPill variant="balance" points={cost} />
    </FullScreenMessage>
  );
}
