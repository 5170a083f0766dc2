import type { RedemptionDraft } from '@aile-panosu/core';
import { hasErrorCode } from '../api/requestError';
import { postDecision, postRedemption, type Decision } from '../api/rewards';
import { translate } from '../locales/i18n';
import { showToast } from '../store/toastStore';
import { readFamilyView } from '../store/viewStore';
import { sendQueue } from './sync/queue';

/** The queue goes first, since the points that pay for the reward may still be in it. */
export async function requestReward(draft: RedemptionDraft): Promise<void> {
  await sendQueue();
  await postRedemption(draft);
}

/** When it rejects with `already_decided`, the cache holds what the other parent decided. */
export async function decideRequest(id: string, decision: Decision): Promise<void> {
  await sendQueue();
  await postDecision(id, decision);
}

/** Decides a request and says how it ended, also where the other parent decided first. */
export async function answerRequest(id: string, decision: Decision): Promise<void> {
  const wording = await decideRequest(id, decision).then(
    () => 'decided' as const,
    (error: unknown) => {
      if (hasErrorCode(error, 'already_decided')) return 'decidedByOther' as const;
      throw error;
    },
  );
  const status = readFamilyView().redemptions.find((request) => request.id === id)?.status;
  const isKnown = status === 'approved' || status === 'declined';
  showToast(translate(isKnown ? `store.${wording}.${status}` : 'failure.already_decided'));
}
