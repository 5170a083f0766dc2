import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space, usePalette, type Tone } from '../../theme';
import { Column, Row } from '../layout/Flow';
import { Copy } from '../text/Copy';
import { Glyph, type GlyphName } from '../text/Glyph';

const LOOKS = {
  info: { ground: 'waitingSoft', ink: 'waiting', icon: 'information-circle' },
  praise: { ground: 'growthSoft', ink: 'growth', icon: 'sparkles' },
  problem: { ground: 'starSoft', ink: 'text', icon: 'alert-circle' },
} satisfies Record<string, { ground: Tone; ink: Tone; icon: GlyphName }>;

interface Props {
  /** Null shows nothing, so a failure can be passed as it is. */
  text: string | null;
  tone?: keyof typeof LOOKS;
  icon?: GlyphName;
  minHeight?: number;
  children?: ReactNode;
}

export function Callout({
  text,
  tone = 'info',
  icon,
  minHeight,
  children,
}: Props): ReactElement | null {
  const palette = usePalette();
  if (text === null) return null;
  const look = LOOKS[tone];
  return (
    <Column
      role={tone === 'problem' ? 'alert' : undefined}
      gap="sm"
      style={[styles.box, { minHeight, backgroundColor: palette[look.ground] }]}
    >
      <Row gap="sm">
        <Glyph name={icon ?? look.icon} tone={look.ink} />
        <Copy variant="label">{text}</Copy>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', padding: space.md, borderRadius: corner.tile },
});
