import { AGE_GROUPS } from '@aile-panosu/core';
import { expect, test } from 'vitest';
import { TASK_PACKAGES, templatesOf } from '../../src/content/library';
import { withLikeTasks } from '../../src/content/likeTasks';

const isLike = (titleTr, wantedSlot, title, slot) =>
  withLikeTasks({ titleTr }, wantedSlot).isLike({ title, slot });

test.each([
  ['Sabah dişlerini fırçala', 'Dişlerini fırçala', 'morning', true],
  ['Sabah dişlerini fırçala', 'DISLERINI FIRCALA', 'morning', true],
  ['Sabah dişlerini fırçala', 'Dişlerini fırçala', 'night', false],
  ['Oyuncakları topla', 'Oyuncaklarını topla', 'morning', true],
  ['Odanı topla', 'Yatağını topla', 'morning', false],
  ['20 dakika kitap oku', 'Oku', 'morning', false],
])('%j in the morning is like %j in the %s: %s', (wanted, title, slot, expected) => {
  expect(isLike(wanted, 'morning', title, slot)).toBe(expected);
});

test.each(AGE_GROUPS)("no task of the packages for %s keeps out another's", (ageGroup) => {
  const all = TASK_PACKAGES.flatMap((pack) => templatesOf(pack, ageGroup));
  const alike = all.flatMap((one) =>
    all
      .filter(
        (other) =>
          one !== other && isLike(one.titleTr, one.defaultSlot, other.titleTr, other.defaultSlot),
      )
      .map((other) => [one.id, other.id]),
  );
  expect(alike).toEqual([]);
});
