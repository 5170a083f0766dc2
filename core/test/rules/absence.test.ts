import { expect, test } from 'vitest';
import { absencesOf, familyDaysOf, shiftDay } from '../../src';

const FIRST = '2027-01-01';
/** Of two tasks: both done, half of them, none, both claimed, or a day with no tasks. */
const TALLIES = { d: [2, 2, 0], h: [2, 1, 0], '-': [2, 0, 0], c: [2, 0, 2], '.': [0, 0, 0] };

const history = (childId, days) =>
  [...days].map((letter, index) => {
    const [scheduled, done, forgiven] = TALLIES[letter];
    return { childId, date: shiftDay(FIRST, index), scheduled, done, forgiven };
  });

/** The days again, with an `x` for each one that an absence covers. */
function covered(days) {
  const absences = absencesOf(familyDaysOf(history('elif', days)));
  return history('elif', days)
    .map(({ date }, index) =>
      absences.some(({ from, to }) => from <= date && date <= to) ? 'x' : days[index],
    )
    .join('');
}

test.each([
  ['a week away', 'ddd-------', 'dddxxxxxxx'],
  ['one tick on its second day', 'ddddd-h-----', 'dddddxxxxxxx'],
  ['a whole day ticked in the middle', 'ddd--d--', 'dddxxxxx'],
  ['the half-ticked days of leaving and coming home', 'dddh--hddd', 'dddxxxxddd'],
  ['stray ticks on its last two days', 'ddd---hh', 'dddxxxxx'],
  ['stray ticks on its first two days', 'dddhh---', 'dddxxxxx'],
  ['a child who never has a full day', 'hhhhh---hhhh', 'hhhhxxxxxhhh'],
  ['two trips with life at home between them', 'd--ddd--', 'dxxdddxx'],
  ['a weekend without tasks inside it', 'ddd-..-', 'dddxxxx'],
  ['one forgotten day', 'ddd-dd-', 'ddd-dd-'],
  ['days that were only half ticked', 'dddhhhh', 'dddhhhh'],
  ['days whose claims wait', 'dddccc', 'dddccc'],
])('%s: %s is offered as %s', (_, days, offered) => {
  expect(covered(days)).toBe(offered);
});

test("a sibling's ticks show that the family was at home, and their claims do not", () => {
  const absencesWith = (days) =>
    absencesOf(familyDaysOf([...history('can', 'd---'), ...history('deniz', days)]));
  expect(absencesWith('dddd')).toEqual([]);
  expect(absencesWith('dccc')).toEqual([
    { from: '2027-01-02', to: '2027-01-04', childIds: ['can'] },
  ]);
});
