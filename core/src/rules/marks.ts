import type { Day, Instant, Tap, TaskInstance } from '../model/entities';
import type { Mark, MarkStatus } from '../model/wire';
import { SMALL_HOURS } from './days';
import { isOpen, openStatusOf } from './schedule';
import { addTap, latestOf, ownTapIds, removeTaps, tapIdOf, tapsOf, withTaps } from './taps';

const HOUR_MS = 3_600_000;

export interface MarkContext {
  today: Day;
  /** The child's balance before the mark. */
  balance: number;
  parentId: string;
  /** The family's day at an instant. */
  dayOf: (instant: Instant) => Day;
}

interface TimedMark extends Pick<Mark, 'status' | 'at' | 'undoes'> {
  /** What the phone gave as `at`, where the server has corrected that. */
  sentAt?: Instant;
  arrivedAt?: Instant;
}

export type UndoRefusal = 'undo_closed' | 'points_spent';
export type MarkRefusal = UndoRefusal | 'not_scheduled';
export type MarkOutcome = { instance: TaskInstance } | { refusal: MarkRefusal };

type MarkRule = (instance: TaskInstance, mark: TimedMark, context: MarkContext) => MarkOutcome;

const precedes = (at: Instant, other: Instant | null): boolean => other !== null && at < other;

function tapOf({ at, sentAt = at }: TimedMark, { parentId }: MarkContext): Tap {
  return { id: tapIdOf(sentAt, parentId), by: parentId, at };
}

/** Why the points of a tick or an Aferin cannot be taken back at this time, if they cannot. */
export function undoRefusalOf(
  credit: { points: number; at: Instant; date?: Day },
  at: Instant,
  { balance, dayOf }: Pick<MarkContext, 'balance' | 'dayOf'>,
): UndoRefusal | null {
  // After a move west, the new calendar can date a tick before the day that it was made for.
  if (dayOf(at) > dayOf(credit.at) && dayOf(at) > (credit.date ?? '')) return 'undo_closed';
  return balance < credit.points ? 'points_spent' : null;
}

const complete: MarkRule = (instance, mark, context) => {
  const isDone = instance.status === 'done';
  const tap = { ...tapOf(mark, context), ...(isDone && { arrivedAt: mark.arrivedAt }) };
  const taps = addTap(tapsOf(instance), 'ticks', tap);
  const [tick] = taps.ticks;
  if (!tick || isDone) return { instance: { ...instance, taps } };
  const paid = { pointsAwarded: instance.points, doneBy: tick.by, doneAt: tick.at };
  return { instance: { ...instance, ...paid, status: 'done', taps } };
};

const setAside: MarkRule = (instance, mark, context) => {
  // A one-off is due on no particular day.
  if (instance.once) return { instance };
  const taps = addTap(tapsOf(instance), 'skips', tapOf(mark, context));
  return { instance: { ...instance, taps } };
};

const undo: MarkRule = (instance, mark, context) => {
  const { date, doneAt, pointsAwarded: points, claimedAt, returnedAt } = instance;
  const before = tapsOf(instance);
  const { at, undoes = ownTapIds(before, tapOf(mark, context)) } = mark;
  const taps = removeTaps(before, at, undoes);
  const [tick] = taps.ticks;
  const isPaidStill = tick !== undefined && tick === before.ticks[0];
  // It has lost to a later tick.
  if (isPaidStill && !undoes) return { instance };
  if (doneAt === null || isPaidStill) return { instance: { ...instance, taps } };

  const refusal = undoRefusalOf({ points, at: doneAt, date }, at, context);
  if (tick && refusal === 'undo_closed') return { instance };
  if (tick) return { instance: { ...instance, doneBy: tick.by, doneAt: tick.at, taps } };
  if (refusal) return { refusal };

  const isClaimed = precedes(latestOf(taps.undoneAt, returnedAt) ?? '', claimedAt);
  const status = isClaimed ? 'claimed' : openStatusOf(instance, context.today);
  return { instance: { ...instance, pointsAwarded: 0, doneBy: null, doneAt: null, status, taps } };
};

const claim: MarkRule = (instance, { at }, { dayOf }) => {
  const { status, markedAt, returnedAt } = instance;
  const isAnswered = status === 'done' || precedes(at, markedAt) || precedes(at, returnedAt);
  const evening = new Date(Date.parse(at) - SMALL_HOURS * HOUR_MS).toISOString();
  if (!instance.once && dayOf(at) > instance.date && dayOf(evening) > instance.date)
    return isAnswered ? { instance } : { refusal: 'not_scheduled' };
  // The time of an answered one is kept too, in case the tick is taken back.
  const claimedAt = latestOf(at, instance.claimedAt);
  return { instance: { ...instance, status: isAnswered ? status : 'claimed', claimedAt } };
};

const handBack: MarkRule = (instance, { at }, { today }) => {
  const noted = { ...instance, returnedAt: latestOf(at, instance.returnedAt) };
  if (instance.status !== 'claimed' || precedes(at, instance.claimedAt)) return { instance: noted };
  return { instance: { ...noted, status: openStatusOf(instance, today) } };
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
  skipped: setAside,
  pending: undo,
  claimed: claim,
  returned: handBack,
};

/** What a mark does to an instance, on the server and in a phone's preview alike. */
export function applyMark(
  instance: TaskInstance,
  mark: TimedMark,
  context: MarkContext,
): MarkOutcome {
  const outcome = MARK_RULES[mark.status](instance, mark, context);
  if ('refusal' in outcome) return outcome;
  const taps = tapsOf(outcome.instance);
  const marked = withTaps(outcome.instance, taps);
  const skipped = taps.skips.length > 0 && isOpen(marked) && !marked.once;
  const excused = marked.excused || wasTurnedDownLate(instance, marked, context);
  return { instance: { ...marked, skipped, excused } };
}

/** Taps that a wrong clock dated after `limit` would beat every true one, so they move to `at`. */
export function withoutTapsAfter(
  limit: Instant,
  instance: TaskInstance,
  at: Instant,
): TaskInstance {
  const redate = (time: Instant | null): Instant | null => (precedes(limit, time) ? at : time);
  const redateTap = (tap: Tap): Tap => (limit < tap.at ? { ...tap, at } : tap);
  const { ticks, skips, undoneAt, takenBack } = tapsOf(instance);
  const { claimedAt, returnedAt } = instance;
  return withTaps(
    { ...instance, claimedAt: redate(claimedAt), returnedAt: redate(returnedAt) },
    {
      ticks: ticks.map(redateTap),
      skips: skips.map(redateTap),
      undoneAt: redate(undoneAt),
      takenBack,
    },
  );
}
