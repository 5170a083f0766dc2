import { expect, test } from 'vitest';
import { mergeRestDays } from '../../src';

const range = (from, to) => ({ from: `2027-01-${from}`, to: `2027-01-${to}` });
const STORED = [
  { id: 'fever', ...range(12, 14) },
  { id: 'trip', ...range(20, 22) },
];

test.each([
  ['between the others', range(15, 19), range(15, 19), []],
  ['inside another', range(13, 13), range(12, 14), ['fever']],
  ['around another', range(11, 15), range(11, 15), ['fever']],
  ['that touches two', range(14, 20), range(12, 22), ['fever', 'trip']],
])('a range %s', (_case, added, days, replacedIds) => {
  expect(mergeRestDays(added, STORED)).toEqual({ days, replacedIds });
});
