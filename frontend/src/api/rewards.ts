import type { Edit, RedemptionDraft, RewardDraft } from '@aile-panosu/core';
import { sendEdit } from './client';

export type Decision = 'approve' | 'decline';

export const saveReward = (id: string, draft: Edit<RewardDraft>): Promise<void> =>
  sendEdit('PUT', `/rewards/${id}`, draft);

export const postRedemption = (draft: RedemptionDraft): Promise<void> =>
  sendEdit('POST', '/redemptions', draft);

export const postDecision = (id: string, decision: Decision): Promise<void> =>
  sendEdit('POST', `/redemptions/${id}/${decision}`);
