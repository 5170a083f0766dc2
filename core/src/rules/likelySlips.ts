import type { Day, DayRange, Goal, Note } from '../model/entities';
import { ageOn, daysBetween } from './days';
import { suggestedEndDate } from './goalDates';

// What is allowed, yet more often mistyped than meant. The app asks about it, and refuses none.

/** Short of a year, so that a day near today with the wrong year is caught. */
const NEARLY_A_YEAR = 300;
/** The summer holiday fits. */
const LONGEST_BREAK_DAYS = 100;
const APPOINTMENT_DAYS_AHEAD = 2 * 365;
const OLDEST_CHILD = 18;

export const isFarFrom = (today: Day, day: Day): boolean =>
  Math.abs(daysBetween(today, day)) > NEARLY_A_YEAR;

/** Under one, since people write the present year out of habit. */
export function isUnlikelyBirthDate(birthDate: Day, today: Day): boolean {
  const age = ageOn(birthDate, today);
  return age < 1 || age > OLDEST_CHILD;
}

/** For rest days and pauses. */
export function isUnlikelyBreak({ from, to }: DayRange, today: Day): boolean {
  return daysBetween(from, to) >= LONGEST_BREAK_DAYS || isFarFrom(today, from);
}

export function isUnlikelyGoalEnd(
  { period, endDate }: Pick<Goal, 'period' | 'endDate'>,
  today: Day,
): boolean {
  const usual = suggestedEndDate(period === 'monthly' ? period : 'yearly', today);
  return daysBetween(usual, endDate) > NEARLY_A_YEAR;
}

export function isUnlikelyNoteDay(type: Note['type'], day: Day, today: Day): boolean {
  return type === 'appointment' && day > today
    ? daysBetween(today, day) > APPOINTMENT_DAYS_AHEAD
    : isFarFrom(today, day);
}
