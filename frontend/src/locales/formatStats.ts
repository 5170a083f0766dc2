import { percentOf, formatDay, formatPercent, type DayStats, type Tally } from '@aile-panosu/core';
import { translate } from './i18n';

/** "%60, 5 görevden 3 tanesi tamam", or "Görev yok". */
export function formatTally(tally: Tally): string {
  const percent = percentOf(tally);
  if (percent === null) return translate('reports.noTasks');
  return `${formatPercent(percent)}, ${translate('reports.doneOf', { ...tally })}`;
}

/** What a screen reader says for a day of the calendar or of the week graph. */
export function formatDayStats(stats: DayStats, isFuture: boolean): string {
  const { day, isRest, scheduled } = stats;
  const hasTally = scheduled > 0 || !(isRest || isFuture);
  return [
    formatDay(day, 'recent'),
    isRest && translate('reports.restDay'),
    hasTally && formatTally(stats),
  ]
    .filter(Boolean)
    .join(', ');
}
