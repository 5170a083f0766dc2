import { LIMITS, shiftDay } from '@aile-panosu/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  expectRefusal,
  istanbul,
  MON,
  serveThisFile,
  setClock,
  setUpHousehold,
  THU,
  TUE,
  WED,
} from './support/household';

const server = serveThisFile();
let home, task;
beforeEach(async () => {
  home = await setUpHousehold(server);
  task = await home.add('tasks');
  await home.tickOn(task, [MON]);
});

const tapOnTuesday = (status, time, on = task) => home.mark(on, TUE, status, istanbul(TUE, time));
const moveTo = (timeZone) => home.edit('families', home.founder.family, { timeZone });
const streak = async () => (await home.streaks()).current;

describe('a streak survives', () => {
  test('a claim that is confirmed and undone the next morning', async () => {
    setClock(WED);
    await tapOnTuesday('claimed', '19:00');
    await home.mark(task, TUE);
    await home.mark(task, TUE, 'pending');
    expect([await home.statuses(TUE), await streak()]).toEqual([['missed'], 1]);
  });

  test('a hand-back that was tapped offline and reaches the child only the next day', async () => {
    setClock(TUE, '20:00');
    await tapOnTuesday('claimed', '17:00');
    setClock(WED);
    await tapOnTuesday('returned', '18:00');
    expect([await home.statuses(TUE), await streak()]).toEqual([['missed'], 1]);
  });

  test('a child who is deleted in the morning and brought back at bedtime', async () => {
    setClock(TUE, '07:00');
    await home.founder.delete(`/children/${home.child.id}`);
    setClock(TUE, '22:00');
    await home.founder.post(`/children/${home.child.id}/restore`);
    await home.tickOn(task, [WED]);
    expect(await streak()).toBe(2);
  });
});

test('after a move west, an offline undo counts on the day that came twice', async () => {
  setClock(TUE, '00:30');
  await home.mark(task, TUE);
  setClock(TUE, '01:00');
  await moveTo('America/New_York');
  setClock(THU);
  await tapOnTuesday('pending', '15:00');
  expect(await home.balance()).toBe(10);
});

describe('a move to a zone further east', () => {
  test('keeps a claim that was tapped offline before it', async () => {
    setClock(TUE, '20:00');
    await moveTo('Asia/Tokyo');
    setClock(THU);
    await home.edit('families', home.founder.family, { name: 'Kaya', timeZone: 'Asia/Tokyo' });
    await tapOnTuesday('claimed', '19:00');
    expect(await home.statuses(TUE)).toEqual(['claimed']);
  });

  test('does not reopen the undo of the day that it ended', async () => {
    await home.tickOn(task, [TUE]);
    setClock(TUE, '20:00');
    await moveTo('Asia/Tokyo');
    await expectRefusal(home.mark(task, TUE, 'pending'), 'undo_closed');
  });

  test('ends no streak with a day that it opens in the evening', async () => {
    await moveTo('America/Los_Angeles');
    vi.setSystemTime(`${MON}T23:00:00-08:00`);
    await moveTo('Pacific/Auckland');
    vi.setSystemTime(`${WED}T08:00:00+13:00`);
    expect([await home.statuses(TUE), await streak()]).toEqual([['missed'], 1]);
  });
});

describe('after a summer without the app', () => {
  let other;
  beforeEach(async () => {
    other = await home.add('tasks', { points: 3 });
    await home.mark(other, MON);
    setClock(shiftDay(TUE, LIMITS.settledDays + 30));
  });

  test('the ticks made offline on its first days count, each among the tasks of its day', async () => {
    await home.add('tasks');
    await tapOnTuesday('done', '19:00');
    await tapOnTuesday('done', '19:00');
    expect((await home.statuses(TUE, WED)).sort()).toEqual(['done', 'missed']);
    expect([await home.balance(), (await home.streaks()).best]).toEqual([23, 1]);
    await tapOnTuesday('done', '19:01', other);
    expect([await home.balance(), (await home.streaks()).best]).toEqual([26, 2]);
  });

  test('so do those on tasks that were deleted or paused before they arrived', async () => {
    await home.founder.delete(`/tasks/${task.id}`);
    await home.edit('tasks', other, { active: false });
    await tapOnTuesday('claimed', '19:00');
    await tapOnTuesday('done', '19:01', other);
    expect((await home.statuses(TUE)).sort()).toEqual(['claimed', 'done']);
  });

  test('a day that no phone could have shown takes no mark', async () => {
    const beforeTask = shiftDay(MON, -1);
    await expectRefusal(home.mark(task, TUE), 'not_scheduled');
    await expectRefusal(home.mark(task, THU, 'done', istanbul(TUE, '19:00')), 'not_scheduled');
    await expectRefusal(home.mark(task, beforeTask, 'done', task.createdAt), 'not_scheduled');
    await expectRefusal(tapOnTuesday('done', '19:00', await home.add('tasks')), 'not_scheduled');
    expect(await home.statuses(TUE, THU)).toEqual([]);
  });
});

test('a day that was settled takes no mark for a task that was not due, however old it is', async () => {
  const notDue = [
    await home.add('tasks', { weekdays: [1] }),
    await home.add('tasks', { active: false }),
  ];
  await home.tickOn(task, [WED]);
  setClock(shiftDay(TUE, LIMITS.settledDays + 30));
  for (const other of notDue) {
    await expectRefusal(tapOnTuesday('done', '19:00', other), 'not_scheduled');
  }
  expect(await home.balance()).toBe(20);
});
