import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';
import { describe, expect, test } from 'vitest';
import { translate } from '../../../src/locales/i18n';
import {
  addRow,
  familyWithPhone,
  MONDAY,
  newPhone,
  passSeconds,
  sendMark,
  serverBalance,
  settle,
  setUpWorld,
} from './support/world';

setUpWorld();

async function spend(parent, child, cost) {
  const reward = await addRow(parent, 'rewards', { cost });
  await parent.post('/redemptions', { id: randomUUID(), rewardId: reward.id, childId: child.id });
}

describe('a tap', () => {
  test('shows at once, and neither flickers nor counts twice on its way', async () => {
    const { phone, founder, teeth } = await familyWithPhone();
    const shown = phone.record(() => `${phone.statusOf(teeth)} ${phone.balance()}`);
    for (const status of ['done', 'pending', 'done']) expect(phone.mark(teeth, status)).toBe(true);
    const expected = ['pending 0', 'done 10', 'pending 0', 'done 10'];
    expect(shown).toEqual(expected);
    await passSeconds(1);
    expect(shown).toEqual(expected);
    expect([await serverBalance(founder), phone.storedKeys('aile.mark')]).toEqual([10, []]);
  });

  test('writes only its own mark, and the cache later', async () => {
    const { phone, teeth } = await familyWithPhone();
    const before = new Map(phone.disk);
    phone.mark(teeth);
    await settle();
    const written = [...phone.disk].filter(([key, text]) => before.get(key) !== text);
    expect(written.map(([key]) => key)).toEqual([expect.stringMatching(/^aile\.mark\./)]);
  });

  test('is timed after the one before, even when the clock is set back', async () => {
    const { phone, founder, teeth, bed } = await familyWithPhone();
    await phone.setNetwork(false);
    phone.mark(teeth);
    phone.mark(bed);
    phone.clockErrorMs = -600_000;
    await phone.start();
    phone.mark(teeth, 'pending');
    const times = phone.unsent().map((mark) => Date.parse(mark.at) - Date.now());
    expect(times).toEqual([0, 1, 2]);
    await passSeconds(1);
    await phone.setNetwork(true);
    expect(await serverBalance(founder)).toBe(10);
  });

  test('that the rules refuse is explained and never queued', async () => {
    const { phone, partner, child, teeth } = await familyWithPhone();
    await sendMark(partner, teeth.id, MONDAY);
    await spend(partner, child, 10);
    await settle();
    expect(phone.mark(teeth, 'pending')).toBe(false);
    expect([phone.notice(), phone.unsent()]).toEqual([translate('failure.points_spent'), []]);
  });

  test('that undoes a deactivated task takes its points back once', async () => {
    const { phone, teeth, bed } = await familyWithPhone();
    phone.mark(teeth);
    phone.mark(bed);
    await passSeconds(1);
    await phone.app.saveTasks([{ ...teeth, active: false }]);
    const balances = phone.record(phone.balance);
    phone.mark(teeth, 'pending');
    await settle();
    expect([balances, phone.instanceOf(teeth)]).toEqual([[20, 10], undefined]);
  });
});

