import { cp } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { stageOf } from '@aile-panosu/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  allLinesOf,
  clientOf,
  sendMark,
  startTestServer,
  syncAll,
  TEST_PASSWORD,
} from '../support/testServer';
import { createInstallation, expectSuccess } from './support/installation';

/** Written after migration 007, with rows in every table. Later releases must open it as it is. */
const FIXTURE = fileURLToPath(new URL('./fixtures/second-format.sqlite', import.meta.url));
const ITS_LAST_EVENING = '2027-01-07T17:00:00.000Z';

async function expectWholeFamily(database) {
  vi.setSystemTime(ITS_LAST_EVENING);
  const { url, close } = await startTestServer({ database });
  onTestFinished(close);
  const credentials = { email: 'ayse@example.com', password: TEST_PASSWORD };
  const { token, parent } = await clientOf(url).post('/auth/login', credentials);
  expect(parent).toMatchObject({ childModePinHash: 'sample-pin-hash', notesConsent: true });

  const founder = clientOf(url, token);
  const rows = await syncAll(founder);
  const counts = Object.entries(rows).map(([kind, list]) => [kind, list.length]);
  expect(Object.fromEntries(counts)).toEqual({
    families: 1,
    parents: 2,
    children: 2,
    tasks: 5,
    instances: 13,
    rewards: 6,
    redemptions: 5,
    bonuses: 1,
    badges: 2,
    notes: 1,
    goals: 1,
    goalSteps: 1,
    restDays: 1,
  });
  const find = (kind, fields) => expect(rows[kind]).toContainEqual(expect.objectContaining(fields));
  find('tasks', { title: 'Müzeyi gez', onceFrom: '2027-01-05' });
  find('tasks', { title: 'Kitap oku', pausedUntil: '2027-01-08' });
  for (const flag of ['once', 'skipped', 'extra']) find('instances', { [flag]: true });
  expect(rows.instances.filter(({ taps }) => taps?.ticks.length === 2)).toHaveLength(1);
  expect(rows.notes[0].authorIds).toHaveLength(2);
  expect(rows.redemptions.map(stageOf).sort()).toEqual([
    'approved',
    'given',
    'refunded',
    'requested',
    'withdrawn',
  ]);

  const [can, elif] = ['Can', 'Elif'].map((name) => rows.children.find((it) => it.name === name));
  find('rewards', { title: 'Sinema', childIds: [elif.id] });
  expect(elif).toMatchObject({ pointsBalance: 105, pointsSpent: 15, doneCount: 9 });
  expect(await founder.get(`/children/${elif.id}/streaks`)).toEqual({ current: 3, best: 3 });
  const lines = await allLinesOf(founder, elif.id);
  expect(lines.reduce((sum, { points }) => sum + points, 0)).toBe(105);

  const claim = rows.instances.find(({ status }) => status === 'claimed');
  const confirmed = await sendMark(founder, claim.taskId, claim.date);
  expect(confirmed.rows.children).toMatchObject([{ pointsBalance: 125 }]);
  await founder.post(`/children/${can.id}/restore`);
  expect((await syncAll(founder)).tasks).toHaveLength(6);
}

test('a database of the second format opens whole', async () => {
  const { location } = await createInstallation({ DATABASE_URL: '' });
  await cp(FIXTURE, location.file);
  await expectWholeFamily(location);
});

test('a backup of the second format restores whole', async () => {
  const { location, run } = await createInstallation();
  await expectSuccess(run(['restore', FIXTURE]));
  await expectWholeFamily(location);
});
