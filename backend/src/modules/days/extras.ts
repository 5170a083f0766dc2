import { ascending, isOpen, isRequired, tapsOf, type Day, type Instant } from '@aile-panosu/core';
import type { InstanceRecord } from '../../database/tables';
import { isHidden, type FamilyChange } from '../rows/familyChange';
import { listInstances } from './days.repository';

// A task that is added to a complete day is an extra, so the day stays complete.

async function listRequired(
  { db }: FamilyChange,
  childId: string,
  date: Day,
): Promise<InstanceRecord[]> {
  const instances = await listInstances(db, childId, { from: date, to: date });
  return instances.filter((instance) => isRequired(instance) && !isHidden(instance));
}

/** A claim is enough: the child has done their part. */
export async function hasFinishedToday(change: FamilyChange, childId: string): Promise<boolean> {
  const required = await listRequired(change, childId, change.family.today);
  return required.length > 0 && !required.some(isOpen);
}

function wasFinishedBy(at: Instant, instance: InstanceRecord): boolean {
  const times = [instance.claimedAt, ...tapsOf(instance).ticks.map((tick) => tick.at)];
  return !isOpen(instance) && times.some((time) => time !== null && time <= at);
}

/** The tasks that turn out to be extras, once the marks of an offline phone have arrived. */
export async function findLateExtras(
  change: FamilyChange,
  childId: string,
  date: Day,
): Promise<InstanceRecord[]> {
  const required = await listRequired(change, childId, date);
  required.sort(ascending(({ addedAt }) => addedAt ?? ''));
  const first = required.findIndex(
    ({ addedAt }, index) =>
      addedAt && index > 0 && required.slice(0, index).every((row) => wasFinishedBy(addedAt, row)),
  );
  return first < 0 ? [] : required.slice(first);
}
