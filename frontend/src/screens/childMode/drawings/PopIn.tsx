import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { motion } from '../../../theme';

interface Props {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Grows into place once, unless the phone asks for less motion. */
export function PopIn({ delayMs = 0, style, children }: Props): ReactElement {
  const reducesMotion = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(reducesMotion ? 1 : 0.01));

  useEffect(() => {
    const growth = Animated.timing(scale, {
      toValue: 1,
      delay: delayMs,
      duration: motion.gentleMs,
      easing: Easing.out(Easing.back(1.8)),
      useNativeDriver: Platform.OS !== 'web',
    });
    growth.start();
    return () => growth.stop();
  }, [scale, delayMs]);

  return <Animated.View style={[style, { transform: [{ scale }] }]}>{children}</Animated.View>;
}
