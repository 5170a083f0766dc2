import { stageOf, type RedemptionDraft } from '@aile-panosu/core';
import { hasErrorCode } from '../api/requestError';
import { postDecision, postGiven, postRedemption, postRefund, type Decision } from '../api/rewards';
import { translate } from '../locales/i18n';
import { askToConfirm } from '../store/confirmationStore';
import { showToast } from '../store/toastStore';
import { readFamilyView } from '../store/viewStore';
import { newId } from './ids';
import { sendQueue } from './sync/queue';

/** Within this time, a "Kullan" that has had no answer and the next one are the same wish. */
const RETRY_MS = 10 * 60_000;

/** By child and reward. It outlasts the sheet, which can be closed during a slow save. */
const unanswered = new Map<string, { id: string; sentAt: number }>();

/** The queue goes first, since the points that pay for the reward may still be in it. */
export async function requestReward(draft: RedemptionDraft): Promise<void> {
  await sendQueue();
  await postRedemption(draft);
}

/** When it rejects with `already_decided`, the cache holds what became of the request. */
export async function decideRequest(id: string, decision: Decision): Promise<void> {
  await sendQueue();
  await postDecision(id, decision);
}

/** Says how a call on a request ended, also where the other parent or the child came first. */
async function report(id: string, call: Promise<void>): Promise<void> {
  const wording = await call.then(
    () => 'decided' as const,
    (error: unknown) => {
      if (hasErrorCode(error, 'already_decided')) return 'decidedByOther' as const;
      throw error;
    },
  );
  const request = readFamilyView().redemptions.find((row) => row.id === id);
  const stage = request ? stageOf(request) : 'requested';
  showToast(
    translate(stage === 'requested' ? 'failure.already_decided' : `store.${wording}.${stage}`),
  );
}

export function answerRequest(id: string, decision: Decision): Promise<void> {
  return report(id, decideRequest(id, decision));
}

export function markGiven(id: string): Promise<void> {
  return report(id, postGiven(id));
}

/** Asks first about a reward that was given, where a slip would hand the child its points twice over. */
export async function refundRequest(id: string, isGiven: boolean): Promise<void> {
  const question = {
    title: translate('store.refundQuestion'),
    body: translate('store.refundBody'),
    confirmLabel: translate('store.refund'),
  };
  if (!isGiven || (await askToConfirm(question))) await report(id, postRefund(id));
}

/** A parent's "Kullan". A second try spends nothing more. */
export async function redeemReward(order: Omit<RedemptionDraft, 'id'>): Promise<void> {
  const key = order.childId + order.rewardId;
  const earlier = unanswered.get(key);
  const id = earlier && Date.now() - earlier.sentAt < RETRY_MS ? earlier.id : newId();
  unanswered.set(key, { id, sentAt: Date.now() });
  await requestReward({ ...order, id, approve: true });
  unanswered.delete(key);
}
