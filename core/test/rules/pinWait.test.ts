import { expect, test } from 'vitest';
import { pinWaitMs } from '../../src';

const NOW = Date.parse('2027-01-13T15:00:00Z');
const secondsLeft = (inARow, secondsLater = 0) =>
  pinWaitMs({ inARow, lastAtMs: NOW }, NOW + secondsLater * 1000) / 1000;

test('the wait starts at the fifth wrong PIN, and doubles up to an hour', () => {
  expect([4, 5, 6, 7, 12, 5000].map((tries) => secondsLeft(tries))).toEqual([
    0, 30, 60, 120, 3600, 3600,
  ]);
});

test('the wait runs out', () => {
  expect([10, 30, 99].map((later) => secondsLeft(5, later))).toEqual([20, 0, 0]);
});

test('a clock that is put back does not lengthen the wait', () => {
  expect([-1, -86_400].map((later) => secondsLeft(5, later))).toEqual([29, 0]);
});
