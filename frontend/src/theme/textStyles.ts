import { PixelRatio, StyleSheet, type TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Nunito-Medium',
  bold: 'Nunito-Bold',
  black: 'Nunito-Black',
  icons: 'ionicons',
};

const face = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const textStyles = StyleSheet.create({
  display: face(fontFamilies.black, 34, 42),
  title: face(fontFamilies.black, 24, 31),
  heading: face(fontFamilies.bold, 20, 27),
  strong: face(fontFamilies.bold, 16, 22),
  body: face(fontFamilies.regular, 16, 23),
  label: face(fontFamilies.bold, 14, 19),
  small: face(fontFamilies.regular, 14, 20),
  caption: face(fontFamilies.bold, 12, 16),
});
export type TextVariant = keyof typeof textStyles;

/** How far the phone's text size may enlarge each. As on the phones, what is large grows less. */
export const MAX_FONT_SCALE: Record<TextVariant, number> = {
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
  return 92 * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE.strong);
}
