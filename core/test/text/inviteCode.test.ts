import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  appLinkOf,
  INVITE_ALPHABET,
  inviteLinkOf,
  isInviteLink,
  parseInviteCode,
  parseInviteLink,
} from '../../src';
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
  'family ab cd 23 45',
  'FAMILY-ABC-D23-45',
  'a b c d 2 3 4 5',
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
  'family ab cd 23 4',
  'family ab cd 23 456',
  'Davet kodu: FAMILY-ABCD23\nhttps://pano.example/katil',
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
      appLinkOf('https://pano.example', code),
    ];
    for (const form of forms) expect(parseInviteCode(form)).toBe(code);
  });
});

test('a browser sends no part of a link’s code to the server', () => {
  const { pathname, search, hash } = new URL(inviteLinkOf('https://pano.example', CODE));
  expect([pathname + search, hash]).toEqual(['/katil', `#${CODE}`]);
});

test.each([
  [inviteLinkOf('https://family-calendar.example', CODE), 'https://family-calendar.example'],
  [appLinkOf('https://family-calendar.example:8443', CODE), 'https://family-calendar.example:8443'],
  ['HTTPS://PANO.EXAMPLE/KATİL/#FAMİLY-ABCD2345', 'https://pano.example'],
  ['https://pano.example/katil/FAMILY-ABCD2345', 'https://pano.example'],
  ['ailepanosu://katil/FAMILY-ABCD2345', null],
  ['/katil?from=chat#FAMILY-ABCD2345', null],
])('the link %s has the code, and the server %s', (link, server) => {
  expect(parseInviteLink(link)).toEqual({ code: CODE, server });
});

test('an address that looks like a code is no invitation', () => {
  expect(parseInviteLink('https://family-calendar.example/pano')).toBeNull();
});

test.each([
  ['/katil', true],
  ['/katil#FAMILY-ABC', true],
  ['ailepanosu://katil/FAM', true],
  ['https://katil.example/pano', false],
  ['/katilim', false],
  ['ailepanosu://', false],
])('%s, which has no code, was meant as an invitation: %s', (link, isMeant) => {
  expect([parseInviteLink(link), isInviteLink(link)]).toEqual([null, isMeant]);
});

test('new codes use no character that is read as another', () => {
  expect(INVITE_ALPHABET).toMatch(/^[A-HJ-NP-Z2-9]{32}$/);
});
