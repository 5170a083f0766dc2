import { describe, expect, test } from 'vitest';
import { CHILD_COLORS } from '../../src/theme/childAppearance';
import { dayShadeOf } from '../../src/theme/dayShades';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/palette';

const bytesOf = (color) => [...Buffer.from(color.slice(1), 'hex')];
const linear = (byte) => (byte <= 10 ? byte / 3294.6 : ((byte + 14.025) / 269.025) ** 2.4);
const lightOf = ([r, g, b]) => 0.05 + 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b);

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('in the %s palette', (_name, palette) => {
  test('a day’s number is readable at any percentage, in colours that we do not offer too', () => {
    for (const color of [...Object.values(CHILD_COLORS), '#000000', '#FFFFFF', '#808080']) {
      for (let percent = 0; percent <= 100; percent += 1) {
        const { background, foreground } = dayShadeOf(color, percent, palette);
        const tint = bytesOf(background);
        const seen = bytesOf(palette.card).map(
          (card, at) => card + ((tint[at] - card) * tint[3]) / 255,
        );
        const lights = [lightOf(seen), lightOf(bytesOf(palette[foreground]))];
        expect(Math.max(...lights) / Math.min(...lights), background).toBeGreaterThanOrEqual(4.5);
      }
    }
  });

  test('every tenth of a day has a shade of its own', () => {
    for (const color of Object.values(CHILD_COLORS)) {
      const alphaAt = (percent) => bytesOf(dayShadeOf(color, percent, palette).background)[3];
      for (let percent = 0; percent <= 90; percent += 1) {
        expect(alphaAt(percent + 10) - alphaAt(percent), `${color} at ${percent}`).toBeGreaterThan(
          8,
        );
      }
    }
  });

  test('more done is a stronger tint', () => {
    for (const color of Object.values(CHILD_COLORS)) {
      const alphas = [0, 1, 50, 99, 100].map(
        (percent) => bytesOf(dayShadeOf(color, percent, palette).background)[3],
      );
      expect(alphas).toEqual([...new Set(alphas)].sort((a, b) => a - b));
    }
  });
});
