import { randomUUID } from 'node:crypto';
import { EVERY_DAY, SCHOOL_WEEK, shiftDay } from '@aile-panosu/core';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  addRow,
  at,
  DRAFTS,
  familyWithPhone,
  jumpTo,
  MONDAY,
  passSeconds,
  sendMark,
  setUpWorld,
  TUESDAY,
  WEDNESDAY,
} from './support/world';

setUpWorld();

/** A family whose child brushes their teeth with a reminder at 19:00. */
async function familyWithReminder(fields = {}, traits = {}) {
  const family = await familyWithPhone(traits);
  const teeth = { ...family.teeth, reminderTime: '19:00', ...fields };
  await family.phone.app.saveTasks([teeth]);
  await passSeconds(1);
  return { ...family, teeth };
}

const firings = (phone, lastDay) => phone.notifier.firingsUntil(at(lastDay, '23:59'));
const times = (phone, lastDay) => firings(phone, lastDay).map((firing) => firing.at);
const evenings = (...days) => days.map((day) => at(day, '19:00'));

async function addThirtyReminders({ phone, child, weekdays = SCHOOL_WEEK }) {
  const reminderTimes = Array.from({ length: 30 }, (_, index) => `13:${59 - index}`);
  await phone.app.saveTasks(
    reminderTimes.map((reminderTime) => ({
      ...DRAFTS.tasks,
      id: randomUUID(),
      childId: child.id,
      reminderTime,
      weekdays,
    })),
  );
  await passSeconds(1);
  return reminderTimes.reverse();
}

