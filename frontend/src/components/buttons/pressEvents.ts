import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { extent } from '../../theme';

/** As long as Android waits for the second tap. */
const DOUBLE_TAP_MS = 300;

let lastTouch: NativeTouchEvent | undefined;

/** To be told of every press. One by a screen reader or a keyboard comes with no touch. */
export function endsDoubleTap(press?: GestureResponderEvent): boolean {
  const [first, second] = [lastTouch, press?.nativeEvent];
  lastTouch = second;
  if (!first || !second) return false;
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return second.timestamp - first.timestamp < DOUBLE_TAP_MS && distance < extent.touch / 2;
}

/** A phone presses whatever has the focus by itself. */
export function pressOnSpace(_press: () => unknown): object {
  return {};
}
