import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, extent, space, usePalette, type Tone } from '../../theme';
import { Copy } from '../text/Copy';
import { Glyph, type GlyphName } from '../text/Glyph';
import { Tappable } from './Tappable';

const LOOKS = {
  filled: { ground: 'accentFill', ink: 'onFill' },
  soft: { ground: 'accentSoft', ink: 'accent' },
  plain: { ground: null, ink: 'accent' },
  danger: { ground: 'dangerFill', ink: 'onFill' },
  plainDanger: { ground: null, ink: 'danger' },
} satisfies Record<string, { ground: Tone | null; ink: Tone }>;

interface Props {
  label: string;
  /** For screen readers, where the label alone does not say what the button acts on. */
  about?: string;
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  size?: 'compact' | 'regular' | 'child';
  icon?: GlyphName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function PillButton({
  label,
  about,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isBusy,
  disabled,
  grow,
}: Props): ReactElement {
  const palette = usePalette();
  const { ground, ink } = LOOKS[variant];
  return (
    <Tappable
      aria-label={about ? `${label}: ${about}` : label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.pill,
        styles[size],
        grow && styles.grow,
        ground && { backgroundColor: palette[ground] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {icon && !isBusy && <Glyph name={icon} size={size === 'child' ? 28 : 20} tone={ink} />}
      <Copy variant={LABEL_LETTERING[size]} tone={ink} centered>
        {label}
      </Copy>
    </Tappable>
  );
}

const LABEL_LETTERING = { compact: 'label', regular: 'strong', child: 'heading' } as const;

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: corner.button,
  },
  compact: { paddingHorizontal: space.md + 2, gap: space.xs + 2 },
  regular: { minHeight: extent.button, paddingHorizontal: space.xl },
  child: { minHeight: extent.childTouch, paddingHorizontal: space.xl, borderRadius: corner.card },
  grow: { flexGrow: 1 },
});
