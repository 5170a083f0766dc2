import {
  daysIn,
  extendStreaks,
  isRestDay,
  MARK_STATUSES,
  NO_STREAKS,
  shiftDay,
  requiredTallyOf,
} from '@aile-panosu/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { MON, serveThisFile, setClock, setUpHousehold } from './support/household';

const server = serveThisFile();

const STEPS = {
  wait: (world, { days }) => setClock((world.today = shiftDay(world.today, days || 1))),
  setBack: (world, { days }) => setClock((world.today = shiftDay(world.today, -days))),
  async finishDay({ home, tasks, today }, { days }) {
    for (const task of tasks) await home.mark(task, shiftDay(today, -days)).catch(allowRefusal);
  },
  mark: ({ home, tasks, today }, { pick, days, status, flag }) => {
    const at = new Date(Date.now() - (flag ? 180_000 : 0)).toISOString();
    return home.mark(tasks[pick], shiftDay(today, -(days % 2)), status, at);
  },
  editTask: ({ home, tasks }, { pick, days, flag }) =>
    home.edit('tasks', tasks[pick], { active: flag, points: days + 1 }),
  planOnce: ({ home, tasks, today }, { days }) =>
    home.edit('tasks', tasks[1], { weekdays: [], onceFrom: shiftDay(today, 1 - days) }),
  pause: ({ home, tasks, today }, { pick, days }) =>
    home.edit('tasks', tasks[pick], { pausedUntil: shiftDay(today, days - 1) }),
  moveRest: ({ home, rest, today }, { pick, days }) =>
    home.edit('rest-days', rest, {
      from: shiftDay(today, -days),
      to: shiftDay(today, pick - days),
    }),
  request: ({ home }, { flag }) => home.request(7, { approve: flag }),
};

const step = fc.record({
  kind: fc.constantFrom('wait', 'finishDay', 'mark', ...Object.keys(STEPS)),
  pick: fc.nat(1),
  days: fc.nat(3),
  status: fc.constantFrom(...MARK_STATUSES),
  flag: fc.boolean(),
});

function allowRefusal(error) {
  if (error.status !== 409) throw error;
}

const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);

async function expectRunningFiguresToMatchRecords({ home, today }) {
  const { instances, restDays, redemptions, children } = await home.founder.get('/me/export');
  const days = daysIn({ from: shiftDay(MON, -90), to: today }).map((day) => ({
    ...requiredTallyOf(instances.filter(({ date }) => date === day)),
    isRest: isRestDay(day, restDays),
    isToday: day === today,
  }));
  expect(await home.streaks()).toEqual(days.reduce(extendStreaks, NO_STREAKS));

  const done = instances.filter(({ status }) => status === 'done');
  const pointsBalance = sum(done, 'points') - sum(redemptions, 'cost');
  expect(children).toMatchObject([{ pointsBalance, doneCount: done.length }]);
}

test('streaks, counts and the balance always equal those worked out from scratch', async () => {
  const steps = fc.array(step, { minLength: 30, maxLength: 30 });
  const property = fc.asyncProperty(steps, async (history) => {
    setClock(MON);
    const home = await setUpHousehold(server);
    const tasks = [await home.add('tasks'), await home.add('tasks', { weekdays: [1, 3, 4, 6] })];
    const world = { home, tasks, rest: await home.add('rest-days'), today: MON };
    for (const { kind, ...choices } of history) {
      vi.setSystemTime(Date.now() + 60_000);
      await Promise.resolve(STEPS[kind](world, choices)).catch(allowRefusal);
      await expectRunningFiguresToMatchRecords(world);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 8, endOnFailure: true });
});
