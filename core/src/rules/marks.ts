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
  // After a move west, the new calendar can date a tick before the day that it was made for.
  if (dayOf(at) > latest(dayOf(instance.doneAt), instance.date)) return { refusal: 'undo_closed' };
  if (balance < instance.pointsAwarded) return { refusal: 'points_spent' };
  const unpaid = { pointsAwarded: 0, doneBy: null, doneAt: null };
  // A tick and its undo that arrive late must not wipe out what the child has claimed since.
  const status = isClaimedAfter(at, instance) ? 'claimed' : openStatusOn(instance.date, today);
  return { instance: { ...instance, ...unpaid, status, markedAt: at } };
};

const claim: MarkRule = (instance, at, { dayOf }) => {
  const { status, markedAt, returnedAt } = instance;
  const isAnswered = status === 'done' || precedes(at, markedAt) || precedes(at, returnedAt);
  if (dayOf(at) > instance.date) return isAnswered ? { instance } : { refusal: 'not_scheduled' };
  // The time of an answered one is kept too, in case an earlier undo is still on its way.
  const claimedAt = latest(at, instance.claimedAt);
  return { instance: { ...instance, status: isAnswered ? status : 'claimed', claimedAt } };
};

const handBack: MarkRule = (instance, at, { today }) => {
  const noted = { ...instance, returnedAt: latest(at, instance.returnedAt) };
  if (instance.status !== 'claimed' || precedes(at, instance.claimedAt)) return { instance: noted };
  return { instance: { ...noted, status: openStatusOn(instance.date, today) } };
};

/** A hand-back or an undo ended its claim when the child could no longer try again. */
function wasTurnedDownLate(
  before: TaskInstance,
  after: TaskInstance,
  { dayOf }: MarkContext,
): boolean {
  const { status, date, claimedAt, returnedAt, markedAt } = after;
  if (status !== 'missed' || claimedAt === null) return false;
  // Whenever the answer was tapped, the child has seen a waiting claim until now.
  if (before.status === 'claimed') return true;
  const answeredAt = returnedAt !== null && returnedAt >= claimedAt ? returnedAt : markedAt;
  return answeredAt !== null && dayOf(answeredAt) > date;
}

const MARK_RULES: Record<MarkStatus, MarkRule> = {
  done: complete,
  pending: undo,
  claimed: claim,
  returned: handBack,
};

/** What a mark does to an instance, on the server and in a phone's preview alike. */
export function applyMark(
  instance: TaskInstance,
  mark: Pick<Mark, 'status' | 'at'>,
  context: MarkContext,
): MarkOutcome {
  const outcome = MARK_RULES[mark.status](instance, mark.at, context);
  if ('refusal' in outcome || !wasTurnedDownLate(instance, outcome.instance, context))
    return outcome;
  return { instance: { ...outcome.instance, excused: true } };
}

/** Taps that a wrong clock dated after `limit` would beat every true one, so they move to `at`. */
export function withoutTapsAfter(
  limit: Instant,
  instance: TaskInstance,
  at: Instant,
): TaskInstance {
  const redate = (tap: Instant | null): Instant | null => (precedes(limit, tap) ? at : tap);
  return {
    ...instance,
    markedAt: redate(instance.markedAt),
    claimedAt: redate(instance.claimedAt),
    returnedAt: redate(instance.returnedAt),
  };
}
