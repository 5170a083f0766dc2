import { daysIn, instanceIdOf, LIMITS, shiftDay, tapIdOf } from '@aile-panosu/core';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  expectRefusal,
  FRI,
  istanbul,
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
import { sendMark } from './support/testServer';

const server = serveThisFile();
let home, task;
beforeEach(async () => {
  home = await setUpHousehold(server);
  task = await home.add('tasks');
});

const streak = async () => (await home.streaks()).current;
const instancesOf = async ({ id }) =>
  (await home.list('instances')).filter(({ taskId }) => taskId === id);

describe('a task that is set aside', () => {
  test('afterwards completes its day and earns the badge, and brought back it counts again', async () => {
    const homework = await home.add('tasks', { area: 'academic' });
    for (const day of [MON, TUE, WED, THU, FRI, SAT])
      for (const one of [task, homework]) await home.tickOn(one, [day]);
    await home.tickOn(task, [SUN]);
    setClock(shiftDay(SUN, 1));
    expect(await streak()).toBe(0);
    const { rows } = await home.mark(homework, SUN, 'skipped');
    expect(rows.instances).toMatchObject([{ status: 'missed', skipped: true }]);
    expect([await streak(), await home.balance()]).toEqual([7, 130]);
    expect(await home.badges()).toContain('streak_7');
    await home.mark(homework, SUN, 'pending');
    expect(await streak()).toBe(0);
  });

  test('leaves a blank day where nothing else was due, and stays aside over midnight', async () => {
    await home.tickOn(task, [MON]);
    setClock(TUE);
    await home.mark(task, TUE, 'skipped');
    await home.tickOn(task, [WED]);
    expect([await streak(), (await home.instances(TUE))[0].skipped]).toEqual([2, true]);
  });
});

test('an undo finds its tick by the time that was sent, also where the server corrected it', async () => {
  const sentAt = istanbul(MON, '08:05');
  await sendMark(home.partner, task.id, MON);
  await home.mark(task, MON, 'done', sentAt);
  const undo = (...undoes) =>
    home.founder.put(`/instances/${instanceIdOf(task.id, MON)}`, {
      taskId: task.id,
      date: MON,
      status: 'pending',
      at: sentAt,
      undoes,
    });
  await undo(tapIdOf(istanbul(MON, '08:00'), home.partner.userId));
  expect(await home.instances(MON)).toMatchObject([
    { status: 'done', doneBy: home.founder.userId },
  ]);
  await undo(tapIdOf(sentAt, home.founder.userId));
  expect(await home.balance()).toBe(0);
  await expectRefusal(undo('Serbest'), 'validation', { undoes: 'invalid' });
});

describe('a day that was complete stays so', () => {
  beforeEach(() => home.tickOn(task, [MON, TUE, WED, THU, FRI, SAT]));
  const expectSeven = async () => {
    expect(await home.streaks()).toEqual({ current: 7, best: 7 });
    setClock(shiftDay(SUN, 1));
    expect(await home.streaks()).toEqual({ current: 7, best: 7 });
  };

  test.each([
    ['added', () => home.add('tasks')],
    ['switched on', (off) => home.edit('tasks', off, { active: true })],
  ])('when a task is %s at 21:30', async (_, plan) => {
    const off = await home.add('tasks', { active: false });
    await home.tickOn(task, [SUN]);
    setClock(SUN, '21:30');
    await plan(off);
    await home.add('tasks');
    await expectSeven();
  });

  test('when its claims are confirmed only after that', async () => {
    setClock(SUN, '19:00');
    await home.mark(task, SUN, 'claimed');
    setClock(SUN, '21:30');
    await home.add('tasks');
    setClock(SUN, '22:00');
    await home.mark(task, SUN);
    await expectSeven();
  });

  test('when its ticks come from an offline phone only after that', async () => {
    for (const time of ['21:30', '21:31']) {
      setClock(SUN, time);
      await home.add('tasks');
    }
    setClock(SUN, '21:35');
    await sendMark(home.partner, task.id, SUN);
    await home.mark(task, SUN, 'done', istanbul(SUN, '19:00'));
    await expectSeven();
  });

  test('while a task that was added in the morning belongs to the day', async () => {
    setClock(SUN, '08:00');
    await home.add('tasks');
    await home.tickOn(task, [SUN]);
    expect(await streak()).toBe(6);
  });
});

test('paused tasks leave today, end no streak, and come back by themselves', async () => {
  const other = await home.add('tasks');
  for (const one of [task, other]) await home.tickOn(one, [MON]);
  setClock(TUE);
  const tasks = [task, other].map((one) => ({ ...one, pausedUntil: THU }));
  await home.founder.put('/tasks', { tasks });
  const { pausedUntil, onceFrom, ...fromOlderApp } = task;
  await home.edit('tasks', fromOlderApp, { points: 3 });
  setClock(FRI);
  expect([await home.statuses(TUE, FRI), await streak()]).toEqual([['pending', 'pending'], 1]);
});

