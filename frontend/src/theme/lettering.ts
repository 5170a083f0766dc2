import { PixelRatio, type TextStyle } from 'react-native';

export const typeface = { regular: 'Nunito-Medium', bold: 'Nunito-Bold', black: 'Nunito-Black' };

const face = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const lettering = {
  display: face(typeface.black, 34, 42),
  title: face(typeface.black, 24, 31),
  heading: face(typeface.bold, 20, 27),
  strong: face(typeface.bold, 16, 22),
  body: face(typeface.regular, 16, 23),
  label: face(typeface.bold, 14, 19),
  small: face(typeface.regular, 14, 20),
  caption: face(typeface.bold, 12, 16),
};
export type Lettering = keyof typeof lettering;

/** How far the phone's text size may enlarge each. As on the phones, what is large grows less. */
export const LARGEST_SCALE: Record<Lettering, number> = {
  display: 1.3,
  title: 1.4,
  heading: 1.7,
  strong: 2,
  body: 2,
  label: 2,
  small: 2,
  caption: 2,
};

/** The room that a long word takes at the phone's text size. A narrower column would break it. */
export function wordWidth(): number {
  return 92 * Math.min(PixelRatio.getFontScale(), LARGEST_SCALE.strong);
}
