import { expect, test } from 'vitest';
import { purgeDayOf } from '../../src';

test("the purge comes 30 days after the family's own day of the deletion", () => {
  expect(purgeDayOf('2027-01-13T20:59:00.000Z', 180)).toBe('2027-02-12');
  expect(purgeDayOf('2027-01-13T21:00:00.000Z', 180)).toBe('2027-02-13');
  expect(purgeDayOf('2027-01-14T02:00:00.000Z', -300)).toBe('2027-02-12');
});
