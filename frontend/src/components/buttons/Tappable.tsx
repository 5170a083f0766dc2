import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePrefersStillness } from '../../hooks/usePrefersStillness';
import { extent, motion } from '../../theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The one pressable: big enough for a thumb, and it shows that it was pressed. */
export function Tappable({ onPress, style, disabled, ...pressable }: Props): ReactElement {
  const isStill = usePrefersStillness();
  return (
    <Pressable
      role="button"
      {...pressable}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isStill && styles.shrunk,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: extent.touch, minHeight: extent.touch },
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.55 },
});
