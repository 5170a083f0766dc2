import type { ChangeSet, Edit, RedemptionDraft, RewardDraft } from '@aile-panosu/core';
import { requestChanges, sendEdit } from './client';

export type Decision = 'approve' | 'decline';

export const saveReward = (id: string, draft: Edit<RewardDraft>): Promise<void> =>
  sendEdit('PUT', `/rewards/${id}`, draft);

export const postRedemption = (draft: RedemptionDraft): Promise<void> =>
  sendEdit('POST', '/redemptions', draft);

export const postDecision = (id: string, decision: Decision): Promise<void> =>
  sendEdit('POST', `/redemptions/${id}/${decision}`);

export const postGiven = (id: string): Promise<void> =>
  sendEdit('POST', `/redemptions/${id}/given`);

export const postRefund = (id: string): Promise<void> =>
  sendEdit('POST', `/redemptions/${id}/refund`);

/** It also stops a request that is still on its way. */
export const postWithdrawal = (id: string): Promise<ChangeSet> =>
  requestChanges('POST', `/redemptions/${id}/withdraw`, { inTransit: true });
