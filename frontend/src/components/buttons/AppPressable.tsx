import { useId, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { sizes, motion } from '../../theme';
import { isGhostTap } from './ghostTaps';
import { pressOnSpace } from './pressEvents';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The one pressable: big enough for a thumb, and it shows that it was pressed. */
export function AppPressable({
  role = 'button',
  onPress,
  style,
  disabled,
  ...pressable
}: Props): ReactElement {
  const reducesMotion = useReducedMotion();
  const id = useId();

  function press(event: GestureResponderEvent): void {
    if (!isGhostTap(id, event)) onPress();
  }

  return (
    <Pressable
      role={role}
      {...(role !== 'button' && !disabled && pressOnSpace(onPress))}
      {...pressable}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !reducesMotion && styles.shrunk,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch },
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.55 },
});
