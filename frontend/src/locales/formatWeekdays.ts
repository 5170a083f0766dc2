import { EVERY_DAY, SCHOOL_WEEK, WEEKEND } from '@aile-panosu/core';
import { translate } from './i18n';

export const REPEAT_PATTERNS = [
  { key: 'everyDay', weekdays: EVERY_DAY },
  { key: 'schoolWeek', weekdays: SCHOOL_WEEK },
  { key: 'weekend', weekdays: WEEKEND },
] as const;

/** 1 is Pzt, 7 is Paz. */
export function weekdayName(weekday: number): string {
  return translate('weekdaysShort', { returnObjects: true })[weekday - 1] ?? '';
}

/** Her gün, Hafta içi, Hafta sonu, or Pzt, Çar, Cum. */
export function formatWeekdays(weekdays: readonly number[]): string {
  const pattern = REPEAT_PATTERNS.find((known) => known.weekdays.join() === weekdays.join());
  return pattern ? translate(`repeat.${pattern.key}`) : weekdays.map(weekdayName).join(', ');
}
