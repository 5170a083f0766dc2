import type { ChangeSet, RedemptionDraft, RewardDraft } from '@aile-panosu/core';
import { request } from './client';

export type Decision = 'approve' | 'decline';

export const putReward = (id: string, draft: RewardDraft): Promise<ChangeSet> =>
  request('PUT', `/rewards/${id}`, draft);

export const postRedemption = (draft: RedemptionDraft): Promise<ChangeSet> =>
  request('POST', '/redemptions', draft);

export const postDecision = (id: string, decision: Decision): Promise<ChangeSet> =>
  request('POST', `/redemptions/${id}/${decision}`);
