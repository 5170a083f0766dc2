import type { Day } from '../model/entities';
import { rollOverDays } from '../rules/midnight';
import { groupByDay, type FamilyCache } from './familyCache';

/** The cache as the server will settle it, for a phone that has passed midnight without hearing. */
export function projectCache(cache: FamilyCache, today: Day): FamilyCache {
  const ended = cache.today;
  if (today <= ended) return cache;
  const { close, opened } = rollOverDays(cache.lists, { ended, today });
  const closed = (cache.days[ended] ?? []).map(close);
  return { ...cache, today, days: { ...cache.days, [ended]: closed, ...groupByDay(opened) } };
}
