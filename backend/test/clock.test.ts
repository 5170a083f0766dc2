import { daysIn, shiftDay } from '@aile-panosu/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  expectRefusal,
  istanbul,
  MON,
  serveThisFile,
  setClock,
  setUpHousehold,
  TUE,
  WED,
} from './support/household';

const logged = [];
const server = serveThisFile({}, { logDestination: { write: (line) => logged.push(line) } });
const inDays = (days) => shiftDay(MON, days);

let home, task;
beforeEach(async () => {
  setClock(inDays(-10));
  home = await setUpHousehold(server);
  task = await home.add('tasks');
  await home.add('goals', { endDate: MON });
  await home.tickOn(task, daysIn({ from: inDays(-10), to: inDays(-1) }));
  await openAppOn(MON, '18:00');
});

function openAppOn(day, time = '18:05') {
  setClock(day, time);
  return home.founder.post('/instances/ensure');
}

function moveTo(timeZone, time) {
  setClock(MON, time);
  return home.edit('families', home.founder.family, { timeZone });
}

/** All that the family sees of its days. */
async function readState() {
  const { instances, goals, children } = await home.founder.get('/me/export');
  const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));
  const synced = byId(await home.list('instances'));
  return { instances: byId(instances), synced, goals, children, streaks: await home.streaks() };
}

describe('a clock that is wrong for a minute', () => {
  test.each([1, 40, 400, -1, -5, -400])('by %i days leaves everything as it was', async (days) => {
    await home.add('tasks');
    const before = await readState();
    expect((await openAppOn(inDays(days))).today).toBe(inDays(days));
    expect((await openAppOn(MON)).today).toBe(MON);
    expect(await readState()).toEqual(before);
    expect(before).toMatchObject({ streaks: { current: 10 }, goals: [{ status: 'open' }] });
  });

  test.each([[[-3, -2]], [[40, -3]], [[-365, -1]], [[-2, -5, 3, -1]]])(
    'by %j days in turn leaves everything as it was',
    async (slips) => {
      await home.add('tasks');
      const before = await readState();
      for (const days of [...slips, 0]) await openAppOn(inDays(days));
      expect(await readState()).toEqual(before);
    },
  );

  test.each([1, 3])('by %i days makes no task count that is paused afterwards', async (days) => {
    await home.tickOn(task, [MON]);
    for (const day of [inDays(days), MON]) await openAppOn(day, '20:00');
    await home.edit('tasks', task, { active: false });
    await openAppOn(inDays(days + 1));
    expect((await home.streaks()).current).toBe(11);
  });

  test('by a day leaves the next midnight an ordinary one', async () => {
    await home.tickOn(task, [MON]);
    const added = await home.add('tasks');
    for (const day of [TUE, MON, TUE]) await openAppOn(day, '20:00');
    await home.mark(added, MON);
    expect(await home.balance()).toBe(120);
  });

  test('starts a new epoch, from which a phone of any release takes the earlier day', async () => {
    const ahead = await openAppOn(inDays(40));
    expect((await openAppOn(MON)).epoch).not.toBe(ahead.epoch);
  });

  test('keeps the points of a tick made meanwhile, which counts for the streak on its day', async () => {
    await home.tickOn(task, [TUE]);
    await home.tickOn(task, [MON]);
    expect([await home.balance(), await home.streaks()]).toEqual([120, { current: 11, best: 11 }]);
    await home.tickOn(task, [TUE]);
    expect([await home.balance(), await home.streaks()]).toEqual([120, { current: 12, best: 12 }]);
  });

  test('pays for such a tick that arrives afterwards, and for no other on a day to come', async () => {
    await openAppOn(inDays(40));
    await openAppOn(MON);
    await expectRefusal(home.mark(task, inDays(39)), 'not_scheduled');
    await home.mark(task, inDays(39), 'done', istanbul(inDays(40), '18:06'));
    // A push moves a phone's day, and not its clock.
    await home.mark(task, inDays(40));
    expect(await home.balance()).toBe(120);
  });

  test.each([[inDays(40)], [MON]])('lets a tick that it dated %s 23:00 be undone', async (day) => {
    setClock(day, '23:00');
    await home.mark(task, MON);
    setClock(MON, '18:10');
    await home.mark(task, MON, 'pending', istanbul(MON, '18:09'));
    expect(await home.balance()).toBe(100);
  });

  test('does not fix the plan of the days that it opened', async () => {
    const [repriced, paused] = [await home.add('tasks'), await home.add('tasks')];
    await openAppOn(inDays(40));
    await openAppOn(MON);
    await home.edit('tasks', repriced, { points: 3 });
    await home.edit('tasks', paused, { active: false });
    await home.add('tasks', { points: 7 });
    const { rows } = await openAppOn(WED);
    const opened = rows.instances.filter(({ date }) => date > MON);
    expect(opened.map((it) => `${it.date} ${it.status} ${it.points}`).sort()).toEqual([
      ...[10, 3, 7].map((points) => `${TUE} missed ${points}`),
      ...[10, 3, 7].map((points) => `${WED} pending ${points}`),
    ]);
  });

  test('does not shorten the 30 days of a child who is deleted meanwhile', async () => {
    setClock(inDays(-40));
    await home.founder.delete(`/children/${home.child.id}`);
    await openAppOn(MON);
    expect((await home.readChild()).deletedAt).toBe(istanbul(MON, '18:05'));
  });
});

