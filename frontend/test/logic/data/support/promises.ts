import { wallClockAt } from '@aile-panosu/core';
import { expect } from 'vitest';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const dayOf = (instant) => wallClockAt(instant, 180).day;
const isDone = ({ status }) => status === 'done';

/** Promises 2 and 4, on the server and on every screen that a phone could have drawn. */
export function expectExactBalances({ children, instances, redemptions }) {
  for (const { id, pointsBalance, doneCount } of children) {
    const done = instances.filter((row) => row.childId === id && isDone(row));
    const held = redemptions.filter((row) => row.childId === id && row.status !== 'declined');
    expect(pointsBalance).toBe(
      sum(done.map((row) => row.points)) - sum(held.map((row) => row.cost)),
    );
    expect(pointsBalance).toBeGreaterThanOrEqual(0);
    expect(doneCount).toBe(done.length);
  }
  expect(new Set(instances.map((row) => row.taskId + row.date)).size).toBe(instances.length);
}

/** Promise 2: given exact balances, points go only where a parent undid a tick on its own day. */
export function expectNoPointsTaken(before, after, taps) {
  for (const paid of before.instances.filter(isDone)) {
    const now = after.instances.find(({ id }) => id === paid.id);
    const wasUndone = taps.some(
      ({ instance, status, at }) =>
        instance.id === paid.id &&
        status === 'pending' &&
        at >= paid.doneAt &&
        dayOf(at) === dayOf(paid.doneAt),
    );
    if (!wasUndone) expect(now).toMatchObject({ status: 'done', points: paid.points });
  }
}

/** Promise 3: a last tap that would have counted on time has counted, however late it arrived. */
export function expectLateTapsCounted(rows, taps, unsent) {
  for (const id of new Set(taps.map(({ instance }) => instance.id))) {
    if (unsent.some(({ instance }) => instance.id === id)) continue;
    const own = taps.filter(({ instance }) => instance.id === id);
    const last =
      own.findLast(({ status }) => status === 'done' || status === 'pending') ?? own.at(-1);
    if (!last.wasScheduled || !['done', 'claimed'].includes(last.status)) continue;
    const row = rows.instances.find((instance) => instance.id === id);
    expect(row).toMatchObject({
      status: last.status,
      pointsAwarded: isDone(last) ? row?.points : 0,
    });
  }
}

/** Promise 5. */
export function expectBadgesKept(before, after) {
  expect(after.badges).toEqual(expect.arrayContaining(before.badges));
}
