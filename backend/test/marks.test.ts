import { randomUUID } from 'node:crypto';
import { instanceIdOf, shiftDay } from '@aile-panosu/core';
import { beforeEach, describe, expect, test } from 'vitest';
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
import { sendMark } from './support/testServer';

const server = serveThisFile();
let home, task;
beforeEach(async () => {
  home = await setUpHousehold(server);
  task = await home.add('tasks');
  setClock(MON, '22:00');
});

/** A mark on Monday's instance, tapped at this time on Monday. */
const tap = (status, time) => home.mark(task, MON, status, istanbul(MON, time));
const standing = async () => [...(await home.statuses(MON)), await home.balance()];

describe('done and undo', () => {
  test('credit the points once and take them back once', async () => {
    const { rows } = await tap('done', '10:00');
    expect(rows.children).toMatchObject([{ pointsBalance: 10, doneCount: 1 }]);
    expect(rows.instances).toMatchObject([
      { pointsAwarded: 10, doneBy: home.founder.userId, doneAt: istanbul(MON, '10:00') },
    ]);
    await tap('done', '10:00');
    expect(await standing()).toEqual(['done', 10]);
    await tap('pending', '11:00');
    await tap('pending', '11:00');
    expect(await standing()).toEqual(['pending', 0]);
  });

  test('undo takes back what was credited, whatever the task is worth now', async () => {
    await tap('done', '10:00');
    await home.edit('tasks', task, { points: 3 });
    await tap('pending', '22:00');
    expect(await home.balance()).toBe(0);
  });

  test('undo is refused once the points are spent, and ticking again mints none', async () => {
    await tap('done', '10:00');
    await home.request(10, { approve: true });
    await expectRefusal(tap('pending', '11:00'), 'points_spent');
    await tap('done', '12:00');
    expect(await standing()).toEqual(['done', 0]);
  });

  test('undo is judged by the day of its tap, and a second done does not reopen it', async () => {
    await tap('done', '10:00');
    setClock(TUE, '00:00');
    await expectRefusal(home.mark(task, MON, 'pending'), 'undo_closed');
    await tap('pending', '23:58');
    expect(await standing()).toEqual(['missed', 0]);
    await tap('done', '23:59');
    await home.mark(task, MON, 'done');
    await expectRefusal(home.mark(task, MON, 'pending'), 'undo_closed');
  });

  test('a past day pays in full, and can be undone on the day of the tick', async () => {
    setClock(WED);
    await home.mark(task, MON);
    expect(await standing()).toEqual(['done', 10]);
    await home.mark(task, MON, 'pending');
    expect(await standing()).toEqual(['missed', 0]);
  });

  test('the later tap wins, and the loser is answered with the rows as they stand', async () => {
    const winner = await tap('done', '11:00');
    const loser = await sendMark(home.partner, task.id, MON, 'pending', istanbul(MON, '10:00'));
    expect(loser).toMatchObject({ since: winner.cursor, cursor: winner.cursor });
    expect(loser.rows).toEqual({ ...winner.rows, badges: undefined });
    await tap('pending', '13:00');
    await tap('done', '12:00');
    expect(await standing()).toEqual(['pending', 0]);
  });

  test("a tap's time is read in any zone, and capped at the server's clock", async () => {
    const markedAt = async (at) =>
      (await home.mark(task, MON, 'done', at)).rows.instances[0].markedAt;
    expect(await markedAt(`${MON}T10:00:00+03:00`)).toBe(`${MON}T07:00:00.000Z`);
    expect(await markedAt(`${MON}T10:01:00+0300`)).toBe(`${MON}T07:01:00.000Z`);
    expect(await markedAt(`${MON}T10:02+03`)).toBe(`${MON}T07:02:00.000Z`);
    expect(await markedAt(`${MON}T07:03Z`)).toBe(`${MON}T07:03:00.000Z`);
    await expectRefusal(markedAt(`${MON}T10:04`), 'validation', { at: 'not_date' });
    expect(await markedAt('2099-01-01T00:00:00Z')).toBe(istanbul(MON, '22:00'));
    expect(await markedAt('2999-01-01T00:00:00Z')).toBe(istanbul(MON, '22:00'));
  });
});

