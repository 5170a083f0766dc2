import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colored,
  MAX_FONT_SCALE,
  textStyles,
  usePalette,
  type TextVariant,
  type Tone,
} from '../../theme';

/** For a bar that stays on the screen, where large text would leave no room for the page. */
export const TextScaleLimit = createContext(Infinity);

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  centered,
  level,
  style,
  ...text
}: Props): ReactElement {
  const palette = usePalette();
  const limit = useContext(TextScaleLimit);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(limit, MAX_FONT_SCALE[variant])}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...text}
      style={[
        textStyles[variant],
        styles.contained,
        colored(palette[tone]),
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would let a long word stick out of its frame.
  contained: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
