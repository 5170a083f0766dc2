import type { Day } from '../model/entities';
import { LIMITS } from '../model/limits';
import { daysIn, shiftDay } from '../rules/days';
import { isScheduledOn, openInstance } from '../rules/schedule';
import type { FamilyCache } from './familyCache';

/** The cache as the server will settle it, for a phone that has passed midnight without hearing. */
export function projectCache(cache: FamilyCache, today: Day): FamilyCache {
  if (today <= cache.today) return cache;
  const days = { ...cache.days };
  days[cache.today] = (days[cache.today] ?? []).map((instance) =>
    instance.status === 'pending' ? { ...instance, status: 'missed' } : instance,
  );
  const unsettled = daysIn({ from: shiftDay(today, 1 - LIMITS.settledDays), to: today });
  for (const day of unsettled.filter((date) => date > cache.today)) {
    days[day] = cache.lists.tasks
      .filter((task) => isScheduledOn(task, day))
      .map((task) => openInstance(task, day, today));
  }
  return { ...cache, today, days };
}
