import { addMonths } from 'date-fns/addMonths';
import type { Day, Goal, GoalPeriod } from '../model/entities';
import { dateToDay, dayToDate } from './days';

const PERIOD_MONTHS: Record<GoalPeriod, number> = { monthly: 1, yearly: 12 };

/** A whole period from today: the end of the calendar month may be tomorrow. */
export function suggestedEndDate(period: GoalPeriod, today: Day): Day {
  return dateToDay(addMonths(dayToDate(today), PERIOD_MONTHS[period]));
}

/** Running goals, nearest end first, then past ones, latest first. Ticking a step moves none. */
export function runningGoalsFirst<Row extends Pick<Goal, 'endDate'>>(
  byEndDate: readonly Row[],
  today: Day,
): Row[] {
  return [
    ...byEndDate.filter(({ endDate }) => endDate >= today),
    ...byEndDate.filter(({ endDate }) => endDate < today).reverse(),
  ];
}
