import { expect, test } from 'vitest';
import { moveBalance } from '../../src';
import { instanceWith } from '../samples';

const TOTALS = { pointsBalance: 65, pointsSpent: 20, pointsReturned: 30, doneCount: 10 };
const request = (status, cost = 15, childId = 'ada') => ({ status, cost, childId });
const open = (status) => instanceWith({ status });
const done = instanceWith({ status: 'done', pointsAwarded: 10 });

test.each([
  ['a tick', [open('claimed')], done, { pointsBalance: 75, doneCount: 11 }],
  ['an undo', [done], open('pending'), { pointsBalance: 55, doneCount: 9 }],
  ['a repeated tick', [done], done, {}],
  ['a claim', [open('pending')], open('claimed'), {}],
  ['a midnight', [open('pending')], open('missed'), {}],
  ['an Aferin', [], { points: 120 }, { pointsBalance: 185 }],
  ['a request', [], request('requested'), { pointsBalance: 50 }],
  ['an approval', [request('requested')], request('approved'), { pointsSpent: 35 }],
  [
    'a decline',
    [request('requested')],
    request('declined'),
    { pointsBalance: 80, pointsReturned: 45 },
  ],
])('the totals after %s', (_, before, after, moved) => {
  expect(moveBalance(TOTALS, before, [after])).toEqual({ ...TOTALS, ...moved });
});
