// The web has no swipe-back, so it is spared the gesture library's weight.
export { Fragment as GestureRoot } from 'react';
