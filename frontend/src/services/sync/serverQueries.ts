import { daysBetween, LIMITS, shiftDay, type Day, type TaskInstance } from '@aile-panosu/core';
import { mutate } from 'swr';
import { getInstances } from '../../api/instances';

/** In swr, a read of family data has a list as its key. A public one has a text. */
const isFamilyQuery = (key: unknown): boolean => Array.isArray(key);

/** Empties swr's memory of the family. What is still on screen is read again. */
export function clearServerQueries(): void {
  void mutate(isFamilyQuery, undefined, { revalidate: true });
}

/** Reads a range of any length, in the pieces that the server allows. */
export async function readInstances(childId: string, from: Day, to: Day): Promise<TaskInstance[]> {
  const fits = daysBetween(from, to) < LIMITS.instanceRangeDays;
  const end = fits ? to : shiftDay(from, LIMITS.instanceRangeDays - 1);
  const instances = await getInstances(childId, { from, to: end });
  return fits ? instances : [...instances, ...(await readInstances(childId, shiftDay(end, 1), to))];
}
