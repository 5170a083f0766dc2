import type { Day, DayRange, RestDay, TaskInstance } from '../model/entities';
import { ascending } from '../model/order';
import { isRequired, isRestingOn, type Tally } from './tallies';

/** So many ticked days in a row are life at home. Fewer can be stray ticks on a trip. */
export const HOME_DAYS = 3;

/** The past instances, of any child, that a parent may still want to tick. */
export function untickedOf(
  instances: readonly TaskInstance[],
  restDays: readonly RestDay[],
): TaskInstance[] {
  return instances
    .filter(isRequired)
    .filter(
      ({ status, date, childId }) => status === 'missed' && !isRestingOn(date, childId, restDays),
    );
}

export interface Absence extends DayRange {
  childIds: string[];
}

export interface FamilyDay {
  date: Day;
  hasTicks: boolean;
  /** The children whose streak this day ends. */
  childIds: string[];
}

/** The children's past days, but for rest days, as the family's. Blank and forgiven ones are left out. */
export function familyDaysOf(
  tallies: readonly (Tally & { childId: string; date: Day })[],
): FamilyDay[] {
  const days = new Map<Day, FamilyDay>();
  for (const { childId, date, scheduled, done, forgiven } of tallies) {
    if (scheduled === forgiven) continue;
    const day = days.get(date) ?? { date, hasTicks: false, childIds: [] };
    day.hasTicks ||= done > 0;
    if (done + forgiven < scheduled) day.childIds.push(childId);
    days.set(date, day);
  }
  return [...days.values()].sort(ascending(({ date }) => date));
}

/** The places of the days without a tick, in groups that life at home keeps apart. */
function quietStretchesOf(days: readonly FamilyDay[]): number[][] {
  const stretches: number[][] = [];
  days.forEach(({ hasTicks }, index) => {
    if (hasTicks) return;
    const latest = stretches.at(-1);
    if (latest && index - Math.max(...latest) <= HOME_DAYS) latest.push(index);
    else stretches.push([index]);
  });
  return stretches;
}

/**
 * How many half-ticked days of travel lie beside an absence, given the days nearest first: one, or
 * two where they reach a child's full day or the last day known.
 */
function countTravelDays(beside: readonly FamilyDay[]): number {
  const [nearest, second, third = []] = beside.map(({ childIds }) => childIds);
  if (!nearest?.length) return 0;
  return second?.some((childId) => !third.includes(childId)) ? 2 : 1;
}

/** Each time that nobody ticked for two days in a row, from the day of leaving to that of coming home. */
export function absencesOf(days: readonly FamilyDay[]): Absence[] {
  return quietStretchesOf(days)
    .filter((stretch) => stretch.some((index) => stretch.includes(index + 1)))
    .map((stretch) => {
      const [first, last] = [Math.min(...stretch), Math.max(...stretch)];
      const start = first - countTravelDays(days.slice(0, first).reverse());
      const end = last + 1 + countTravelDays(days.slice(last + 1));
      const away = days.slice(start, end).filter(({ childIds }) => childIds.length > 0);
      const childIds = [...new Set(away.flatMap((day) => day.childIds))].sort();
      return { from: away[0]?.date ?? '', to: away.at(-1)?.date ?? '', childIds };
    });
}
