import { describe, expect, test, vi } from 'vitest';
import {
  at,
  familyWithPhone,
  HOUR_MS,
  jumpTo,
  MONDAY,
  passSeconds,
  phoneOf,
  serverBalance,
  settle,
  setUpWorld,
  syncAll,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from './support/world';

setUpWorld();

describe('midnight', () => {
  test("the server is asked for the day on opening, and at a random moment after the family's midnight", async () => {
    jumpTo(MONDAY, '23:59:55');
    const { phone, teeth } = await familyWithPhone({ timeZone: 'America/New_York' });
    const ensures = () => phone.wire.callsTo('POST /instances/ensure').length;
    await passSeconds(3);
    expect([phone.today(), ensures()]).toEqual([MONDAY, 1]);
    const random = vi.spyOn(Math, 'random').mockReturnValue(0.5);
    await passSeconds(1);
    random.mockRestore();
    await passSeconds(27);
    expect([phone.today(), phone.statusOf(teeth), ensures()]).toEqual([TUESDAY, 'pending', 1]);
    await passSeconds(1);
    expect([phone.today(), phone.cache().today, ensures()]).toEqual([TUESDAY, TUESDAY, 2]);
    expect([phone.statusOf(teeth, MONDAY), phone.statusOf(teeth)]).toEqual(['missed', 'pending']);
  });

  test('tick offline on Monday at 21:00, reconnect on Tuesday', async () => {
    const { phone, founder, child, teeth, bed } = await familyWithPhone();
    await phone.setNetwork(false);
    jumpTo(MONDAY, '21:00');
    phone.mark(teeth);
    phone.mark(bed);
    jumpTo(TUESDAY, '08:00');
    await phone.setNetwork(true);
    expect([phone.statusOf(teeth, MONDAY), phone.statusOf(teeth)]).toEqual(['done', 'pending']);
    expect(await founder.get(`/children/${child.id}/streaks`)).toEqual({ current: 1, best: 1 });
  });

  test('offline over several, each new day can be ticked and claimed', async () => {
    const { phone, founder, teeth, bed } = await familyWithPhone();
    await phone.setNetwork(false);
    jumpTo(TUESDAY, '08:00');
    await phone.setInFront(true);
    phone.mark(teeth);
    phone.mark(bed, 'claimed');

    jumpTo(THURSDAY, '08:00');
    await phone.start();
    phone.mark(teeth, 'done', WEDNESDAY);
    const week = () =>
      [TUESDAY, WEDNESDAY, THURSDAY]
        .map((day) => `${phone.statusOf(teeth, day)}+${phone.statusOf(bed, day)}`)
        .join(' ');
    const shown = phone.record(week);

    await phone.setNetwork(true);
    expect(shown).toEqual(['done+claimed done+missed pending+pending']);
    expect([phone.unsent(), await serverBalance(founder)]).toEqual([[], 20]);
    expect((await syncAll(founder)).instances).toHaveLength(8);
  });

  test('a reply from before midnight does not bring yesterday back', async () => {
    jumpTo(MONDAY, '23:59:57');
    const { phone, teeth } = await familyWithPhone();
    const release = phone.wire.holdNextReply('PUT /instances');
    phone.mark(teeth);
    await settle();
    phone.wire.isCut = true;
    const days = phone.record(phone.today);
    await passSeconds(4);
    release();
    await settle();
    expect(days).toEqual([MONDAY, TUESDAY]);
    expect(phone.app.useClockStore.getState().skewMs).toBe(0);
  });
});

describe("a phone's wrong clock", () => {
  test.each([-30, 30])(
    "%i hours off is corrected by the server's, also offline later",
    async (hours) => {
      const { phone, teeth } = await familyWithPhone({ clockErrorMs: hours * HOUR_MS });
      await phone.setNetwork(false);
      jumpTo(MONDAY, '21:00');
      await phone.start();
      phone.mark(teeth);
      expect(phone.app.useClockStore.getState()).toMatchObject({ today: MONDAY, slot: 'night' });
      expect(phone.unsent()[0].at).toBe(at(MONDAY, '21:00'));
    },
  );

  test('set back while offline, it does not move today backwards', async () => {
    const { phone } = await familyWithPhone();
    await phone.setNetwork(false);
    jumpTo(TUESDAY, '08:00');
    await phone.setInFront(true);
    await phone.setInFront(false);
    phone.clockErrorMs = -24 * HOUR_MS;
    await phone.start();
    expect(phone.today()).toBe(TUESDAY);
  });

  test('set ahead while offline, it gives way to the server and earns no future points', async () => {
    const { phone, teeth, bed } = await familyWithPhone();
    await phone.setNetwork(false);
    phone.clockErrorMs = 48 * HOUR_MS;
    await phone.setInFront(true);
    phone.mark(teeth);
    await phone.setNetwork(true);
    expect([phone.today(), phone.balance()]).toEqual([MONDAY, 0]);
    expect(phone.mark(bed, 'claimed')).toBe(true);
  });
});

describe('both phones follow back to Monday, with their earlier days', () => {
  test.each([
    ['the clock', () => jumpTo('2027-02-20', '12:00'), () => jumpTo(MONDAY, '18:30')],
    ['the zone', (moveTo) => moveTo('Australia/Sydney'), (moveTo) => moveTo('Europe/Istanbul')],
  ])('after a slip of %s', async (_, slip, mend) => {
    jumpTo('2027-01-10', '18:00');
    const { phone, partner, teeth } = await familyWithPhone();
    phone.mark(teeth);
    await settle();
    jumpTo(MONDAY, '18:10');
    const phones = [phone, await phoneOf(partner)];
    const moveTo = (timeZone) => phone.app.saveFamily({ name: 'Yılmaz', timeZone });
    await slip(moveTo);
    await passSeconds(62);
    expect(phones.map((it) => it.cache().today > MONDAY)).toEqual([true, true]);
    await phone.start();
    await mend(moveTo);
    await passSeconds(62);
    for (const { today, statusOf } of phones) {
      expect([
        today(),
        statusOf(teeth, '2027-01-10'),
        statusOf(teeth),
        statusOf(teeth, TUESDAY),
      ]).toEqual([MONDAY, 'done', 'pending', undefined]);
    }
  });
});

test("a mark waits while the server's clock is plainly wrong", async () => {
  const { phone, founder, teeth } = await familyWithPhone();
  phone.clockErrorMs = Date.now() - Date.parse(at('1970-01-02', '12:00'));
  jumpTo('1970-01-02', '12:00');
  phone.mark(teeth);
  await passSeconds(3);
  expect([phone.today(), phone.unsent().length]).toEqual([MONDAY, 1]);
  phone.clockErrorMs = 0;
  jumpTo(MONDAY, '12:01');
  await passSeconds(10);
  expect(await serverBalance(founder)).toBe(10);
});
