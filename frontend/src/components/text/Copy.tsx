import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { lettering, usePalette, type Lettering, type Tone } from '../../theme';

interface Props extends TextProps {
  variant?: Lettering;
  tone?: Tone;
  centered?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Copy({
  variant = 'body',
  tone = 'text',
  centered,
  level,
  style,
  ...text
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...text}
      style={[
        lettering[variant],
        { color: palette[tone], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
