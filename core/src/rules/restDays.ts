import type { DayRange, RestDay } from '../model/entities';

interface MergedRestDays {
  days: DayRange;
  /** The ids of the stored ranges that `days` takes in. */
  replacedIds: string[];
}

/** The shortest range that takes in all of these. */
export function spanOf(first: DayRange, others: readonly DayRange[]): DayRange {
  return others.reduce<DayRange>(
    (joined, { from, to }) => ({
      from: from < joined.from ? from : joined.from,
      to: to > joined.to ? to : joined.to,
    }),
    first,
  );
}

/** A new range joined with those of one child that it overlaps, so that no day is listed twice. */
export function mergeRestDays(added: DayRange, stored: readonly RestDay[]): MergedRestDays {
  const overlapping = stored.filter(({ from, to }) => from <= added.to && added.from <= to);
  return { days: spanOf(added, overlapping), replacedIds: overlapping.map(({ id }) => id) };
}
