import type { KeyboardEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** The browser counts the clicks. */
export function isDoubleTap(press: GestureResponderEvent): boolean {
  return 'detail' in press && press.detail === 2;
}

/** react-native-web answers Space on buttons only, not on tick boxes, switches or tabs. */
export function pressOnSpace(press: () => unknown): object {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) press();
  }
  return { onKeyDown };
}
