import {
  EMPTY_TALLY,
  extendStreaks,
  isRestDay,
  NO_STREAKS,
  type Day,
  type Streaks,
  type Tally,
} from '@aile-panosu/core';
import type { FamilyChange } from '../rows/familyChange';
import { listRestDaysFrom, listTalliesAround, saveTally } from './progress.repository';

const FIGURES = ['scheduled', 'done', 'forgiven', 'current', 'best'] as const;

export function addTallies(a: Tally, b: Tally, sign: 1 | -1 = 1): Tally {
  return {
    scheduled: a.scheduled + sign * b.scheduled,
    done: a.done + sign * b.done,
    forgiven: a.forgiven + sign * b.forgiven,
  };
}

export interface BestStreak {
  before: number;
  after: number;
}

/**
 * Adds the shifts, none of which is before `from`, to a child's day tallies, and folds the streaks
 * forward from that day. Earlier days are never read.
 */
export async function recomputeStreaks(
  { db, family: { today } }: FamilyChange,
  childId: string,
  from: Day,
  shifts: ReadonlyMap<Day, Tally>,
): Promise<BestStreak> {
  const tallies = await listTalliesAround(db, { childId, from });
  // Today ends no streak, rest day or not.
  const restDays = from < today ? await listRestDaysFrom(db, { childId, from }) : [];
  const storedOn = new Map(tallies.map((tally) => [tally.date, tally]));
  const dates = [...new Set([...storedOn.keys(), ...shifts.keys()])].filter((day) => day >= from);

  let streaks: Streaks = tallies.find(({ date }) => date < from) ?? NO_STREAKS;
  for (const date of dates.sort()) {
    const stored = storedOn.get(date);
    const shift = shifts.get(date) ?? EMPTY_TALLY;
    const { scheduled, done, forgiven } = addTallies(stored ?? EMPTY_TALLY, shift);
    const isRest = isRestDay(date, restDays);
    const day = { scheduled, done, forgiven, isRest, isToday: date === today };
    // A day that was opened too early counts once it has come.
    if (date <= today) streaks = extendStreaks(streaks, day);
    const { current, best } = streaks;
    const tally = { childId, date, scheduled, done, forgiven, current, best };
    if (FIGURES.some((figure) => tally[figure] !== stored?.[figure])) await saveTally(db, tally);
  }
  return { before: tallies.at(-1)?.best ?? 0, after: streaks.best };
}