test("a server that wakes up on last night's time takes this morning's offline tick", async () => {
  await home.add('tasks');
  await home.mark(task, TUE, 'done', istanbul(TUE, '07:30'));
  await openAppOn(TUE, '08:00');
  expect([await home.balance(), (await home.statuses(TUE)).sort()]).toEqual([
    110,
    ['done', 'pending'],
  ]);
});

test("a move west and back keeps yesterday free of today's new task", async () => {
  await home.tickOn(task, [MON]);
  setClock(TUE, '08:10');
  await home.add('tasks');
  for (const timeZone of ['America/Los_Angeles', 'Europe/Istanbul']) {
    await home.edit('families', home.founder.family, { timeZone });
  }
  expect([await home.statuses(MON), await home.streaks()]).toEqual([
    ['done'],
    { current: 11, best: 11 },
  ]);
});

test('a clock that steps back over midnight by seconds keeps the new day', async () => {
  const { epoch } = await openAppOn(TUE, '00:00');
  vi.setSystemTime(Date.now() - 5000);
  expect(await home.founder.post('/instances/ensure')).toMatchObject({ today: TUE, epoch });
});

test.each(['1970-01-01', '2000-01-01', '2106-02-07'])(
  'a clock that reads %s changes nothing, and /health and the log say why',
  async (day) => {
    const before = await home.founder.get('/sync');
    logged.length = 0;
    setClock(day);
    await expect(home.mark(task, MON)).rejects.toMatchObject({ status: 503, code: 'clock_wrong' });
    await expectRefusal(home.founder.get('/health'), 'clock_wrong', {
      serverTime: istanbul(day, '08:00'),
    });
    expect(logged).toEqual([expect.stringContaining('clock is wrong')]);
    setClock(MON, '18:00');
    expect(await home.founder.get('/sync')).toEqual(before);
  },
);

describe('a move to Sydney and back', () => {
  beforeEach(async () => {
    expect((await moveTo('Australia/Sydney', '18:10')).today).toBe(TUE);
    expect((await moveTo('Europe/Istanbul', '18:20')).today).toBe(MON);
  });

  test('gives the day back, and the next one counts like any other', async () => {
    expect(await home.statuses(MON, TUE)).toEqual(['pending']);
    expect(await readState()).toMatchObject({
      streaks: { current: 10 },
      goals: [{ status: 'open' }],
    });
    const { rows } = await openAppOn(TUE);
    expect(rows.instances).toContainEqual(
      expect.objectContaining({ date: TUE, status: 'pending', excused: false }),
    );
  });

  test('keeps the day of taps that were made offline before it and during it', async () => {
    await home.mark(task, TUE, 'done', istanbul(MON, '18:15'));
    setClock(WED);
    await home.mark(task, MON, 'claimed', istanbul(MON, '18:05'));
    expect(await home.statuses(MON, TUE)).toEqual(['claimed', 'done']);
  });
});
