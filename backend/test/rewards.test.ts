import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { expectRefusal, serveThisFile, setUpHousehold } from './support/household';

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

test('a parent redeems directly, and cannot take it back', async () => {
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
