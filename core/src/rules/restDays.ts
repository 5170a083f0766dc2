import type { DayRange, RestDay } from '../model/entities';

interface MergedRestDays {
  days: DayRange;
  /** The ids of the stored ranges that `days` takes in. */
  replacedIds: string[];
}

/** A new range joined with those of one child that it overlaps, so that no day is listed twice. */
export function mergeRestDays(added: DayRange, stored: readonly RestDay[]): MergedRestDays {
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
