import { format } from 'date-fns/format';
import { tr } from 'date-fns/locale/tr';
import type { Day } from '../model/entities';
import { dayToDate } from '../rules/days';

const DAY_PATTERNS = {
  /** 10.01.2027 */
  numeric: 'dd.MM.yyyy',
  /** 10 Ocak 2027 Pazar */
  full: 'd MMMM yyyy EEEE',
  /** 10 Ocak Pazar */
  recent: 'd MMMM EEEE',
  /** 10 Ocak */
  brief: 'd MMMM',
  /** Ocak 2027 */
  month: 'MMMM yyyy',
} as const;

export function formatDay(day: Day, pattern: keyof typeof DAY_PATTERNS): string {
  return format(dayToDate(day), DAY_PATTERNS[pattern], { locale: tr });
}

/** A whole number, as 1.250. Setting up `Intl.NumberFormat` would slow the app's start. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

export function formatPercent(percent: number): string {
  return `%${percent}`;
}
