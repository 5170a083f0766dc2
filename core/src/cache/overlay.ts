import type { Bonus, Child, Day, Instant, TaskInstance } from '../model/entities';
import type { Mark } from '../model/wire';
import { firstCachedDay, instantAt, shiftDay, wallClockAt } from '../rules/days';
import { applyMark, undoRefusalOf, withoutTapsAfter, type MarkRefusal } from '../rules/marks';
import { moveBalance } from '../rules/points';
import { withPointsReturned } from '../rules/requests';
import type { FamilyCache, RowLists } from './familyCache';

interface Queued {
  parentId: string;
  at: Instant;
}

export interface TaskMark extends Queued, Pick<Mark, 'status' | 'undoes'> {
  /** As it was before the tap. It stands in where the cache lacks the row, as on an old day. */
  instance: TaskInstance;
}

export interface BonusMark extends Queued {
  status: 'given' | 'takenBack';
  bonus: Bonus;
}

export interface WithdrawalMark extends Queued {
  status: 'withdrawn';
  requestId: string;
}

/** A tap whose effect the cache does not hold yet. */
export type QueuedMark = TaskMark | BonusMark | WithdrawalMark;

type Preview = { cache: FamilyCache } | { refusal: MarkRefusal | 'not_found' };

export function markedIdOf(mark: QueuedMark): string {
  if ('instance' in mark) return mark.instance.id;
  return 'bonus' in mark ? mark.bonus.id : mark.requestId;
}

export function nextMidnight({ today, utcOffsetMinutes }: FamilyCache): Instant {
  return instantAt({ day: shiftDay(today, 1), time: '00:00' }, utcOffsetMinutes);
}

const findChild = ({ lists }: FamilyCache, childId?: string): Child | undefined =>
  lists.children.find(({ id }) => id === childId);

const calendarOf =
  ({ utcOffsetMinutes }: FamilyCache) =>
  (instant: Instant): Day =>
    wallClockAt(instant, utcOffsetMinutes).day;

function withChild(cache: FamilyCache, child: Child, lists?: Partial<RowLists>): FamilyCache {
  const children = cache.lists.children.map((row) => (row.id === child.id ? child : row));
  return { ...cache, lists: { ...cache.lists, ...lists, children } };
}

function previewTaskMark(cache: FamilyCache, mark: TaskMark): Preview {
  const { id, date, childId } = mark.instance;
  const child = findChild(cache, childId);
  if (!child) return { refusal: 'not_found' };

  const sameDay = cache.days[date] ?? [];
  const known = sameDay.find((row) => row.id === id);
  // The server drops only open instances, so only a tick or a claim has any effect on one.
  const isDropped = !known && date >= firstCachedDay(cache.today);
  if (isDropped && mark.status !== 'done' && mark.status !== 'claimed') return { cache };

  const before = known ?? mark.instance;
  const outcome = applyMark(withoutTapsAfter(nextMidnight(cache), before, mark.at), mark, {
    today: cache.today,
    balance: child.pointsBalance,
    parentId: mark.parentId,
    dayOf: calendarOf(cache),
  });
  if ('refusal' in outcome) return outcome;

  const instances = [...sameDay.filter((row) => row !== before), outcome.instance];
  const days = { ...cache.days, [date]: instances };
  return { cache: withChild({ ...cache, days }, moveBalance(child, [before], [outcome.instance])) };
}

function previewBonusMark(cache: FamilyCache, { status, bonus, at }: BonusMark): Preview {
  const child = findChild(cache, bonus.childId);
  if (!child) return { refusal: 'not_found' };
  const known = cache.lists.bonuses.find(({ id }) => id === bonus.id);
  if (status === 'given') {
    const bonuses = [...cache.lists.bonuses, bonus];
    return {
      cache: known ? cache : withChild(cache, moveBalance(child, [], [bonus]), { bonuses }),
    };
  }
  if (!known) return { cache };
  const refusal = undoRefusalOf(known, at, {
    balance: child.pointsBalance,
    dayOf: calendarOf(cache),
  });
  if (refusal) return { refusal };
  const bonuses = cache.lists.bonuses.filter((row) => row !== known);
  return { cache: withChild(cache, moveBalance(child, [known], []), { bonuses }) };
}

function previewWithdrawal(cache: FamilyCache, { requestId, at }: WithdrawalMark): Preview {
  const request = cache.lists.redemptions.find(({ id }) => id === requestId);
  const child = findChild(cache, request?.childId);
  if (!child || request?.status !== 'requested') return { cache };
  const withdrawn = withPointsReturned(request, 'withdrawn', at);
  const redemptions = cache.lists.redemptions.map((row) => (row === request ? withdrawn : row));
  return { cache: withChild(cache, moveBalance(child, [request], [withdrawn]), { redemptions }) };
}

/** What the server will make of a mark. One whose effect the cache already holds adds nothing. */
export function previewMark(cache: FamilyCache, mark: QueuedMark): Preview {
  if ('instance' in mark) return previewTaskMark(cache, mark);
  return 'bonus' in mark ? previewBonusMark(cache, mark) : previewWithdrawal(cache, mark);
}

export function overlayMarks(cache: FamilyCache, marks: readonly QueuedMark[]): FamilyCache {
  return marks.reduce((before, mark) => {
    const outcome = previewMark(before, mark);
    return 'cache' in outcome ? outcome.cache : before;
  }, cache);
}
