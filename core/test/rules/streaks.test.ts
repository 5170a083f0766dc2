import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { extendStreaks, NO_STREAKS, tallyOf } from '../../src';
import { forAll } from '../samples';

const DONE = { status: 'done', excused: false };
const PENDING = { status: 'pending', excused: false };
const CLAIMED = { status: 'claimed', excused: false };
const MISSED = { status: 'missed', excused: false };
const EXCUSED = { status: 'missed', excused: true };

const day = (...tasks) => ({ tasks, isRest: false, isToday: false });
const rest = (...tasks) => ({ ...day(...tasks), isRest: true });
const today = (...tasks) => ({ ...day(...tasks), isToday: true });
const fullDays = (count) => Array(count).fill(day(DONE, DONE));

const streaksOf = (days) =>
  days.reduce(
    (before, { tasks, ...flags }) => extendStreaks(before, { ...tallyOf(tasks), ...flags }),
    NO_STREAKS,
  );

test.each([
  ['no history', [], 0, 0],
  ['three full days', fullDays(3), 3, 3],
  ['today, once complete', [...fullDays(2), today(DONE)], 3, 3],
  ['today, while it runs', [...fullDays(2), today(DONE, PENDING)], 2, 2],
  ['today, all claimed', [...fullDays(2), today(CLAIMED)], 2, 2],
  ['Thursday, Saturday and Monday', [day(DONE), day(), day(DONE), day(), day(DONE)], 3, 3],
  ['an unfinished day', [...fullDays(6), day(DONE, MISSED)], 0, 6],
  ['a new start', [...fullDays(6), day(MISSED), ...fullDays(2)], 2, 6],
  ['a waiting claim', [...fullDays(2), day(DONE, CLAIMED), day(DONE)], 3, 3],
  ['a task added at bedtime', [...fullDays(2), day(DONE, EXCUSED), day(DONE)], 3, 3],
  ['an excused task that was done', [day({ ...DONE, excused: true })], 1, 1],
  ['a claim beside a missed task', [...fullDays(2), day(CLAIMED, MISSED)], 0, 2],
  ['a sick day marked as rest', [...fullDays(6), rest(DONE, MISSED), day(DONE)], 7, 7],
  ['a rest day with everything done', [...fullDays(6), rest(DONE)], 7, 7],
])('the streak after %s', (_, days, current, best) => {
  expect(streaksOf(days)).toEqual({ current, best });
});

describe('any history', () => {
  const anyTask = fc.constantFrom(DONE, DONE, DONE, DONE, CLAIMED, MISSED, EXCUSED);
  const anyDay = fc
    .tuple(fc.constantFrom(day, day, day, rest), fc.array(anyTask, { maxLength: 3 }))
    .map(([kind, tasks]) => kind(...tasks));
  const history = fc.array(anyDay, { minLength: 1, maxLength: 40, size: 'max' });

  test('has the streaks that one would count on a calendar', () => {
    const signOf = ({ tasks, isRest }) => {
      if (tasks.length > 0 && tasks.every((task) => task === DONE)) return '*';
      return tasks.includes(MISSED) && !isRest ? '|' : '';
    };
    forAll(history, (days) => {
      const runs = days.map(signOf).join('').split('|');
      const lengths = runs.map((run) => run.length);
      expect(streaksOf(days)).toEqual({ current: lengths.at(-1), best: Math.max(...lengths) });
    });
  });

  test.each([
    ['a rest day', (before) => ({ ...before, isRest: true })],
    ['a late tick', (before) => ({ ...before, tasks: [DONE, ...before.tasks.slice(1)] })],
  ])('never has a streak lowered by %s', (_, change) => {
    forAll(history, fc.nat(), (days, pick) => {
      const index = pick % days.length;
      const after = streaksOf(days.with(index, change(days[index])));
      expect(after.current).toBeGreaterThanOrEqual(streaksOf(days).current);
      expect(after.best).toBeGreaterThanOrEqual(streaksOf(days).best);
    });
  });
});
