import type { ChildIdentity, Redemption, Reward } from '@aile-panosu/core';
import { useRoster, useRedemptions, useRewards } from './data';

export interface RewardRequest {
  redemption: Redemption;
  reward: Reward;
  child: ChildIdentity;
}

/** Waiting and decided requests with their reward and child, newest first. */
export function useRewardRequests(childId?: string): RewardRequest[] {
  const rewards = useRewards();
  const children = useRoster();
  return useRedemptions(childId).flatMap((redemption) => {
    const reward = rewards.find(({ id }) => id === redemption.rewardId);
    const child = children.find(({ id }) => id === redemption.childId);
    return reward && child ? { redemption, reward, child } : [];
  });
}
