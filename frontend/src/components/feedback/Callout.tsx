import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, usePalette, type Tone } from '../../theme';
import { Column, Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

const VARIANTS = {
  info: { background: 'waitingSoft', foreground: 'waiting', icon: 'information-circle' },
  praise: { background: 'growthSoft', foreground: 'growth', icon: 'sparkles' },
  problem: { background: 'starSoft', foreground: 'text', icon: 'alert-circle' },
} satisfies Record<string, { background: Tone; foreground: Tone; icon: IconName }>;

interface Props {
  /** Null shows nothing, so a failure can be passed as it is. */
  text: string | null;
  tone?: keyof typeof VARIANTS;
  icon?: IconName;
  minHeight?: number;
  /** Gives all its room to the words. */
  isNarrow?: boolean;
  children?: ReactNode;
}

export function Callout({
  text,
  tone = 'info',
  icon,
  minHeight,
  isNarrow,
  children,
}: Props): ReactElement | null {
  const palette = usePalette();
  if (text === null) return null;
  const look = VARIANTS[tone];
  return (
    <Column
      role={tone === 'problem' ? 'alert' : undefined}
      gap="sm"
      style={[
        styles.box,
        isNarrow && styles.narrow,
        { minHeight, backgroundColor: palette[look.background] },
      ]}
    >
      <Row gap="sm">
        {!isNarrow && <Icon name={icon ?? look.icon} tone={look.foreground} />}
        <AppText variant="label">{text}</AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  narrow: { padding: space.xs, paddingLeft: space.sm + 2 },
  box: { justifyContent: 'center', padding: space.md, borderRadius: radii.tile },
});
