import type { GestureResponderEvent } from 'react-native';
import { sizes } from '../../theme';
import { isDoubleTap } from './pressEvents';

let last = { id: '', pageX: NaN, pageY: NaN, at: 0 };

/** By the wall clock, which also runs while the phone sleeps. */
export const lastPressAt = (): number => last.at;

/** A double tap's second half must not press whatever its first half brought under the thumb. */
export function isGhostTap(id: string, press?: GestureResponderEvent): boolean {
  // A press by a screen reader or a keyboard has no place.
  const { pageX = NaN, pageY = NaN } = press?.nativeEvent ?? {};
  const isInPlace = Math.hypot(pageX - last.pageX, pageY - last.pageY) < sizes.touch / 2;
  const isAnother = id !== last.id;
  last = { id, pageX, pageY, at: Date.now() };
  return press !== undefined && isDoubleTap(press) && isInPlace && isAnother;
}
