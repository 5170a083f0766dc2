import { randomUUID } from 'node:crypto';
import { daysIn, openInstance, shiftDay } from '@aile-panosu/core';
import { describe, expect, test } from 'vitest';
import formatOne from './fixtures/phone-format-1.json';
import formatTwo from './fixtures/phone-format-2.json';
import {
  addRow,
  at,
  familyWithPhone,
  jumpTo,
  MONDAY,
  newFamily,
  newPhone,
  passSeconds,
  phoneOf,
  settle,
  setUpWorld,
  TUESDAY,
} from './support/world';

setUpWorld();

const TWO_MB = 2_000_000;

async function restartOffline(phone) {
  await phone.setNetwork(false);
  await phone.start();
}

function openFixture(fixture, traits = {}) {
  jumpTo(TUESDAY, '20:00');
  const [disk, keychain] = [fixture.disk, fixture.keychain].map(
    (texts) => new Map(Object.entries(texts)),
  );
  return newPhone({ disk, keychain, hasNetwork: false, ...traits });
}

test('a phone that stored format 1 opens whole, with its unsent marks', async () => {
  const phone = await openFixture(formatOne);

  expect(phone.app.useAccountStore.getState()).toMatchObject({
    token: 'sample-token',
    parent: { role: 'founder', childModePinHash: 'sample-pin-hash', notesConsent: true },
  });
  expect(phone.unsent().map(({ status }) => status)).toEqual([
    'pending',
    'returned',
    'done',
    'claimed',
  ]);
  expect(phone.view()).toMatchObject({
    families: [{ name: 'Yılmaz' }],
    parents: [{ role: 'founder' }, { role: 'partner' }],
    children: [{ name: 'Elif', pointsBalance: 15, doneCount: 2 }],
    tasks: [{ title: 'Dişlerini fırçala' }, { title: 'Yatağını topla' }, { title: 'Kitap oku' }],
    rewards: [{ cost: 5 }],
    redemptions: [{ status: 'requested' }],
    badges: [{ badgeKey: 'first_task' }],
    notes: [{ text: 'Not' }],
    goals: [{ title: 'Bisiklete bin' }],
    goalSteps: [{ title: 'Dengede dur' }],
    restDays: [{ from: '2027-01-01' }],
  });
  const statusesOn = (day) => phone.view().entriesByDay[day].map(({ instance }) => instance.status);
  expect(statusesOn(MONDAY)).toEqual(['done', 'missed', 'missed']);
  expect(statusesOn(TUESDAY)).toEqual(['done', 'claimed', 'pending']);
  expect(phone.app.useReminderStore.getState().isOn).toBe(false);
});

test('a phone that stored format 2 opens whole, with every kind of unsent mark', async () => {
  const phone = await openFixture(formatTwo, { builtInAddress: 'https://pano.example.com' });

  expect(phone.parent()).toMatchObject({ childModePinHash: 'sample-pin-hash', notesConsent: true });
  expect(phone.unsent().map(({ status }) => status)).toEqual([
    'pending',
    'returned',
    'takenBack',
    'withdrawn',
    'done',
    'claimed',
    'skipped',
    'given',
  ]);
  const { tasks, ...view } = phone.view();
  expect(view).toMatchObject({
    parents: [{ role: 'founder' }, { role: 'partner' }],
    children: [{ name: 'Elif', pointsBalance: 33, doneCount: 3 }],
    rewards: [{ cost: 5, childIds: [view.children[0].id] }],
    redemptions: [{ returnedAs: 'withdrawn' }],
    bonuses: [{ points: 3, reason: 'Sofrayı kurdun' }],
    badges: [{ badgeKey: 'first_task' }],
    notes: [{ text: 'Not' }],
    goalSteps: [{ title: 'Dengede dur' }],
    restDays: [{ from: '2027-01-01' }],
  });
  expect(tasks.slice(3)).toMatchObject([{ onceFrom: MONDAY }, { pausedUntil: '2027-01-20' }]);
  expect(tasks.slice(0, 3).map((task) => phone.instanceOf(task))).toMatchObject([
    { status: 'done' },
    { status: 'claimed' },
    { skipped: true },
  ]);
  expect(phone.instanceOf(tasks[0], MONDAY).taps.ticks).toHaveLength(2);
});

