import {
  daysIn,
  extendStreaks,
  isRestDay,
  isToDo,
  markedIdOf,
  NO_STREAKS,
  tapIdOf,
  tapsOf,
  todayEntriesOf,
  wallClockAt,
} from '@aile-panosu/core';
import { expect } from 'vitest';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const dayOf = (instant) => wallClockAt(instant, 180).day;
const isDone = ({ status }) => status === 'done';

/** Promises 2 and 4, on the server and on every screen that a phone could have drawn. */
export function expectExactBalances({ children, instances, redemptions, bonuses }) {
  for (const { id, pointsBalance, doneCount } of children) {
    const done = instances.filter((row) => row.childId === id && isDone(row));
    const held = redemptions.filter((row) => row.childId === id && row.status !== 'declined');
    expect(pointsBalance).toBe(
      sum([...done, ...bonuses.filter((row) => row.childId === id)].map((row) => row.points)) -
        sum(held.map((row) => row.cost)),
    );
    expect(pointsBalance).toBeGreaterThanOrEqual(0);
    expect(doneCount).toBe(done.length);
  }
  expect(new Set(instances.map((row) => row.taskId + row.date)).size).toBe(instances.length);
}

const idOf = ({ at, parentId }) => tapIdOf(at, parentId);
const isUndone = (id, taps) => taps.some(({ undoes }) => undoes?.includes(id));

/** Promise 2: given exact balances, points go only where a parent took back what they saw, on its own day. */
export function expectNoPointsTaken(before, after, taps) {
  const isOnDayOf =
    (instant) =>
    ({ at }) =>
      dayOf(at) === dayOf(instant);
  for (const paid of before.instances.filter(isDone)) {
    const { ticks } = tapsOf(paid);
    const undos = taps.filter(({ at }) => ticks.some((tick) => isOnDayOf(tick.at)({ at })));
    if (ticks.every(({ id }) => isUndone(id, undos))) continue;
    const now = after.instances.find(({ id }) => id === paid.id);
    expect(now).toMatchObject({ status: 'done', points: paid.points });
  }
  for (const bonus of before.bonuses) {
    const undos = taps.filter((tap) => tap.status === 'takenBack' && tap.bonus.id === bonus.id);
    if (!undos.some(isOnDayOf(bonus.at))) expect(after.bonuses).toContainEqual(bonus);
  }
}

/** Promise 3: a tap that would have counted on time has counted, however late it arrived. */
export function expectLateTapsCounted(rows, taps, unsent) {
  for (const tap of taps) {
    const id = markedIdOf(tap);
    if (unsent.some((mark) => markedIdOf(mark) === id)) continue;
    const own = taps.filter((other) => markedIdOf(other) === id);
    if (tap.status === 'given' && own.length === 1)
      expect(rows.bonuses).toContainEqual(expect.objectContaining({ id }));
    if (!tap.wasScheduled) continue;
    const row = rows.instances.find((instance) => instance.id === id);
    if (tap.status === 'done' && !isUndone(idOf(tap), own))
      expect(row).toMatchObject({ status: 'done', pointsAwarded: row?.points });
    if (tap.status === 'claimed' && tap === own.at(-1))
      expect(['claimed', 'done']).toContain(row?.status);
    if (tap.status === 'skipped' && !isUndone(idOf(tap), own) && row)
      expect(isToDo(row)).toBe(false);
  }
}

/** Promise 5. */
export function expectBadgesKept(before, after) {
  expect(after.badges).toEqual(expect.arrayContaining(before.badges));
}

/** Promise 7: what a child's page is made from has nothing that was missed. */
export function expectNothingMissedToday(view, today) {
  const shown = todayEntriesOf(view, { today, utcOffsetMinutes: 180 });
  expect(shown.filter(({ instance }) => instance.status === 'missed')).toEqual([]);
}

/** Promise 10: the streaks are those of a child who never had the tasks that were not needed. */
export function expectFairStreaks(streaks, childId, { instances, restDays }, days) {
  const own = (rows) => rows.filter((row) => row.childId === childId);
  const needed = own(instances).filter(
    (row) => !row.once && (isDone(row) || !(row.skipped || row.extra)),
  );
  const figures = daysIn(days).map((day) => {
    const ofDay = needed.filter(({ date }) => date === day);
    return {
      scheduled: ofDay.length,
      done: ofDay.filter(isDone).length,
      forgiven: ofDay.filter((row) => !isDone(row) && (row.excused || row.status === 'claimed'))
        .length,
      isRest: isRestDay(day, own(restDays)),
      isToday: day === days.to,
    };
  });
  expect(streaks).toEqual(figures.reduce(extendStreaks, NO_STREAKS));
}

export function expectLinesToAddUp(lines, { pointsBalance }) {
  expect(sum(lines.map(({ points }) => points))).toBe(pointsBalance);
}
