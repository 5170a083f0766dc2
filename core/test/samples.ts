import fc from 'fast-check';
import { openInstance } from '../src';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';

export const TASK = {
  id: '6ba7b810-9dad-41d1-80b4-00c04fd430c8',
  childId: 'ada',
  points: 10,
  area: 'selfcare',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  onceFrom: null,
  active: true,
  deletedAt: null,
};

export const instanceWith = (fields) => ({ ...openInstance(TASK, MONDAY, MONDAY), ...fields });

/** Checks a property on the same random cases in every run. */
export const forAll = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 300 });
