import type { ChangeSet, RedemptionDraft, RewardDraft } from '@aile-panosu/core';
import { call } from './client';

export type Decision = 'approve' | 'decline';

export const putReward = (id: string, draft: RewardDraft): Promise<ChangeSet> =>
  call('PUT', `/rewards/${id}`, draft);

export const postRedemption = (draft: RedemptionDraft): Promise<ChangeSet> =>
  call('POST', '/redemptions', draft);

export const postDecision = (id: string, decision: Decision): Promise<ChangeSet> =>
  call('POST', `/redemptions/${id}/${decision}`);
