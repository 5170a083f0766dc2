import { waitLeftMs, type Waits, type WrongTries } from './wrongTries';

export const PIN_LENGTH = 4;

const PIN_WAITS: Waits = { firstMs: 30_000, maxMs: 3_600_000 };

export function pinWaitMs(tries: WrongTries, nowMs: number): number {
  return waitLeftMs(tries, PIN_WAITS, nowMs);
}
