import type { Note } from '../model/entities';

export const isUpcoming = ({ date }: Pick<Note, 'date'>, now: number): boolean =>
  Date.parse(date) > now;

/** What is still to come, nearest first, then the past, latest first. */
export function upcomingNotesFirst<Row extends Pick<Note, 'date'>>(
  latestFirst: readonly Row[],
  now: number,
): Row[] {
  return [
    ...latestFirst.filter((note) => isUpcoming(note, now)).reverse(),
    ...latestFirst.filter((note) => !isUpcoming(note, now)),
  ];
}
