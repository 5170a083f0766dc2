import type { Day, DayRange, RestDay, TaskInstance } from '../model/entities';
import { daysBetween, instantAt, shiftDay } from './days';
import { isRestDay } from './tallies';

const AWAY_DAYS = 3;

/** The past instances, of any child, that a parent may still want to tick. */
export function untickedOf(
  instances: readonly TaskInstance[],
  restDays: readonly RestDay[],
): TaskInstance[] {
  const restDaysOf = (childId: string): RestDay[] =>
    restDays.filter((rest) => rest.childId === childId);
  return instances.filter(
    ({ status, date, childId }) => status === 'missed' && !isRestDay(date, restDaysOf(childId)),
  );
}

export interface Absence extends DayRange {
  childIds: string[];
}

interface Visit {
  /** Null on a phone that has not shown the Board before. */
  lastVisit: Day | null;
  today: Day;
  utcOffsetMinutes: number;
}

/** The unticked days from the last tick on, where both parents have been away for three or more. */
export function absenceOf(
  instances: readonly TaskInstance[],
  restDays: readonly RestDay[],
  { lastVisit, today, utcOffsetMinutes }: Visit,
): Absence | null {
  // Neither a child's claim nor a tick made on coming back says that a parent was there.
  const midnight = instantAt({ day: today, time: '00:00' }, utcOffsetMinutes);
  const lastTicked = instances
    .filter(({ doneAt }) => doneAt !== null && doneAt < midnight)
    .reduce((latest, { date }) => (date > latest ? date : latest), '');
  // That day too: a trip often starts after the morning's tasks.
  const unticked = untickedOf(instances, restDays).filter(({ date }) => date >= lastTicked);
  const [from] = unticked.map(({ date }) => date).sort();
  if (from === undefined || unticked.every(({ date }) => date === lastTicked)) return null;
  const lastHere = [lastTicked, lastVisit ?? ''].sort()[1] || from;
  if (daysBetween(lastHere, today) < AWAY_DAYS) return null;
  const childIds = [...new Set(unticked.map(({ childId }) => childId))];
  return { from, to: shiftDay(today, -1), childIds };
}
