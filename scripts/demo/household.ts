import { randomUUID } from 'node:crypto';
import {
  ageBandOn,
  EVERY_DAY,
  shiftDay,
  type AgeBand,
  type DayRange,
  type Family,
  type Parent,
  type Slot,
} from '@aile-panosu/core';
import type { DbConnection } from '../../backend/src/database/connection';
import { findTemplates, type TaskTemplate } from '../../frontend/src/content/library';
import { SUGGESTED_REWARDS } from '../../frontend/src/content/suggestedRewards';
import { signUpDirectly, type DirectClient } from './directClient';
import sample from './family.json';

export interface HouseholdSize {
  children: number;
  /** Daily tasks for each child. */
  tasks: number;
}

export interface SampleChild {
  id: string;
  tasks: { id: string; slot: Slot }[];
}

export interface Household {
  founder: DirectClient;
  partner: DirectClient;
  children: SampleChild[];
  /** The cheapest first. */
  rewards: { id: string; cost: number }[];
}

/** Starts the list again where it ends. */
export const nthOf = <Item>(items: readonly Item[], index: number): Item =>
  items[index % items.length] as Item;

const isDaily = ({ once, defaultWeekdays }: TaskTemplate): boolean =>
  !once && defaultWeekdays.length === EVERY_DAY.length;

/** The child's own routine, and after it the library's first daily tasks for their age. */
function listTemplates(ageGroup: AgeBand, routine: string[]): TaskTemplate[] {
  const rankOf = ({ id }: TaskTemplate): number => Number(!routine.includes(id));
  return findTemplates({ ageGroup })
    .filter(isDaily)
    .sort((a, b) => rankOf(a) - rankOf(b));
}

async function addChild(
  { call }: DirectClient,
  { age, routine, ...profile }: (typeof sample.children)[number],
  taskCount: number,
  { from, to }: DayRange,
): Promise<SampleChild> {
  const id = randomUUID();
  const born = shiftDay(to, -Math.round((age + 0.4) * 365));
  // A long history makes the youngest older.
  const birthDate = born < from ? born : from;
  await call('put /children/:id', { ...profile, id, birthDate });
  const templates = listTemplates(ageBandOn(birthDate, to), routine).slice(0, taskCount);
  const tasks = templates.map((template) => ({
    id: randomUUID(),
    childId: id,
    title: template.titleTr,
    icon: template.icon,
    area: template.area,
    points: template.defaultPoints,
    slot: template.defaultSlot,
    weekdays: EVERY_DAY,
    active: true,
  }));
  await call('put /tasks', { tasks });
  return { id, tasks };
}

/** Two parents, their children's tasks, and rewards. Ages are those at the span's end. */
export async function setUpHousehold(
  database: DbConnection,
  { email, span, ...size }: HouseholdSize & { email: string; span: DayRange },
): Promise<Household> {
  const founder = await signUpDirectly(database, email);
  const founding = { name: sample.name, displayName: sample.founder };
  const { family } = await founder.call<{ family: Family }>('post /families', founding);
  await founder.call('put /me', { notesConsent: true });
  const partner = await signUpDirectly(database, email.replace('@', '2@'));
  const joining = { code: family.inviteCode, displayName: sample.partner };
  const { parent } = await partner.call<{ parent: Parent }>('post /families/join', joining);
  await founder.call('post /parents/:id/confirm', { id: parent.userId });

  const children: SampleChild[] = [];
  for (let index = 0; index < size.children; index += 1) {
    children.push(await addChild(founder, nthOf(sample.children, index), size.tasks, span));
  }
  const rewards = SUGGESTED_REWARDS.map(({ titleTr: title, icon, cost }) => ({
    id: randomUUID(),
    title,
    icon,
    cost,
    archived: false,
  })).sort((a, b) => a.cost - b.cost);
  for (const reward of rewards) await founder.call('put /rewards/:id', reward);
  return { founder, partner, children, rewards };
}
