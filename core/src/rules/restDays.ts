import type { DayRange, RestDay } from '../model/entities';

interface JoinedRest {
  days: DayRange;
  /** The ids of the stored ranges that `days` takes in. */
  replacedIds: string[];
}

/** A new range joined with those of one child that it overlaps, so that no day is listed twice. */
export function joinRest(added: DayRange, stored: readonly RestDay[]): JoinedRest {
  const overlapping = stored.filter(({ from, to }) => from <= added.to && added.from <= to);
  const days = overlapping.reduce<DayRange>(
    (joined, { from, to }) => ({
      from: from < joined.from ? from : joined.from,
      to: to > joined.to ? to : joined.to,
    }),
    added,
  );
  return { days, replacedIds: overlapping.map(({ id }) => id) };
}
