import { AGE_GROUPS, AREAS, EVERY_DAY, fieldRules, searchKeyOf, SLOTS } from '@aile-panosu/core';
import { describe, expect, test } from 'vitest';
import {
  findTemplates,
  TASK_PACKAGES,
  TASK_TEMPLATES,
  templatesOf,
} from '../../src/content/library';
import {
  AREA_PICTURES,
  pictureOf,
  REWARD_PICTURES,
  TASK_PICTURES,
} from '../../src/content/pictures';
import { SUGGESTED_REWARDS } from '../../src/content/suggestedRewards';

/** One character, with the mark that asks for colour where it would otherwise be drawn as text. */
const ONE_EMOJI = /^(\p{Emoji_Presentation}|\p{Extended_Pictographic}\ufe0f)$/u;
/** What came after Emoji 12, and is an empty box on older phones. */
const NEW_EMOJI =
  /[\u{26a7}\u{1f6d6}-\u{1f6df}\u{1f6fb}\u{1f6fc}\u{1f7f0}\u{1f90c}\u{1f972}\u{1f977}-\u{1f979}\u{1f9a3}\u{1f9a4}\u{1f9ab}-\u{1f9ad}\u{1f9cb}\u{1f9cc}\u{1fa74}-\u{1fa77}\u{1fa7b}-\u{1fa7f}\u{1fa83}-\u{1fa8f}\u{1fa96}-\u{1faff}]/u;

const repeatsIn = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const titlesOf = (items) => items.map(({ titleTr }) => titleTr);
const iconsOf = (items) => items.map(({ icon }) => icon);
const packageNamed = (name) => TASK_PACKAGES.find(({ id }) => id === name);

