import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, space, usePalette, type Tone } from '../../theme';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { AppPressable } from './AppPressable';

const VARIANTS = {
  filled: { background: 'accentFill', foreground: 'onFill' },
  soft: { background: 'accentSoft', foreground: 'accent' },
  plain: { background: null, foreground: 'accent' },
  danger: { background: 'dangerFill', foreground: 'onFill' },
  plainDanger: { background: null, foreground: 'danger' },
} satisfies Record<string, { background: Tone | null; foreground: Tone }>;

interface Props {
  label: string;
  /** For screen readers, where the label alone does not say what the button acts on. */
  about?: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  minWidth?: number;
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
  minWidth,
}: Props): ReactElement {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  return (
    <AppPressable
      aria-label={about ? `${label}: ${about}` : label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.pill,
        styles[size],
        grow && styles.grow,
        minWidth !== undefined && { minWidth },
        background && { backgroundColor: palette[background] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={size === 'child' ? 28 : 20} tone={foreground} />}
      <AppText variant={LABEL_VARIANTS[size]} tone={foreground} centered>
        {label}
      </AppText>
    </AppPressable>
  );
}

const LABEL_VARIANTS = {
  tight: 'label',
  compact: 'label',
  regular: 'strong',
  child: 'heading',
} as const;

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radii.button,
  },
  tight: { paddingHorizontal: space.sm, gap: space.xs },
  compact: { paddingHorizontal: space.md + 2, gap: space.xs + 2 },
  regular: { minHeight: sizes.button, paddingHorizontal: space.xl },
  child: { minHeight: sizes.childTouch, paddingHorizontal: space.xl, borderRadius: radii.card },
  grow: { flexGrow: 1 },
});
