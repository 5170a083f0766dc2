import { expect, test } from 'vitest';
import {
  EVERY_DAY,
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
