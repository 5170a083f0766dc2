import { randomUUID } from 'node:crypto';
import { daysIn, shiftDay, todayEntriesOf } from '@aile-panosu/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import texts from '../../../src/locales/tr.json';
import {
  addRow,
  familyWithPhone,
  jumpTo,
  MONDAY,
  newFamily,
  passSeconds,
  phoneOf,
  sendMark,
  serverBalance,
  settle,
  setUpWorld,
  syncAll,
  TUESDAY,
} from './support/world';

setUpWorld();

describe('a tick and its undo from an offline phone cancel out', () => {
  test.each(['partner', 'founder'])("and spare a tick from the %s's other phone", async (who) => {
    const family = await familyWithPhone();
    const { phone, teeth, founder } = family;
    await phone.setNetwork(false);
    await sendMark(family[who], teeth.id, MONDAY);
    await passSeconds(1);
    phone.mark(teeth);
    phone.mark(teeth, 'pending');
    await phone.setNetwork(true);
    expect([phone.statusOf(teeth), await serverBalance(founder)]).toEqual(['done', 10]);

    phone.mark(teeth, 'pending');
    phone.mark(teeth);
    await settle();
    phone.mark(teeth, 'pending');
    await settle();
    expect([phone.statusOf(teeth), await serverBalance(founder)]).toEqual(['pending', 0]);
  });
});

describe('a tick for a task that the other parent has paused', () => {
  async function tickAfterPause(...statuses) {
    const { phone, teeth, partner } = await familyWithPhone();
    await phone.setNetwork(false);
    await partner.put(`/tasks/${teeth.id}`, { ...teeth, active: false });
    jumpTo(TUESDAY, '19:00');
    await phone.setInFront(true);
    for (const status of statuses) phone.mark(teeth, status);
    await phone.setNetwork(true);
    await phone.start();
    return phone.app.useUnpaidTickStore.getState().instances;
  }

  test.each([['done'], ['claimed'], ['claimed', 'done']])(
    'is kept for an Aferin, once: %s',
    async (...statuses) => {
      expect(await tickAfterPause(...statuses)).toMatchObject([{ date: TUESDAY, points: 10 }]);
    },
  );

  test('is forgotten where the parent took it back', async () => {
    expect(await tickAfterPause('done', 'pending')).toEqual([]);
  });
});

describe('an Aferin given offline', () => {
  async function giveOffline() {
    const family = await familyWithPhone();
    await family.phone.setNetwork(false);
    family.phone.app.giveBonus({
      id: randomUUID(),
      childId: family.child.id,
      points: 120,
      reason: 'Kâğıt tablo',
    });
    await settle();
    return family;
  }

  test('shows at once, outlasts a restart and a lost reply, and counts once', async () => {
    const { phone, founder } = await giveOffline();
    await phone.start((wire) => wire.loseNextReply('PUT /bonuses'));
    const balances = phone.record(phone.balance);
    await phone.setNetwork(true);
    await passSeconds(3);
    expect([balances, await serverBalance(founder), phone.unsent()]).toEqual([[120], 120, []]);
  });

  test('keeps its points but not its text when the sign-in ends', async () => {
    const { phone, founder } = await giveOffline();
    const { password } = founder.credentials;
    await founder.post('/me/password', { currentPassword: password, newPassword: password });
    await phone.setNetwork(true);
    expect([phone.parent(), phone.storedText().includes('tablo')]).toEqual([null, false]);
    await phone.signInAs(founder);
    expect(await serverBalance(founder)).toBe(120);
  });
});

