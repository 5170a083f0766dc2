import { hash, randomUUID } from 'node:crypto';
import {
  instanceIdOf,
  instantAt,
  shiftDay,
  SLOTS,
  wallClockAt,
  weekdayOf,
  type Day,
  type Instant,
  type MarkStatus,
  type Slot,
  type TimeOfDay,
} from '@aile-panosu/core';
import MockDate from 'mockdate';
import type { DbConnection } from '../../backend/src/database/connection';
import sample from './family.json';
import { nthOf, setUpHousehold, type Household, type HouseholdSize } from './household';

interface HistoryPlan extends HouseholdSize {
  /** Whole days before today. */
  days: number;
  /** The same seed gives the same marks and balances, under new ids. */
  seed: number;
  /** The founder's address. Each family in one database needs its own. */
  email?: string;
  now?: Instant;
}

interface Story extends Household {
  today: Day;
  balances: Map<string, number>;
  /** A number from 0 to 1 that depends only on the seed and on what it is drawn for. */
  chance: (...subject: (string | number)[]) => number;
}

export const ISTANBUL_OFFSET_MINUTES = 180;
const MARKING_TIMES: Record<Slot, TimeOfDay> = {
  morning: '08:10',
  noon: '13:30',
  evening: '19:15',
  night: '21:00',
};
const ODDS = { wholeDay: 0.45, taskOnOtherDays: 0.7, approval: 0.85 };
const TODAY_SO_FAR: MarkStatus[][] = [
  ['done', 'done'],
  ['done', 'done', 'done', 'claimed'],
  ['done', 'claimed'],
];
const SATURDAY = 6;
const DAYS_BETWEEN_BONUSES = 2;
const DAYS_BETWEEN_NOTES = 7;
const DAYS_BETWEEN_REST_DAYS = 90;

const instantOf = (day: Day, time: TimeOfDay): Instant =>
  instantAt({ day, time }, ISTANBUL_OFFSET_MINUTES);

/** The second child's latest rest day falls inside their present streak. */
const isResting = (child: number, daysAgo: number): boolean =>
  child === 1 && daysAgo % DAYS_BETWEEN_REST_DAYS === 4;

function isDone({ chance }: Story, child: number, task: number, daysAgo: number): boolean {
  if (isResting(child, daysAgo)) return false;
  const isInPresentStreak = daysAgo <= nthOf([3, 9, 5], child);
  if (isInPresentStreak || chance(child, daysAgo) < ODDS.wholeDay) return true;
  return chance(child, daysAgo, task) < ODDS.taskOnOtherDays;
}

async function mark(story: Story, taskId: string, date: Day, status: MarkStatus): Promise<void> {
  const { call } = weekdayOf(date) % 2 === 0 ? story.partner : story.founder;
  const tap = {
    id: instanceIdOf(taskId, date),
    taskId,
    date,
    status,
    at: new Date().toISOString(),
  };
  const { rows } = await call('put /instances/:id', tap);
  for (const { id, pointsBalance } of rows.children ?? []) story.balances.set(id, pointsBalance);
}

/** Each child asks for the dearest reward that leaves them some points. */
async function spendPoints(story: Story, daysAgo: number): Promise<void> {
  const { founder, children, rewards, balances, chance } = story;
  for (const [index, { id: childId }] of children.entries()) {
    const reward = rewards.findLast(({ cost }) => cost <= 0.75 * (balances.get(childId) ?? 0));
    if (!reward) continue;
    const id = randomUUID();
    await founder.call('post /redemptions', { id, childId, rewardId: reward.id });
    const decision = chance(index, daysAgo, 'reward') < ODDS.approval ? 'approve' : 'decline';
    await founder.call(`post /redemptions/:id/${decision}`, { id });
    if (decision === 'approve') await founder.call('post /redemptions/:id/given', { id });
  }
}

async function addTo({ founder }: Story, collection: string, draft: object): Promise<string> {
  const id = randomUUID();
  await founder.call(`put /${collection}/:id`, { ...draft, id });
  return id;
}

