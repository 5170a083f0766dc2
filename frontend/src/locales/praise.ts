import { ageOn, type Day, type TaskInstance } from '@aile-panosu/core';
import { translate } from './i18n';
import { pickLine } from './pickLine';

const OLDER_FROM_AGE = 9;

/** A sentence for the parent to say aloud, to `name` where that is unclear. */
export function praiseFor({ area, date }: TaskInstance, birthDate: Day, name?: string): string {
  const age = ageOn(birthDate, date) < OLDER_FROM_AGE ? 'younger' : 'older';
  const line = pickLine(translate(`praise.${age}.${area}`, { returnObjects: true }));
  return translate(name ? 'praise.sayTo' : 'praise.sayAloud', { line, name });
}