test("a one-off stays on today's list of an offline phone, also once its day has left the cache", async () => {
  const { founder, child } = await newFamily();
  const once = await addRow(founder, 'tasks', {
    childId: child.id,
    weekdays: [],
    onceFrom: TUESDAY,
  });
  const phone = await phoneOf(founder);
  const shown = () =>
    todayEntriesOf(phone.view(), { today: phone.today(), utcOffsetMinutes: 180 })
      .filter(({ task }) => task.id === once.id)
      .map(({ instance }) => instance.status);
  async function startOn(days, hasNetwork) {
    await passSeconds(2);
    await phone.setNetwork(hasNetwork);
    jumpTo(shiftDay(MONDAY, days), '12:00');
    await phone.start();
    await settle();
    return shown();
  }
  expect([shown(), await startOn(3, false), await startOn(80, true)]).toEqual([
    [],
    ['pending'],
    ['pending'],
  ]);
  expect(await startOn(81, false)).toEqual(['pending']);
  phone.mark(once, 'done', TUESDAY);
  expect([shown(), await startOn(82, true), phone.balance()]).toEqual([['done'], [], 10]);
});

describe('"Kullan"', () => {
  async function familyWithPoints() {
    const family = await familyWithPhone();
    const { founder, child } = family;
    await addRow(founder, 'bonuses', {
      childId: child.id,
      points: 50,
      at: new Date().toISOString(),
    });
    const order = { childId: child.id, rewardId: (await addRow(founder, 'rewards')).id, cost: 15 };
    await settle();
    return { ...family, order };
  }

  test.each([false, true])(
    'tapped again during a slow save spends once, and a later one anew; the child has asked: %s',
    async (hasAsked) => {
      const { phone, founder, order } = await familyWithPoints();
      if (hasAsked) await phone.app.requestReward({ ...order, id: randomUUID() });
      const release = phone.wire.holdNextReply('POST /redemptions');
      const first = phone.app.redeemReward(order);
      await settle();
      await phone.app.redeemReward(order);
      release();
      await first;
      expect((await syncAll(founder)).redemptions).toMatchObject([{ status: 'approved' }]);
      await phone.app.redeemReward(order);
      expect(await serverBalance(founder)).toBe(20);
    },
  );
});

describe('no text says that a streak is kept unless it is', () => {
  test('no fixed text promises it', () => {
    expect(JSON.stringify(texts)).not.toMatch(/seri(niz|n)? (korun|sür|devam)/i);
  });

  test('over random absences, the offer mends the streak and the message gives the true figure', async () => {
    /** How many of the two tasks are ticked on each day away. Three ticked days in a row would be life at home. */
    const anyAbsence = fc
      .array(fc.constantFrom(0, 0, 0, 1, 2), { minLength: 2, maxLength: 45, size: 'max' })
      .filter((days) => /00/.test(days.join('')) && !/[12]{3}|2[12]$/.test(days.join('')));
    const property = fc.asyncProperty(anyAbsence, fc.boolean(), async (away, hadLapsed) => {
      jumpTo(MONDAY, '12:00');
      const { founder, child, teeth, bed } = await newFamily();
      const home = hadLapsed ? [2, 2, 1, 1, 1, 1] : [2, 2, 2, 2, 2];
      const ticks = [...home, ...away];
      for (const [index, day] of daysIn({
        from: MONDAY,
        to: shiftDay(MONDAY, ticks.length),
      }).entries()) {
        jumpTo(day, '19:00');
        for (const task of [teeth, bed].slice(0, ticks[index] ?? 0))
          await sendMark(founder, task.id, day);
      }
      const phone = await phoneOf(founder);
      await phone.app.addRestDays(await phone.app.readAbsence(), () => randomUUID());
      const { current } = await founder.get(`/children/${child.id}/streaks`);
      expect(current).toBe((hadLapsed ? 0 : 5) + away.filter((count) => count === 2).length);
      expect(phone.notice().match(/seri.*/)?.[0]).toBe(
        current > 0 ? `seri: ${current} gün.` : undefined,
      );
      // The day of coming home ends no streak either.
      jumpTo(shiftDay(MONDAY, ticks.length + 1), '08:00');
      expect(await founder.get(`/children/${child.id}/streaks`)).toMatchObject({ current });
      phone.kill();
    });
    await fc.assert(property, { seed: 20270110, numRuns: 12, endOnFailure: true });
  }, 120_000);
});
