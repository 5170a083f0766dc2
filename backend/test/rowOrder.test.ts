import { randomUUID } from 'node:crypto';
import { instanceIdOf, shiftDay } from '@aile-panosu/core';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { IN_MEMORY } from '../src/database/sqlite/connect';
import { setUpFullHousehold } from './support/everyRoute';
import { MON, serveThisFile, setClock } from './support/household';
import { DRAFTS } from './support/testServer';

const idsOf = (rows) => rows.map(({ id }) => id);

// PostgreSQL reorders rows whenever it vacuums or plans anew. SQLite does so when it is asked to.
const server = serveThisFile({ database: { engine: 'sqlite', file: IN_MEMORY } });
const reverseScans = (isOn) =>
  sql`pragma reverse_unordered_selects = ${sql.raw(String(isOn))}`.execute(
    server.backend.database.db,
  );

let home, tasks;
beforeEach(async () => {
  await reverseScans(false);
  home = await setUpFullHousehold(server);
  const draft = { ...DRAFTS.tasks, childId: home.child.id };
  tasks = Array.from({ length: 8 }, () => ({ ...draft, id: randomUUID() }));
  await home.founder.put('/tasks', { tasks });
  for (const task of tasks) await home.mark(task, MON, 'claimed');
  await home.founder.delete(`/goals/${home.goal.id}`);
  setClock(shiftDay(MON, 40));
  await home.founder.post('/instances/ensure');
});

test.each([
  ['a first sync', () => '/sync'],
  ['a later sync', () => '/sync?since=1'],
  ['the export', () => '/me/export'],
])('%s has one order, however the database finds the rows', async (_, pathOf) => {
  const before = await home.founder.get(pathOf());
  await reverseScans(true);
  expect(await home.founder.get(pathOf())).toEqual(before);
});

test('tasks that were saved together are synced in the order of saving', async () => {
  await reverseScans(true);
  expect(idsOf(await home.list('tasks'))).toEqual(idsOf([home.task, ...tasks]));
});

test("a day's instances come in the order of their ids", async () => {
  const expected = [home.task, ...tasks].map(({ id }) => instanceIdOf(id, MON)).sort();
  expect(idsOf(await home.instances(MON))).toEqual(expected);
});
