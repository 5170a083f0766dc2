import { PASTELS } from './palette';

export const CHILD_COLORS = {
  lavender: PASTELS.lavender,
  sky: PASTELS.sky,
  green: PASTELS.green,
  orange: PASTELS.orange,
  pink: PASTELS.pink,
  yellow: PASTELS.yellow,
  turquoise: '#74C7CE',
  coral: PASTELS.coral,
  mint: '#9ADBBB',
  peach: PASTELS.peach,
  orchid: '#DDA2DD',
  lime: '#C8D86B',
} as const;

/** Ionicons names. */
export const CHILD_ICONS = [
  'happy',
  'rocket',
  'paw',
  'flower',
  'football',
  'planet',
  'musical-notes',
  'fish',
  'color-palette',
  'bicycle',
  'ice-cream',
  'game-controller',
] as const;
export type ChildIconName = (typeof CHILD_ICONS)[number];

/** A newer app may have stored an icon that this one does not know. */
export function knownChildIcon(icon: string): ChildIconName {
  return CHILD_ICONS.find((known) => known === icon) ?? CHILD_ICONS[0];
}
