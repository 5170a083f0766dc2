import { isOpen, type Day, type Instant, type TaskInstance } from '@aile-panosu/core';
import type { InstanceRecord } from '../../database/tables';
import type { NewRecord } from '../rows/rows.repository';

// After today has moved back, the family comes to days that are already stored. Nothing tells whether
// a fast clock opened them or they were really lived, so these rules cost the child nothing either way.

type NewInstance = NewRecord<'instances'>;

/** Which of the due instances their days may gain, and as what. `known` is in the order of days. */
export function admitInstances(
  due: TaskInstance[],
  known: InstanceRecord[],
  today: Day,
  isBeforeItsTask: (instance: TaskInstance) => boolean,
): NewInstance[] {
  const markedDays = new Set(known.filter((instance) => !isOpen(instance)).map(({ date }) => date));
  const lastKnownDay = known.at(-1)?.date ?? '';
  return due.flatMap((instance) => {
    if (instance.once) return { ...instance, provisional: false, droppedAt: null };
    const provisional = markedDays.has(instance.date);
    const isPassedAgain = instance.date < today && instance.date <= lastKnownDay;
    if (isPassedAgain && (provisional || isBeforeItsTask(instance))) return [];
    const excused = instance.excused || provisional || isPassedAgain;
    return { ...instance, excused, provisional, droppedAt: null };
  });
}

/** A past day stays as it is, and today follows the present tasks. Marks are never touched. */
export function replanInstance(
  known: InstanceRecord,
  admitted: NewInstance | undefined,
  today: Day,
  now: Instant,
): InstanceRecord {
  if (!admitted)
    return known.date < today ? known : { ...known, droppedAt: known.droppedAt ?? now };
  if (!isOpen(known)) return { ...known, droppedAt: null };
  if (known.droppedAt !== null) return { ...known, ...admitted };
  if (known.date < today) return known;
  const { status, points, area } = admitted;
  return { ...known, status, points, area };
}
