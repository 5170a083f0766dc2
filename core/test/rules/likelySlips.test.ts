import { expect, test } from 'vitest';
import {
  isSameName,
  isUnlikelyBirthDate,
  isUnlikelyBreak,
  isUnlikelyGoalEnd,
  isUnlikelyNoteDay,
} from '../../src';

const TODAY = '2027-01-13';

test.each([
  ['1919-05-04', true],
  ['2008-01-13', true],
  ['2008-01-14', false],
  ['2026-01-13', false],
  ['2027-01-04', true],
])('a birth date of %s is unlikely: %s', (day, isUnlikely) => {
  expect(isUnlikelyBirthDate(day, TODAY)).toBe(isUnlikely);
});

test.each([
  ['2027-01-13', '2072-01-20', true],
  ['2026-01-14', '2026-01-20', true],
  ['2028-01-10', '2028-01-11', true],
  ['2026-12-20', '2027-01-12', false],
  ['2027-06-12', '2027-09-13', false],
])('a break from %s to %s is unlikely: %s', (from, to, isUnlikely) => {
  expect(isUnlikelyBreak({ from, to }, TODAY)).toBe(isUnlikely);
});

test.each([
  ['monthly', '2027-06-30', false],
  ['monthly', '2028-02-13', true],
  ['yearly', '2028-06-30', false],
  ['yearly', '2029-01-13', true],
])('a %s goal that ends on %s is unlikely: %s', (period, endDate, isUnlikely) => {
  expect(isUnlikelyGoalEnd({ period, endDate }, TODAY)).toBe(isUnlikely);
});

test.each([
  ['appointment', '2028-03-01', false],
  ['appointment', '2072-01-20', true],
  ['appointment', '2026-01-20', true],
  ['observation', '2026-09-01', false],
  ['observation', '2028-01-13', true],
])('an %s on %s is unlikely: %s', (type, day, isUnlikely) => {
  expect(isUnlikelyNoteDay(type, day, TODAY)).toBe(isUnlikely);
});

test.each([
  ['Çağla', ' cagla ', true],
  ['Işıl', 'İŞİL', true],
  ['Ali', 'Ali Can', false],
])('%j and %j are one name: %s', (one, other, isSame) => {
  expect(isSameName(one, other)).toBe(isSame);
});
