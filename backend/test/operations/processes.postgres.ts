import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, test } from 'vitest';
import { clientOf, DRAFTS, sendMark, signUpPartner, TEST_PASSWORD } from '../support/client';
import { listenAs, openSocket } from '../support/liveClient';
import { createBusyFamily } from './support/busyFamily';
import { createInstallation, expectSuccess, inDatabase } from './support/installation';
import { startCluster } from './support/postgresCluster';
import { createSmallFamily } from './support/smallFamily';

async function serveTwice(overrides = {}) {
  const installation = await createInstallation(overrides);
  const [first, second] = await Promise.all([installation.serve(), installation.serve()]);
  return { ...installation, first, second, family: await createSmallFamily(first.url) };
}

/** Does as the app does: syncs when a push shows it to be behind, and reconnects when cut off. */
async function openPhone(client) {
  const phone = { balance: undefined, cursor: 0 };

  function take({ cursor, rows }) {
    if (cursor < phone.cursor) return;
    Object.assign(phone, { cursor, balance: rows.children?.[0].pointsBalance ?? phone.balance });
  }
  const sync = () => client.get(`/sync?since=${phone.cursor}`).then(take, () => {});

  async function connect() {
    const { socket, closed } = await openSocket(client.url);
    socket.send(JSON.stringify({ token: client.token }));
    socket.on('message', (text) => {
      const { type, data } = JSON.parse(text);
      if (type === 'changes' && data.since <= phone.cursor) take(data);
      else void sync();
    });
    // Ends with the server.
    closed.then(() => sleep(100).then(connect)).catch(() => {});
  }

  await connect();
  const expectBalance = (points) => expect.poll(() => phone.balance).toBe(points);
  await expectBalance(0);
  return { expectBalance };
}

test('five processes start at once on an empty database, and stop cleanly', async () => {
  const { serve } = await createInstallation();
  const servers = await Promise.all(Array.from({ length: 5 }, () => serve()));
  const family = await createSmallFamily(servers[0].url);
  for (const { url, stop } of servers) {
    expect(await family.balance(url)).toBe(0);
    expect(await expectSuccess(stop())).not.toContain('Fault');
  }
});

test("two parents on two processes see each other's ticks live", async () => {
  const { first, second, family } = await serveTwice();
  const partner = await signUpPartner({ ...family.founder, url: second.url });
  const phones = await Promise.all([family.founder, partner].map(openPhone));

  const [{ taskId, date }] = (await family.mark(first.url)).rows.instances;
  for (const phone of phones) await phone.expectBalance(10);
  await sendMark(partner, taskId, date, 'pending');
  for (const phone of phones) await phone.expectBalance(0);
});

test('a large change reaches the other process, with no family text in its notice', async () => {
  const { second, family, location } = await serveTwice();
  const live = await listenAs(family.via(second.url));
  const observer = new pg.Client(location.url);
  await observer.connect();
  await observer.query('listen aile_panosu_live');
  const notified = once(observer, 'notification').finally(() => observer.end());

  const draft = { ...DRAFTS.tasks, childId: family.childId };
  const tasks = Array.from({ length: 60 }, () => ({ ...draft, id: randomUUID() }));
  const reply = await family.founder.put('/tasks', { tasks });
  expect(JSON.stringify(reply).length).toBeGreaterThan(8000);
  expect((await live.next()).data).toMatchObject({ since: reply.cursor, cursor: reply.cursor });
  expect((await notified)[0].payload).not.toContain(draft.title);
});

test('ending hundreds of sign-ins closes their sockets on the other process', async () => {
  const { second, family, location } = await serveTwice();
  const { userId, credentials } = family.founder;
  const lastUsedAt = new Date().toISOString();
  const older = Array.from({ length: 300 }, () => ({ id: randomUUID(), userId, lastUsedAt }));
  await inDatabase(location, (db) => db.insertInto('signIns').values(older).execute());
  const { token } = await clientOf(second.url).post('/auth/login', credentials);
  const lostPhone = await listenAs({ url: second.url, token });

  const passwords = { currentPassword: TEST_PASSWORD, newPassword: 'yeni bir şifre' };
  await family.founder.post('/me/password', passwords);
  expect(await lostPhone.closed).toBe(4401);
});

test('a tick made while a process is not listening still reaches its phones', async () => {
  const { first, second, family, location } = await serveTwice();
  const phone = await openPhone(family.via(second.url));
  const witness = await listenAs(family.via(second.url));
  const cutListeners = sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'select pg_advisory_lock_shared%'`;
  await inDatabase(location, (db) => cutListeners.execute(db));
  await witness.closed;
  // The phone is back well before the listener is.
  await sleep(400);
  await family.mark(first.url);
  await phone.expectBalance(10);
});

test.each(['fast', 'immediate'])(
  'a restart of PostgreSQL (%s) under writes loses nothing',
  async (mode) => {
    const cluster = await startCluster();
    const { first, second, family } = await serveTwice({ DATABASE_URL: cluster.url });
    const phone = await openPhone(family.via(second.url));
    const busy = await createBusyFamily(first.url);
    const stopWriting = busy.keepWriting(first.url);
    await busy.waitForMarks(50);

    await cluster.stop(mode);
    expect(await clientOf(first.url).send('GET', '/health')).toMatchObject({ status: 500 });
    await cluster.start();
    await busy.waitForMarks(50);
    expect(await stopWriting()).toBeGreaterThan(0);
    await busy.expectNothingLost(second.url);

    await family.mark(first.url);
    await phone.expectBalance(10);
    await family.mark(first.url, 'pending');
    await phone.expectBalance(0);
  },
);
