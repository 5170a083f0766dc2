import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { absenceOf, openInstance, shiftDay } from '../../src';

const today = '2027-01-20';
const daysAgo = (days) => shiftDay(today, -days);
const STATUSES = { d: 'done', c: 'claimed', '-': 'missed' };

/** One letter a day, the last of them yesterday. */
function history(childId, days) {
  const task = { id: randomUUID(), childId, points: 5, area: 'selfcare' };
  return [...days].map((letter, index) => ({
    ...openInstance(task, daysAgo(days.length - index), today),
    status: STATUSES[letter],
  }));
}

const absence = (instances, lastVisit, restDays = []) =>
  absenceOf(instances, restDays, { lastVisit, today });

test('it covers every day since the last mark, the day of the last visit too', () => {
  expect(absence(history('elif', '-d---'), daysAgo(3))).toEqual({
    from: daysAgo(3),
    to: daysAgo(1),
    childIds: ['elif'],
  });
});

test('a parent who looked in two days ago was not away', () => {
  expect(absence(history('elif', 'd-----'), daysAgo(2))).toBeNull();
});

test.each(['d---d-', 'd---c-'])('nor was a family whose other phone kept marking: %s', (days) => {
  expect(absence(history('elif', days), daysAgo(6))).toBeNull();
});

test('a new phone goes by the marks alone', () => {
  expect(absence(history('elif', '--'), null)).toBeNull();
  expect(absence(history('elif', '---'), null)).toMatchObject({ from: daysAgo(3) });
});

test('a child who was resting is left out', () => {
  const instances = [...history('elif', 'd---'), ...history('can', 'd---')];
  const rest = (childId) => ({ id: childId, childId, from: daysAgo(3), to: today });
  expect(absence(instances, daysAgo(4), [rest('elif')])).toMatchObject({ childIds: ['can'] });
  expect(absence(instances, daysAgo(4), [rest('elif'), rest('can')])).toBeNull();
});
