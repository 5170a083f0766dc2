import { searchKeyOf } from '@aile-panosu/core';
import { expect, test } from 'vitest';
import { suggestPicture } from '../../src/content/pictureSuggestions';
import pictureWords from '../../src/content/pictureWords.json';

test.each([
  ['Yatmadan önce dişlerini fırçala', '🦷'],
  ['Okul çantasını hazırla', '🎒'],
  ['YATAGINI TOPLA', '🛏️'],
  ['odayi topla', '🏠'],
  ['Masanı topla', '📦'],
  ['Topu bahçede bırak', '⚽'],
  ['Kitabını bitir', '📖'],
  ['Yüzünü yıka', '💦'],
  ['Yüzmeye git', '🏊'],
  ['Parkta dondurma', '🍦'],
])('%j suggests %s', (title, emoji) => {
  expect(suggestPicture(title)).toBe(emoji);
});

test.each(['', '  ', 'Sürpriz', 'Toprağı kaz', 'Dışarı çık'])('%j suggests nothing', (title) => {
  expect(suggestPicture(title)).toBeUndefined();
});

test('each word of the list leads to its own picture, and is listed once', () => {
  const pairs = Object.entries(pictureWords).flatMap(([emoji, words]) =>
    words.split(' ').map((word) => [word, emoji]),
  );
  expect(pairs.filter(([word, emoji]) => suggestPicture(word) !== emoji)).toEqual([]);
  expect(new Set(pairs.map(([word]) => searchKeyOf(word))).size).toBe(pairs.length);
});
