import { expect, test } from 'vitest';
import {
  daysToEarn,
  EVERY_DAY,
  firstDayAmong,
  instanceIdOf,
  isScheduledOn,
  openInstance,
  SCHOOL_WEEK,
  WEEKEND,
} from '../../src';
import { MONDAY, TASK, TUESDAY } from '../samples';

const MONDAY_TO_SUNDAY = [11, 12, 13, 14, 15, 16, 17];

test.each([
  [{ weekdays: EVERY_DAY }, MONDAY_TO_SUNDAY],
  [{ weekdays: SCHOOL_WEEK }, [11, 12, 13, 14, 15]],
  [{ weekdays: WEEKEND }, [16, 17]],
  [{ weekdays: [7, 1] }, [11, 17]],
  [{ active: false }, []],
  [{ deletedAt: '2027-01-01T10:00:00.000Z' }, []],
])('a task with %j falls on January %j', (fields, dates) => {
  const falls = (date) => isScheduledOn({ ...TASK, ...fields }, `2027-01-${date}`);
  expect(MONDAY_TO_SUNDAY.filter(falls)).toEqual(dates);
});

test("an instance's id is the UUID v5 of its date in its task's namespace", () => {
  // From Python's uuid5. Installed phones derive the same ids, so this must never change.
  expect(instanceIdOf(TASK.id, MONDAY)).toBe('7bccaee1-0833-5ec1-a103-f5bb45ef84d3');
});

test("a new instance takes its task's points and area, and has paid nothing", () => {
  expect(openInstance(TASK, MONDAY, MONDAY)).toMatchObject({
    id: instanceIdOf(TASK.id, MONDAY),
    taskId: TASK.id,
    childId: 'ada',
    date: MONDAY,
    status: 'pending',
    points: 10,
    area: 'selfcare',
    pointsAwarded: 0,
  });
});

test('an instance whose day has passed is missed, and that costs nothing', () => {
  expect(openInstance(TASK, MONDAY, TUESDAY)).toEqual({
    ...openInstance(TASK, MONDAY, MONDAY),
    status: 'missed',
  });
});

test.each([
  [EVERY_DAY, TUESDAY],
  [WEEKEND, '2027-01-16'],
  [[1], '2027-01-18'],
])('from a Tuesday, the first of the days %j is %s', (weekdays, day) => {
  expect(firstDayAmong(weekdays, TUESDAY)).toBe(day);
});

test.each([
  [50, [{}], 5],
  [1, [{}], 1],
  [100, [{}, { points: 14, weekdays: SCHOOL_WEEK }], 5],
  [50, [{}, { active: false }, { weekdays: [], onceFrom: MONDAY }], 5],
  [50, [{ active: false }], null],
])('%i points with tasks like %j take about %s days', (points, changes, days) => {
  const tasks = changes.map((change) => ({ ...TASK, points: 10, weekdays: EVERY_DAY, ...change }));
  expect(daysToEarn(points, tasks)).toBe(days);
});