test('4 children with 15 daily tasks and 5 years of history take under 2 MB', async () => {
  const { phone, founder, child, teeth } = await familyWithPhone();
  const children = Array.from({ length: 4 }, () => ({ ...child, id: randomUUID() }));
  const tasks = children.flatMap(({ id }) =>
    Array.from({ length: 15 }, () => ({ ...teeth, id: randomUUID(), childId: id })),
  );
  const days = {};
  const redemptions = [];
  for (const day of daysIn({ from: shiftDay(MONDAY, -5 * 365), to: MONDAY })) {
    const [time, by] = [at(day, '11:00'), founder.userId];
    const done = { status: 'done', doneBy: by, doneAt: time, markedAt: time, claimedAt: time };
    days[day] = tasks.map((task) => ({ ...openInstance(task, day, MONDAY), ...done }));
    const approved = {
      cost: 100,
      status: 'approved',
      createdAt: time,
      decidedAt: time,
      decidedBy: by,
    };
    for (const { id } of children)
      redemptions.push({ ...approved, id: randomUUID(), rewardId: randomUUID(), childId: id });
  }
  // As if the app had stayed open for all those years, and heard every change.
  const cache = phone.cache();
  phone.app.useFamilyStore.setState({
    cache: { ...cache, days, lists: { ...cache.lists, children, tasks, redemptions } },
  });
  await passSeconds(1);

  expect(Buffer.byteLength(phone.storedText())).toBeLessThan(TWO_MB);
  await restartOffline(phone);
  expect(Object.values(phone.view().entriesByDay).flat()).toHaveLength(35 * 60);
});

test('a crash after any write counts a tick on a day older than the cache once', async () => {
  const { founder, child } = await newFamily();
  jumpTo(shiftDay(MONDAY, 50), '12:00');
  const phone = await phoneOf(founder);
  const { instances } = await founder.get(
    `/instances?childId=${child.id}&from=${MONDAY}&to=${MONDAY}`,
  );
  const disks = [];
  phone.onStored = () => disks.push(new Map(phone.disk));
  phone.app.markInstance(instances[0], 'done');
  await passSeconds(1);

  const balances = [];
  for (const disk of disks)
    balances.push(
      (await newPhone({ disk, keychain: phone.keychain, hasNetwork: false })).balance(),
    );
  expect(balances).toEqual([10, 10, 10]);
});

describe('a cache with many long notes', () => {
  async function phoneWithNotes() {
    const { founder, child } = await newFamily();
    await founder.put('/me', { notesConsent: true });
    const note = { childId: child.id, text: '🦷'.repeat(5000) };
    await Promise.all(Array.from({ length: 125 }, () => addRow(founder, 'notes', note)));
    return phoneOf(founder);
  }

  test("is split under Android's limit for a key, never inside a character", async () => {
    const phone = await phoneWithNotes();
    // Names of an odd and an even length move the cut onto both halves of an emoji.
    for (const name of ['Ak', 'Akı']) {
      await phone.app.saveFamily({ name, timeZone: 'Europe/Istanbul' });
      await passSeconds(1);
      const parts = [...phone.disk.values()];
      expect(Math.max(...parts.map((part) => Buffer.byteLength(part)))).toBeLessThan(TWO_MB);
      expect(parts.every((part) => part.isWellFormed())).toBe(true);
    }
    const cache = phone.cache();
    await restartOffline(phone);
    expect(phone.cache()).toEqual(cache);
  });

  test('leaves no part behind once the notes are erased', async () => {
    const phone = await phoneWithNotes();
    await phone.app.updateOwnParent({ notesConsent: false });
    await passSeconds(1);
    expect(phone.storedText().includes('🦷')).toBe(false);
  });

  test('is synced afresh where a crash left parts of two writes', async () => {
    const phone = await phoneWithNotes();
    const lastKey = phone.storedKeys('aile.cache').at(-1);
    const olderPart = phone.disk.get(lastKey);
    const [task] = phone.view().tasks;
    phone.mark(task);
    await passSeconds(1);
    phone.disk.set(lastKey, olderPart);
    await restartOffline(phone);
    expect(phone.cache() === null).toBe(true);
    await phone.setNetwork(true);
    expect([phone.statusOf(task), phone.balance()]).toEqual(['done', 10]);
  });
});

test.each([
  ['is damaged', (text) => text.slice(0, 500)],
  ['has an unknown version', (text) => text.replace('"version":1', '"version":99')],
])('a stored cache that %s is dropped, and the unsent marks are not', async (_, spoil) => {
  const { phone, teeth } = await familyWithPhone();
  await phone.setNetwork(false);
  phone.mark(teeth);
  await settle();
  for (const key of phone.storedKeys('aile.cache')) phone.disk.set(key, spoil(phone.disk.get(key)));
  await phone.start();
  expect(phone.cache()).toBeNull();
  await phone.setNetwork(true);
  expect([phone.statusOf(teeth), phone.balance()]).toEqual(['done', 10]);
});

test('a cache that no longer fits the disk is not left there stale', async () => {
  const { phone, child } = await familyWithPhone();
  phone.hasNoRoomFor = (key) => key.startsWith('aile.cache');
  await phone.app.removeChild(child.id, true);
  await passSeconds(1);
  expect(phone.storedText()).not.toContain('Elif');
});
