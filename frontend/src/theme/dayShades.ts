import { tintOf, type Palette, type Tone } from './palette';

const FOREGROUNDS = ['text', 'onPastel', 'onFill'] as const;
/** A little above 4.5, for the rounding of the tint. */
const READABLE = 4.6;
const THINNING = 0.03;

const channelsOf = (color: string): number[] =>
  [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255);

/** As WCAG defines it. */
function luminanceOf(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(one: number[], other: number[]): number {
  const ratio = (luminanceOf(one) + 0.05) / (luminanceOf(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

interface DayShade {
  background: string;
  foreground: Tone;
}

/** A child's colour on a card, stronger as more is done, and thinned where no ink would be readable. */
export function dayShadeOf(color: string, percent: number, palette: Palette): DayShade {
  const card = channelsOf(palette.card);
  const wanted = { 0: 0, 100: 1 }[percent] ?? 0.15 + percent * 0.006;
  for (let strength = wanted; strength > 0; strength -= THINNING) {
    const seen = channelsOf(color).map(
      (value, at) => value * strength + (card[at] ?? 0) * (1 - strength),
    );
    const foreground = FOREGROUNDS.find(
      (tone) => contrastOf(channelsOf(palette[tone]), seen) >= READABLE,
    );
    if (foreground) return { background: tintOf(color, strength), foreground };
  }
  return { background: tintOf(color, 0), foreground: 'text' };
}
