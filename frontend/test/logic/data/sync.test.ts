import { randomUUID } from 'node:crypto';
import { shiftDay } from '@aile-panosu/core';
import { describe, expect, test } from 'vitest';
import { inTransaction } from '../../../../backend/src/database/transaction';
import {
  addRow,
  DRAFTS,
  familyWithPhone,
  jumpTo,
  MONDAY,
  newFamily,
  passSeconds,
  phoneOf,
  sendMark,
  server,
  settle,
  setUpWorld,
} from './support/world';

setUpWorld();

describe('replies and pushes', () => {
  test("a tick reaches the other parent's phone by the socket alone", async () => {
    const { phone, partner, teeth } = await familyWithPhone();
    const other = await phoneOf(partner);
    other.wire.calls.length = 0;
    phone.mark(teeth);
    await settle();
    expect([other.statusOf(teeth), other.balance()]).toEqual(['done', 10]);
    expect(other.wire.calls).toEqual([]);
  });

  test('a reply that later pushes have overtaken changes nothing', async () => {
    const { phone, partner, teeth, bed } = await familyWithPhone();
    const balances = phone.record(phone.balance);
    const release = phone.wire.holdNextReply('PUT /instances');
    phone.mark(teeth);
    await settle();
    await sendMark(partner, bed.id, MONDAY);
    await settle();
    release();
    await settle();
    expect(balances).toEqual([0, 10, 20]);
    expect(phone.unsent()).toEqual([]);
  });

  test('a push after a gap brings in what was skipped', async () => {
    const { phone, partner, teeth, bed } = await familyWithPhone();
    phone.wire.heldPushes = [];
    await sendMark(partner, teeth.id, MONDAY);
    await sendMark(partner, bed.id, MONDAY);
    await settle();
    phone.wire.heldPushes[1]();
    await settle();
    expect([phone.statusOf(teeth), phone.statusOf(bed)]).toEqual(['done', 'done']);
  });

  test('a mark whose reply comes after a gap stays on screen until a sync has closed it', async () => {
    const { phone, partner, teeth, bed } = await familyWithPhone();
    phone.wire.heldPushes = [];
    await sendMark(partner, bed.id, MONDAY);
    const statuses = phone.record(() => phone.statusOf(teeth));
    phone.wire.loseNextReply('GET /sync');
    phone.mark(teeth);
    await settle();
    expect(phone.unsent()).toHaveLength(1);
    await passSeconds(1);
    expect(statuses).toEqual(['pending', 'done']);
    expect([phone.balance(), phone.unsent()]).toEqual([20, []]);
  });

  test('an edit that the server took succeeds even if the sync after it fails', async () => {
    const { phone, partner } = await familyWithPhone();
    phone.wire.heldPushes = [];
    await addRow(partner, 'rewards');
    phone.wire.loseNextReply('GET /sync');
    await phone.app.saveReward(randomUUID(), DRAFTS.rewards);
    await passSeconds(10);
    expect(phone.view().rewards).toHaveLength(2);
  });
});

test('in a new epoch the phone drops its cache and keeps its unsent marks', async () => {
  const { phone, founder, teeth } = await familyWithPhone();
  const { cursor } = phone.cache();
  const reward = await addRow(founder, 'rewards');
  await settle();
  await phone.setNetwork(false);
  phone.mark(teeth);

  // What restoring a backup from before the reward does.
  await inTransaction(server.backend, async ({ db }) => {
    await db.deleteFrom('rewards').where('id', '=', reward.id).execute();
    await db
      .updateTable('families')
      .set({ epoch: 'restored', counter: cursor })
      .where('id', '=', founder.family.id)
      .execute();
  });
  const statuses = phone.record(() => phone.statusOf(teeth));
  await phone.setNetwork(true);

  expect(phone.cache()).toMatchObject({ epoch: 'restored', lists: { rewards: [] } });
  expect([statuses, phone.balance(), phone.unsent()]).toEqual([['done'], 10, []]);
});

