import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  capitalize,
  compareTurkish,
  initialOf,
  matchesSearch,
  normalizeLine,
  normalizeText,
} from '../../src';
import { forAll } from '../samples';

const finds = (query, text) => matchesSearch(text, query);

describe('search', () => {
  test.each([
    ['dis', 'Diş'],
    ['ILAC', 'ilaç'],
    ['kagit', 'Kâğıt'],
    ['İLAÇ'.normalize('NFD'), 'ilaç'],
    ['  fırçala\u00a0diş ', 'Dişlerini fırçala'],
    ['', 'Odanı topla'],
    ['ay’ı', "Ay'ı gözlemle"],
    ['kes-yapıştır', 'Ailenle kes yapıştır yap'],
    ['"kolay gelsin", de.', 'Birine “kolay gelsin” de'],
  ])('%j finds %j', (query, text) => {
    expect(finds(query, text)).toBe(true);
  });

  test.each([
    ['diş ipi', 'Dişlerini fırçala'],
    ['oda', 'Banyodan sonra saçını kurula'],
    ['[a-z]+', 'Odanı topla'],
  ])('%j does not find %j', (query, text) => {
    expect(finds(query, text)).toBe(false);
  });

  test('any text is found in either case, typed on a keyboard with or without Turkish letters', () => {
    const turkish = 'çğıöşüâÇĞİÖŞÜIiktp ';
    const plain = 'cgiosuaCGIOSUIiktp ';
    forAll(fc.string({ unit: fc.constantFrom(...turkish) }), (text) => {
      const queries = [
        text.toUpperCase(),
        text.toLowerCase(),
        text.toLocaleUpperCase('tr'),
        text.toLocaleLowerCase('tr'),
        text.normalize('NFD'),
        [...text].map((letter) => plain[turkish.indexOf(letter)]).join(''),
      ];
      expect(queries.filter((query) => !finds(query, text))).toEqual([]);
    });
  });

  test('a title stays listed at every keystroke of typing it', () => {
    const title = 'Yemeği yapana “eline sağlık” de';
    const typed = [...title].map((_, index) => title.slice(0, index + 1));
    expect(typed.filter((query) => !finds(query, title))).toEqual([]);
  });
});

describe('stored text', () => {
  test('is composed, and loses what is invisible', () => {
    expect(normalizeLine(`\ufeff ${'Çağla'.normalize('NFD')}\u00a0\t\nSu\u200e `)).toBe('Çağla Su');
  });

  test.each(['👩‍🔧 🛏️', "Ali'nin <b>notu</b> & 100%", 'Bir satır\n\nBir satır daha'])(
    'keeps %j as it is',
    (text) => {
      expect(normalizeText(text)).toBe(text);
    },
  );

  test('is the same after the server tidies what the form has tidied', () => {
    const unit = fc.constantFrom(...'aIİşg \n\u00a0\u200b\u0306\u0307\ufeff');
    forAll(fc.string({ unit }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      expect(normalizeLine(normalizeLine(text))).toBe(normalizeLine(text));
    });
  });
});

describe('names', () => {
  test.each([
    ['ipek', 'İ'],
    ['ırmak', 'I'],
    [' çağla'.normalize('NFD'), 'Ç'],
    ['🌸 Ada', '🌸'],
    ['', ''],
  ])('the initial of %j is %j', (name, initial) => {
    expect(initialOf(name)).toBe(initial);
  });

  test.each([
    [' ip  atla ', 'İp atla'],
    ['ışığı kapat', 'Işığı kapat'],
    ['', ''],
  ])('%j starts a sentence as %j', (text, sentence) => {
    expect(capitalize(text)).toBe(sentence);
  });

  test('sort by the Turkish alphabet', () => {
    const names = ['Cem', 'Çağla', 'deniz', 'Irmak', 'İpek', 'Ozan', 'Ömer', 'Suna', 'Şebnem'];
    expect(names.toReversed().sort(compareTurkish)).toEqual(names);
  });
});
