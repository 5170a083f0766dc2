import type { Day, DayRange, RestDay, TaskInstance } from '../model/entities';
import { daysBetween, shiftDay } from './days';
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

/**
 * The days since the family's last mark, where this parent too has been away for three or more.
 * `lastVisit` is null on a phone that has not shown the Board before.
 */
export function absenceOf(
  instances: readonly TaskInstance[],
  restDays: readonly RestDay[],
  { lastVisit, today }: { lastVisit: Day | null; today: Day },
): Absence | null {
  const lastMarked = instances
    .filter(({ status, date }) => date < today && status !== 'missed')
    .reduce((latest, { date }) => (date > latest ? date : latest), '');
  const unticked = untickedOf(instances, restDays).filter(({ date }) => date > lastMarked);
  const [from] = unticked.map(({ date }) => date).sort();
  if (from === undefined) return null;
  const lastHere = [lastMarked, lastVisit ?? ''].sort()[1] || from;
  if (daysBetween(lastHere, today) < AWAY_DAYS) return null;
  const childIds = [...new Set(unticked.map(({ childId }) => childId))];
  return { from, to: shiftDay(today, -1), childIds };
}
