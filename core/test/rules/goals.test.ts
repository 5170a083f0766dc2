import { expect, test } from 'vitest';
import { goalStatusOf } from '../../src';
import { MONDAY, TUESDAY, WEDNESDAY } from '../samples';

test.each([
  ['is open before its end date', WEDNESDAY, [true, false], 'open'],
  ['is still open on its end date', TUESDAY, [true, false], 'open'],
  ['expires after its end date', MONDAY, [true, false], 'expired'],
  ['is achieved as soon as its steps are done', WEDNESDAY, [true, true], 'achieved'],
  ['is achieved when its steps are finished late', MONDAY, [true, true], 'achieved'],
  ['with no steps is not achieved', WEDNESDAY, [], 'open'],
  ['with no steps expires like any other', MONDAY, [], 'expired'],
])('a goal %s', (_, endDate, ticks, status) => {
  const steps = ticks.map((done) => ({ done }));
  expect(goalStatusOf(endDate, steps, TUESDAY)).toBe(status);
});
