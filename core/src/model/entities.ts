/** A calendar date in the family's time zone: `2027-01-10`. Sorts as text. */
export type Day = string;
/** ISO 8601 in UTC with milliseconds, as `toISOString` writes it. Sorts as text. */
export type Instant = string;
/** `19:30` */
export type TimeOfDay = string;

export const AREAS = ['responsibility', 'selfcare', 'social', 'academic', 'physical'] as const;
export type Area = (typeof AREAS)[number];

export const SLOTS = ['morning', 'noon', 'evening', 'night'] as const;
export type Slot = (typeof SLOTS)[number];

/** What the app makes of a newer server's value that it does not know. No server sends it. */
export const UNKNOWN = 'unknown';
export type OrUnknown<Value> = Value | typeof UNKNOWN;

export interface WithUnknownValues {
  /** On a phone, what the server sent for each field that is `UNKNOWN`. An edit sends it back. */
  unknownValues?: Record<string, unknown>;
}

/** The groups of a day's list, in order. */
export const SLOT_GROUPS = [...SLOTS, UNKNOWN] as const;

export const AGE_GROUPS = ['3-5', '6-8', '9-12', '13+'] as const;
export type AgeBand = (typeof AGE_GROUPS)[number];

export const NOTE_TYPES = ['observation', 'appointment', 'behaviour'] as const;
export type NoteType = (typeof NOTE_TYPES)[number];

export const GOAL_PERIODS = ['monthly', 'yearly'] as const;
export type GoalPeriod = (typeof GOAL_PERIODS)[number];

export const BADGE_KEYS = [
  'first_task',
  'tasks_10',
  'tasks_50',
  'tasks_100',
  'streak_7',
  'streak_30',
  'first_reward',
  'area_20',
] as const;
export type BadgeKey = (typeof BADGE_KEYS)[number];

export const PARENT_ROLES = ['founder', 'partner'] as const;
export type ParentRole = (typeof PARENT_ROLES)[number];

export const INSTANCE_STATUSES = ['pending', 'claimed', 'done', 'missed'] as const;
export type InstanceStatus = (typeof INSTANCE_STATUSES)[number];

export const REDEMPTION_STATUSES = ['requested', 'approved', 'declined'] as const;
export type RedemptionStatus = (typeof REDEMPTION_STATUSES)[number];

export type GoalStatus = 'open' | 'achieved' | 'expired';

export interface Family {
  id: string;
  name: string;
  inviteCode: string;
  timeZone: string;
  createdBy: string;
  createdAt: Instant;
  /** A parent who has joined, until the founder has said whether they know them. */
  newcomerId?: string;
}

export interface Parent {
  userId: string;
  familyId: string | null;
  displayName: string;
  role: ParentRole | null;
  joinedAt: Instant | null;
  /** Changes with their PIN and consent too, which tells their other devices to read those again. */
  revision?: number;
}

/** A parent with the fields that only they may see. */
export interface OwnParent extends Parent {
  email: string;
  childModePinHash: string | null;
  /** They have agreed to the present consent text. */
  notesConsent: boolean;
  /** Their notes rest on an earlier consent text, so they can still withdraw. */
  hasOlderConsent?: true;
}

export interface Child {
  id: string;
  familyId: string;
  name: string;
  birthDate: Day;
  color: string;
  icon: string;
  note: string;
  noteAuthorIds: string[];
  pointsBalance: number;
  /** The costs of all approved requests. */
  pointsSpent: number;
  /** The costs of all requests whose points went back. */
  pointsReturned: number;
  doneCount: number;
  createdAt: Instant;
  deletedAt: Instant | null;
}

export interface Task extends WithUnknownValues {
  id: string;
  childId: string;
  title: string;
  /** An emoji. Empty where the parent chose none. */
  icon: string;
  area: OrUnknown<Area>;
  points: number;
  slot: OrUnknown<Slot>;
  /** 1 is Monday, 7 is Sunday. Empty for a one-off. */
  weekdays: number[];
  /** Makes it a one-off: it has one instance, of this date, which stays open until it is done. */
  onceFrom: Day | null;
  onceDone: boolean;
  /** The last day of a pause that ends by itself. */
  pausedUntil: Day | null;
  reminderTime: TimeOfDay | null;
  active: boolean;
  createdAt: Instant;
  deletedAt: Instant | null;
}

/** A parent's tick, or their "Bugün gerek yok". */
export interface Tap {
  id: string;
  by: string | null;
  at: Instant;
  /** When it reached the server, for a tick that found the task done. */
  arrivedAt?: Instant;
}

export interface Taps {
  /** Those that stand. The first tick is the one that paid. */
  ticks: Tap[];
  skips: Tap[];
  /** The latest undo that named no tap, and so takes back all before it. */
  undoneAt: Instant | null;
  /** The ids of the latest taps that were taken back by name. */
  takenBack: string[];
}

export interface TaskInstance {
  id: string;
  taskId: string;
  childId: string;
  date: Day;
  status: InstanceStatus;
  /** The task's points and area when this instance was created. */
  points: number;
  area: OrUnknown<Area>;
  /** The child had no fair chance, so leaving it unfinished ends no streak. */
  excused: boolean;
  /** A parent has set it aside, and it is neither done nor claimed. */
  skipped: boolean;
  /** Of a one-off task. */
  once: boolean;
  /** Added to a day that was already complete. */
  extra: boolean;
  pointsAwarded: number;
  doneBy: string | null;
  doneAt: Instant | null;
  /** The latest tick that stands, or `undoneAt`. With the next two, it orders marks that arrive out of turn. */
  markedAt: Instant | null;
  claimedAt: Instant | null;
  returnedAt: Instant | null;
  /** Null where the fields above say it all, as after a single tick. */
  taps: Taps | null;
}

/** An "Aferin": points for something that is no task. */
export interface Bonus {
  id: string;
  childId: string;
  points: number;
  reason: string;
  at: Instant;
  givenBy: string;
}

export interface Reward {
  id: string;
  familyId: string;
  title: string;
  cost: number;
  icon: string;
  archived: boolean;
  /** Who is offered it. Null is every child, later ones too. */
  childIds: string[] | null;
}

export interface Redemption {
  id: string;
  rewardId: string;
  childId: string;
  /** The reward's cost, title and picture when it was asked for. */
  cost: number;
  title: string;
  icon: string;
  status: RedemptionStatus;
  createdAt: Instant;
  decidedBy: string | null;
  decidedAt: Instant | null;
  givenAt: Instant | null;
  /** How and when the points went back. The status is `declined` in all three cases. */
  returnedAs: 'declined' | 'withdrawn' | 'refunded' | null;
  returnedAt: Instant | null;
}

export interface BadgeAward {
  id: string;
  childId: string;
  badgeKey: BadgeKey;
  awardedAt: Instant;
}

export interface Note extends WithUnknownValues {
  id: string;
  childId: string;
  type: OrUnknown<NoteType>;
  date: Instant;
  text: string;
  /** The parents who wrote in it, and have neither withdrawn their consent nor left. */
  authorIds: string[];
  remind: boolean;
}

export interface Goal extends WithUnknownValues {
  id: string;
  childId: string;
  title: string;
  period: OrUnknown<GoalPeriod>;
  endDate: Day;
  status: GoalStatus;
}

export interface GoalStep {
  id: string;
  goalId: string;
  title: string;
  done: boolean;
  order: number;
}

/** A range of days, both ends included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface RestDay extends DayRange {
  id: string;
  childId: string;
}
