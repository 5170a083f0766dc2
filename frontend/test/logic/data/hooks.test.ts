import { randomUUID } from 'node:crypto';
import { shiftDay } from '@aile-panosu/core';
import { createElement } from 'react';
import { create } from 'react-test-renderer';
import { SWRConfig } from 'swr';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  addRow,
  familyWithPhone,
  jumpTo,
  MONDAY,
  newFamily,
  newPhone,
  passSeconds,
  phoneOf,
  sendMark,
  server,
  settle,
  setUpWorld,
  TUESDAY,
} from './support/world';

setUpWorld();
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);

/** Mounts a hook, and returns the growing list of what it gave in each render. */
async function renders(useHook) {
  const results = [];
  const Probe = () => void results.push(useHook());
  const root = create(createElement(Probe), { unstable_isConcurrent: true });
  onTestFinished(() => root.unmount());
  await settleScreens();
  return results;
}

/** Effects run a few turns after a render, and may start calls that lead to another. */
async function settleScreens() {
  for (let round = 0; round < 4; round += 1) await settle();
}

const summary = (entries) => entries.map(({ instance }) => `${instance.date} ${instance.status}`);

test('a tap renders only what it changes, and its reply renders nothing', async () => {
  const { phone, founder, child, teeth } = await familyWithPhone();
  const sibling = await addRow(founder, 'children', { name: 'Can' });
  await addRow(founder, 'tasks', { childId: sibling.id });
  await settle();
  const { app } = phone;
  const touched = await renders(() => [
    app.useChild(child.id),
    app.useDayEntries(MONDAY, child.id),
  ]);
  const untouched = await renders(() => [
    [app.useToday(), app.useCurrentSlot(), app.useUtcOffset(), app.useHasSynced()],
    [app.useFamily(), app.useParents(), app.useTasks(), app.useTask(teeth.id), app.useRewards()],
    [app.useClaims(), app.useWaitingRequests(), app.useDeletedChildren(), app.useRestDays()],
    [app.useChild(sibling.id), app.useCachedEntries(sibling.id), app.useBadges(sibling.id)],
    app.useRangeEntries(sibling.id, { from: MONDAY, to: TUESDAY }),
  ]);

  phone.mark(teeth);
  await passSeconds(61);
  expect([touched.length, untouched.length]).toEqual([2, 1]);
  expect(untouched[0][0]).toEqual([MONDAY, 'noon', 180, true]);
  const [[, before], [, after]] = touched;
  expect(after.map((entry, index) => entry === before[index])).toEqual([false, true]);
});

test('requests are listed newest first, and wait oldest first', async () => {
  const { phone, founder, child, teeth } = await familyWithPhone();
  const reward = await addRow(founder, 'rewards', { cost: 1 });
  phone.mark(teeth);
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  for (const id of ids) {
    await phone.app.requestReward({
      id,
      rewardId: reward.id,
      childId: child.id,
      approve: id === ids[0],
    });
    await passSeconds(1);
  }
  const [lists] = await renders(() => [
    phone.app.useRedemptions(child.id),
    phone.app.useWaitingRequests(),
  ]);
  expect(lists.map((list) => list.map(({ id }) => id))).toEqual([
    ids.toReversed(),
    [ids[1], ids[2]],
  ]);
});

describe('days older than the cache', () => {
  const TODAY = shiftDay(MONDAY, 100);
  const FIRST_DAY = { from: MONDAY, to: MONDAY };

  async function familyWithHistory() {
    const family = await newFamily();
    await sendMark(family.founder, family.bed.id, MONDAY, 'claimed');
    jumpTo(shiftDay(MONDAY, 50), '12:00');
    await family.founder.post('/instances/ensure');
    jumpTo(TODAY, '12:00');
    const phone = await phoneOf(family.founder);
    const watch = (range) => renders(() => phone.app.useRangeEntries(family.child.id, range));
    return { ...family, phone, watch };
  }

  test('a claim on one still waits, although the day is not among the cached ones', async () => {
    const { phone, child } = await familyWithHistory();
    const [[claims, cached]] = await renders(() => [
      phone.app.useClaims(),
      phone.app.useCachedEntries(child.id),
    ]);
    expect([summary(claims), cached.length]).toEqual([[`${MONDAY} claimed`], 35 * 2 + 1]);
  });

  test('are read from the server and joined with the cached ones', async () => {
    const { watch } = await familyWithHistory();
    const results = await watch({ from: MONDAY, to: TODAY });
    expect([results[0].isLoading, results.at(-1).isLoading]).toEqual([true, false]);
    const days = results.at(-1).entries.map(({ instance }) => instance.date);
    expect([days.length, days]).toEqual([101 * 2, days.toSorted()]);
  });

  test("show a tick at once, and the other parent's later changes too", async () => {
    const { phone, partner, teeth, watch } = await familyWithHistory();
    const results = await watch(FIRST_DAY);
    const instance = () => results.at(-1).entries[0].instance;
    await phone.setNetwork(false);
    phone.app.markInstance(instance(), 'done');
    await passSeconds(1);
    expect([instance().status, phone.balance()]).toEqual(['done', 10]);
    await phone.setNetwork(true);
    await passSeconds(1);
    expect([instance().status, phone.balance()]).toEqual(['done', 10]);
    await sendMark(partner, teeth.id, MONDAY, 'pending');
    await settleScreens();
    expect([instance().status, phone.balance()]).toEqual(['missed', 0]);
  });

  test('a slow read does not hide a change that overtook it', async () => {
    const { phone, partner, teeth, watch } = await familyWithHistory();
    const release = phone.wire.holdNextReply('GET /instances');
    const results = await watch(FIRST_DAY);
    await sendMark(partner, teeth.id, MONDAY);
    await settle();
    release();
    await settleScreens();
    expect(summary(results.at(-1).entries)).toEqual([`${MONDAY} done`, `${MONDAY} claimed`]);
  });

  test('say that they need a connection, and load when it is back', async () => {
    const { phone, watch } = await familyWithHistory();
    await phone.setNetwork(false);
    const results = await watch(FIRST_DAY);
    expect(results.at(-1)).toMatchObject({ isLoading: false, failure: { code: 'offline' } });
    await phone.setNetwork(true);
    await settleScreens();
    expect([results.at(-1).failure, results.at(-1).entries.length]).toEqual([undefined, 2]);
  });

  test.each([
    [
      'the child is purged',
      ({ partner, child }) => partner.delete(`/children/${child.id}?purge=true`),
    ],
    ['the parent signs out', ({ phone }) => phone.app.signOut()],
  ])("leave swr's memory when %s", async (_, erase) => {
    const family = await familyWithHistory();
    await family.watch(FIRST_DAY);
    const memory = () => JSON.stringify([...SWRConfig.defaultValue.cache.values()]);
    expect(memory()).toContain(family.teeth.id);
    await erase(family);
    await settleScreens();
    expect(memory()).not.toContain(family.teeth.id);
  });
});

test('streaks follow the ticks', async () => {
  const { phone, child, teeth, bed } = await familyWithPhone();
  const results = await renders(() => phone.app.useStreaks(child.id).data);
  phone.mark(teeth);
  phone.mark(bed);
  await passSeconds(1);
  await settleScreens();
  expect(results).toEqual([undefined, { current: 0, best: 0 }, { current: 1, best: 1 }]);
});

test('who runs the server can be read before signing up', async () => {
  const phone = await newPhone();
  const results = await renders(() => phone.app.useServerInfo());
  expect(results.at(-1).data.publicUrl).toBe(server.url);
});