describe('sending', () => {
  test('a refused mark is rolled back with a message and holds up no other', async () => {
    const { phone, partner, child, teeth, bed } = await familyWithPhone();
    phone.mark(teeth);
    await passSeconds(1);
    await phone.setNetwork(false);
    phone.mark(teeth, 'pending');
    phone.mark(bed);
    await spend(partner, child, 10);
    await phone.setNetwork(true);
    await passSeconds(1);
    expect([phone.statusOf(teeth), phone.statusOf(bed), phone.balance()]).toEqual([
      'done',
      'done',
      10,
    ]);
    expect(phone.notice()).toBe(`Elif · Dişlerini fırçala: ${translate('failure.points_spent')}`);
    expect(phone.storedKeys('aile.mark')).toEqual([]);
  });

  const refusal = (code) => ({ ok: false, error: { code, message: '' } });
  const MARK = 'PUT /instances';
  test.each([
    [
      'a time-out',
      (wire) => wire.onNext(MARK, () => Promise.reject(new AxiosError('', 'ETIMEDOUT'))),
    ],
    ['a lost reply', (wire) => wire.loseNextReply(MARK)],
    ['a 429', (wire) => wire.answerNext(MARK, 429, refusal('rate_limited'))],
    ['a 500', (wire) => wire.answerNext(MARK, 500, refusal('server_fault'))],
    ["a proxy's 404", (wire) => wire.answerNext(MARK, 404, '<h1>Not Found</h1>')],
    ["a proxy's 401", (wire) => wire.answerNext(MARK, 401, '')],
    ["a hotel's sign-in page", (wire) => wire.answerNext(MARK, 200, '<form></form>')],
  ])('after %s a mark is sent again, ever more slowly', async (_, fail) => {
    const { phone, founder, teeth } = await familyWithPhone();
    [1, 2].forEach(() => fail(phone.wire));
    const balances = phone.record(phone.balance);
    const tappedAt = Date.now();
    phone.mark(teeth);
    await passSeconds(4);
    const seconds = phone.wire.callsTo(MARK).map((call) => Math.ceil((call.at - tappedAt) / 1000));
    expect(seconds).toEqual([0, 1, 3]);
    expect([balances, phone.unsent(), phone.notice()]).toEqual([[0, 10], [], undefined]);
    expect(await serverBalance(founder)).toBe(10);
  });

  test('the first poll that gets through sends the queue, however long the outage was', async () => {
    const { phone, teeth } = await familyWithPhone();
    Object.assign(phone.wire, { isCut: true, blocksSockets: true }).dropSockets();
    // Each tap is a failed try, so the next one is now half a minute away.
    for (let taps = 0; taps < 7; taps += 1) {
      phone.mark(teeth);
      await settle();
    }
    phone.wire.isCut = false;
    await passSeconds(10);
    expect(phone.unsent()).toEqual([]);
  });

  test("a slow reply to one parent's mark does not strand the next parent's", async () => {
    const { phone, partner, teeth, bed } = await familyWithPhone();
    const release = phone.wire.holdNextReply(MARK);
    phone.mark(teeth);
    await settle();
    await phone.app.signOut();
    await phone.signInAs(partner);
    phone.mark(bed);
    release();
    await passSeconds(1);
    expect(await serverBalance(partner)).toBe(20);
  });

  test('the queue goes before a reward request that needs its points', async () => {
    const { phone, founder, child, teeth, bed } = await familyWithPhone();
    const reward = await addRow(founder, 'rewards', { cost: 15 });
    phone.wire.isCut = true;
    phone.mark(teeth);
    phone.mark(bed);
    await settle();
    phone.wire.isCut = false;
    await phone.app.requestReward({ id: randomUUID(), rewardId: reward.id, childId: child.id });
    expect([phone.balance(), await serverBalance(founder)]).toEqual([5, 5]);
  });
});

describe('the stored queue', () => {
  test('a crash after any write loses no tick and counts none twice', async () => {
    const { phone, teeth } = await familyWithPhone();
    const disks = [];
    phone.onStored = () => disks.push(new Map(phone.disk));
    phone.mark(teeth);
    await passSeconds(1);
    // The mark is written, then the cache, and then the mark is erased.
    expect(disks).toHaveLength(3);

    for (const disk of disks) {
      const restarted = await newPhone({ disk, keychain: phone.keychain, hasNetwork: false });
      const shown = restarted.record(() => `${restarted.statusOf(teeth)} ${restarted.balance()}`);
      await restarted.setNetwork(true);
      expect([shown, restarted.unsent()]).toEqual([['done 10'], []]);
    }
  });

  test('it outlasts a 401, and waits for its own parent', async () => {
    const { phone, founder, partner, teeth } = await familyWithPhone();
    await phone.setNetwork(false);
    phone.mark(teeth);
    const { password } = founder.credentials;
    await founder.post('/me/password', { currentPassword: password, newPassword: password });
    await phone.setNetwork(true);
    expect([phone.parent(), phone.cache()]).toEqual([null, null]);

    await phone.start();
    await phone.signInAs(partner);
    expect([phone.balance(), await serverBalance(partner)]).toEqual([0, 0]);
    await phone.app.signOut();

    await phone.signInAs(founder);
    expect(phone.instanceOf(teeth)).toMatchObject({ status: 'done', doneBy: founder.userId });
    expect(await serverBalance(partner)).toBe(10);
  });

  test("two browser tabs keep each other's unsent marks", async () => {
    const { phone: tab, founder, teeth, bed } = await familyWithPhone();
    await tab.setNetwork(false);
    const otherTab = await newPhone({ disk: tab.disk, keychain: tab.keychain, hasNetwork: false });
    tab.mark(teeth);
    otherTab.mark(bed);
    await passSeconds(1);
    otherTab.kill();

    tab.run.onOtherTab();
    await settle();
    expect([tab.balance(), tab.unsent().length]).toEqual([20, 2]);
    await tab.setNetwork(true);
    expect(await serverBalance(founder)).toBe(20);
  });

  test('a mark that can be neither stored nor sent says so, and is still sent later', async () => {
    const { phone, founder, teeth, bed } = await familyWithPhone();
    phone.hasNoRoomFor = () => true;
    phone.mark(teeth);
    await settle();
    expect(phone.notice()).toBeUndefined();

    await phone.setNetwork(false);
    phone.mark(bed);
    await settle();
    expect(phone.notice()).toBe(translate('failure.not_stored'));
    await phone.setNetwork(true);
    expect(await serverBalance(founder)).toBe(20);
  });
});
