import type { Day, Instant } from '../model/entities';
import { instantAt, wallClockAt, type WallClock } from './days';

export interface ZoneClock {
  wallClockOf: (instant: Instant | number) => WallClock;
  instantOf: (wallClock: WallClock) => Instant;
}

type OffsetAt = (instant: Instant | number) => number;

/** Reads the digits of "13/01/2027, 18:00", since Hermes cannot name a zone's offset. */
function offsetsIn(timeZone: string): OffsetAt {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  return (instant) => {
    const date = new Date(instant);
    const [day, month, year, hour, minute] = format.format(date).match(/\d+/g) ?? [];
    const asIfUtc = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:00Z`);
    return Math.ceil((asIfUtc - date.getTime()) / 60_000);
  };
}

/** A phone that lacks the zone, or disagrees with the server about it, keeps the server's offset. */
function trustedOffsets(timeZone: string, presentOffset: number, now: number): OffsetAt {
  try {
    const offsetAt = offsetsIn(timeZone);
    return offsetAt(now) === presentOffset ? offsetAt : () => presentOffset;
  } catch {
    return () => presentOffset;
  }
}

/** The family's clock in any season: 14:00 in April, set in January, is still 14:00 in April. */
export function zoneClockOf(timeZone: string, presentOffset: number, now: number): ZoneClock {
  const offsetAt = trustedOffsets(timeZone, presentOffset, now);
  return {
    wallClockOf: (instant) => wallClockAt(instant, offsetAt(instant)),
    instantOf(wallClock) {
      const nearly = instantAt(wallClock, offsetAt(instantAt(wallClock, presentOffset)));
      return instantAt(wallClock, offsetAt(nearly));
    },
  };
}

/** The date in another zone. Null on a phone that lacks the zone. */
export function dayAbroad(timeZone: string, now: number): Day | null {
  try {
    return wallClockAt(now, offsetsIn(timeZone)(now)).day;
  } catch {
    return null;
  }
}
