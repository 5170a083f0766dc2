import { randomUUID } from 'node:crypto';
import { firstCachedDay, instanceIdOf, shiftDay } from '@aile-panosu/core';
import { describe, expect, test } from 'vitest';
import { CALLS_ON_ROWS, methodOf, setUpFullHousehold } from './support/everyRoute';
import {
  expectRefusal,
  MON,
  serveThisFile,
  setClock,
  setUpHousehold,
  TUE,
} from './support/household';
import { DRAFTS } from './support/testServer';

const server = serveThisFile();

test('a sync holds the present form of what changed after the cursor, and no more', async () => {
  const home = await setUpFullHousehold(server);
  const { epoch, cursor } = await home.partner.get('/sync?since=0');
  await home.edit('rewards', home.reward, { cost: 1 });
  await home.edit('rewards', home.reward, { cost: 2 });
  await home.founder.delete(`/notes/${home.note.id}`);
  expect(await home.partner.get(`/sync?since=${cursor}`)).toEqual({
    epoch,
    since: cursor,
    cursor: cursor + 3,
    more: false,
    now: new Date().toISOString(),
    today: MON,
    utcOffsetMinutes: 180,
    rows: { rewards: [{ ...home.reward, cost: 2 }] },
    removed: [{ kind: 'notes', id: home.note.id }],
  });
});

test("a phone that is ahead of the server gets the epoch, which is the family's own", async () => {
  const [home, other] = [await setUpHousehold(server), await setUpHousehold(server)];
  const { epoch, cursor } = await home.founder.get('/sync?since=0');
  const ahead = await home.founder.get(`/sync?since=${Number.MAX_SAFE_INTEGER}`);
  expect(ahead).toMatchObject({ epoch, cursor, more: false });
  expect((await other.founder.get('/sync?since=0')).epoch).not.toBe(epoch);
});

const WRITES = Object.entries(CALLS_ON_ROWS).filter(([route]) => !route.startsWith('GET'));

test.each(WRITES)(
  '%s answers with all that it wrote, and repeats for free',
  async (route, callOf) => {
    const home = await setUpFullHousehold(server);
    setClock(TUE);
    const call = [methodOf(route), ...callOf(home)];
    const { data: reply } = await home.founder.send(...call);
    const synced = await home.founder.get(`/sync?since=${reply.since}`);

    expect(synced.cursor).toBe(reply.since + 1);
    expect(new Set(synced.removed)).toEqual(new Set(reply.removed));
    for (const [kind, rows] of Object.entries(synced.rows)) {
      expect(reply.rows[kind]).toEqual(expect.arrayContaining(rows));
    }
    const { data: repeat } = await home.founder.send(...call);
    expect(repeat).toMatchObject({ since: reply.cursor, cursor: reply.cursor });
  },
);

describe('a long history', () => {
  const TASKS = 40;
  const TODAY = shiftDay(MON, 50);

  async function setUpHistory() {
    const home = await setUpHousehold(server);
    const draft = { ...DRAFTS.tasks, childId: home.child.id };
    const tasks = Array.from({ length: TASKS }, () => ({ ...draft, id: randomUUID() }));
    await home.founder.put('/tasks', { tasks });
    await home.mark(tasks[0], MON, 'claimed');
    await home.mark(tasks[1], MON, 'claimed');
    for (let days = 5; days <= 50; days += 5) {
      setClock(shiftDay(MON, days));
      await home.streaks();
    }
    return { ...home, tasks };
  }

  test('comes to a new phone in pages, as 35 days and the claims that still wait', async () => {
    const home = await setUpHistory();
    const first = await home.partner.get('/sync?since=0');
    await home.mark(home.tasks[1], MON, 'done');
    const second = await home.partner.get(`/sync?since=${first.cursor}&initial=true`);
    expect([first.more, second.more]).toEqual([true, false]);

    const instances = [...first.rows.instances, ...second.rows.instances];
    const older = instances.filter(({ date }) => date < firstCachedDay(TODAY));
    expect(older).toMatchObject([{ id: instanceIdOf(home.tasks[0].id, MON), status: 'claimed' }]);
    expect(new Set(instances.map(({ id }) => id)).size).toBe(35 * TASKS + 1);
  });

  test('comes whole, in pages, to a phone that has been away', async () => {
    const { partner } = await setUpHistory();
    const first = await partner.get('/sync?since=1');
    const second = await partner.get(`/sync?since=${first.cursor}`);
    expect([first.more, second.more]).toEqual([true, false]);
    expect(first.rows.instances.length + second.rows.instances.length).toBe(51 * TASKS);
  });
});

test('older days are read 62 at a time', async () => {
  const home = await setUpHousehold(server);
  await home.earn(10);
  expect(await home.statuses(shiftDay(MON, -61), MON)).toEqual(['done']);
  const tooMany = home.instances(shiftDay(MON, -62), MON);
  await expectRefusal(tooMany, 'validation', { to: 'out_of_range' });
  await expectRefusal(home.instances(MON, 'soon'), 'validation', { to: 'not_date' });
});
