import { BADGE_KEYS, type BadgeKey } from '../model/entities';

export interface Achievements {
  doneCount: number;
  bestStreak: number;
  approvedRewards: number;
  /** Tasks done in the area that has the most. */
  bestAreaCount: number;
}

export const BADGE_TARGETS: Record<BadgeKey, { measure: keyof Achievements; target: number }> = {
  first_task: { measure: 'doneCount', target: 1 },
  tasks_10: { measure: 'doneCount', target: 10 },
  tasks_50: { measure: 'doneCount', target: 50 },
  tasks_100: { measure: 'doneCount', target: 100 },
  streak_7: { measure: 'bestStreak', target: 7 },
  streak_30: { measure: 'bestStreak', target: 30 },
  first_reward: { measure: 'approvedRewards', target: 1 },
  area_20: { measure: 'bestAreaCount', target: 20 },
};

/** The badges that these figures earn. One that a child already holds stays, whatever this says. */
export function badgesDue(achievements: Achievements): BadgeKey[] {
  return BADGE_KEYS.filter((key) => {
    const { measure, target } = BADGE_TARGETS[key];
    return achievements[measure] >= target;
  });
}
