import { ageOn, type Day, type TaskInstance } from '@aile-panosu/core';
import { translate } from '../locales/i18n';
import { pickLine } from '../locales/pickLine';
import { showToast } from '../store/toastStore';
import { markInstance } from './marks';

const OLDER_FROM_AGE = 9;

/** Marks it done, and hands the parent a sentence to say aloud, to `name` where that is unclear. */
export function confirmWithPraise(instance: TaskInstance, birthDate: Day, name?: string): void {
  if (!markInstance(instance, 'done')) return;
  const age = ageOn(birthDate, instance.date) < OLDER_FROM_AGE ? 'younger' : 'older';
  const line = pickLine(translate(`praise.${age}.${instance.area}`, { returnObjects: true }));
  showToast(translate(name ? 'praise.sayTo' : 'praise.sayAloud', { line, name }), 'praise');
}
