import { expect, test } from 'vitest';
import { fieldRules, parseDay, parseTime } from '../../src';

test.each([
  '04.05.2019',
  '4.5.2019',
  ' 4/5/2019 ',
  '04-05-2019',
  '4 5 2019',
  '04052019',
  '2019-05-04',
])('"%s" is the fourth of May', (typed) => {
  expect(fieldRules.day(parseDay(typed))).toEqual({ value: '2019-05-04' });
});

test.each(['30.02.2019', '05.13.2019', '4.5.19', '452019', 'dün'])('"%s" is no date', (typed) => {
  expect(fieldRules.day(parseDay(typed))).toEqual({ problem: 'not_date' });
});

test.each([
  ['07:30', '07:30'],
  ['7.30', '07:30'],
  [' 730 ', '07:30'],
  ['19 30', '19:30'],
  ['19', '19:00'],
])('"%s" is %s', (typed, value) => {
  expect(fieldRules.time(parseTime(typed))).toEqual({ value });
});

test.each(['', '24:00', '7:60', '7:3', 'akşam'])('"%s" is no time', (typed) => {
  expect(fieldRules.time(parseTime(typed))).toEqual({ problem: 'not_time' });
});
