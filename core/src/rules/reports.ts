import type { Day, DayRange, TaskInstance } from '../model/entities';
import { daysIn, isWithin, monthOf, shiftDay, weekdayOf, weekOf } from './days';
import { EVERY_DAY } from './schedule';
import { countedInstances, isRestDay, tallyOf, type Tally } from './tallies';

export const REPORT_SPANS = ['day', 'week', 'month'] as const;
export type ReportSpan = (typeof REPORT_SPANS)[number];

export function spanAround(day: Day, span: ReportSpan): DayRange {
  if (span === 'day') return { from: day, to: day };
  return span === 'week' ? weekOf(day) : monthOf(day);
}

/** The day just before a range, or just after it. */
export function dayBeside({ from, to }: DayRange, step: -1 | 1): Day {
  return shiftDay(step < 0 ? from : to, step);
}

export interface DayStats extends Tally {
  day: Day;
  isRest: boolean;
}

export interface RangeStats {
  days: DayStats[];
  /** The instances behind the figures. */
  counted: TaskInstance[];
  total: Tally;
  points: number;
}

/** What the calendar and the reports show of one child's days. */
export function statsOf(
  range: DayRange,
  instances: readonly TaskInstance[],
  restDays: readonly DayRange[],
): RangeStats {
  const inRange = instances.filter(({ date }) => isWithin(date, range));
  const counted = countedInstances(inRange, restDays);
  return {
    days: daysIn(range).map((day) => ({
      day,
      isRest: isRestDay(day, restDays),
      ...tallyOf(counted.filter(({ date }) => date === day)),
    })),
    counted,
    total: tallyOf(counted),
    points: inRange.reduce((sum, { pointsAwarded }) => sum + pointsAwarded, 0),
  };
}

/** Each task's own figures, for the tasks that have any. */
export function taskTalliesOf(instances: readonly TaskInstance[]): (Tally & { taskId: string })[] {
  return [...new Set(instances.map(({ taskId }) => taskId))]
    .map((taskId) => ({ taskId, ...tallyOf(instances.filter((row) => row.taskId === taskId)) }))
    .filter(({ scheduled }) => scheduled > 0);
}

/** A month as rows of seven, Monday first. Null stands for a day of another month. */
export function inWeeks<Cell extends { day: Day }>(days: readonly Cell[]): (Cell | null)[][] {
  const weeks: (Cell | null)[][] = [];
  for (const cell of days) {
    const column = weekdayOf(cell.day) - 1;
    if (column === 0 || weeks.length === 0) weeks.push(EVERY_DAY.map(() => null));
    weeks.at(-1)?.splice(column, 1, cell);
  }
  return weeks;
}
