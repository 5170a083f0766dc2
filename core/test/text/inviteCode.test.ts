import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INVITE_ALPHABET, inviteLinkOf, parseInviteCode } from '../../src';
import { forAll } from '../samples';

const CODE = 'FAMILY-ABCD2345';

test.each([
  'FAMILY-ABCD2345',
  ' family-abcd2345 ',
  'FAMİLY-ABCD2345',
  'FAMİLY-ABCD2345'.normalize('NFD'),
  'famıly–abcd 2345',
  'Family - ABCD-2345',
  'family_abcd2345',
  'familyabcd2345',
  'FAMILY\u2011ABCD\u00a02345',
  'FAMILY-\r\nABCD2345',
  '\u200eFAMILY-\u200bABCD2345\ufeff',
  '*FAMILY-ABCD2345*',
  '“FAMILY-ABCD2345”.',
  'abcd2345',
  'ABCD 2345',
  'https://pano.example/katil/FAMILY-ABCD2345?from=chat',
  'Aile Panosu’nda ailemize katılın.\nKod: FAMILY-ABCD2345\nailepanosu://katil/FAMILY-ABCD2345',
  'Family Demirler için davet kodu: FAMILY-ABCD2345',
  'Family-Demirler için davet kodu: FAMILY-ABCD2345',
  'https://family-calendar.example/katil/FAMILY-ABCD2345',
  'https://family-calendar.example/katil/family-abcd2345',
])('%j holds the code', (typed) => {
  expect(parseInviteCode(typed)).toBe(CODE);
});

test.each([
  '',
  'FAMILY-',
  'FAMILYAB',
  'FAMILY-ABCD234',
  'FAMILY-ABCD23456',
  'FAMILY-ABCD2345Ş',
  'FAMILY-ABCD2340',
  'FAMILY-ABCD2341',
  'FAMILY-ABÇD2345',
  'Kodu sana yarın yollarım',
])('%j holds no code', (typed) => {
  expect(parseInviteCode(typed)).toBeNull();
});

test('any code survives either keyboard and either kind of link', () => {
  forAll(fc.stringMatching(/^FAMILY-[A-Z2-9]{8}$/), (code) => {
    const forms = [
      code.toLowerCase(),
      code.toLocaleLowerCase('tr'),
      code.toLowerCase().toLocaleUpperCase('tr'),
      inviteLinkOf('https://pano.example', code),
      inviteLinkOf('ailepanosu://', code),
    ];
    for (const form of forms) expect(parseInviteCode(form)).toBe(code);
  });
});

test.each([
  ['https://pano.example', 'https://pano.example/katil/FAMILY-ABCD2345'],
  ['https://pano.example/', 'https://pano.example/katil/FAMILY-ABCD2345'],
  ['ailepanosu://', 'ailepanosu://katil/FAMILY-ABCD2345'],
])('the link at %s is %s', (base, link) => {
  expect(inviteLinkOf(base, CODE)).toBe(link);
});

test('new codes use no character that is read as another', () => {
  expect(INVITE_ALPHABET).toMatch(/^[A-HJ-NP-Z2-9]{32}$/);
});
