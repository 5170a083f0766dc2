import type {
  Bonus,
  Child,
  Day,
  Family,
  Goal,
  GoalStep,
  Instant,
  Note,
  OwnParent,
  Redemption,
  RestDay,
  Reward,
  Task,
} from './entities';
import type { RowKind, RowTypes } from './rowKinds';

/** What this app tells the server that it is. Raise it whenever the wire grows. */
export const API_VERSION = 4;
export const API_VERSION_HEADER = 'Api-Version';
/** The oldest app that this server serves. */
export const MIN_API_VERSION = 1;

export interface RemovedRow {
  kind: RowKind;
  /** A parent's id is their `userId`. */
  id: string;
}

/** The current form of a family's rows that changed after `since`, up to `cursor`. */
export interface ChangeSet {
  epoch: string;
  since: number;
  cursor: number;
  more: boolean;
  now: Instant;
  today: Day;
  utcOffsetMinutes: number;
  rows: { [Kind in RowKind]?: RowTypes[Kind][] };
  removed: RemovedRow[];
}

export type LiveMessage = { type: 'ready'; cursor: number } | { type: 'changes'; data: ChangeSet };

/** Why the server closed a live socket for good. Any other close is worth a reconnect. */
export const LIVE_CLOSE_CODES = {
  unauthorized: 4401,
  no_family: 4403,
  app_outdated: 4426,
} as const;

export const ERROR_STATUS = {
  validation: 400,
  invalid: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  no_family: 403,
  consent_required: 403,
  wrong_password: 403,
  not_removable: 403,
  not_found: 404,
  email_taken: 409,
  full: 409,
  already_member: 409,
  not_scheduled: 409,
  undo_closed: 409,
  points_spent: 409,
  not_enough_points: 409,
  price_changed: 409,
  already_decided: 409,
  not_approved: 409,
  not_deleted: 409,
  limit_reached: 409,
  too_large: 413,
  app_outdated: 426,
  rate_limited: 429,
  server_fault: 500,
  clock_wrong: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export type ApiResponse<Data> =
  | { ok: true; data: Data }
  | { ok: false; error: { code: ErrorCode; message: string; fields?: Record<string, string> } };

export interface Session {
  token: string;
  parent: OwnParent;
}

export interface Streaks {
  current: number;
  best: number;
}

/** What becomes of the family's notes, those in profiles too, when a parent withdraws or leaves. */
export interface NoteCounts {
  erased: number;
  kept: number;
}

/** Who runs this server, from its settings. Null where the operator has not said. */
export interface OperatorDetails {
  name: string | null;
  contact: string | null;
  hostingCountry: string | null;
}

/** The reply of the public `GET /about`. */
export interface ServerInfo {
  publicUrl: string;
  operator: OperatorDetails;
}

export const MARK_STATUSES = ['done', 'claimed', 'skipped', 'pending', 'returned'] as const;
/** `pending` takes back `done` and `skipped`; `returned` takes back a claim. */
export type MarkStatus = (typeof MARK_STATUSES)[number];

export interface Mark {
  taskId: string;
  date: Day;
  status: MarkStatus;
  /** The time of the tap. */
  at: Instant;
  /** With `pending`: the ids of the taps to take back. Without it, `ownTapIds` says which. */
  undoes?: string[];
}

type Draft<Row, Needed extends keyof Row, Optional extends keyof Row = never> = Pick<Row, Needed> &
  Partial<Pick<Row, Optional>>;

/** With `edited`, a stored row takes only the fields named, so a stale form undoes nothing. */
export type Edit<Fields> = Fields & { edited?: string[] };

export type FamilyDraft = Draft<Family, 'name' | 'timeZone'>;
export type ChildDraft = Draft<Child, 'name' | 'birthDate' | 'color' | 'icon', 'note'>;
export type TaskDraft = Draft<
  Task,
  'childId' | 'title' | 'area' | 'points' | 'slot' | 'weekdays' | 'active',
  'icon' | 'reminderTime' | 'onceFrom' | 'pausedUntil'
>;
export type RewardDraft = Draft<Reward, 'title' | 'cost' | 'icon' | 'archived', 'childIds'>;
export type BonusDraft = Draft<Bonus, 'childId' | 'points' | 'at', 'reason'>;
export type RedemptionDraft = Draft<Redemption, 'id' | 'rewardId' | 'childId', 'cost'> & {
  approve?: boolean;
};
export type RestDayDraft = Omit<RestDay, 'id'> & { excuseToday?: boolean };
export type NoteDraft = Omit<Note, 'id' | 'authorIds'>;
export type GoalDraft = Omit<Goal, 'id' | 'status'>;
export type GoalStepDraft = Omit<GoalStep, 'id'>;

/** What a form has done to a goal's steps. New ones go to the end, in this order. */
export interface StepEdits {
  steps: Pick<GoalStep, 'id' | 'title'>[];
  removedStepIds: string[];
}
