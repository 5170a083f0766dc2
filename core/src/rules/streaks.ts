import type { Streaks } from '../model/wire';
import { isAllDone, type Tally } from './tallies';

export const NO_STREAKS: Streaks = { current: 0, best: 0 };

export interface StreakDay extends Tally {
  isRest: boolean;
  isToday: boolean;
}

/** The streaks after one more day. Fold it over a child's days in order. */
export function extendStreaks(before: Streaks, day: StreakDay): Streaks {
  if (isAllDone(day)) {
    const current = before.current + 1;
    return { current, best: Math.max(before.best, current) };
  }
  const keepsStreak = day.isToday || day.isRest || day.done + day.forgiven === day.scheduled;
  return keepsStreak ? before : { current: 0, best: before.best };
}