describe('a one-off', () => {
  const addOnce = (onceFrom) => home.add('tasks', { weekdays: [], onceFrom, points: 25 });

  test('shows from its date, keeps no day from being complete, and is never missed', async () => {
    const once = await addOnce(TUE);
    expect(await instancesOf(once)).toEqual([]);
    await home.tickOn(task, [MON, TUE, WED]);
    expect(await instancesOf(once)).toMatchObject([{ date: TUE, status: 'pending', once: true }]);
    expect(await streak()).toBe(3);
  });

  test('reaches a new phone after a summer without the app, pays once, and can be undone', async () => {
    const once = await addOnce(TUE);
    setClock(shiftDay(TUE, LIMITS.settledDays + 30));
    expect(await instancesOf(once)).toMatchObject([{ status: 'pending' }]);
    await home.mark(once, TUE);
    await sendMark(home.partner, once.id, TUE);
    expect([await home.balance(), await instancesOf(once)]).toMatchObject([
      25,
      [{ status: 'done' }],
    ]);
    await home.mark(once, TUE, 'pending');
    expect([await home.balance(), await instancesOf(once)]).toMatchObject([
      0,
      [{ status: 'pending' }],
    ]);
    await expectRefusal(home.mark(once, WED), 'not_scheduled');
  });

  test('goes when it is removed, and comes back with a child who was deleted', async () => {
    const [kept, removed] = [await addOnce(MON), await addOnce(MON)];
    setClock(shiftDay(MON, 50));
    await home.founder.delete(`/tasks/${removed.id}`);
    await home.founder.delete(`/children/${home.child.id}`);
    const { rows } = await home.founder.post(`/children/${home.child.id}/restore`);
    expect(rows.instances.filter(({ once }) => once)).toMatchObject([{ taskId: kept.id }]);
    expect(await instancesOf(removed)).toEqual([]);
  });

  test.each([
    ['first', MON, WED],
    ['second', WED, MON],
  ])(
    'whose date was moved pays once, where the tick of its %s date arrives first',
    async (_, first, second) => {
      const once = await addOnce(MON);
      setClock(WED);
      await home.edit('tasks', once, { onceFrom: WED });
      expect(await instancesOf(once)).toMatchObject([{ date: WED }]);
      setClock(WED, '19:00');
      await home.mark(once, first);
      await home.mark(once, second);
      await home.edit('tasks', once, { onceFrom: THU });
      setClock(FRI);
      expect([await home.balance(), await instancesOf(once)]).toMatchObject([
        25,
        [{ date: first }],
      ]);
    },
  );

  test('that is claimed stays one task when its date is moved', async () => {
    const once = await addOnce(MON);
    await home.mark(once, MON, 'claimed');
    setClock(TUE);
    await home.edit('tasks', once, { onceFrom: WED });
    setClock(WED);
    expect(await instancesOf(once)).toMatchObject([{ date: MON, status: 'claimed' }]);
    await home.mark(once, MON, 'returned');
    expect(await instancesOf(once)).toMatchObject([{ date: WED, status: 'pending' }]);
  });

  test('makes no day complete by itself', async () => {
    await home.mark(await addOnce('2027-01-01'), '2027-01-01');
    expect([await home.balance(), await streak()]).toEqual([25, 0]);
  });

  test('takes new points while it is open, and can become a repeating task and back', async () => {
    const once = await addOnce(MON);
    setClock(TUE);
    await home.edit('tasks', once, { points: 40 });
    expect(await instancesOf(once)).toMatchObject([{ points: 40 }]);
    await home.edit('tasks', once, { weekdays: [2], onceFrom: undefined });
    expect(await instancesOf(once)).toMatchObject([{ date: TUE, once: false }]);
    await home.edit('tasks', once, { onceFrom: TUE });
    setClock(THU);
    expect(await instancesOf(once)).toMatchObject([{ date: TUE, status: 'pending' }]);
  });

  test('needs a date and no weekdays', async () => {
    await expectRefusal(addOnce(null), 'validation', { weekdays: 'required' });
    await expectRefusal(addOnce('yarın'), 'validation', { onceFrom: 'not_date' });
    await expectRefusal(home.add('tasks', { onceFrom: MON }), 'validation', {
      weekdays: 'invalid',
    });
  });
});

describe('an absence', () => {
  const absence = async (query = '') => (await home.partner.get(`/absence${query}`)).absence;
  const LEFT = shiftDay(MON, 5);
  let other;
  beforeEach(async () => {
    other = await home.add('tasks');
    for (const day of [MON, TUE, WED, THU, FRI])
      for (const one of [task, other]) await home.tickOn(one, [day]);
  });

  test.each([7, 42, 100])(
    'of %i days with one tick on its second is offered whole, and then keeps the streak',
    async (days) => {
      await home.tickOn(task, [shiftDay(LEFT, 1)]);
      setClock(shiftDay(LEFT, days));
      const { childIds, ...offered } = await absence();
      expect([childIds, offered]).toEqual([
        [home.child.id],
        { from: LEFT, to: shiftDay(LEFT, days - 1) },
      ]);
      expect(await absence(`?day=${offered.to}`)).toMatchObject(offered);
      await home.add('rest-days', offered);
      expect([await streak(), await absence()]).toEqual([5, null]);
    },
  );

  test('of one child is no offer on the Board, and is found from any of its days', async () => {
    const sibling = await home.add('tasks', { childId: (await home.add('children')).id });
    await home.tickOn(sibling, daysIn({ from: LEFT, to: shiftDay(LEFT, 5) }));
    const atCamp = { from: LEFT, to: shiftDay(LEFT, 4), childIds: [home.child.id] };
    expect([await absence(), await absence(`?day=${atCamp.to}`)]).toEqual([null, atCamp]);
  });

  test("stays on offer while life goes on, until either parent's answer", async () => {
    for (const day of daysIn({ from: shiftDay(LEFT, 4), to: shiftDay(LEFT, 10) }))
      for (const one of [task, other]) await home.tickOn(one, [day]);
    const offered = { from: LEFT, to: shiftDay(LEFT, 3) };
    expect(await absence()).toMatchObject(offered);
    await home.founder.post('/absence/answer', { to: '2072-01-01' });
    await home.founder.post('/absence/answer', { to: MON });
    expect([await absence(), await absence(`?day=${LEFT}`)]).toMatchObject([null, offered]);
    setClock(shiftDay(LEFT, 14));
    expect(await absence()).toMatchObject({ from: shiftDay(LEFT, 11) });
  });
});
