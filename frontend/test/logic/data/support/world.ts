import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';
import {
  addRow,
  signUpFounder,
  signUpPartner,
  startTestServer,
  syncAll,
} from '../../../../../backend/test/support/testServer';
import { createPhone } from './phone';
import { settle, WireSocket } from './wire';

export * from '../../../../../backend/test/support/client';
export { settle };

export const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [11, 12, 13, 14].map(
  (day) => `2027-01-${day}`,
);
export const HOUR_MS = 3_600_000;

/** An instant on the family's clock, in Istanbul. */
export const at = (day, time) => new Date(`${day}T${time}+03:00`).toISOString();

/** Moves every clock without firing a timer, as for an app that sleeps in the background. */
export const jumpTo = (day, time) => vi.setSystemTime(at(day, time));

/** Lets time pass with the apps open. */
export async function passSeconds(seconds) {
  for (let passed = 0; passed < seconds; passed += 1) {
    await settle();
    vi.advanceTimersByTime(1000);
  }
  await settle();
}

export let server;

/** Gives the file a real server, and each test a Monday noon at which time stands still. */
export function setUpWorld() {
  beforeAll(async () => {
    vi.stubEnv('TZ', 'Europe/Istanbul');
    vi.stubEnv('TEST_DATABASE_URL', '');
    vi.stubGlobal('__DEV__', true);
    vi.stubGlobal('WebSocket', WireSocket);
    server = await startTestServer();
  });
  beforeEach(() => {
    const toFake = ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];
    vi.useFakeTimers({ toFake, now: new Date(at(MONDAY, '12:00')) });
  });
  afterEach(async () => {
    await settle();
    vi.clearAllTimers();
  });
  afterAll(async () => {
    vi.useRealTimers();
    await server.close();
  });
}

export const newPhone = (traits) => createPhone(server.url, traits).start();

/** A signed-in phone that has synced and stored its cache. */
export async function phoneOf(parent, traits) {
  const phone = await (await newPhone(traits)).signInAs(parent);
  await passSeconds(1);
  return phone;
}

/** Two parents, and a child with two daily tasks of 10 points. */
export async function newFamily() {
  const founder = await signUpFounder(server.url);
  const partner = await signUpPartner(founder);
  const child = await addRow(founder, 'children');
  const teeth = await addRow(founder, 'tasks', { childId: child.id });
  const bed = await addRow(founder, 'tasks', { childId: child.id, title: 'Yatağını topla' });
  return { founder, partner, child, teeth, bed };
}

/** The same, with the founder's phone. */
export async function familyWithPhone(traits) {
  const family = await newFamily();
  return { ...family, phone: await phoneOf(family.founder, traits) };
}

export const serverBalance = async (parent) => (await syncAll(parent)).children[0].pointsBalance;
