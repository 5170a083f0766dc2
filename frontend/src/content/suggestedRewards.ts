import rewardIdeas from './rewardIdeas.json';

export interface SuggestedReward {
  id: string;
  titleTr: string;
  icon: string;
  cost: number;
}

export const SUGGESTED_REWARDS: readonly SuggestedReward[] = rewardIdeas;
