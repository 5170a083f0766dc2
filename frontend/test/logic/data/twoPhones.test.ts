import { pointsLinesOf } from '@aile-panosu/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { unkindWordsIn } from '../unkindWords';
import {
  expectExactBalances,
  expectNoPointsTaken,
  expectLateTapsCounted,
  expectBadgesKept,
  expectNothingMissedToday,
  expectFairStreaks,
  expectLinesToAddUp,
} from './support/promises';
import { anyStep, rowsOf, serverRows, STEPS, watchScreens } from './support/randomSteps';
import {
  addRow,
  allLinesOf,
  jumpTo,
  MONDAY,
  newFamily,
  passSeconds,
  phoneOf,
  settle,
  setUpWorld,
} from './support/world';

setUpWorld();

async function newWorld() {
  jumpTo(MONDAY, '12:00');
  const { founder, partner, child } = await newFamily();
  const sibling = await addRow(founder, 'children', { name: 'Can' });
  await addRow(founder, 'tasks', { childId: sibling.id, points: 7 });
  const world = {
    founder,
    children: [child, sibling],
    rewards: [await addRow(founder, 'rewards', { cost: 6 }), await addRow(founder, 'rewards')],
    phones: [
      await phoneOf(founder, { owner: founder }),
      await phoneOf(partner, { owner: partner }),
    ],
    today: MONDAY,
    taps: [],
    delayed: [],
    screens: [],
    rows: await serverRows({ founder }),
  };
  for (const phone of world.phones) watchScreens(world, phone);
  return world;
}

async function expectPromisesKept(world) {
  await passSeconds(1);
  const before = world.rows;
  world.rows = await serverRows(world);
  expectExactBalances(world.rows);
  for (const screen of world.screens.splice(0)) expectExactBalances(rowsOf(screen));
  expectNoPointsTaken(before, world.rows, world.taps);
  expectLateTapsCounted(
    world.rows,
    world.taps,
    world.phones.flatMap((phone) => phone.unsent()),
  );
  expectBadgesKept(before, world.rows);
  for (const child of world.rows.children) {
    expectLinesToAddUp(await allLinesOf(world.founder, child.id), child);
    const streaks = await world.founder.get(`/children/${child.id}/streaks`);
    expectFairStreaks(streaks, child.id, world.rows, { from: MONDAY, to: world.today });
  }
  for (const phone of world.phones) {
    const { children, entriesByDay, bonuses, redemptions } = phone.view();
    for (const child of children) {
      const own = ({ childId }) => childId === child.id;
      const ticks = Object.values(entriesByDay)
        .flat()
        .filter(({ instance }) => own(instance));
      const rows = { ticks, bonuses: bonuses.filter(own), redemptions: redemptions.filter(own) };
      expectLinesToAddUp(pointsLinesOf(rows), child);
    }
    expectNothingMissedToday(phone.view(), phone.today());
    // Promise 8.
    expect(unkindWordsIn(phone.notice() ?? '')).toEqual([]);
  }
}

async function live(steps) {
  const world = await newWorld();
  for (const { name, phone, numbers } of steps) {
    await STEPS[name](world, world.phones[phone], numbers);
    await expectPromisesKept(world);
  }

  for (const phone of world.phones) phone.wire.mend();
  for (const end of [
    ...world.delayed,
    ...world.phones.map((phone) => () => phone.setNetwork(true)),
  ]) {
    await end();
    await expectPromisesKept(world);
  }
  for (const phone of world.phones) {
    expect([rowsOf(phone.cache()), phone.unsent()]).toEqual([world.rows, []]);
    await phone.setNetwork(false);
    await phone.start();
    expect([rowsOf(phone.cache()), phone.unsent()]).toEqual([world.rows, []]);
    phone.kill();
  }
  await settle();
  vi.clearAllTimers();
}

test('whatever two phones and their networks do, the ten promises hold and both end equal to the server', async () => {
  const anyLife = fc.array(anyStep, { minLength: 100, maxLength: 100 });
  await fc.assert(fc.asyncProperty(anyLife, live), {
    seed: 20270111,
    numRuns: 8,
    unbiased: true,
    endOnFailure: true,
  });
}, 300_000);
