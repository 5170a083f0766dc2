import { wallClockAt, type Day, type Instant } from '@aile-panosu/core';
import { tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Two server processes, or one before and after a time sync, may differ by this much. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

const PLAUSIBLE_FROM = Date.UTC(2025, 0);
const PLAUSIBLE_UNTIL = Date.UTC(2075, 0);

/** False on a computer that has lost the time, and so shows a year such as 1970. */
export function isClockPlausible(): boolean {
  return Date.now() >= PLAUSIBLE_FROM && Date.now() < PLAUSIBLE_UNTIL;
}

/** The present instant, or one that many milliseconds from it. */
export function instantNow(shiftMs = 0): Instant {
  return new Date(Date.now() + shiftMs).toISOString();
}

const offsets = new LRUCache<string, number>({ max: 1000 });

/** Asking `Intl` costs a tenth of a mark, so each minute's answer is kept. */
export function utcOffsetAt(instant: Instant, timeZone: string): number {
  const key = instant.slice(0, 'yyyy-mm-ddThh:mm'.length) + timeZone;
  // The library keeps a formatter for every spelling of a zone that it is given.
  const offset = offsets.get(key) ?? tzOffset(timeZone.toLowerCase(), new Date(instant));
  offsets.set(key, offset);
  return offset;
}

export function dayInZone(instant: Instant, timeZone: string): Day {
  return wallClockAt(instant, utcOffsetAt(instant, timeZone)).day;
}
