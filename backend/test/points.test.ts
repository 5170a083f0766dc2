import { randomUUID } from 'node:crypto';
import { daysIn, LIMITS, shiftDay } from '@aile-panosu/core';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  expectRefusal,
  istanbul,
  MON,
  serveThisFile,
  setClock,
  setUpHousehold,
  TUE,
} from './support/household';
import { allLinesOf, sendMark } from './support/testServer';

const server = serveThisFile();
let home;
beforeEach(async () => void (home = await setUpHousehold(server)));

const give = (fields) => home.add('bonuses', { at: new Date().toISOString(), ...fields });
const takeBack = ({ id }, at?) => home.partner.delete(`/bonuses/${id}`, at && { at });
const lines = () => allLinesOf(home.founder, home.child.id);

describe('an Aferin', () => {
  test('adds its points once, is never edited, and touches no count, streak or badge', async () => {
    const bonus = await give({ points: 120, reason: '  Kâğıt   tablodan ' });
    await home.edit('bonuses', bonus, { points: 1, reason: 'Başka' });
    expect(await home.list('bonuses')).toMatchObject([
      { points: 120, reason: 'Kâğıt tablodan', givenBy: home.founder.userId },
    ]);
    expect(await home.readChild()).toMatchObject({ pointsBalance: 120, doneCount: 0 });
    expect([await home.badges(), await home.streaks()]).toEqual([[], { current: 0, best: 0 }]);
  });

  test('is taken back on its own day, judged by the tap, and then never comes back', async () => {
    const bonus = await give();
    setClock(TUE);
    await expectRefusal(takeBack(bonus), 'undo_closed');
    for (const time of ['23:58', '23:59']) await takeBack(bonus, istanbul(MON, time));
    await home.edit('bonuses', bonus, {});
    expect([await home.balance(), await lines()]).toEqual([0, []]);
  });

  test('stays once its points are in a reward', async () => {
    const bonus = await give({ points: 20 });
    await home.request(1);
    await expectRefusal(takeBack(bonus), 'points_spent');
  });

  test('that was tapped before the child was deleted still counts', async () => {
    setClock(MON, '12:00');
    await home.founder.delete(`/children/${home.child.id}`);
    setClock(TUE);
    await expectRefusal(give(), 'not_found');
    await give({ at: istanbul(MON, '11:00'), reason: undefined });
    expect(await home.balance()).toBe(5);
  });

  test.each([
    [{ points: 0 }, { points: 'out_of_range' }],
    [{ points: -5 }, { points: 'out_of_range' }],
    [{ points: 1001 }, { points: 'out_of_range' }],
    [{ reason: 'ş'.repeat(101) }, { reason: 'too_long' }],
    [{ at: 'dün' }, { at: 'not_date' }],
  ])('with %j is refused, naming the field', async (fields, problems) => {
    await expectRefusal(give(fields), 'validation', problems);
  });

  test('leaves a first sync after 35 days, and stays in the export', async () => {
    await give();
    setClock(shiftDay(MON, 40));
    expect(await home.list('bonuses')).toEqual([]);
    expect((await home.founder.get('/me/export')).bonuses).toHaveLength(1);
  });
});

describe("a balance's lines", () => {
  test('are signed, dated, say who, and add up', async () => {
    const task = await home.add('tasks', { points: 100 });
    const steps = [
      () => sendMark(home.partner, task.id, MON),
      () => home.request(20, { approve: true }),
      async () => home.founder.post(`/redemptions/${(await home.request(30)).id}/decline`),
      () => home.request(15),
    ];
    for (const [index, step] of steps.entries()) {
      setClock(TUE, `1${index}:00`);
      await step();
    }
    expect(await lines()).toMatchObject([
      { points: -15, stage: 'requested' },
      { points: 30, kind: 'rewardReturned' },
      { points: -30, title: 'Parkta piknik' },
      { points: -20, stage: 'approved' },
      {
        points: 100,
        title: task.title,
        date: MON,
        at: istanbul(TUE, '10:00'),
        by: home.partner.userId,
      },
    ]);
    expect(await home.balance()).toBe(65);
  });

  test('come in pages back to the first day, none twice, even where many share an instant', async () => {
    const task = await home.add('tasks');
    await home.tickOn(task, daysIn({ from: MON, to: shiftDay(MON, 59) }));
    const { id: rewardId } = await home.add('rewards', { cost: 1 });
    for (let turn = 0; turn < LIMITS.linesPerPage + 5; turn += 1) {
      const id = randomUUID();
      await home.founder.post('/redemptions', { id, rewardId, childId: home.child.id });
      if (turn % 2 === 0) await home.founder.post(`/redemptions/${id}/withdraw`);
      else await give({ points: 7 });
    }
    const all = await lines();
    expect(new Set(all.map(({ id, kind }) => id + kind)).size).toBe(60 + 2 * 55);
    expect(all.reduce((sum, { points }) => sum + points, 0)).toBe(await home.balance());
    expect(all.map(({ at }) => at)).toEqual(
      all
        .map(({ at }) => at)
        .sort()
        .reverse(),
    );

    const read = (after) => home.founder.get(`/children/${home.child.id}/points?after=${after}`);
    expect((await read('')).lines).toHaveLength(LIMITS.linesPerPage);
    expect(await read(istanbul(TUE, '19:00'))).toMatchObject({
      lines: [{ date: MON }],
      next: null,
    });
    await expectRefusal(read('dün'), 'validation', { after: 'invalid' });
  });

  test.each([0, 9])(
    'lose none between full pages of ticks, with %i Aferins among them',
    async (count) => {
      const tasks = [await home.add('tasks'), await home.add('tasks'), await home.add('tasks')];
      for (const [index, day] of daysIn({ from: MON, to: shiftDay(MON, 39) }).entries()) {
        for (const task of tasks) await home.tickOn(task, [day]);
        if (index % 4 === 0 && index < 4 * count) await give();
      }
      expect(await lines()).toHaveLength(120 + count);
    },
  );

  test('reach a new phone whole for the recent weeks, a late tick on an old day too', async () => {
    const task = await home.add('tasks');
    setClock(shiftDay(MON, 50));
    await home.mark(task, MON);
    const { rows } = await home.partner.get('/sync?since=0&lateTicks=true');
    expect(rows.instances.filter(({ doneAt }) => doneAt)).toMatchObject([{ date: MON }]);
  });
});
