import { AGE_GROUPS } from '@aile-panosu/core';
import { describe, expect, test } from 'vitest';
import { translate } from '../../src/locales/i18n';

const moments = Object.entries(translate('childMode.lines', { returnObjects: true }));

describe.each(moments)('the lines for "%s"', (_moment, linesByBand) => {
  test('are at least five for each age', () => {
    for (const band of AGE_GROUPS)
      expect(new Set(linesByBand[band]).size).toBeGreaterThanOrEqual(5);
  });

  test('are short for the youngest and calm for a teenager', () => {
    expect(linesByBand['3-5'].filter((line) => line.split(' ').length > 5)).toEqual([]);
    expect(linesByBand['13+'].filter((line) => /!|aferin|bahçe|çiçek/i.test(line))).toEqual([]);
  });
});