describe.each([
  ['templates', TASK_TEMPLATES],
  ['packages', TASK_PACKAGES],
  ['suggested rewards', SUGGESTED_REWARDS],
])('%s', (_, items) => {
  test('have distinct kebab-case ids', () => {
    const ids = items.map(({ id }) => id);
    expect(repeatsIn(ids)).toEqual([]);
    expect(ids.filter((id) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  test('differ by more than spelling, word order or a number', () => {
    const wordsOf = (title) =>
      searchKeyOf(title)
        .match(/[a-z]+/g)
        .sort()
        .join(' ');
    expect(repeatsIn(titlesOf(items).map(wordsOf))).toEqual([]);
  });

  test('have titles that fit a tile and are saved as they are', () => {
    for (const title of titlesOf(items)) {
      expect(fieldRules.title(title)).toEqual({ value: title });
      expect(title.length, title).toBeLessThanOrEqual(32);
    }
  });
});

describe('the task library', () => {
  test('holds hundreds of templates', () => {
    expect(TASK_TEMPLATES.length).toBeGreaterThanOrEqual(320);
  });

  test('gives each template values that the task editor accepts', () => {
    for (const { id, area, ageGroups, defaultPoints, defaultSlot } of TASK_TEMPLATES) {
      expect(AREAS, id).toContain(area);
      expect(SLOTS, id).toContain(defaultSlot);
      expect(fieldRules.points(defaultPoints), id).toEqual({ value: defaultPoints });
      expect(ageGroups, id).not.toEqual([]);
      expect(ageGroups, id).toEqual(AGE_GROUPS.filter((group) => ageGroups.includes(group)));
    }
  });

  test('says what to do, never what not to do', () => {
    expect(titlesOf(TASK_TEMPLATES).filter((title) => /m[ae]$/.test(title))).toEqual([]);
  });

  test('has no task about dry nights, finished plates, weight, tears, grades, kisses or worship', () => {
    const ruledOut =
      /\b(kuru (kal|uyan)|altini|(tabag|yemeg)ini bitir|kilo|diyet|agla|not al|op\b|saril|namaz|dua\b|oruc)/;
    expect(titlesOf(TASK_TEMPLATES).filter((title) => ruledOut.test(searchKeyOf(title)))).toEqual(
      [],
    );
  });
});

describe('finding templates', () => {
  test('an empty filter lists them all, in the order of the file', () => {
    expect(findTemplates({})).toEqual(TASK_TEMPLATES);
    expect(findTemplates({ query: '  ', ageGroup: null, area: null })).toEqual(TASK_TEMPLATES);
  });

  test.each(AGE_GROUPS)('%s lists exactly the templates tagged so', (ageGroup) => {
    const listed = findTemplates({ ageGroup });
    for (const template of TASK_TEMPLATES) {
      expect(listed.includes(template), template.id).toBe(template.ageGroups.includes(ageGroup));
    }
  });

  test.each(AGE_GROUPS.flatMap((ageGroup) => AREAS.map((area) => [ageGroup, area])))(
    '%s has a real choice in %s',
    (ageGroup, area) => {
      const listed = findTemplates({ ageGroup, area });
      expect(listed.length).toBeGreaterThanOrEqual(20);
      expect(new Set(listed.map((template) => template.area))).toEqual(new Set([area]));
    },
  );

  test.each([
    ['dis', 'Sabah dişlerini fırçala'],
    ['DİŞ FIRÇALAMA', 'Yatmadan önce dişlerini fırçala'],
    ['el yıkamak', 'Yemekten önce ellerini yıka'],
    ['yatak', 'Yatağını topla'],
    ['oda toplama', 'Odanı topla'],
    ['odev', 'Ödevini yap'],
    ['su içme', 'Uyanınca bir bardak su iç'],
    [' okuma  kitap ', '20 dakika kitap oku'],
    ['BULASIK', 'Bulaşık makinesini boşalt'],
    ['kagit', 'Biten tuvalet kâğıdını yenile'],
    ['tesekkur', 'Birine teşekkür et'],
    ['burun', 'Burnunu mendille sil'],
    ['agiz', 'Yemekten sonra ağzını sil'],
    ['"lütfen"', 'İsterken “lütfen” de'],
  ])('%j finds %j', (query, title) => {
    const titles = titlesOf(findTemplates({ query }));
    expect(titles).toContain(title);
    expect(titles.length).toBeLessThan(12);
  });

  test.each([
    ['hijyen', 'Duş al'],
    ['temizlik', 'Odanı süpür'],
    ['düzen', 'Montunu askıya as'],
    ['ev işi', 'Çöpü çıkar'],
    ['spor', 'Futbol oyna'],
    ['nezaket', 'Komşuna selam ver'],
  ])('the topic %j finds %j, whose title does not name it', (query, title) => {
    const titles = titlesOf(findTemplates({ query }));
    expect(titles).toContain(title);
    expect(titles).not.toContain('Ödevini yap');
  });

  test('the query, the age and the area narrow together', () => {
    const filter = { query: 'bisiklet', ageGroup: '13+', area: 'physical' };
    expect(titlesOf(findTemplates(filter))).toEqual(['Bisiklete bin']);
    expect(findTemplates({ ...filter, area: 'social' })).toEqual([]);
  });
});

describe('packages', () => {
  test('are the four of the specification', () => {
    expect(TASK_PACKAGES.map(({ id }) => id)).toEqual(['morning', 'bedtime', 'school', 'helpful']);
  });

  test.each(TASK_PACKAGES)(
    '$id has 5 or 6 tasks for any age, each with its own picture',
    (pack) => {
      const templates = templatesOf(pack);
      expect(templates.map(({ id }) => id)).toEqual(pack.templateIds);
      expect([5, 6]).toContain(templates.length);
      expect(repeatsIn(iconsOf(templates))).toEqual([]);
      for (const { id, ageGroups } of templates) expect(ageGroups, id).toEqual(AGE_GROUPS);
    },
  );

  test('share no task, so each one can be added whole beside the others', () => {
    expect(repeatsIn(TASK_PACKAGES.flatMap(({ templateIds }) => templateIds))).toEqual([]);
  });

  test.each([
    ['morning', 'morning', EVERY_DAY],
    ['bedtime', 'night', EVERY_DAY],
    ['school', 'evening', [1, 2, 3, 4, 7]],
    ['helpful', 'evening', EVERY_DAY],
  ])('%s fills the %s slot on days %j', (id, slot, weekdays) => {
    const slots = templatesOf(packageNamed(id)).map(({ defaultSlot }) => defaultSlot);
    expect(new Set(slots)).toEqual(new Set([slot]));
    expect(packageNamed(id).weekdays).toEqual(weekdays);
  });
});

describe('suggested rewards', () => {
  test('have costs that the store accepts', () => {
    for (const { cost } of SUGGESTED_REWARDS)
      expect(fieldRules.cost(cost)).toEqual({ value: cost });
  });

  test('start with time together that two mornings earn', () => {
    const morning = templatesOf(packageNamed('morning'));
    const points = morning.reduce((sum, { defaultPoints }) => sum + defaultPoints, 0);
    expect(SUGGESTED_REWARDS[0].titleTr).toMatch(/^Birlikte/);
    expect(SUGGESTED_REWARDS[0].cost).toBeLessThanOrEqual(2 * points);
  });
});

describe('pictures', () => {
  test('each is one emoji that an older phone can draw', () => {
    const all = [
      ...iconsOf([...TASK_TEMPLATES, ...TASK_PACKAGES, ...SUGGESTED_REWARDS]),
      ...[...TASK_PICTURES, ...REWARD_PICTURES].map(({ emoji }) => emoji),
      ...Object.values(AREA_PICTURES),
    ];
    expect(all.filter((emoji) => !ONE_EMOJI.test(emoji) || NEW_EMOJI.test(emoji))).toEqual([]);
  });

  test.each([
    ['task', TASK_PICTURES, Object.values(AREA_PICTURES)],
    ['reward', REWARD_PICTURES, iconsOf(SUGGESTED_REWARDS)],
  ])('the %s picker names each choice once and offers the defaults', (_, pictures, defaults) => {
    const emojis = pictures.map(({ emoji }) => emoji);
    expect(repeatsIn(emojis)).toEqual([]);
    expect(repeatsIn(['', ...pictures.map(({ nameTr }) => nameTr)])).toEqual([]);
    expect(emojis).toEqual(expect.arrayContaining(defaults));
  });

  test('a task without a picture gets the one of its area', () => {
    expect(pictureOf({ icon: '🦷', area: 'academic' })).toBe('🦷');
    expect(pictureOf({ icon: '', area: 'academic' })).toBe('📖');
    expect(repeatsIn(AREAS.map((area) => pictureOf({ icon: '', area })))).toEqual([]);
  });
});
