import { expect, test } from 'vitest';
import { formatDay, formatNumber, formatPercent } from '../../src';

test.each([
  ['2027-01-10', 'numeric', '10.01.2027'],
  ['2027-02-03', 'numeric', '03.02.2027'],
  ['2027-01-10', 'full', '10 Ocak 2027 Pazar'],
  ['2027-02-03', 'recent', '3 Şubat Çarşamba'],
  ['2027-08-30', 'brief', '30 Ağustos'],
  ['2027-12-31', 'month', 'Aralık 2027'],
])('%s in the %s form is %s', (day, form, shown) => {
  expect(formatDay(day, form)).toBe(shown);
});

test('thousands are set apart by a dot', () => {
  expect([0, 999, 1250, 100_000].map(formatNumber)).toEqual(['0', '999', '1.250', '100.000']);
});

test('the percent sign comes first', () => {
  expect(formatPercent(60)).toBe('%60');
});
