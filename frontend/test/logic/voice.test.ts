import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { unkindWordsIn } from './unkindWords';

/** Legal text and account errors that need a listed word: the text's key, and the words it may use. */
const EXEMPTIONS = {};

const ROOT = join(import.meta.dirname, '../../..');
const read = (file) => readFileSync(join(ROOT, file), 'utf8');
const exists = (file) => existsSync(join(ROOT, file));

function filesIn(folders, pattern) {
  return folders.filter(exists).flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((name) => pattern.test(name))
      .map((name) => join(folder, name)),
  );
}

function stringsIn(value, path) {
  if (typeof value === 'string') return [{ key: path.join('.'), text: value }];
  return Object.entries(value ?? {}).flatMap(([name, part]) => stringsIn(part, [...path, name]));
}

const translationsOf = (file) => stringsIn(JSON.parse(read(file)), []);
const stringsOf = (file) => stringsIn(JSON.parse(read(file)), [file]);
const wholeFile = (file) => ({ key: file, text: read(file) });

const localeTexts = filesIn(['frontend/src/locales'], /\.json$/).flatMap(translationsOf);
const contentTexts = filesIn(['frontend/src/content', 'backend/src'], /\.json$/).flatMap(stringsOf);
const sources = filesIn(['frontend/src', 'backend/src', 'core/src'], /\.tsx?$/).map(wholeFile);
const pages = filesIn(['frontend/public'], /\.(html|css|js|json|webmanifest|txt)$/).map(wholeFile);
const appSettings = ['frontend/app.json'].filter(exists).flatMap(stringsOf);
const shippedTexts = [...localeTexts, ...contentTexts, ...sources, ...pages, ...appSettings];

const keysMatching = (texts, pattern) =>
  texts.filter(({ text }) => pattern.test(text)).map(({ key }) => key);

describe('promise 8: no shipped text blames, labels or compares a child', () => {
  const found = shippedTexts.flatMap(({ key, text }) =>
    unkindWordsIn(text).map((word) => `${key}: ${word}`),
  );
  const exempted = Object.entries(EXEMPTIONS).flatMap(([key, words]) =>
    words.map((word) => `${key}: ${word}`),
  );

  test('the check reads the screens, the library and the source', () => {
    expect(keysMatching(localeTexts, /^Kaydet$/)).not.toEqual([]);
    expect(keysMatching(contentTexts, /^Yatağını topla$/)).not.toEqual([]);
    expect(keysMatching(sources, /function findTemplates/)).not.toEqual([]);
  });

  test('no text has an unkind word', () => {
    expect(found.filter((use) => !exempted.includes(use))).toEqual([]);
  });

  test('every exemption is still needed', () => {
    expect(exempted.filter((use) => !found.includes(use))).toEqual([]);
  });

  test.each([
    ['BAŞARISIZ', 'başarısız'],
    ['İhmal edildi', 'ihmal'],
    ['İHMAL'.normalize('NFD'), 'ihmal'],
    ['Çok AKILLISIN!', 'akıllısın'],
    ['Şampiyon sensin', 'şampiyon'],
    ['Yoksa üzülürüz', 'üzülürüz'],
    ['Bir görevi kaçırdın.', 'kaçırdın'],
    ['(Puanlarını kaybettin)', 'kaybettin'],
    ['{{count}} eksiğin var', 'eksiğin'],
    ['Bu senin ayıbın', 'ayıbın'],
    ['Yine başaramıyorsun', 'başaramıyorsun'],
    ['“Reddedildi”', 'reddedildi'],
    ['Hedefin süresi\u00a0doldu', 'süresi doldu'],
    ['Bu son\nşansın', 'son şansın'],
    ['Annene göster', 'annene'],
    ['Babanla konuş', 'babanla'],
    ['EŞİNİZİ davet edin', 'eşinizi'],
    ['Mola günü', 'mola'],
  ])('the check catches %j', (text, word) => {
    expect(unkindWordsIn(text)).toEqual([word]);
  });

  test.each([
    'Musluğu kapat',
    'Sorumluluk',
    'Şifremi unuttum',
    'Bunu yapmadan önce kaydedin',
    'Başardın!',
    'Yalnızca aileniz görür',
    'Babaanneni ara',
    'Suçiçeği aşısı',
    'Cezayir',
    'Akıllı telefonunuzda açın',
  ])('the check lets %j through', (text) => {
    expect(unkindWordsIn(text)).toEqual([]);
  });
});

describe.each([
  {
    rule: 'no suffix is attached to a variable, since it would have to change with the value',
    pattern: /\}\}["”]?['’]?\p{L}/u,
    texts: localeTexts,
    wrong: ["{{name}}'in görevleri", '{{time}}’da', '“{{title}}”ı sil', '{{count, number}}ü'],
    right: ['{{name}} için', '“{{title}}” silinsin mi?', '{{done}}/{{total}}'],
  },
  {
    rule: 'a noun after a number is singular',
    pattern: /(\d|\{\{count[^}]*\}\}) (görev|puan|ödül|rozet|hedef|adım|gün)l[ae]r/u,
    texts: localeTexts,
    wrong: ['{{count}} görevler', '5 puanlar'],
    right: ['{{count}} görev', '7 günlük seri'],
  },
  {
    rule: 'the percent sign stands before its number',
    pattern: /(\d|\}\})%/,
    texts: localeTexts,
    wrong: ['60%', '{{percent}}%'],
    right: ['%60', '{{day}} %{{percent}}'],
  },
  {
    rule: 'no style changes the case of text, which would turn i into I',
    pattern: /textTransform|text-transform/,
    texts: [...sources, ...pages],
    wrong: ["{ textTransform: 'uppercase' }"],
    right: ['{ transform: [{ scale }] }'],
  },
])('$rule', ({ pattern, texts, wrong, right }) => {
  test('holds in all that ships', () => {
    expect(keysMatching(texts, pattern)).toEqual([]);
  });

  test('the check tells wrong from right', () => {
    expect([...wrong, ...right].filter((text) => pattern.test(text))).toEqual(wrong);
  });
});
