import { shiftDay, formatDay, type Day, type DayRange } from '@aile-panosu/core';
import { translate } from './i18n';

/** Bugün, Dün, or 10 Ocak Pazar; with the year where it is another one. */
export function formatRelativeDay(day: Day, today: Day): string {
  if (day === today) return translate('common.today');
  if (day === shiftDay(today, -1)) return translate('common.yesterday');
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'recent' : 'full');
}

export function formatDayRange(
  { from, to }: DayRange,
  pattern: 'brief' | 'numeric' = 'brief',
): string {
  return [...new Set([from, to])].map((day) => formatDay(day, pattern)).join(' – ');
}
