import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import glyphs from '../../../webFonts/Ionicons.json';
import { colored, fontFamilies, stylesBy, type IconName } from '../../theme';

const GLYPHS: Record<string, string> = glyphs;

interface Props extends TextProps {
  name: IconName;
  size: number;
  color: string;
}

/** The library's own component would bring its whole font into the web build. */
export function IconGlyph({ name, size, color, ...text }: Props): ReactElement {
  return (
    <Text allowFontScaling={false} {...text} style={[sized(size), colored(color)]}>
      {GLYPHS[name]}
    </Text>
  );
}

const sized = stylesBy((fontSize: number) => ({
  fontFamily: fontFamilies.icons,
  fontSize,
  userSelect: 'none',
}));
