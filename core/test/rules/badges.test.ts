import { expect, test } from 'vitest';
import { BADGE_KEYS, badgesDue } from '../../src';

const NOTHING = { doneCount: 0, bestStreak: 0, approvedRewards: 0, bestAreaCount: 0 };

test('a new child has no badge', () => {
  expect(badgesDue(NOTHING)).toEqual([]);
});

test.each([
  ['first_task', 'doneCount', 1],
  ['tasks_10', 'doneCount', 10],
  ['tasks_50', 'doneCount', 50],
  ['tasks_100', 'doneCount', 100],
  ['streak_7', 'bestStreak', 7],
  ['streak_30', 'bestStreak', 30],
  ['first_reward', 'approvedRewards', 1],
  ['area_20', 'bestAreaCount', 20],
])('%s alone becomes due when %s reaches %i', (key, measure, target) => {
  const before = badgesDue({ ...NOTHING, [measure]: target - 1 });
  expect(badgesDue({ ...NOTHING, [measure]: target })).toEqual([...before, key]);
});

test('figures that jump past their targets earn every badge, once', () => {
  const figures = { doneCount: 500, bestStreak: 45, approvedRewards: 9, bestAreaCount: 140 };
  expect(badgesDue(figures)).toEqual(BADGE_KEYS);
});
