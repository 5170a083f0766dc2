import { tintOf, type Palette, type Tone } from './palette';

const FOREGROUNDS = ['text', 'onPastel', 'onFill'] as const;
/** A little above 4.5, for the rounding of the tint. */
const READABLE = 4.6;
/** In hundredths. The gap above the last sets a complete day apart. */
const STRENGTH = { faintest: 15, strongestPartial: 75, full: 100 };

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

interface Scale {
  partial: DayShade[];
  complete?: DayShade;
}

const scales = new Map<string, Scale>();

/** Faintest first. On a dark card no ink is readable on the middle tints, so they are left out. */
function readableScaleOf(color: string, palette: Palette): Scale {
  const [tint, card] = [channelsOf(color), channelsOf(palette.card)];
  const scale: Scale = { partial: [] };
  for (let hundredths = STRENGTH.faintest; hundredths <= STRENGTH.full; hundredths += 1) {
    const strength = hundredths / 100;
    const seen = tint.map((value, at) => value * strength + (card[at] ?? 0) * (1 - strength));
    const foreground = FOREGROUNDS.find(
      (tone) => contrastOf(channelsOf(palette[tone]), seen) >= READABLE,
    );
    if (!foreground) continue;
    scale.complete = { background: tintOf(color, strength), foreground };
    if (hundredths <= STRENGTH.strongestPartial) scale.partial.push(scale.complete);
  }
  return scale;
}

/** A child's colour on a card, stronger as more is done. */
export function dayShadeOf(color: string, percent: number, palette: Palette): DayShade {
  const blank: DayShade = { background: tintOf(color, 0), foreground: 'text' };
  if (percent === 0) return blank;
  const key = color + palette.card;
  const scale = scales.get(key) ?? readableScaleOf(color, palette);
  scales.set(key, scale);
  const { partial, complete } = scale;
  return (
    (percent < 100 ? partial[Math.floor((partial.length * percent) / 100)] : complete) ?? blank
  );
}
