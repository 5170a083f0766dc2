import type { TaskEntry } from '../cache/entries';
import type { FamilyView } from '../cache/familyView';
import type { BadgeKey, Bonus, Day, Instant, Redemption } from '../model/entities';
import { firstCachedDay, wallClockAt } from './days';
import { stageOf, type RequestStage } from './requests';
import { isAllDone, isRequired, requiredTallyOf } from './tallies';
import { latestOf } from './taps';

/** What one phone has told one child. */
export interface SeenNews {
  /** Whatever happened before this day is no longer news. */
  from: Day;
  lastVisit: Day;
  /** By the day of telling, which is never before the day of happening. */
  keysByDay: Record<Day, string[]>;
}

interface NewsOf<Kind, Subject> {
  kind: Kind;
  keys: string[];
  subjects: Subject[];
}

/** All that is untold of one kind, so that twenty confirmations are one celebration. */
export type News =
  | NewsOf<'confirmed', TaskEntry>
  | NewsOf<'finished', Day>
  | NewsOf<'bonus', Bonus>
  | NewsOf<'badge', BadgeKey>
  | NewsOf<'declined' | 'refunded' | 'approved', Redemption>;

interface NewsEvent<Subject> {
  /** Names the thing and not its time, so that an undo and a new tick are the same happening. */
  key: string;
  at: Instant | null;
  subject: Subject;
}

/** Enough of a UUID to tell a few weeks' rows apart. */
const keyOf = (id: string): string => id.slice(-12);

function finishedDay(day: Day, entries: TaskEntry[]): NewsEvent<Day> {
  const instances = entries.map(({ instance }) => instance);
  const ticks = isAllDone(requiredTallyOf(instances))
    ? instances.filter(isRequired).map(({ doneAt }) => doneAt)
    : [];
  return { key: day, at: latestOf(...ticks), subject: day };
}

/** The child has had a yes for the same reward since asking, so a no would mislead. */
function isOverruled({ rewardId, createdAt }: Redemption, all: Redemption[]): boolean {
  return all.some(
    (other) =>
      other.rewardId === rewardId &&
      other.status === 'approved' &&
      (other.decidedAt ?? '') >= createdAt,
  );
}

/**
 * The record after a visit in which these keys were told. A first visit starts from today, and
 * the record reaches no further back than the cache does, so it never grows.
 */
export function markNewsSeen(
  before: SeenNews | undefined,
  today: Day,
  keys: string[] = [],
): SeenNews {
  const oldest = firstCachedDay(today);
  // A visit made while the phone's clock ran ahead must not silence the days in between.
  const from = before && before.from < today ? before.from : today;
  const recent = Object.entries(before?.keysByDay ?? {}).filter(([day]) => day >= oldest);
  const ofToday = [...new Set([...(before?.keysByDay[today] ?? []), ...keys])];
  return {
    from: from > oldest ? from : oldest,
    lastVisit: today,
    keysByDay: { ...Object.fromEntries(recent), [today]: ofToday },
  };
}

/** What to tell the child next. A declined request comes before an approved one, to end well. */
export function nextNews(
  view: Pick<FamilyView, 'entriesByDay' | 'bonuses' | 'badges' | 'redemptions'>,
  seen: SeenNews,
  { childId, today, utcOffsetMinutes }: { childId: string; today: Day; utcOffsetMinutes: number },
): News | null {
  const seenKeys = new Set(Object.values(seen.keysByDay).flat());

  function unseen<Kind, Subject>(
    kind: Kind,
    events: NewsEvent<Subject>[],
  ): NewsOf<Kind, Subject> | null {
    const fresh = events.filter(
      ({ key, at }) =>
        at !== null && !seenKeys.has(key) && wallClockAt(at, utcOffsetMinutes).day >= seen.from,
    );
    if (fresh.length === 0) return null;
    return {
      kind,
      keys: fresh.map(({ key }) => key),
      subjects: fresh.map(({ subject }) => subject),
    };
  }

  const isOwn = (row: { childId: string }): boolean => row.childId === childId;
  const days = Object.entries(view.entriesByDay).map(([day, entries]) => ({
    day,
    entries: entries.filter(({ instance }) => isOwn(instance)),
  }));
  const ticks = days
    .flatMap(({ entries }) => entries)
    .map((entry) => ({ key: keyOf(entry.instance.id), at: entry.instance.doneAt, subject: entry }));
  // Of an older day the cache holds only some tasks, so it cannot say that all are done.
  const firstWholeDay = firstCachedDay(today);
  const finishes = days
    .filter(({ day }) => day >= firstWholeDay)
    .map(({ day, entries }) => finishedDay(day, entries));
  const requests = view.redemptions.filter(isOwn);
  const inStage = (...stages: RequestStage[]): Redemption[] =>
    requests.filter((row) => stages.includes(stageOf(row)));
  const decision = (row: Redemption): NewsEvent<Redemption> => ({
    key: keyOf(row.id),
    at: row.decidedAt,
    subject: row,
  });
  const approvals = inStage('approved', 'given').map(decision);
  const declines = inStage('declined')
    .filter((row) => !isOverruled(row, requests))
    .map(decision);
  const refunds = inStage('refunded').map((row) => ({
    key: `${keyOf(row.id)} refund`,
    at: row.returnedAt,
    subject: row,
  }));
  // A reward that was a slip has earned a badge all the same, but "you got your first reward" must wait.
  const hasHadNoReward = refunds.length > 0 && approvals.length === 0;
  const awards = view.badges
    .filter((award) => isOwn(award) && !(award.badgeKey === 'first_reward' && hasHadNoReward))
    .map(({ badgeKey, awardedAt }) => ({ key: badgeKey, at: awardedAt, subject: badgeKey }));
  const bonuses = view.bonuses
    .filter(isOwn)
    .map((row) => ({ key: keyOf(row.id), at: row.at, subject: row }));

  return (
    unseen('confirmed', ticks) ??
    unseen('finished', finishes) ??
    unseen('bonus', bonuses) ??
    unseen('badge', awards) ??
    unseen('declined', declines) ??
    unseen('refunded', refunds) ??
    unseen('approved', approvals)
  );
}

export function isAboutReturn({ kind }: News): boolean {
  return kind === 'declined' || kind === 'refunded';
}

/** The points that the news has brought, or brought back. */
export function pointsIn(news: News): number {
  const sum = (points: number[]): number => points.reduce((total, more) => total + more, 0);
  if (news.kind === 'confirmed')
    return sum(news.subjects.map(({ instance }) => instance.pointsAwarded));
  if (news.kind === 'bonus') return sum(news.subjects.map(({ points }) => points));
  if (news.kind === 'declined' || news.kind === 'refunded')
    return sum(news.subjects.map(({ cost }) => cost));
  return 0;
}
