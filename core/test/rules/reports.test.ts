import { expect, test } from 'vitest';
import {
  dayBeside,
  daysIn,
  inWeeks,
  monthOf,
  percentOf,
  spanAround,
  statsOf,
  taskTalliesOf,
  weekOf,
} from '../../src';
import { instanceWith, MONDAY, TUESDAY, WEDNESDAY } from '../samples';

const on = (date, ...statuses) =>
  statuses.map((status) =>
    instanceWith({ date, status, pointsAwarded: status === 'done' ? 10 : 0 }),
  );

test('a week sums counts, keeps %0 apart from blank, and counts a claim as pending', () => {
  const instances = [
    ...on('2027-01-10', 'done'),
    ...on(MONDAY, 'done'),
    ...on(TUESDAY, 'done', 'claimed', 'claimed', 'claimed', 'claimed'),
    ...on(WEDNESDAY, 'missed', 'missed'),
  ];
  const { days, total, points } = statsOf(weekOf(MONDAY), instances, []);
  expect(days.map(percentOf)).toEqual([100, 20, 0, null, null, null, null]);
  expect([percentOf(total), points]).toEqual([25, 20]);
});

test('the ticks of a rest day stay in the figures, and nothing else of it does', () => {
  const instances = [...on(MONDAY, 'done', 'missed'), ...on(TUESDAY, 'missed', 'claimed')];
  const range = { from: MONDAY, to: TUESDAY };
  const { days, total, points } = statsOf(range, instances, [range]);
  expect(days).toMatchObject([
    { isRest: true, scheduled: 1, done: 1 },
    { isRest: true, scheduled: 0 },
  ]);
  expect([total.done, points]).toEqual([1, 10]);
});

test('each task is counted by itself, so that a gap can be seen to be one task', () => {
  const instances = [
    ...on(MONDAY, 'done', 'done').map((row) => ({ ...row, taskId: 'teeth' })),
    ...on(MONDAY, 'done', 'missed', 'missed').map((row) => ({ ...row, taskId: 'bag' })),
    instanceWith({ taskId: 'homework', skipped: true }),
  ];
  expect(taskTalliesOf(instances)).toMatchObject([
    { taskId: 'teeth', done: 2, scheduled: 2 },
    { taskId: 'bag', done: 1, scheduled: 3 },
  ]);
});

test.each([
  ['day', '2027-01-01', -1, '2026-12-31', '2026-12-31'],
  ['week', '2027-01-10', -1, '2026-12-28', '2027-01-03'],
  ['month', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
  ['month', '2027-01-31', 1, '2027-02-01', '2027-02-28'],
])('the %s of %s, stepped by %i, runs from %s to %s', (span, day, step, from, to) => {
  expect(spanAround(dayBeside(spanAround(day, span), step), span)).toEqual({ from, to });
});

test('a month grid starts on Monday', () => {
  const gridOf = (inMonth) =>
    inWeeks(daysIn(monthOf(inMonth)).map((day) => ({ day }))).map((week) =>
      week.map((cell) => cell?.day.slice(8) ?? '--').join(' '),
    );
  const august = gridOf('2027-08-01');
  expect([august[0], august[5]]).toEqual(['-- -- -- -- -- -- 01', '30 31 -- -- -- -- --']);
  expect(gridOf('2027-02-01')).toHaveLength(4);
});
