import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import type { AgeBand, Day, DayRange, Instant, Slot, TimeOfDay } from '../model/entities';
import { LIMITS } from '../model/limits';

const MINUTE_MS = 60_000;

/** The day as a local `Date` for calendar maths. Noon keeps clear of daylight-saving gaps. */
export function dayToDate(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function dateToDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function shiftDay(day: Day, days: number): Day {
  return dateToDay(addDays(dayToDate(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}

/** Empty when the range ends before it starts. */
export function daysIn({ from, to }: DayRange): Day[] {
  const length = Math.max(0, daysBetween(from, to) + 1);
  return Array.from({ length }, (_, index) => shiftDay(from, index));
}

export function isWithin(day: Day, { from, to }: DayRange): boolean {
  return from <= day && day <= to;
}

/** 1 is Monday, 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function weekOf(day: Day): DayRange {
  const from = shiftDay(day, 1 - weekdayOf(day));
  return { from, to: shiftDay(from, 6) };
}

export function monthOf(day: Day): DayRange {
  return { from: `${day.slice(0, 8)}01`, to: dateToDay(lastDayOfMonth(dayToDate(day))) };
}

export function firstCachedDay(today: Day): Day {
  return shiftDay(today, 1 - LIMITS.cachedDays);
}

/** A phone holds every row that has moved a balance since this instant. */
export function firstCachedInstant(today: Day): Instant {
  return `${firstCachedDay(today)}T00:00:00.000Z`;
}

export interface WallClock {
  day: Day;
  time: TimeOfDay;
}

/** What the family's calendar and clock show at an instant. */
export function wallClockAt(instant: Instant | number, utcOffsetMinutes: number): WallClock {
  const shifted = new Date(
    new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS,
  ).toISOString();
  return { day: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export function instantAt({ day, time }: WallClock, utcOffsetMinutes: number): Instant {
  return new Date(Date.parse(`${day}T${time}:00Z`) - utcOffsetMinutes * MINUTE_MS).toISOString();
}

/** For so long after midnight, a child can still claim the tasks of the day before. */
export const SMALL_HOURS = 4;

export function isInSmallHours(time: TimeOfDay): boolean {
  return Number(time.slice(0, 2)) < SMALL_HOURS;
}

/** The hours after midnight count as morning, since the new day's night is still far off. */
export function slotAt(time: TimeOfDay): Slot {
  if (time < '11:00') return 'morning';
  if (time < '16:00') return 'noon';
  return time < '20:00' ? 'evening' : 'night';
}

export function ageOn(birthDate: Day, today: Day): number {
  return Math.max(0, differenceInYears(dayToDate(today), dayToDate(birthDate)));
}

export function ageBandOn(birthDate: Day, today: Day): AgeBand {
  const age = ageOn(birthDate, today);
  if (age <= 5) return '3-5';
  if (age <= 8) return '6-8';
  return age <= 12 ? '9-12' : '13+';
}
