import { expect, test } from 'vitest';
import { dayMoodOf, slotsFrom } from '../../src';
import { instanceWith, MONDAY } from '../samples';

test.each([
  ['hello', ['pending', 'done'], {}],
  ['hello', ['pending'], { lastVisit: '2027-01-09' }],
  ['back', ['pending'], { lastVisit: '2027-01-08' }],
  ['free', [], {}],
  ['rest', [], { isRest: true }],
  ['rest', ['pending'], { isRest: true }],
  ['claimed', ['claimed', 'pending'], { tappedId: '0', isRest: true }],
  // The tapped claim was handed back.
  ['hello', ['pending', 'claimed'], { tappedId: '0' }],
  ['allClaimed', ['claimed', 'done'], { tappedId: '0' }],
  ['allDone', ['done', 'done'], { isRest: true }],
])('the mood is %s for %j with %j', (mood, statuses, visit) => {
  const instances = statuses.map((status, index) => instanceWith({ id: String(index), status }));
  const usual = { today: MONDAY, lastVisit: MONDAY, isRest: false, tappedId: null };
  expect(dayMoodOf(instances, { ...usual, ...visit })).toBe(mood);
});

test('the present slot comes first, and the earlier ones last', () => {
  expect(slotsFrom('evening')).toEqual(['evening', 'night', 'morning', 'noon']);
});
