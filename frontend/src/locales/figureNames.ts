import { percentOf, showDay, showPercent, type DayFigures, type Tally } from '@aile-panosu/core';
import { translate } from './i18n';

/** "%60, 5 görevden 3 tanesi tamam", or "Görev yok". */
export function nameOfTally(tally: Tally): string {
  const percent = percentOf(tally);
  if (percent === null) return translate('reports.noTasks');
  return `${showPercent(percent)}, ${translate('reports.doneOf', { ...tally })}`;
}

/** What a screen reader says for a day of the calendar or of the week graph. */
export function nameOfDayFigures(figures: DayFigures, isFuture: boolean): string {
  const { day, isRest, scheduled } = figures;
  const hasTally = scheduled > 0 || !(isRest || isFuture);
  return [
    showDay(day, 'recent'),
    isRest && translate('reports.restDay'),
    hasTally && nameOfTally(figures),
  ]
    .filter(Boolean)
    .join(', ');
}
