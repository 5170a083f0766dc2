import { useLayoutEffect, useRef } from 'react';

/** A thumb that was already on its way has landed by then. */
const REACTION_MS = 700;

let rowsMovedAt = -Infinity;

/** For a list that has rearranged itself, so that a press may meet another row than it was meant for. */
export function noteRowsMoved(): void {
  rowsMovedAt = performance.now();
}

/**
 * A press that comes just after a toggle flipped was aimed at its old state: it is the second half
 * of a double tap, or the other parent was quicker. Such a press is dropped.
 */
export function useSteadyToggle(
  isOn: boolean,
  toggle: () => void,
  /** Whether this phone's parent caused the flip, perhaps with another button. */
  isOwnFlip: () => boolean = () => true,
): () => void {
  const shown = useRef({ isOn, flippedAt: -Infinity, isPressed: false });

  useLayoutEffect(() => {
    const before = shown.current;
    const hasFlipped = isOn !== before.isOn;
    const maySurprise = hasFlipped && (before.isPressed || !isOwnFlip());
    const flippedAt = maySurprise ? performance.now() : before.flippedAt;
    shown.current = { isOn, flippedAt, isPressed: false };
  });

  return () => {
    if (performance.now() - Math.max(shown.current.flippedAt, rowsMovedAt) < REACTION_MS) return;
    shown.current.isPressed = true;
    toggle();
  };
}
