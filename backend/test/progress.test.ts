import { AREAS, daysIn, shiftDay } from '@aile-panosu/core';
import { beforeEach, describe, expect, test } from 'vitest';
import {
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

const NEXT_MON = shiftDay(MON, 7);

const server = serveThisFile();
let home, task;
beforeEach(async () => {
  home = await setUpHousehold(server);
  task = await home.add('tasks');
});

describe('a streak', () => {
  test('gains today once it is complete, and is not ended by it while it runs', async () => {
    await home.tickOn(task, [MON, TUE, WED]);
    expect(await home.streaks()).toEqual({ current: 3, best: 3 });
    await home.mark(task, WED, 'pending');
    expect(await home.streaks()).toEqual({ current: 2, best: 2 });
  });

  test('ends with an unfinished day, and a late tick mends it', async () => {
    await home.tickOn(task, [MON, TUE, THU]);
    expect(await home.streaks()).toEqual({ current: 1, best: 2 });
    await home.mark(task, WED);
    expect(await home.streaks()).toEqual({ current: 4, best: 4 });
  });

  test('stays whole when a tick made offline arrives the next day', async () => {
    await home.tickOn(task, [MON]);
    setClock(WED);
    await home.mark(task, TUE, 'done', istanbul(TUE, '21:00'));
    expect(await home.statuses(TUE, WED)).toEqual(['done', 'pending']);
    expect((await home.streaks()).current).toBe(2);
  });

  test('passes over days with no tasks', async () => {
    await home.edit('tasks', task, { weekdays: [4, 6, 1] });
    await home.tickOn(task, [THU, SAT, NEXT_MON]);
    expect((await home.streaks()).current).toBe(3);
  });

  test('survives a claim that waits, and one handed back after its day', async () => {
    await home.tickOn(task, [MON, WED]);
    await home.mark(task, TUE, 'claimed', istanbul(TUE, '20:00'));
    expect((await home.streaks()).current).toBe(2);
    await home.mark(task, TUE, 'returned');
    expect(await home.instances(TUE)).toMatchObject([{ status: 'missed', excused: true }]);
    expect((await home.streaks()).current).toBe(2);
  });

  test('keeps a day that was complete when a task was added at bedtime', async () => {
    await home.tickOn(task, [MON, TUE]);
    await home.add('tasks', { weekdays: [2] });
    await home.tickOn(task, [WED]);
    expect((await home.statuses(TUE)).sort()).toEqual(['done', 'missed']);
    expect((await home.streaks()).current).toBe(3);
  });
});

describe('a rest day', () => {
  test('set afterwards joins the streak and earns its badge, which then stays', async () => {
    await home.tickOn(task, [MON, TUE, WED, THU, FRI, SAT, NEXT_MON]);
    expect(await home.badges()).toEqual(['first_task']);
    const rest = await home.add('rest-days', { from: SUN, to: SUN });
    expect(await home.streaks()).toEqual({ current: 7, best: 7 });
    await home.founder.delete(`/rest-days/${rest.id}`);
    expect(await home.streaks()).toEqual({ current: 1, best: 6 });
    expect(await home.badges()).toEqual(['first_task', 'streak_7']);
  });

  test('set ahead keeps the streak, and what is done on it still counts', async () => {
    const rest = await home.add('rest-days', { from: TUE, to: THU });
    await home.tickOn(task, [MON, WED, FRI]);
    expect([await home.balance(), (await home.streaks()).current]).toEqual([30, 3]);
    await home.edit('rest-days', rest, { from: THU });
    expect((await home.streaks()).current).toBe(2);
  });

  test('cannot end before it starts', async () => {
    const call = home.add('rest-days', { from: TUE, to: MON });
    await expect(call).rejects.toHaveProperty('fields', { to: 'out_of_range' });
  });
});

describe('badges', () => {
  test('come with the very tick that reaches their count', async () => {
    const awardedWith = {};
    for (let count = 1; count <= 100; count++) {
      const next = await home.add('tasks', { area: AREAS[count % 2] });
      const { rows } = await home.mark(next, MON);
      for (const { badgeKey } of rows.badges ?? []) awardedWith[badgeKey] = count;
    }
    const targets = { first_task: 1, tasks_10: 10, area_20: 39, tasks_50: 50, tasks_100: 100 };
    expect(awardedWith).toEqual(targets);
  });

  test('are not earned by ticking and unticking, nor lost or given twice', async () => {
    for (let round = 0; round < 10; round++) {
      await home.mark(task, MON, 'done');
      await home.mark(task, MON, 'pending');
    }
    expect(await home.badges()).toEqual(['first_task']);
  });

  test('count a first reward only once it is approved', async () => {
    await home.mark(task, MON);
    const [declined, approved] = [await home.request(5), await home.request(5)];
    await home.founder.post(`/redemptions/${declined.id}/decline`);
    expect(await home.badges()).toEqual(['first_task']);
    await home.founder.post(`/redemptions/${approved.id}/approve`);
    expect(await home.badges()).toEqual(['first_reward', 'first_task']);
  });

  test('mark a streak of 30 days', async () => {
    await home.tickOn(task, daysIn({ from: MON, to: shiftDay(MON, 28) }));
    expect(await home.badges()).not.toContain('streak_30');
    await home.tickOn(task, [shiftDay(MON, 29)]);
    expect(await home.badges()).toContain('streak_30');
  });
});
