import type { Day, Instant } from '../model/entities';
import { LIMITS } from '../model/limits';
import { shiftDay, wallClockAt } from './days';

/** The family's day on which a deleted child's records are erased for good. */
export function purgeDayOf(deletedAt: Instant, utcOffsetMinutes: number): Day {
  return shiftDay(wallClockAt(deletedAt, utcOffsetMinutes).day, LIMITS.purgeAfterDays);
}
