import type { TextStyle } from 'react-native';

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
