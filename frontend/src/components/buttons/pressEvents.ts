import type { GestureResponderEvent } from 'react-native';

/** As long as Android waits for the second tap. */
const DOUBLE_TAP_MS = 300;

let lastPressAt = -Infinity;

/** To be told of every press. */
export function isDoubleTap({ nativeEvent: { timestamp } }: GestureResponderEvent): boolean {
  const pauseMs = timestamp - lastPressAt;
  lastPressAt = timestamp;
  return pauseMs < DOUBLE_TAP_MS;
}

/** A phone presses whatever has the focus by itself. */
export function pressOnSpace(_press: () => unknown): object {
  return {};
}
