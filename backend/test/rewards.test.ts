import { randomUUID } from 'node:crypto';
import { shiftDay } from '@aile-panosu/core';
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

const server = serveThisFile();
let home;
beforeEach(async () => void (home = await setUpHousehold(server)));

const decide = ({ id }, decision, parent = home.founder) =>
  parent.post(`/redemptions/${id}/${decision}`);

test('acceptance check 6: a request needs the points, and a decline gives them back', async () => {
  await home.earn(10);
  await expectRefusal(home.request(15), 'not_enough_points');
  expect(await home.list('redemptions')).toEqual([]);
  await home.earn(10);
  const request = await home.request(15);
  expect(await home.balance()).toBe(5);
  await decide(request, 'decline');
  expect(await home.balance()).toBe(20);
});

test('declining one of two requests returns its cost alone', async () => {
  await home.earn(50);
  const [first, second] = [await home.request(20), await home.request(30)];
  await decide(first, 'decline');
  expect(await home.balance()).toBe(20);
  await decide(second, 'approve');
  const figures = { pointsBalance: 20, pointsSpent: 30, pointsReturned: 20 };
  expect(await home.readChild()).toMatchObject(figures);
});

test('a request or a decision that is sent twice counts once', async () => {
  await home.earn(20);
  const request = await home.request(15);
  expect((await home.founder.post('/redemptions', request)).rows).toMatchObject({
    redemptions: [{ status: 'requested' }],
    children: [{ pointsBalance: 5 }],
  });
  await decide(request, 'decline');
  await decide(request, 'decline');
  await home.founder.post('/redemptions', request);
  expect(await home.balance()).toBe(20);
});

test.each(['approve', 'decline'])(
  'the parent who comes second to %s is told what the other decided',
  async (decision) => {
    await home.earn(20);
    const request = await home.request(15);
    await decide(request, 'approve');
    const second = decide(request, decision, home.partner);
    await expectRefusal(second, 'already_decided', { status: 'approved' });
    expect(await home.balance()).toBe(5);
  },
);

test('a parent redeems directly, and that is no request to decline', async () => {
  await home.earn(20);
  const request = await home.request(15, { approve: true });
  expect(await home.list('redemptions')).toMatchObject([
    { status: 'approved', cost: 15, decidedBy: home.founder.userId },
  ]);
  await expectRefusal(decide(request, 'decline'), 'already_decided');
  expect(await home.readChild()).toMatchObject({ pointsBalance: 5, pointsSpent: 15 });
});

test('a request outlives a new price and archiving, which stops new requests', async () => {
  await home.earn(50);
  const request = await home.request(15);
  const [reward] = await home.list('rewards');
  await home.edit('rewards', reward, { cost: 1, archived: true });
  const another = home.founder.post('/redemptions', { ...request, id: randomUUID() });
  await expectRefusal(another, 'not_found');
  await decide(request, 'decline');
  expect(await home.balance()).toBe(50);
});

test.each([
  [-5, 'out_of_range'],
  [0, 'out_of_range'],
  [1.5, 'out_of_range'],
  [100_001, 'out_of_range'],
  ['abc', 'invalid'],
])('a reward that costs %j is refused, naming the field', async (cost, problem) => {
  await expectRefusal(home.add('rewards', { cost }), 'validation', { cost: problem });
});

describe('promise 9: points for a reward that did not come', () => {
  beforeEach(() => home.earn(50));
  const stored = async () => (await home.list('redemptions'))[0];

  test.each([false, true])('go back once, whichever parent says so; given: %s', async (isGiven) => {
    const request = await home.request(15, { approve: true });
    if (isGiven) await decide(request, 'given');
    setClock(shiftDay(MON, 400));
    await Promise.all([decide(request, 'refund'), decide(request, 'refund', home.partner)]);
    await home.founder.post('/redemptions', request);
    await decide(request, 'approve');
    expect(await home.readChild()).toMatchObject({ pointsBalance: 50, pointsSpent: 0 });
    expect(await stored()).toMatchObject({ status: 'declined', returnedAs: 'refunded' });
    expect(await home.badges()).toContain('first_reward');
  });

  test('a reward waits until it is given, and one that was refunded cannot be', async () => {
    const request = await home.request(15);
    for (const step of ['given', 'refund'])
      await expectRefusal(decide(request, step), 'not_approved');
    await decide(request, 'approve');
    expect((await stored()).givenAt).toBeNull();
    await decide(request, 'given');
    setClock(TUE);
    await decide(request, 'given', home.partner);
    expect((await stored()).givenAt).toBe(istanbul(MON, '08:00'));

    const other = await home.request(15, { approve: true });
    await decide(other, 'refund');
    await expectRefusal(decide(other, 'given'), 'already_decided');
  });

  test('a child takes back a waiting request, and it bears no decision', async () => {
    const request = await home.request(15);
    await decide(request, 'withdraw');
    await decide(request, 'withdraw');
    await expectRefusal(decide(request, 'approve'), 'already_decided');
    expect(await stored()).toMatchObject({ returnedAs: 'withdrawn', decidedAt: null });
    await expectRefusal(
      decide(await home.request(5, { approve: true }), 'withdraw'),
      'already_decided',
    );
    expect(await home.balance()).toBe(45);
  });

  test('a request that arrives after it was taken back sets nothing aside', async () => {
    const id = randomUUID();
    await expectRefusal(decide({ id }, 'withdraw'), 'not_found');
    await home.founder.post(`/redemptions/${id}/withdraw`, { inTransit: true });
    await expectRefusal(home.request(15, { id }), 'not_found');
    expect(await home.balance()).toBe(50);
  });

  test.each([
    [10, 10],
    [40, 15],
  ])('"Kullan" at a price of %i settles a waiting request for %i, once', async (cost, paid) => {
    const asked = await home.request(15);
    await home.edit('rewards', (await home.list('rewards'))[0], { cost });
    const order = { ...asked, id: randomUUID(), approve: true };
    for (const parent of [home.partner, home.partner]) await parent.post('/redemptions', order);
    expect(await home.list('redemptions')).toMatchObject([
      { id: asked.id, status: 'approved', cost: paid },
    ]);
    expect(await home.balance()).toBe(50 - paid);
  });

  test('a request keeps its title and picture, and never pays more than was shown', async () => {
    await expectRefusal(home.request(20, { cost: 15 }), 'price_changed', { cost: '20' });
    const request = await home.request(10, { cost: 15 });
    const reward = (await home.list('rewards')).find(({ id }) => id === request.rewardId);
    await home.edit('rewards', reward, { title: 'Sinema', icon: '🎬' });
    expect(await stored()).toMatchObject({ cost: 10, title: 'Parkta piknik', icon: '🧺' });
  });

  test("a reward for a sibling alone is refused, and stays theirs under an older app's edit", async () => {
    const teen = await home.add('children', { name: 'Deniz' });
    const { childIds, ...reward } = await home.add('rewards', { childIds: [teen.id] });
    await home.edit('rewards', reward, { cost: 1 });
    const ask = () => home.request(1, { rewardId: reward.id });
    await expectRefusal(ask(), 'not_found');
    await home.founder.delete(`/children/${teen.id}?purge=true`);
    await expectRefusal(ask(), 'not_found');
    await expectRefusal(home.edit('rewards', reward, { childIds }), 'not_found');
    await home.edit('rewards', reward, { cost: 1, childIds: null });
    await ask();
    expect(await home.balance()).toBe(49);
  });
});
