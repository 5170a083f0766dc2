export const LIMITS = {
  bodyBytes: 64 * 1024,
  nameLength: 30,
  titleLength: 100,
  noteLength: 5000,
  iconLength: 40,
  emailLength: 254,
  passwordMinLength: 8,
  /** bcrypt ignores whatever follows. */
  passwordMaxBytes: 72,
  taskPoints: 100,
  bonusPoints: 1000,
  rewardCost: 100_000,
  childrenPerFamily: 20,
  rewardsPerFamily: 500,
  tasksPerChild: 200,
  stepsPerSave: 200,
  /** Deleted rows too. No family gets near these; they keep one from filling the server. */
  storedPerFamily: {
    children: 100,
    tasks: 10_000,
    redemptions: 50_000,
    bonuses: 50_000,
    notes: 5000,
    goals: 1000,
    goalSteps: 5000,
    restDays: 20_000,
  },
  /** How far back the server fills in days on which nobody opened the app. */
  settledDays: 60,
  /** About how many instances it creates for them at most. */
  settledInstances: 12_000,
  /** How many days of instances a phone keeps, today included. */
  cachedDays: 35,
  /** The longest range that `GET /instances` reads. */
  instanceRangeDays: 62,
  linesPerPage: 50,
  /** How many ticks of one instance are told apart, and how many set-asides. */
  tapsPerInstance: 10,
  /** How long a deleted child can be brought back. */
  purgeAfterDays: 30,
} as const;

/** Stored with a parent's consent to notes. Raise it when the consent text changes in meaning. */
export const NOTES_CONSENT_VERSION = 1;