test('a server that was put back from a disk snapshot, epoch and all, is read afresh too', async () => {
  const { phone, founder, teeth } = await familyWithPhone();
  const { cursor } = phone.cache();
  for (let count = 0; count < 3; count++) await addRow(founder, 'rewards');
  await settle();
  await phone.setNetwork(false);
  phone.mark(teeth);

  await inTransaction(server.backend, async ({ db }) => {
    const { id } = founder.family;
    await db.deleteFrom('rewards').where('familyId', '=', id).execute();
    await db.updateTable('families').set({ counter: cursor }).where('id', '=', id).execute();
  });
  await phone.setNetwork(true);

  expect([phone.view().rewards, phone.statusOf(teeth), phone.balance()]).toEqual([[], 'done', 10]);
});

describe('a sync of several pages', () => {
  /** Over a thousand instances, in two changes, and then a tick. */
  async function pileUp({ founder, child, teeth }) {
    const tasks = Array.from({ length: 38 }, () => ({
      ...DRAFTS.tasks,
      id: randomUUID(),
      childId: child.id,
    }));
    await founder.put('/tasks', { tasks });
    await sendMark(founder, teeth.id, MONDAY, 'claimed');
    for (const days of [39, 40]) {
      jumpTo(shiftDay(MONDAY, days), '12:00');
      await founder.post('/instances/ensure');
    }
    await sendMark(founder, teeth.id, shiftDay(MONDAY, 40));
  }
  const countOf = (phone) => Object.values(phone.cache()?.days ?? {}).flat().length;

  test('a first one brings 35 days and the older claims', async () => {
    const family = await newFamily();
    await pileUp(family);
    const phone = await phoneOf(family.founder);
    expect(phone.wire.callsTo('GET /sync')[1].line).toMatch(/since=[1-9]\d*&initial=true/);
    expect(countOf(phone)).toBe(35 * 40 + 1);
    expect([phone.statusOf(family.teeth, MONDAY), phone.balance()]).toEqual(['claimed', 10]);
  });

  test('a later one shows as a whole, and not page by page', async () => {
    const { phone, ...family } = await familyWithPhone();
    await phone.setNetwork(false);
    await pileUp(family);
    const counts = phone.record(() => countOf(phone));
    await phone.setNetwork(true);
    expect(counts).toEqual([2, 41 * 40]);
  });
});

describe('without a working socket', () => {
  test('the phone polls every 10 s and retries the socket ever more slowly', async () => {
    const { phone, partner, teeth } = await familyWithPhone();
    const { wire } = phone;
    Object.assign(wire, { blocksSockets: true, calls: [], socketTries: [] });
    wire.dropSockets();
    await sendMark(partner, teeth.id, MONDAY);
    await passSeconds(8);
    expect(phone.balance()).toBe(0);
    await passSeconds(1);
    expect(phone.balance()).toBe(10);
    await passSeconds(11);
    expect(wire.callsTo('GET /sync')).toHaveLength(2);
    // After waits of about 1, 2, 4 and 8 seconds.
    expect(wire.socketTries).toHaveLength(4);

    wire.blocksSockets = false;
    await passSeconds(12);
    wire.calls.length = 0;
    await passSeconds(20);
    expect([wire.sockets.size, wire.calls]).toEqual([1, []]);
  });

  test('one that has died silently delays a change by a minute at most', async () => {
    const { phone, partner, teeth } = await familyWithPhone();
    phone.wire.heldPushes = [];
    await sendMark(partner, teeth.id, MONDAY);
    await passSeconds(60);
    expect(phone.balance()).toBe(10);
  });

  test('the phone says that it is offline while the server is out of reach', async () => {
    const { phone } = await familyWithPhone();
    phone.wire.isCut = true;
    phone.wire.dropSockets();
    await passSeconds(10);
    expect(phone.isOnline()).toBe(false);
    phone.wire.isCut = false;
    await passSeconds(10);
    expect(phone.isOnline()).toBe(true);
  });
});
