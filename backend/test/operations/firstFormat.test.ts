import { cp } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { allLinesOf, clientOf, sendMark, startTestServer, syncAll } from '../support/testServer';
import { createInstallation, expectSuccess } from './support/installation';

/** Written by release 0.1, with rows in every table. Later releases must open it as it is. */
const FIXTURE = fileURLToPath(new URL('./fixtures/first-format.sqlite', import.meta.url));
const ITS_LAST_EVENING = '2027-01-06T16:00:00.000Z';

const ROW_COUNTS = {
  families: 1,
  parents: 2,
  children: 2,
  tasks: 8,
  instances: 88,
  rewards: 8,
  redemptions: 3,
  badges: 7,
  notes: 2,
  goals: 1,
  goalSteps: 3,
  restDays: 1,
};

async function expectWholeFamily(database) {
  vi.setSystemTime(ITS_LAST_EVENING);
  const { url, close } = await startTestServer({ database });
  onTestFinished(close);
  const credentials = { email: 'demo@example.com', password: 'ailepanosu' };
  const { token, parent } = await clientOf(url).post('/auth/login', credentials);
  expect(parent).toMatchObject({ childModePinHash: 'sample-pin-hash', notesConsent: true });

  const founder = clientOf(url, token);
  const rows = await syncAll(founder);
  for (const [kind, count] of Object.entries(ROW_COUNTS)) expect(rows[kind]).toHaveLength(count);
  expect((await founder.get('/sync?since=1')).removed).toMatchObject([{ kind: 'goalSteps' }]);
  expect(rows.tasks[0]).toMatchObject({ weekdays: [1, 2, 3, 4, 5, 6, 7], active: true });

  const elif = rows.children.find(({ name }) => name === 'Elif');
  expect(elif).toMatchObject({ pointsBalance: 82, pointsSpent: 100, doneCount: 37 });
  expect(await founder.get(`/children/${elif.id}/streaks`)).toEqual({ current: 9, best: 9 });
  for (const { id, pointsBalance } of rows.children) {
    const lines = await allLinesOf(founder, id);
    expect(lines.reduce((sum, { points }) => sum + points, 0)).toBe(pointsBalance);
  }
  for (const request of rows.redemptions) {
    const { title, icon } = rows.rewards.find(({ id }) => id === request.rewardId);
    const givenAt = request.status === 'approved' ? request.decidedAt : null;
    expect(request).toMatchObject({ title, icon, givenAt });
  }
  const claim = rows.instances.find((it) => it.childId === elif.id && it.status === 'claimed');
  const confirmed = await sendMark(founder, claim.taskId, claim.date);
  expect(confirmed.rows.children).toMatchObject([{ pointsBalance: 82 + claim.points }]);
}

test('a database of the first format opens whole', async () => {
  const { location } = await createInstallation({ DATABASE_URL: '' });
  await cp(FIXTURE, location.file);
  await expectWholeFamily(location);
});

test('a family that the first release left on a day to come thaws', async () => {
  const { location } = await createInstallation({ DATABASE_URL: '' });
  await cp(FIXTURE, location.file);
  new Sqlite(location.file)
    .exec(
      `update families set today = '2027-02-15', "settledAt" = '2027-02-15T16:00:00.000Z',
        "formerZone" = 'Europe/Berlin';
      update instances set status = 'missed' where status = 'pending';
      update tallies set "current" = 0 where date = '2027-01-06'`,
    )
    .close();
  await expectWholeFamily(location);
});

test('a request that the first release declined has both of its lines', async () => {
  const { location } = await createInstallation({ DATABASE_URL: '' });
  await cp(FIXTURE, location.file);
  new Sqlite(location.file)
    .exec(
      `update children set "pointsBalance" = "pointsBalance" + cost from redemptions
        where "childId" = children.id and status = 'approved' and name <> 'Elif';
      update redemptions set status = 'declined'
        where status = 'approved' and "childId" in (select id from children where name <> 'Elif')`,
    )
    .close();
  await expectWholeFamily(location);
});

test('a backup of the first format restores whole', async () => {
  const { location, run } = await createInstallation();
  await expectSuccess(run(['restore', FIXTURE]));
  await expectWholeFamily(location);
});
