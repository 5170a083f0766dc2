import { sql, type Kysely } from 'kysely';

const FLAG = 'boolean not null default false';

const NEW_COLUMNS = {
  families: ['"absenceAnsweredTo" text'],
  children: ['"taskAddedAt" text'],
  tasks: ['"onceFrom" text', `"onceDone" ${FLAG}`, '"pausedUntil" text'],
  instances: [`skipped ${FLAG}`, `"once" ${FLAG}`, `extra ${FLAG}`, 'taps json', '"addedAt" text'],
  rewards: ['"childIds" text array'],
  redemptions: [
    `title text not null default ''`,
    `icon text not null default ''`,
    '"givenAt" text',
    '"returnedAs" text',
    '"returnedAt" text',
    '"settledWith" text',
  ],
};

const STATEMENTS = [
  ...Object.entries(NEW_COLUMNS).flatMap(([table, columns]) =>
    columns.map((column) => `alter table ${table} add column ${column}`),
  ),
  `update redemptions set title = rewards.title, icon = rewards.icon
    from rewards where rewards.id = redemptions."rewardId"`,
  // Rewards that were approved earlier count as given.
  `update redemptions set "givenAt" = "decidedAt" where status = 'approved'`,
  `update redemptions set "returnedAs" = status, "returnedAt" = "decidedAt" where status = 'declined'`,

  `create table bonuses (id text primary key, seq integer not null, "familyId" text not null,
    "childId" text not null references children on delete cascade, points integer not null,
    reason text not null, "at" text not null, "givenBy" text not null)`,
  'create index bonuses_by_change on bonuses ("familyId", seq)',
  'create index bonuses_by_time on bonuses ("childId", "at")',

  'drop index redemptions_by_child',
  'create index redemptions_by_time on redemptions ("childId", "createdAt")',
  'create index redemptions_returned on redemptions ("childId", "returnedAt") where "returnedAt" is not null',
  'create index redemptions_settled on redemptions ("settledWith") where "settledWith" is not null',
  `create index redemptions_waiting on redemptions ("childId") where status = 'requested'`,
  'create index instances_done on instances ("childId", "doneAt") where "doneAt" is not null',
  'create index instances_once on instances ("childId") where "once"',
];

/** For set-aside, paused and one-off tasks, Aferins, a reward's stages and the lines of a balance. */
export async function addChangesOfPlan(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