describe("a task's reminder", () => {
  test('fires on its weekdays, however long the app stays closed', async () => {
    const { phone } = await familyWithReminder({ weekdays: SCHOOL_WEEK });
    const schoolDays = [0, 1, 2, 3, 4, 7].map((days) => shiftDay(MONDAY, days));
    expect(times(phone, shiftDay(MONDAY, 7))).toEqual(evenings(...schoolDays));
    expect(firings(phone, MONDAY)[0].text).toMatch(/Elif.*Dişlerini fırçala/);
    expect(firings(phone, shiftDay(MONDAY, 52 * 7 - 1))).toHaveLength(52 * 5);
  });

  test('skips a day that is set aside and the days of a pause', async () => {
    const { phone, teeth } = await familyWithReminder();
    phone.mark(teeth, 'skipped');
    await passSeconds(1);
    expect(times(phone, WEDNESDAY)).toEqual(evenings(TUESDAY, WEDNESDAY));
    await phone.app.pauseTasks([teeth], TUESDAY);
    await passSeconds(1);
    expect(times(phone, WEDNESDAY)).toEqual(evenings(WEDNESDAY));
  });

  test('of a one-off fires once, on its date', async () => {
    const { phone } = await familyWithReminder({ weekdays: [], onceFrom: TUESDAY });
    expect(times(phone, shiftDay(MONDAY, 30))).toEqual(evenings(TUESDAY));
  });

  test("at 19:00, with the task done at 18:00: none today, and tomorrow's still fires", async () => {
    const { phone, teeth } = await familyWithReminder();
    await phone.setNetwork(false);
    jumpTo(MONDAY, '18:00');
    phone.notifier.calls.length = 0;
    phone.mark(teeth);
    await passSeconds(0);
    expect(phone.notifier.calls).toEqual([]);
    // The parent puts the phone away at once, so no timer runs.
    await phone.setInFront(false);
    const nextWeek = [1, 2, 3, 4, 5, 6, 7].map((days) => shiftDay(MONDAY, days));
    expect(times(phone, nextWeek.at(-1))).toEqual(evenings(...nextWeek));

    phone.mark(teeth, 'pending');
    await passSeconds(1);
    expect(times(phone, TUESDAY)).toEqual(evenings(MONDAY, TUESDAY));
  });

  test.each([
    ['ticks it', ({ partner, teeth }) => sendMark(partner, teeth.id, MONDAY), [TUESDAY, WEDNESDAY]],
    [
      'lets the child claim it',
      ({ partner, teeth }) => sendMark(partner, teeth.id, MONDAY, 'claimed'),
      [TUESDAY, WEDNESDAY],
    ],
    [
      'sets a rest day',
      ({ partner, child }) =>
        addRow(partner, 'rest-days', { childId: child.id, from: TUESDAY, to: TUESDAY }),
      [MONDAY, WEDNESDAY],
    ],
    [
      'deactivates it',
      ({ partner, teeth }) => partner.put(`/tasks/${teeth.id}`, { ...teeth, active: false }),
      [],
    ],
    ['deletes it', ({ partner, teeth }) => partner.delete(`/tasks/${teeth.id}`), []],
    [
      'deletes the child',
      ({ partner, child }) => partner.delete(`/children/${child.id}?purge=false`),
      [],
    ],
  ])('follows when the other parent %s', async (_, act, days) => {
    const family = await familyWithReminder();
    await act(family);
    await passSeconds(1);
    expect(times(family.phone, WEDNESDAY)).toEqual(evenings(...days));
  });

  test('follows a new title, and is otherwise left alone', async () => {
    const { phone, teeth } = await familyWithReminder();
    await phone.app.saveTasks([{ ...teeth, title: "Ali'yle {{name}} oyna" }]);
    await passSeconds(1);
    phone.notifier.calls.length = 0;
    await phone.setInFront(true);
    await passSeconds(1);
    expect(firings(phone, MONDAY)).toMatchObject([
      { text: expect.stringContaining("Ali'yle {{name}} oyna") },
    ]);
    expect(phone.notifier.calls).toEqual([]);
  });

  test('is set again at a start, since Android lists alarms that a forced stop has ended', async () => {
    const { phone } = await familyWithReminder({ weekdays: [1] });
    phone.notifier.calls.length = 0;
    await phone.start();
    await passSeconds(1);
    expect([phone.notifier.calls, times(phone, MONDAY)]).toEqual([['schedule'], evenings(MONDAY)]);
  });

  test("keeps to the family's clock on a phone abroad", async () => {
    onTestFinished(() => vi.stubEnv('TZ', 'Europe/Istanbul'));
    vi.stubEnv('TZ', 'Asia/Tokyo');
    const { phone } = await familyWithReminder({}, { timeZone: 'Asia/Tokyo' });
    expect(times(phone, TUESDAY)).toEqual(evenings(MONDAY, TUESDAY));
  });
});

test('thirty daily reminders all fire, however long the app stays closed', async () => {
  const { phone, child } = await familyWithPhone();
  await addThirtyReminders({ phone, child, weekdays: EVERY_DAY });
  expect(firings(phone, shiftDay(MONDAY, 99))).toHaveLength(30 * 100);
});

test("thirty school-day reminders fit iOS's 64, nearest first, and move on with the days", async () => {
  const { phone, child } = await familyWithPhone();
  const reminderTimes = await addThirtyReminders({ phone, child });
  const allOf = (...days) => days.flatMap((day) => reminderTimes.map((time) => at(day, time)));
  expect(times(phone, WEDNESDAY)).toEqual(allOf(MONDAY, TUESDAY, WEDNESDAY).slice(0, 64));
  expect(phone.notifier.calls).toHaveLength(64);

  jumpTo(TUESDAY, '08:00');
  await phone.setInFront(true);
  expect(times(phone, WEDNESDAY)).toEqual(allOf(TUESDAY, WEDNESDAY));
});

