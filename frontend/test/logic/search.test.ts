import { AREAS } from '@aile-panosu/core';
import { describe, expect, test } from 'vitest';
import { findTemplates, TASK_TEMPLATES } from '../../src/content/library';
import phrases from './searchPhrases.json';

const titlesFor = (query, filter = {}) =>
  findTemplates({ query, ...filter }).map(({ titleTr }) => titleTr);
const withoutTurkishLetters = (text) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ı', 'i');
const keystrokesOf = (text) => [...text].map((_, index) => text.slice(0, index + 1));

const BEST_MATCHES = [
  ['ödevlerini yap', 'Ödevini yap'],
  ['ev ödevi', 'Ödevini yap'],
  ['odayı topla', 'Odanı topla'],
  ['elini yıka', 'Yemekten önce ellerini yıka'],
  ['ders çalış', 'Ödevini yap'],
  ['koşu', 'Hafif tempoda koş'],
  ['kitap okumak', '20 dakika kitap oku'],
  ['diş fırçalama', 'Sabah dişlerini fırçala'],
  ['el yıkamak', 'Yemekten önce ellerini yıka'],
  ['yatak', 'Yatağını topla'],
  ['oda toplama', 'Odanı topla'],
  ['su içme', 'Uyanınca bir bardak su iç'],
  ['odayı', 'Odanı topla'],
  ['yüzmeye git', 'Yüzme dersine katıl'],
  ['gitar', 'Enstrümanını çalış'],
  ['erken yat', 'Uyku saatinde yatağına gir'],
  ['dede', 'Bir aile büyüğünü ara'],
];

describe.each(BEST_MATCHES)('%j', (query, title) => {
  test(`finds “${title}” first, in any case and on any keyboard`, () => {
    const plain = withoutTurkishLetters(query);
    const spellings = [query, query.toLocaleUpperCase('tr'), query.normalize('NFD'), plain];
    for (const typed of [...spellings, plain.toUpperCase()])
      expect(titlesFor(typed)[0], typed).toBe(title);
  });

  test('finds something at every keystroke', () => {
    expect(keystrokesOf(query).filter((typed) => titlesFor(typed).length === 0)).toEqual([]);
  });
});

test.each(AREAS)('each title in %s finds its own template first, on any keyboard', (area) => {
  const isFirst = ({ titleTr }) =>
    [titleTr, withoutTurkishLetters(titleTr)].every((typed) => titlesFor(typed)[0] === titleTr);
  expect(findTemplates({ area }).filter((template) => !isFirst(template))).toEqual([]);
});

test.each(['Yemeği yapana “eline sağlık” de', "Ay'ı ve yıldızları gözlemle"])(
  '%j stays listed at every keystroke of typing it',
  (title) => {
    expect(keystrokesOf(title).filter((typed) => !titlesFor(typed).includes(title))).toEqual([]);
  },
);

test.each([
  ['dis', 'Sabah dişlerini fırçala'],
  [' okuma  kitap ', '20 dakika kitap oku'],
  ['BULASIK', 'Bulaşık makinesini boşalt'],
  ['kagit', 'Biten tuvalet kâğıdını yenile'],
  ['burun', 'Burnunu mendille sil'],
  ['agiz', 'Yemekten sonra ağzını sil'],
  ['"lütfen"', 'İsterken “lütfen” de'],
  ['kes-yapıştır', 'Ailenle kes yapıştır yap'],
])('%j finds %j among a few', (query, title) => {
  expect(titlesFor(query)).toContain(title);
  expect(titlesFor(query).length).toBeLessThan(12);
});

test.each([
  ['diş ipi', 'Sabah dişlerini fırçala'],
  ['oda', 'Banyodan sonra saçını kurula'],
  ['kart', 'Kardeşinle oyun oyna'],
  ['okuma', 'Okul çantanı hazırla'],
  ['okuma', 'Ara öğün için bir meyve seç'],
  ['elma', 'Ayrılırken el salla'],
  ['alerji', 'Duş al'],
])('%j does not find %j', (query, title) => {
  expect(TASK_TEMPLATES.map(({ titleTr }) => titleTr)).toContain(title);
  expect(titlesFor(query)).not.toContain(title);
});

test.each([
  ['hijyen', 'Duş al'],
  ['temizlik', 'Odanı süpür'],
  ['düzen', 'Montunu askıya as'],
  ['ev işi', 'Çöpü çıkar'],
  ['spor', 'Futbol oyna'],
  ['nezaket', 'Komşuna selam ver'],
])('the topic %j finds %j, whose title does not name it', (query, title) => {
  expect(titlesFor(query)).toContain(title);
  expect(titlesFor(query)).not.toContain('Ödevini yap');
});

test('the query, the age and the area narrow together', () => {
  expect(titlesFor('bisiklet', { ageGroup: '13+', area: 'physical' })).toEqual(['Bisiklete bin']);
  expect(titlesFor('bisiklet', { ageGroup: '13+', area: 'social' })).toEqual([]);
});

test('where the best match is for another age, the nearest for this one is listed', () => {
  expect(titlesFor('kitap oku', { ageGroup: '3-5' })).toContain('Resimli bir kitabı incele');
});

// Model-written and model-labelled before the search was. Tuning to them would void the figure.
test('most phrases that the search was not tuned to find a fitting template', () => {
  const places = Object.entries(phrases).map(([query, ids]) =>
    findTemplates({ query }).findIndex(({ id }) => ids.includes(id)),
  );
  const foundAmong = (count) => places.filter((place) => place >= 0 && place < count).length;
  expect(foundAmong(1)).toBeGreaterThanOrEqual(49);
  expect(foundAmong(3)).toBeGreaterThanOrEqual(56);
});
