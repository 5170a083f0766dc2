import type { Instant, TaskInstance } from '../model/entities';
import type { Mark } from '../model/wire';
import { firstCachedDay, instantAt, shiftDay, wallClockAt } from '../rules/days';
import { applyMark, withoutTapsAfter, type MarkRefusal } from '../rules/marks';
import { moveBalance } from '../rules/points';
import type { FamilyCache } from './familyCache';

/** A tap whose effect the cache does not hold yet. */
export interface QueuedMark extends Pick<Mark, 'status' | 'at'> {
  parentId: string;
  /** As it was before the tap. It stands in where the cache lacks the row, as on an old day. */
  instance: TaskInstance;
}

export function nextMidnight({ today, utcOffsetMinutes }: FamilyCache): Instant {
  return instantAt({ day: shiftDay(today, 1), time: '00:00' }, utcOffsetMinutes);
}

/** What the server will make of a mark. One whose effect the cache already holds adds nothing. */
export function previewMark(
  cache: FamilyCache,
  mark: QueuedMark,
): { cache: FamilyCache } | { refusal: MarkRefusal | 'not_found' } {
  const { id, date, childId } = mark.instance;
  const child = cache.lists.children.find((row) => row.id === childId);
  if (!child) return { refusal: 'not_found' };

  const sameDay = cache.days[date] ?? [];
  const known = sameDay.find((row) => row.id === id);
  // The server drops only open instances, so there is nothing left to take back from one.
  const isDropped = !known && date >= firstCachedDay(cache.today);
  if (isDropped && (mark.status === 'pending' || mark.status === 'returned')) return { cache };

  const before = known ?? mark.instance;
  const outcome = applyMark(withoutTapsAfter(nextMidnight(cache), before, mark.at), mark, {
    today: cache.today,
    balance: child.pointsBalance,
    parentId: mark.parentId,
    dayOf: (instant) => wallClockAt(instant, cache.utcOffsetMinutes).day,
  });
  if ('refusal' in outcome) return outcome;

  const children = cache.lists.children.map((row) =>
    row === child ? moveBalance(child, [before], [outcome.instance]) : row,
  );
  const instances = [...sameDay.filter((row) => row !== before), outcome.instance];
  const days = { ...cache.days, [date]: instances };
  return { cache: { ...cache, lists: { ...cache.lists, children }, days } };
}

export function overlayMarks(cache: FamilyCache, marks: readonly QueuedMark[]): FamilyCache {
  return marks.reduce((before, mark) => {
    const outcome = previewMark(before, mark);
    return 'cache' in outcome ? outcome.cache : before;
  }, cache);
}