test("an appointment is announced without the note's text, however many tasks there are", async () => {
  const { phone, founder, child } = await familyWithPhone();
  await founder.put('/me', { notesConsent: true });
  const day = shiftDay(MONDAY, 20);
  const note = { childId: child.id, type: 'appointment', text: 'Alerji testi', remind: true };
  await addRow(founder, 'notes', { ...note, date: at(day, '10:30') });
  await addRow(founder, 'notes', { ...note, date: at(day, '16:00'), remind: false });
  await addRow(founder, 'notes', { ...note, date: at(MONDAY, '09:00') });
  await addThirtyReminders({ phone, child });

  const text = 'Elif için randevunuz var. Saat: 10:30';
  expect(firings(phone, day).filter((firing) => !firing.text.includes(DRAFTS.tasks.title))).toEqual(
    [
      { at: at(day, '09:30'), text },
      { at: at(day, '10:30'), text },
    ],
  );
});

test('an appointment after the clocks change is announced with its own hour', async () => {
  const { phone, founder, child } = await familyWithPhone();
  await founder.put(`/families/${founder.family.id}`, {
    name: 'Yılmaz',
    timeZone: 'Europe/Berlin',
  });
  await founder.put('/me', { notesConsent: true });
  const date = '2027-04-05T12:00:00.000Z';
  await addRow(founder, 'notes', { childId: child.id, type: 'appointment', date, remind: true });
  await passSeconds(2);
  const texts = [...phone.notifier.waiting.values()].map(({ text }) => text);
  expect(texts).toEqual(Array(2).fill('Elif için randevunuz var. Saat: 14:00'));
});

describe('reminders as a whole', () => {
  test('none is left after sign-out, fired ones included', async () => {
    const { phone } = await familyWithReminder();
    await phone.app.signOut();
    expect(phone.notifier.waiting.size).toBe(0);
    expect(phone.notifier.calls).toContain('dismissFired');
  });

  test('one that the system refuses stops no other', async () => {
    const warn = vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { phone, teeth } = await familyWithPhone();
    vi.spyOn(phone.notifier, 'schedule').mockRejectedValueOnce(new Error('refused'));
    await phone.app.saveTasks([{ ...teeth, reminderTime: '19:00', weekdays: [1, 2] }]);
    await passSeconds(1);
    expect([warn.mock.calls.length, times(phone, TUESDAY)]).toEqual([1, evenings(TUESDAY)]);
  });

  test('one that is refused at a start is set by the next run, though the system lists it', async () => {
    const { phone } = await familyWithReminder();
    vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
    vi.spyOn(phone.notifier, 'schedule').mockRejectedValueOnce(new Error('refused'));
    phone.notifier.calls.length = 0;
    await phone.start();
    await passSeconds(1);
    await phone.setInFront(true);
    expect(phone.notifier.calls).toEqual(['schedule']);
  });

  test('the switch holds over a restart', async () => {
    const { phone } = await familyWithReminder();
    await phone.app.setRemindersOn(false);
    await phone.start();
    await passSeconds(1);
    expect(phone.notifier.waiting.size).toBe(0);
    await phone.app.setRemindersOn(true);
    expect(times(phone, MONDAY)).toEqual(evenings(MONDAY));
  });

  test('a question that was waved away is not put again unprompted', async () => {
    const { phone } = await familyWithPhone();
    Object.assign(phone.notifier, { allowed: 'undetermined', answer: 'undetermined' });
    await phone.app.askReminderPermissionOnce();
    await phone.start();
    await phone.app.askReminderPermissionOnce();
    expect(phone.notifier.calls).toEqual(['askPermission']);
  });

  test('a refusal is asked for once, and a later permission is noticed on resume', async () => {
    const { phone, teeth } = await familyWithPhone();
    const permission = () => phone.app.useReminderStore.getState().permission;
    Object.assign(phone.notifier, { allowed: 'undetermined', answer: 'denied' });
    await phone.app.askReminderPermission();
    await phone.app.askReminderPermission();
    await phone.app.saveTasks([{ ...teeth, reminderTime: '19:00' }]);
    await passSeconds(1);
    expect([permission(), phone.notifier.calls]).toEqual(['denied', ['askPermission']]);

    phone.notifier.allowed = 'granted';
    await phone.setInFront(true);
    expect([permission(), times(phone, MONDAY)]).toEqual(['granted', evenings(MONDAY)]);
  });
});
