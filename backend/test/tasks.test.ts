import { randomUUID } from 'node:crypto';
import { instanceIdOf, SCHOOL_WEEK, shiftDay, WEEKEND } from '@aile-panosu/core';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  expectRefusal,
  FRI,
  MON,
  SAT,
  serveThisFile,
  setClock,
  setUpHousehold,
  SUN,
  THU,
  TUE,
  WED,
} from './support/household';
import { DRAFTS } from './support/testServer';

const server = serveThisFile();
let home;
beforeEach(async () => void (home = await setUpHousehold(server)));

describe('days', () => {
  test('a new task appears today at once, and only once', async () => {
    const task = await home.add('tasks');
    await home.partner.post('/instances/ensure');
    await home.edit('tasks', task);
    expect(await home.instances(MON, SUN)).toMatchObject([
      { id: instanceIdOf(task.id, MON), status: 'pending', points: 10, excused: true },
    ]);
  });

  test('unopened days are filled in and missed, and cost nothing', async () => {
    await home.earn(10);
    setClock(THU);
    expect(await home.statuses(MON, SUN)).toEqual(['done', 'missed', 'missed', 'pending']);
    setClock(FRI);
    expect(await home.statuses(THU, SUN)).toEqual(['missed', 'pending']);
    expect(await home.balance()).toBe(10);
  });

  test('at most the last 60 days are filled in', async () => {
    await home.add('tasks');
    setClock(shiftDay(MON, 100));
    const dates = (await home.founder.get('/me/export')).instances.map(({ date }) => date).sort();
    expect(dates).toHaveLength(61);
    expect(dates.slice(0, 2)).toEqual([MON, shiftDay(MON, 41)]);
  });

  test('no weekday task is listed on Saturday at 00:30, which is Friday in UTC', async () => {
    await home.add('tasks', { weekdays: SCHOOL_WEEK });
    setClock(SAT, '00:30');
    expect((await home.founder.post('/instances/ensure')).today).toBe(SAT);
    expect(await home.statuses(FRI, SAT)).toEqual(['missed']);
  });
});

describe('editing a task', () => {
  test('leaves old days and today with the old schedule, points and area', async () => {
    const task = await home.add('tasks');
    setClock(WED);
    await home.edit('tasks', task, { points: 3, area: 'social', weekdays: [3, 4] });
    setClock(THU);
    const old = { points: 10, area: 'selfcare' };
    const edited = { points: 3, area: 'social' };
    expect(await home.instances(MON, THU)).toMatchObject([old, old, old, edited]);
  });

  const WAYS_TO_DROP = [
    ['deactivating', (task) => home.edit('tasks', task, { active: false })],
    ['rescheduling', (task) => home.edit('tasks', task, { weekdays: WEEKEND })],
    ['deleting', (task) => home.founder.delete(`/tasks/${task.id}`)],
  ];

  test.each(WAYS_TO_DROP)("%s drops today's instance unless it is marked", async (_, drop) => {
    const [open, claimed] = [await home.add('tasks'), await home.add('tasks')];
    await home.mark(claimed, MON, 'claimed');
    await drop(claimed);
    await drop(await home.earn(10));
    const { since, removed } = await drop(open);

    expect(removed).toEqual([{ kind: 'instances', id: instanceIdOf(open.id, MON) }]);
    expect((await home.partner.get(`/sync?since=${since}`)).removed).toEqual(removed);
    setClock(TUE);
    expect((await home.statuses(MON, TUE)).sort()).toEqual(['claimed', 'done']);
    expect(await home.balance()).toBe(10);
  });

  test("reactivating brings today's instance back with the points that it had", async () => {
    const task = await home.add('tasks');
    await home.edit('tasks', task, { active: false });
    await home.edit('tasks', task, { points: 3 });
    expect(await home.instances(MON)).toMatchObject([{ status: 'pending', points: 10 }]);
  });

  test('keeps optional fields that are left out, and its child', async () => {
    const task = await home.add('tasks', { icon: '🪥', reminderTime: '19:30' });
    const sibling = await home.add('children');
    const leftOut = { icon: undefined, reminderTime: undefined, childId: sibling.id };
    expect((await home.edit('tasks', task, leftOut)).rows.tasks).toEqual([task]);
    const { rows } = await home.edit('tasks', task, { reminderTime: null, weekdays: [3, 1, 3] });
    expect(rows.tasks).toMatchObject([{ reminderTime: null, weekdays: [1, 3] }]);
  });

  test.each([
    ['points', 0, 'out_of_range'],
    ['points', 101, 'out_of_range'],
    ['weekdays', [], 'required'],
    ['weekdays', [0], 'out_of_range'],
    ['reminderTime', '24:00', 'not_time'],
    ['slot', 'dawn', 'invalid'],
    ['title', 'a'.repeat(101), 'too_long'],
  ])('refuses the %s %j as %s', async (field, value, problem) => {
    await expectRefusal(home.add('tasks', { [field]: value }), 'validation', { [field]: problem });
  });
});

test('deleting a task keeps its past days and points, and is for good', async () => {
  const task = await home.earn(10);
  setClock(WED);
  const past = await home.instances(MON, TUE);
  const first = await home.founder.delete(`/tasks/${task.id}`);
  setClock(WED, '09:00');
  expect((await home.founder.delete(`/tasks/${task.id}`)).rows.tasks).toEqual(first.rows.tasks);
  expect(await home.instances(MON, WED)).toEqual(past);
  expect(await home.balance()).toBe(10);
  await expectRefusal(home.edit('tasks', task), 'not_found');
});

describe('saving many tasks', () => {
  const draftFor = ({ id }) => ({ ...DRAFTS.tasks, id: randomUUID(), childId: id });

  test('keeps their order, and a repeat changes nothing', async () => {
    const sibling = await home.add('children');
    const tasks = [home.child, sibling, home.child, sibling].map(draftFor);
    const { rows, cursor } = await home.founder.put('/tasks', { tasks });
    const times = tasks.map(({ id }) => rows.tasks.find((task) => task.id === id).createdAt);
    expect(times).toEqual([...new Set(times)].sort());
    expect(rows.instances).toHaveLength(4);
    expect((await home.founder.put('/tasks', { tasks })).cursor).toBe(cursor);
  });

  test('saves all or nothing', async () => {
    const good = draftFor(home.child);
    const save = (...tasks) => home.founder.put('/tasks', { tasks });
    await expectRefusal(save(good, draftFor({ id: randomUUID() })), 'not_found');
    await expectRefusal(save(good, { ...good, points: 0 }), 'validation', {
      'tasks.1.points': 'out_of_range',
    });
    await expectRefusal(save(), 'validation', { tasks: 'required' });
    expect(await home.list('tasks')).toEqual([]);
  });
});
