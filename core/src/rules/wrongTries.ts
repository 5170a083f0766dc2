export const FREE_TRIES = 5;

export interface WrongTries {
  inARow: number;
  lastAtMs: number;
}

export interface Waits {
  firstMs: number;
  maxMs: number;
}

export const NO_WRONG_TRIES: WrongTries = { inARow: 0, lastAtMs: 0 };

/** The fifth wrong try starts a wait, and each further one doubles it. */
export function waitLeftMs(
  { inARow, lastAtMs }: WrongTries,
  { firstMs, maxMs }: Waits,
  nowMs: number,
): number {
  if (inARow < FREE_TRIES) return 0;
  const wait = Math.min(maxMs, firstMs * 2 ** (inARow - FREE_TRIES));
  // A clock that was put back a year must not make the parent wait a year.
  return Math.max(0, wait - Math.abs(nowMs - lastAtMs));
}
