import { expect, test } from 'vitest';
import { rollOverDays, shiftDay } from '../../src';
import { instanceWith, MONDAY, TASK, TUESDAY, WEDNESDAY } from '../samples';

const family = (deletedAt = null, tasks = [TASK]) => ({
  children: [{ id: 'ada', deletedAt }],
  tasks,
});
const TWO_NIGHTS = { ended: MONDAY, today: WEDNESDAY };
const pending = instanceWith({});

test('an open task is missed, a claim goes on waiting, and the new days open', () => {
  const { close, opened, skipped } = rollOverDays(family(), TWO_NIGHTS);
  const claim = instanceWith({ status: 'claimed' });
  expect(close(pending)).toEqual({ ...pending, status: 'missed' });
  expect(close(claim)).toBe(claim);
  expect(opened).toMatchObject([
    { date: TUESDAY, status: 'missed', excused: false },
    { date: WEDNESDAY, status: 'pending', excused: false },
  ]);
  expect(skipped).toBeNull();
});

test('a change of time zone excuses the day that it ends and the one that it begins', () => {
  const { close, opened } = rollOverDays(family(), {
    ended: MONDAY,
    today: TUESDAY,
    cutShort: true,
  });
  expect([close(pending), ...opened]).toMatchObject([{ excused: true }, { excused: true }]);
});

test('a deleted child is excused, and gets no new day', () => {
  const { close, opened } = rollOverDays(family(`${MONDAY}T09:00:00.000Z`), TWO_NIGHTS);
  expect([close(pending).excused, opened]).toEqual([true, []]);
});

test.each([
  [1, 60],
  [400, 30],
])('after a long absence, a family with %i tasks gets %i days filled in', (tasks, days) => {
  const today = shiftDay(MONDAY, 100);
  const { opened, skipped } = rollOverDays(family(null, Array(tasks).fill(TASK)), {
    ended: MONDAY,
    today,
  });
  expect(opened).toHaveLength(tasks * days);
  expect(skipped).toEqual({ from: TUESDAY, to: shiftDay(today, -days) });
});
