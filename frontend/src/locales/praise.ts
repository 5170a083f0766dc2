import { ageOn, type Day, type TaskInstance } from '@aile-panosu/core';
import { translate } from './i18n';
import { pickLine } from './pickLine';

const OLDER_FROM_AGE = 9;

function sayOneOf(lines: string[]): string {
  return translate('praise.sayAloud', { line: pickLine(lines) });
}

/** A sentence for the parent to say aloud. */
export function praiseFor({ area, date }: TaskInstance, birthDate: Day): string {
  const age = ageOn(birthDate, date) < OLDER_FROM_AGE ? 'younger' : 'older';
  return sayOneOf(translate(`praise.${age}.${area}`, { returnObjects: true }));
}

/** The same for several tasks at once, at any age. */
export function praiseForSeveral(instances: TaskInstance[]): string {
  const isForOne = instances.every(({ childId }) => childId === instances[0]?.childId);
  return sayOneOf(
    translate(isForOne ? 'praise.several' : 'praise.everyone', { returnObjects: true }),
  );
}
