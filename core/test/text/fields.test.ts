import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { birthDateRule, fieldRules, parseWholeNumber, formatNumber } from '../../src';
import { forAll, MONDAY, TUESDAY } from '../samples';

describe.each([
  ['name', 30, { problem: 'required' }],
  ['title', 100, { problem: 'required' }],
  ['note', 5000, { problem: 'required' }],
  ['optionalName', 30, { value: '' }],
  ['optionalNote', 5000, { value: '' }],
  ['icon', 40, { value: '' }],
])('%s', (field, limit, whenBlank) => {
  const check = fieldRules[field];

  test(`takes ${limit} characters, counted after composing and trimming`, () => {
    const value = `${'ğ'.repeat(limit - 1)}🌸`;
    expect(check(` ${value.normalize('NFD')} `)).toEqual({ value });
    expect(check(`${value}a`)).toEqual({ problem: 'too_long', limit });
  });

  test('takes spaces and invisible marks for nothing', () => {
    expect(check(' \u200b\n\u00a0')).toEqual(whenBlank);
  });

  test.each(['A\0da', 'Ada\ud83c'])('refuses %j, which a database cannot store', (text) => {
    expect(check(text)).toEqual({ problem: 'bad_character' });
  });
});

test('a note keeps its lines, and a title becomes one line', () => {
  expect(fieldRules.note('Odanı\ntopla')).toEqual({ value: 'Odanı\ntopla' });
  expect(fieldRules.title('Odanı\r\ntopla')).toEqual({ value: 'Odanı topla' });
});

describe('e-mail', () => {
  test.each([
    ' Ali@ICLOUD.com ',
    'ALİ@icloud.com',
    'ALİ@İCLOUD.COM'.normalize('NFD'),
    'alı@ıcloud.com',
    '\u202aali@icloud.com\u202c\u00a0\r\n',
  ])('%j is ali@icloud.com', (typed) => {
    expect(fieldRules.email(typed)).toEqual({ value: 'ali@icloud.com' });
  });

  test.each(['ali.can+pano@okul.k12.tr', "o'neil_2@my-mail.example"])('%s is kept', (value) => {
    expect(fieldRules.email(value)).toEqual({ value });
  });

  // No mail is ever sent, so nobody would notice an account made under such a name.
  test.each([
    'ali',
    'ali@icloud',
    'ali@icloud,com',
    'ali@icloud..com',
    'ali@icloud.com.',
    'ali@icloud. com',
    'ali@@icloud.com',
    'Ali <ali@icloud.com>',
    'mailto:ali@icloud.com',
    '"ali@icloud.com"',
    "'ali@icloud.com'",
    '“ali@icloud.com”',
    '(ali@icloud.com)',
    'ali@icloud.com!',
  ])('%j is refused', (typed) => {
    expect(fieldRules.email(typed)).toEqual({ problem: 'not_email' });
  });

  test('an empty or endless one is told apart from a mistyped one', () => {
    expect(fieldRules.email(' ')).toEqual({ problem: 'required' });
    const endless = `ali@${'a.'.repeat(30_000)}`;
    expect(fieldRules.email(endless)).toEqual({ problem: 'too_long', limit: 254 });
  });
});

describe('password', () => {
  test.each([' Işık İz ', '12345678', 'ş'.repeat(36)])('%j is kept exactly as typed', (value) => {
    expect(fieldRules.password(value)).toEqual({ value });
  });

  test.each([
    ['1234567', { problem: 'too_short', limit: 8 }],
    ['🌸🌸🌸🌸', { problem: 'too_short', limit: 8 }],
    [`${'ş'.repeat(36)}%`, { problem: 'password_too_long', limit: 72 }],
    ['12345678\0', { problem: 'bad_character' }],
    ['12345678\ud83c', { problem: 'bad_character' }],
  ])('%j is refused with %j', (typed, refusal) => {
    expect(fieldRules.password(typed)).toEqual(refusal);
  });
});

describe('dates', () => {
  test.each(['2027-01-10', '2028-02-29'])('%s is a day', (value) => {
    expect(fieldRules.day(value)).toEqual({ value });
  });

  test.each(['2027-02-29', '2027-04-31', '2027-13-01', '0027-01-10', '10.01.2027', '2027-1-1'])(
    '%s is not',
    (typed) => {
      expect(fieldRules.day(typed)).toEqual({ problem: 'not_date' });
    },
  );

  test('a birth date is needed, and is today at the latest', () => {
    expect(['', MONDAY, TUESDAY].map(birthDateRule(MONDAY))).toEqual([
      { problem: 'required' },
      { value: MONDAY },
      { problem: 'in_future' },
    ]);
  });
});

describe('numbers', () => {
  test.each([
    ['points', 100],
    ['cost', 100_000],
  ])('%s is a whole number from 1 to %i', (field, limit) => {
    for (const value of [1, limit]) expect(fieldRules[field](value)).toEqual({ value });
    for (const value of [-5, 0, 1.5, NaN, Infinity, limit + 1]) {
      expect(fieldRules[field](value)).toEqual({ problem: 'out_of_range', limit });
    }
  });

  test.each([
    '1250',
    '01250',
    ' 1.250 ',
    '1 250',
    '1\u202f250',
    '\u200e1250\n',
    '１２５０',
    '1250.0',
    '1.250,00',
    '+1.250 puan',
    '1250PUAN',
  ])('%j is read as 1250', (typed) => {
    expect(parseWholeNumber(typed)).toBe(1250);
  });

  // "1,000" is one in Turkish and a thousand in English, so neither is guessed.
  test.each([
    '',
    'abc',
    'puan',
    '-5',
    '1.5',
    '1,5',
    '1,000',
    '12.50',
    '0.250',
    '1e3',
    '5 TL',
    '1 2',
  ])('%j is not read as a number', (typed) => {
    expect(parseWholeNumber(typed)).toBeNaN();
  });

  test('any number that the app shows can be typed back', () => {
    forAll(fc.nat(10_000_000), (value) => {
      expect(parseWholeNumber(formatNumber(value))).toBe(value);
    });
  });
});