describe('a claim', () => {
  test('made at 23:50 and confirmed at 07:30 is paid once, for the earlier day', async () => {
    setClock(TUE, '07:30');
    await tap('claimed', '23:50');
    expect(await standing()).toEqual(['claimed', 0]);
    await home.mark(task, MON);
    await sendMark(home.partner, task.id, MON);
    expect(await home.statuses(MON, TUE)).toEqual(['done', 'pending']);
    expect(await home.balance()).toBe(10);
  });

  test('never expires', async () => {
    await tap('claimed', '10:00');
    setClock(shiftDay(MON, 90));
    expect(await standing()).toEqual(['claimed', 0]);
  });

  test('is paid at the points that it was made for', async () => {
    await tap('claimed', '10:00');
    await home.edit('tasks', task, { points: 1 });
    await tap('done', '22:00');
    setClock(TUE);
    expect(await home.balance()).toBe(10);
    expect(await home.instances(TUE)).toMatchObject([{ points: 1 }]);
  });

  test("is made on the instance's own day only", async () => {
    setClock(TUE);
    await expectRefusal(home.mark(task, MON, 'claimed'), 'not_scheduled');
  });

  test('once handed back is not revived by its own late repeat', async () => {
    await tap('claimed', '10:00');
    await tap('returned', '11:00');
    await tap('claimed', '10:00');
    expect(await standing()).toEqual(['pending', 0]);
  });

  test("and a hand-back both give way to a parent's done, whatever their times", async () => {
    await tap('returned', '12:00');
    await tap('done', '09:00');
    await tap('claimed', '13:00');
    await tap('returned', '14:00');
    expect(await standing()).toEqual(['done', 10]);
  });
});

describe('a dropped instance', () => {
  beforeEach(async () => {
    await home.founder.delete(`/tasks/${task.id}`);
    setClock(TUE);
  });

  test.each([
    ['done', 10],
    ['claimed', 0],
  ])('comes back as %s by a mark tapped no later than the drop', async (status, balance) => {
    await tap(status, '22:00');
    expect(await standing()).toEqual([status, balance]);
  });

  test('takes no mark tapped after the drop', async () => {
    await expectRefusal(tap('done', '22:01'), 'not_scheduled');
  });

  test('is dropped again by an undo, as if both marks had come on time', async () => {
    await tap('done', '10:00');
    const { removed } = await tap('pending', '10:01');
    expect(removed).toEqual([{ kind: 'instances', id: instanceIdOf(task.id, MON) }]);
    expect(await standing()).toEqual([0]);
  });

  test('still takes the taps that were made while a mark held it up', async () => {
    await tap('done', '10:00');
    await tap('pending', '23:00');
    await tap('done', '23:01');
    expect(await standing()).toEqual(['done', 10]);
  });
});

describe('a mark is refused', () => {
  test('for a day on which its task has no instance', async () => {
    await expectRefusal(home.mark(task, TUE), 'not_scheduled');
    await expectRefusal(home.mark(task, shiftDay(MON, -1)), 'not_scheduled');
  });

  test('for a recent day on which its task was not due', async () => {
    await home.edit('tasks', task, { weekdays: [1] });
    setClock(WED);
    await expectRefusal(home.mark(task, TUE, 'done', istanbul(TUE, '19:00')), 'not_scheduled');
  });

  test('for an unknown task', async () => {
    await expectRefusal(home.mark({ id: randomUUID() }, MON), 'not_found');
  });

  test('under an id that is not that of its task and date', async () => {
    const other = await home.add('tasks');
    const mark = { taskId: task.id, date: MON, status: 'done', at: istanbul(MON, '10:00') };
    for (const id of [randomUUID(), instanceIdOf(other.id, MON)]) {
      const call = home.founder.put(`/instances/${id}`, mark);
      await expectRefusal(call, 'validation', { id: 'invalid' });
    }
  });
});
