import {
  FREE_TRIES,
  NO_WRONG_TRIES,
  waitLeftMs,
  type Waits,
  type WrongTries,
} from '@aile-panosu/core';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { MINUTE_MS } from './clock';
import { RateLimitError } from './httpError';

const MEMORY = { max: 50_000, ttl: 15 * MINUTE_MS, ttlAutopurge: true };
const LONG_WAITS: Waits = { firstMs: 5000, maxMs: 90_000 };
const SHORT_WAITS: Waits = { firstMs: 5000, maxMs: 10_000 };
/** Room for the owner's typing mistakes. */
const FIRST_TRIES = 3;

type Check = () => Promise<boolean>;

interface Lane {
  tries: WrongTries;
  admit: LimitFunction;
}

/** Each makes the check, or throws `rate_limited` while earlier wrong passwords call for a wait. */
export interface GuessThrottle {
  /** Counted for that phone alone, so a child's guesses hold up no sign-in, nor a stranger's this. */
  onSession: (sessionId: string, check: Check) => Promise<boolean>;
  onSignIn: (email: string, address: string, check: Check) => Promise<boolean>;
}

export function createGuessThrottle(): GuessThrottle {
  const lanes = new LRUCache<string, Lane>(MEMORY);

  function attempt(
    key: string,
    waits: Waits,
    check: (wrongSoFar: number) => Promise<boolean>,
  ): Promise<boolean> {
    const lane = lanes.get(key) ?? { tries: NO_WRONG_TRIES, admit: pLimit(FREE_TRIES) };
    lanes.set(key, lane);
    return lane.admit(async () => {
      const waitMs = waitLeftMs(lane.tries, waits, Date.now());
      if (waitMs > 0) throw new RateLimitError(waitMs);
      // Wrong until it proves right, or guesses that are sent together would all be free.
      const before = lane.tries;
      lane.tries = { inARow: before.inARow + 1, lastAtMs: Date.now() };
      const isRight = await check(before.inARow).catch((error: unknown) => {
        lane.tries = { ...before, inARow: Math.max(0, lane.tries.inARow - 1) };
        throw error;
      });
      if (isRight) lane.tries = NO_WRONG_TRIES;
      return isRight;
    });
  }

  return {
    onSession: (sessionId, check) => attempt(`session ${sessionId}`, LONG_WAITS, check),
    // Only an address's own wait is long. Those that keep guessing do not stand in the owner's line.
    onSignIn: (email, address, check) =>
      attempt(`address ${address} ${email}`, LONG_WAITS, (wrongSoFar) =>
        attempt(`${wrongSoFar < FIRST_TRIES ? 'first' : 'later'} ${email}`, SHORT_WAITS, check),
      ),
  };
}
