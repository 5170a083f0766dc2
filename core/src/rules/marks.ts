import type { Day, Instant, TaskInstance } from '../model/entities';
import type { Mark, MarkStatus } from '../model/wire';
import { openStatusOn } from './schedule';

export interface MarkContext {
  today: Day;
  /** The child's balance before the mark. */
  balance: number;
  parentId: string;
  /** The family's day at an instant. */
  dayOf: (instant: Instant) => Day;
}

export type MarkRefusal = 'not_scheduled' | 'undo_closed' | 'points_spent';
export type MarkOutcome = { instance: TaskInstance } | { refusal: MarkRefusal };

type MarkRule = (instance: TaskInstance, at: Instant, context: MarkContext) => MarkOutcome;

const precedes = (at: Instant, other: Instant | null): boolean => other !== null && at < other;
const latest = (at: Instant, other: Instant | null): Instant =>
  other !== null && at < other ? other : at;

function isClaimedAfter(at: Instant, { claimedAt, returnedAt }: TaskInstance): boolean {
  return precedes(latest(at, returnedAt), claimedAt);
}

const complete: MarkRule = (instance, at, { parentId }) => {
  if (precedes(at, instance.markedAt)) return { instance };
  if (instance.status === 'done') return { instance: { ...instance, markedAt: at } };
  const paid = { pointsAwarded: instance.points, doneBy: parentId, doneAt: at };
  return { instance: { ...instance, ...paid, status: 'done', markedAt: at } };
};

const undo: MarkRule = (instance, at, { today, balance, dayOf }) => {
  if (precedes(at, instance.markedAt)) return { instance };
  // The time is kept so that an earlier done mark, still on its way, loses to this tap.
  if (instance.doneAt === null) return { instance: { ...instance, markedAt: at } };
  if (dayOf(at) > dayOf(instance.doneAt)) return { refusal: 'undo_closed' };
  if (balance < instance.pointsAwarded) return { refusal: 'points_spent' };
  const unpaid = { pointsAwarded: 0, doneBy: null, doneAt: null };
  // A tick and its undo that arrive late must not wipe out what the child has claimed since.
  const status = isClaimedAfter(at, instance) ? 'claimed' : openStatusOn(instance.date, today);
  return { instance: { ...instance, ...unpaid, status, markedAt: at } };
};

const claim: MarkRule = (instance, at, { dayOf }) => {
  const isDone = instance.status === 'done';
  if (precedes(at, instance.markedAt) || precedes(at, instance.returnedAt)) return { instance };
  if (dayOf(at) > instance.date) return isDone ? { instance } : { refusal: 'not_scheduled' };
  // The time is kept on a done task too, in case an earlier undo is still on its way.
  const claimedAt = latest(at, instance.claimedAt);
  return { instance: { ...instance, status: isDone ? 'done' : 'claimed', claimedAt } };
};

const handBack: MarkRule = (instance, at, { today, dayOf }) => {
  const noted = { ...instance, returnedAt: latest(at, instance.returnedAt) };
  if (instance.status !== 'claimed' || precedes(at, instance.claimedAt)) return { instance: noted };
  const excused = instance.excused || dayOf(at) > instance.date;
  return { instance: { ...noted, status: openStatusOn(instance.date, today), excused } };
};

const MARK_RULES: Record<MarkStatus, MarkRule> = {
  done: complete,
  pending: undo,
  claimed: claim,
  returned: handBack,
};

/**
 * What a mark does to an instance, on the server and in a phone's preview alike.
 * The balance moves by the change in `pointsAwarded`, and by nothing else.
 */
export function applyMark(
  instance: TaskInstance,
  mark: Pick<Mark, 'status' | 'at'>,
  context: MarkContext,
): MarkOutcome {
  return MARK_RULES[mark.status](instance, mark.at, context);
}
