import { expect, test } from 'vitest';
import { runningGoalsFirst, suggestedEndDate } from '../../src';

test.each([
  ['monthly', '2027-01-31', '2027-02-28'],
  ['yearly', '2028-02-29', '2029-02-28'],
])('a %s goal set on %s is offered %s', (period, today, endDate) => {
  expect(suggestedEndDate(period, today)).toBe(endDate);
});

test('running goals come before past ones, and a goal that ends today still runs', () => {
  const goals = ['01', '02', '03', '04'].map((day) => ({ day, endDate: `2027-01-${day}` }));
  expect(runningGoalsFirst(goals, '2027-01-03').map(({ day }) => day)).toEqual([
    '03',
    '04',
    '02',
    '01',
  ]);
});
