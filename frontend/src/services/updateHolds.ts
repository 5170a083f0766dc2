const holds = new Set<object>();

/** Keeps a new release from reloading the page, until the returned function is called. */
export function holdUpdates(): () => void {
  const hold = {};
  holds.add(hold);
  return () => void holds.delete(hold);
}

export const areUpdatesHeld = (): boolean => holds.size > 0;
