export const LIGHT_PALETTE = {
  page: '#FFF9F3',
  card: '#FFFFFF',
  /** Tracks of switches and bars. */
  sunken: '#F6ECDF',
  border: '#F1E4D3',
  /** Outlines that must be seen: fields and empty tick boxes. */
  outline: '#998C7E',
  text: '#3B342F',
  muted: '#6B635D',
  /** Purple for text and icons. */
  accent: '#6450B8',
  accentFill: '#6F5BC4',
  accentSoft: '#F1EDFC',
  /** Text on any of the fills. */
  onFill: '#FFFFFF',
  /** Text on a pastel or a child's colour, which stay light in the dark too. */
  onPastel: '#2E2823',
  star: '#F7C94B',
  starEdge: '#D99E1B',
  starSoft: '#FFF3D1',
  growth: '#3F6F2B',
  growthFill: '#4E8038',
  growthSoft: '#EDF6E6',
  waiting: '#2F62AB',
  waitingSoft: '#E9F1FC',
  /** Only for a parent's destructive actions and form errors. */
  danger: '#B3372C',
  dangerFill: '#B3372C',
  dangerSoft: '#FDECE9',
  scrim: 'rgba(43, 35, 48, 0.5)',
  shadow: 'rgba(94, 70, 44, 0.08)',
};

export type Palette = typeof LIGHT_PALETTE;
export type Tone = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: '#1D1A26',
  card: '#292535',
  sunken: '#15131C',
  border: '#3B3549',
  outline: '#8B839C',
  text: '#F6F0E8',
  muted: '#BDB5C6',
  accent: '#C2B4F7',
  accentSoft: '#38305A',
  starSoft: '#463A1C',
  growth: '#AAD692',
  growthSoft: '#2A3927',
  waiting: '#A5C6F2',
  waitingSoft: '#25344D',
  danger: '#FFA79D',
  dangerSoft: '#4A2626',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

/** For drawings and bars, never for text. */
export const PASTELS = {
  purple: '#8B78D8',
  blue: '#5D8FD7',
  sky: '#8EB7E8',
  green: '#8DBB75',
  yellow: '#F7C94B',
  orange: '#F2A15F',
  coral: '#F29A8F',
  peach: '#F6B99A',
  pink: '#F6B5C5',
  lavender: '#B89DE8',
} as const;

/** A `#RRGGBB` colour that lets its ground show through, so one tint suits light and dark. */
export function tintOf(color: string, strength: number): string {
  const alpha = Math.round(strength * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
