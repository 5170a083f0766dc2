import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { absenceOf, openInstance, shiftDay } from '../../src';

const today = '2027-01-20';
const daysAgo = (days) => shiftDay(today, -days);
/** `d` was ticked on its own day, and `t` only today. */
const STATUSES = { d: 'done', t: 'done', c: 'claimed', '-': 'missed' };

/** One letter a day, the last of them yesterday. */
function history(childId, days) {
  const task = { id: randomUUID(), childId, points: 5, area: 'selfcare' };
  return [...days].map((letter, index) => {
    const date = daysAgo(days.length - index);
    const doneAt = { d: `${date}T16:00:00.000Z`, t: `${today}T05:00:00.000Z` }[letter] ?? null;
    return { ...openInstance(task, date, today), status: STATUSES[letter], doneAt };
  });
}

const absence = (instances, lastVisit, restDays = []) =>
  absenceOf(instances, restDays, { lastVisit, today, utcOffsetMinutes: 180 });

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

test('nor was a family whose other parent kept ticking', () => {
  expect(absence(history('elif', 'd---d-'), daysAgo(6))).toBeNull();
});

test.each(['d----c', 'd----t'])(
  "a sibling's claim, or its confirmation today, hides nothing: %s",
  (days) => {
    const instances = [...history('can', 'd-----'), ...history('deniz', days)];
    expect(absence(instances, daysAgo(6))).toMatchObject({ from: daysAgo(5) });
  },
);

test('it takes in the half-ticked day on which the family left', () => {
  const [morning, night] = [history('elif', 'dd---'), history('elif', 'd----')];
  expect(absence([...morning, ...night], daysAgo(4))).toMatchObject({ from: daysAgo(4) });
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
