import { sql, type Kysely } from 'kysely';

const STAMPED = 'id text primary key, seq integer not null';
const OF_FAMILY = '"familyId" text not null references families on delete cascade';
const CHILD_ID = '"childId" text not null references children on delete cascade';
const OF_CHILD = `${STAMPED}, "familyId" text not null, ${CHILD_ID}`;

const TABLES = {
  accounts: `id text primary key, email text not null unique, "passwordHash" text not null,
    "childModePinHash" text, "notesConsentAt" text, "notesConsentVersion" integer,
    "recoveryCodeHash" text, "recoveryExpiresAt" text, "createdAt" text not null`,

  signIns: `id text primary key, "userId" text not null references accounts on delete cascade,
    "lastUsedAt" text not null`,

  families: `${STAMPED}, name text not null, "inviteCode" text not null unique,
    "timeZone" text not null, "createdBy" text not null, "createdAt" text not null,
    epoch text not null, counter integer not null, today text not null, "settledAt" text not null,
    "formerZone" text not null, "movedAt" text not null,
    "skippedFrom" text, "skippedTo" text`,

  parents: `id text primary key references accounts on delete cascade, seq integer not null,
    "familyId" text references families, "displayName" text not null, role text, "joinedAt" text`,

  children: `${STAMPED}, ${OF_FAMILY}, name text not null, "birthDate" text not null,
    color text not null, icon text not null, note text not null, "noteAuthorId" text,
    "pointsBalance" integer not null check ("pointsBalance" >= 0),
    "pointsSpent" integer not null, "pointsReturned" integer not null,
    "doneCount" integer not null, "responsibilityDone" integer not null,
    "selfcareDone" integer not null, "socialDone" integer not null,
    "academicDone" integer not null, "physicalDone" integer not null,
    "createdAt" text not null, "deletedAt" text`,

  tasks: `${OF_CHILD}, title text not null, icon text not null, area text not null,
    points integer not null, slot text not null, weekdays smallint array not null,
    "reminderTime" text, active boolean not null, "createdAt" text not null, "deletedAt" text`,

  instances: `${OF_CHILD}, "taskId" text not null, date text not null, status text not null,
    points integer not null, area text not null, excused boolean not null,
    "pointsAwarded" integer not null, "doneBy" text, "doneAt" text, "markedAt" text,
    "claimedAt" text, "returnedAt" text, "droppedAt" text`,

  rewards: `${STAMPED}, ${OF_FAMILY}, title text not null, cost integer not null,
    icon text not null, archived boolean not null`,

  redemptions: `${OF_CHILD}, "rewardId" text not null, cost integer not null,
    status text not null, "createdAt" text not null, "decidedBy" text, "decidedAt" text`,

  badges: `${OF_CHILD}, "badgeKey" text not null, "awardedAt" text not null,
    unique ("childId", "badgeKey")`,

  notes: `${OF_CHILD}, type text not null, date text not null, text text not null,
    remind boolean not null, "authorId" text not null`,

  goals: `${OF_CHILD}, title text not null, period text not null, "endDate" text not null,
    status text not null`,

  goalSteps: `${OF_CHILD}, "goalId" text not null, title text not null, done boolean not null,
    "order" integer not null`,

  restDays: `${OF_CHILD}, "from" text not null, "to" text not null`,

  tallies: `${CHILD_ID}, date text not null, scheduled integer not null, done integer not null,
    forgiven integer not null, "current" integer not null, best integer not null,
    primary key ("childId", date)`,

  tombstones: `${OF_FAMILY}, kind text not null, id text not null, seq integer not null,
    primary key ("familyId", kind, id)`,
};

const indexEach = (name: string, columns: string, tables: string[]): string[] =>
  tables.map((table) => `create index "${table}_${name}" on "${table}" (${columns})`);

const SMALL_CHILD_TABLES = ['tasks', 'redemptions', 'notes', 'goals', 'goalSteps', 'restDays'];

const STATEMENTS = [
  ...Object.entries(TABLES).map(([table, columns]) => `create table "${table}" (${columns})`),
  ...indexEach('by_change', '"familyId", seq', [
    ...['parents', 'children', 'instances', 'rewards', 'badges', 'tombstones'],
    ...SMALL_CHILD_TABLES,
  ]),
  ...indexEach('by_child', '"childId"', SMALL_CHILD_TABLES),
  'create index "signIns_by_account" on "signIns" ("userId")',
  'create index instances_by_day on instances ("childId", date)',
  `create index instances_claimed on instances ("childId", date) where status = 'claimed'`,
  'create index children_deleted on children ("deletedAt") where "deletedAt" is not null',
];

/** SQL that SQLite and PostgreSQL both accept. Days and instants are text, which sorts in order. */
export async function createFirstSchema(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
