import type {
  Area,
  Child,
  Day,
  Family,
  GoalStep,
  Instant,
  Note,
  Parent,
  Redemption,
  RemovedRow,
  RowKind,
  RowTypes,
  Streaks,
  Tally,
  TaskInstance,
} from '@aile-panosu/core';
import type { Kysely } from 'kysely';

export interface SyncColumns {
  familyId: string;
  /** The number of the family's change that last wrote this row. */
  seq: number;
}

export interface FamilyRecord extends Omit<Family, 'newcomerId'> {
  newcomerId: string | null;
  seq: number;
  epoch: string;
  /** The number of the family's latest change. */
  counter: number;
  /** The last day that has been settled, and when that was. */
  today: Day;
  settledAt: Instant;
  /** The zones that it has left and when, as JSON. They date earlier taps. */
  formerZones: string;
  /** The days of the latest long absence that were too old to fill in. */
  skippedFrom: Day | null;
  skippedTo: Day | null;
  /** The last day of the latest absence about which a parent has answered. */
  absenceAnsweredTo?: Day | null;
}

/** Every account has one, with the account's id, whether or not it is in a family. */
export interface ParentRecord extends Omit<Parent, 'userId' | 'revision'> {
  id: string;
  seq: number;
}

export interface ChildRecord
  extends Omit<Child, 'noteAuthorIds'>, SyncColumns, Record<`${Area}Done`, number> {
  noteAuthorId: string | null;
  noteCoAuthorId: string | null;
  /** The latest `addedAt` of their instances. */
  taskAddedAt?: Instant | null;
}

export interface NoteRecord extends Omit<Note, 'authorIds'>, SyncColumns {
  authorId: string;
  coAuthorId: string | null;
}

export interface InstanceRecord extends TaskInstance, SyncColumns {
  /** When its task stopped being due on its day. */
  droppedAt: Instant | null;
  /** Added while its day was today for a second time. Left open, it goes when that day ends. */
  provisional?: boolean;
  /** When it joined a day that had already begun. */
  addedAt?: Instant | null;
}

/** The kinds of row that have columns of the server's own. */
export interface ExtendedRecords {
  families: FamilyRecord;
  parents: ParentRecord;
  children: ChildRecord;
  instances: InstanceRecord;
  /** `settledWith` is the id of the parent's "Kullan" that approved it. */
  redemptions: Redemption & SyncColumns & { settledWith?: string | null };
  notes: NoteRecord;
  goalSteps: GoalStep & SyncColumns & { childId: string };
}

/** The tables that phones mirror. */
export type Records = ExtendedRecords & {
  [Kind in Exclude<RowKind, keyof ExtendedRecords>]: RowTypes[Kind] & SyncColumns;
};

export interface AccountRecord {
  id: string;
  email: string;
  passwordHash: string;
  childModePinHash: string | null;
  notesConsentAt: Instant | null;
  notesConsentVersion: number | null;
  recoveryCodeHash: string | null;
  recoveryExpiresAt: Instant | null;
  createdAt: Instant;
}

export interface SessionRecord {
  /** The hash of the token. */
  id: string;
  userId: string;
  lastUsedAt: Instant;
}

/** A child's day, with the streaks as they stand after it. */
export interface TallyRecord extends Tally, Streaks {
  childId: string;
  date: Day;
}

export interface Tables extends Records {
  accounts: AccountRecord;
  signIns: SessionRecord;
  clockReadings: { id: 'retention'; readAt: Instant };
  tallies: TallyRecord;
  tombstones: RemovedRow & SyncColumns;
}

export type Db = Kysely<Tables>;

export type AnyTables = Record<string, Record<string, unknown>>;

/** For queries that are the same for every table, which Kysely's types cannot express. */
export const anyTable = (db: Db): Kysely<AnyTables> => db as unknown as Kysely<AnyTables>;
