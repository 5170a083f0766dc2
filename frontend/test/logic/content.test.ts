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
import pictureWords from '../../src/content/pictureWords.json';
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
});

describe('packages', () => {
  test('are the four of the specification', () => {
    expect(TASK_PACKAGES.map(({ id }) => id)).toEqual(['morning', 'bedtime', 'school', 'helpful']);
  });

  describe.each(AGE_GROUPS)('for %s', (ageGroup) => {
    test.each(TASK_PACKAGES)(
      '$id has 3 to 6 tasks of that age, each with its own picture',
      (pack) => {
        const templates = templatesOf(pack, ageGroup);
        expect(templates.map(({ id }) => id)).toEqual(pack.templateIds[ageGroup]);
        expect([3, 4, 5, 6]).toContain(templates.length);
        expect(repeatsIn(iconsOf(templates))).toEqual([]);
        for (const { id, ageGroups } of templates) expect(ageGroups, id).toContain(ageGroup);
      },
    );

    test('they share no task, so each one can be added whole beside the others', () => {
      const ids = TASK_PACKAGES.flatMap(({ templateIds }) => templateIds[ageGroup]);
      expect(repeatsIn(ids)).toEqual([]);
    });

    test.each([
      ['morning', 'morning', EVERY_DAY],
      ['bedtime', 'night', EVERY_DAY],
      ['school', 'evening', [1, 2, 3, 4, 7]],
      ['helpful', 'evening', EVERY_DAY],
    ])('%s fills the %s slot on days %j', (id, defaultSlot, defaultWeekdays) => {
      expect(packageNamed(id).weekdays).toEqual(defaultWeekdays);
      for (const template of templatesOf(packageNamed(id), ageGroup)) {
        expect(template).toMatchObject({ defaultSlot, defaultWeekdays });
        expect(template.once).toBeUndefined();
      }
    });
  });

  test.each(TASK_PACKAGES)('$id has a different list for each age', ({ templateIds }) => {
    expect(repeatsIn(AGE_GROUPS.map((ageGroup) => templateIds[ageGroup].join()))).toEqual([]);
  });

  test('give no points for getting dressed from nine on', () => {
    const older = TASK_PACKAGES.flatMap((pack) =>
      ['9-12', '13+'].flatMap((ageGroup) => templatesOf(pack, ageGroup)),
    );
    expect(titlesOf(older).filter((title) => / giy$/.test(title))).toEqual([]);
  });

  test('keep the template ids from which the first release derived its tasks', () => {
    const released = `wash-face drink-water-morning get-dressed make-bed brush-teeth-morning
      comb-hair put-things-back put-on-pyjamas laundry-in-basket brush-teeth-night
      choose-bedtime-book go-to-bed-on-time pass-on-school-notices check-pencil-case
      fill-water-bottle pack-school-bag lay-out-clothes put-shoes-away offer-help help-set-table
      carry-plate wipe-table`.split(/\s+/);
    expect(TASK_TEMPLATES.map(({ id }) => id)).toEqual(expect.arrayContaining(released));
  });
});

describe('suggested rewards', () => {
  test('have costs that the store accepts', () => {
    for (const { cost } of SUGGESTED_REWARDS)
      expect(fieldRules.cost(cost)).toEqual({ value: cost });
  });

  test.each(AGE_GROUPS)('start with time together that two mornings earn at %s', (ageGroup) => {
    const morning = templatesOf(packageNamed('morning'), ageGroup);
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
      ...Object.keys(pictureWords),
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

  test('none that a small child can get shows a blade, a flame or a red sign', () => {
    const misleading = /💇|✂️|🔪|🪒|🪓|🔥|🕯️|💉|🔌|❓|❗|❌|🔺|🚫/u;
    // Where cutting is the task, the title has an adult do it with the child.
    const templates = findTemplates({ ageGroup: '3-5' }).filter(
      ({ titleTr }) => !titleTr.startsWith('Ailenle kes'),
    );
    const all = [
      ...iconsOf([...templates, ...SUGGESTED_REWARDS]),
      ...[...TASK_PICTURES, ...REWARD_PICTURES].map(({ emoji }) => emoji),
      ...Object.keys(pictureWords),
    ];
    expect(all.filter((emoji) => misleading.test(emoji))).toEqual([]);
  });

  test('a task without a picture gets the one of its area', () => {
    expect(pictureOf({ icon: '🦷', area: 'academic' })).toBe('🦷');
    expect(pictureOf({ icon: '', area: 'academic' })).toBe('📖');
    expect(repeatsIn(AREAS.map((area) => pictureOf({ icon: '', area })))).toEqual([]);
  });
});