async function livePastDay(story: Story, daysAgo: number): Promise<void> {
  const day = shiftDay(story.today, -daysAgo);
  for (const slot of SLOTS) {
    MockDate.set(instantOf(day, MARKING_TIMES[slot]));
    const done = story.children.flatMap(({ tasks }, child) =>
      tasks.filter((task, index) => task.slot === slot && isDone(story, child, index, daysAgo)),
    );
    await Promise.all(done.map(({ id }) => mark(story, id, day, 'done')));
  }
  for (const { id } of story.children.filter((_, child) => isResting(child, daysAgo))) {
    await addTo(story, 'rest-days', { childId: id, from: day, to: day });
  }
  if (daysAgo % DAYS_BETWEEN_NOTES === 0) {
    const turn = daysAgo / DAYS_BETWEEN_NOTES;
    const note = nthOf(sample.notes, turn + Math.floor(turn / sample.notes.length));
    const childId = nthOf(story.children, turn).id;
    await addTo(story, 'notes', { ...note, childId, date: instantOf(day, '20:30'), remind: false });
  }
  if (daysAgo % DAYS_BETWEEN_BONUSES === 0) {
    const childId = nthOf(story.children, daysAgo / DAYS_BETWEEN_BONUSES).id;
    const bonus = { childId, points: 5, reason: sample.kindness, at: new Date().toISOString() };
    await addTo(story, 'bonuses', bonus);
  }
  if (weekdayOf(day) === SATURDAY) await spendPoints(story, daysAgo);
}

/** Leaves something for a parent to do: open tasks, claims, a request, a goal under way. */
async function beginToday(story: Story): Promise<void> {
  const { founder, children, rewards, balances, today } = story;
  for (const [child, { tasks }] of children.entries()) {
    const inOrder = SLOTS.flatMap((slot) => tasks.filter((task) => task.slot === slot));
    for (const [index, { id }] of inOrder.entries()) {
      const status = nthOf(TODAY_SO_FAR, child)[index];
      if (status) await mark(story, id, today, status);
    }
  }

  const childId = nthOf(children, 1).id;
  const rewardId = rewards.find(({ cost }) => cost <= (balances.get(childId) ?? 0))?.id;
  if (rewardId) await founder.call('post /redemptions', { id: randomUUID(), childId, rewardId });

  const visit = { text: sample.appointment, date: instantOf(shiftDay(today, 5), '16:30') };
  await addTo(story, 'notes', { ...visit, childId, type: 'appointment', remind: true });

  const goal = { title: sample.goal.title, period: 'monthly', endDate: shiftDay(today, 21) };
  const goalId = await addTo(story, 'goals', { ...goal, childId });
  for (const [order, title] of sample.goal.steps.entries()) {
    await addTo(story, 'goal-steps', { goalId, title, order, done: order < 2 });
  }
}

/**
 * Makes a family and plays its days through the API's own routes. It moves this process's clock
 * while it runs.
 */
export async function makeHistory(database: DbConnection, plan: HistoryPlan): Promise<Household> {
  const { days, seed, email = 'demo@example.com', now = new Date().toISOString() } = plan;
  const today = wallClockAt(now, ISTANBUL_OFFSET_MINUTES).day;
  const chance: Story['chance'] = (...subject) =>
    hash('sha256', [seed, ...subject].join(), 'buffer').readUInt32BE() / 2 ** 32;
  const span = { from: shiftDay(today, -days), to: today };
  try {
    MockDate.set(instantOf(span.from, '00:00'));
    const household = await setUpHousehold(database, { ...plan, email, span });
    const story: Story = { ...household, today, balances: new Map(), chance };
    for (let daysAgo = days; daysAgo > 0; daysAgo -= 1) await livePastDay(story, daysAgo);
    MockDate.set(now);
    await beginToday(story);
    return household;
  } finally {
    MockDate.reset();
  }
}
