export const PIN_LENGTH = 4;

const FREE_TRIES = 5;
const FIRST_WAIT_MS = 30_000;
const MAX_WAIT_MS = 3_600_000;

export interface WrongTries {
  inARow: number;
  lastAtMs: number;
}

export const NO_WRONG_TRIES: WrongTries = { inARow: 0, lastAtMs: 0 };

/** The fifth wrong PIN starts a wait, and each further one doubles it. */
export function pinWaitMs({ inARow, lastAtMs }: WrongTries, nowMs: number): number {
  if (inARow < FREE_TRIES) return 0;
  const wait = Math.min(MAX_WAIT_MS, FIRST_WAIT_MS * 2 ** (inARow - FREE_TRIES));
  // A clock that was put back a year must not make the parent wait a year.
  return Math.max(0, wait - Math.abs(nowMs - lastAtMs));
}
