import { once } from 'node:events';
import { request } from 'node:http';
import { LIVE_CLOSE_CODES } from '@aile-panosu/core';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { SOCKETS_PER_ACCOUNT } from '../src/modules/live/live.subscribers';
import {
  expectRefusal,
  MON,
  serveThisFile,
  setClock,
  setUpHousehold,
  TUE,
} from './support/household';
import { listenAs, openSocket } from './support/liveClient';
import {
  clientOf,
  signUpFounder,
  signUpParent,
  startTestServer,
  TEST_PASSWORD,
} from './support/testServer';

const server = serveThisFile();
let home;
beforeEach(async () => void (home = await setUpHousehold(server)));
afterEach(() => void vi.useRealTimers());

/** Makes a change, and checks that it is the next thing that the socket hears. */
async function expectNothingBeforeNextChange(live) {
  const reward = await home.add('rewards');
  expect((await live.next()).data.rows).toEqual({ rewards: [reward] });
}

function fakeTimers(...toFake) {
  vi.useRealTimers();
  vi.useFakeTimers({ toFake });
}

test("a call that offers to upgrade to HTTP/2, as Java's client does, is no socket", async () => {
  const headers = { connection: 'Upgrade', upgrade: 'h2c' };
  const call = request(`${server.url}/auth/login`, { method: 'POST', headers, agent: false });
  const [reply] = await once(call.end(JSON.stringify(home.founder.credentials)), 'response');
  expect(reply.resume().statusCode).toBe(200);
});

describe('a signed-in socket', () => {
  test('is told the cursor, then gets the change set that the caller got', async () => {
    const task = await home.add('tasks');
    const live = await listenAs(home.partner);
    const reply = await home.mark(task, MON);
    expect(live.ready).toEqual({ type: 'ready', cursor: reply.since });
    expect(await live.next()).toEqual({ type: 'changes', data: reply });
  });

  test('gets the new day when a mere read settles it', async () => {
    await home.add('tasks');
    const live = await listenAs(home.partner);
    setClock(TUE, '00:01');
    await home.streaks();
    const { today, rows } = (await live.next()).data;
    expect(today).toBe(TUE);
    expect(rows.instances.map(({ status }) => status)).toEqual(['missed', 'pending']);
  });

  test("gets the other parent's new name", async () => {
    const live = await listenAs(home.partner);
    await home.founder.put('/me', { displayName: 'Ayşe' });
    expect((await live.next()).data.rows.parents).toMatchObject([{ displayName: 'Ayşe' }]);
  });

  test('hears nothing of other families, refusals or calls that change nothing', async () => {
    const live = await listenAs(home.partner);
    await (await setUpHousehold(server)).earn(10);
    await home.founder.post('/instances/ensure');
    await expectRefusal(home.add('notes'), 'consent_required');
    await expectNothingBeforeNextChange(live);
  });
});

describe('a socket is closed', () => {
  test.each(['{"token":"made-up"}', '{"token":5}', 'null', 'hello'])('for %s', async (greeting) => {
    const live = await openSocket(server.url);
    live.socket.send(greeting);
    expect(await live.closed).toBe(LIVE_CLOSE_CODES.unauthorized);
    expect(live.received).toEqual([]);
  });

  test('for a parent without a family', async () => {
    const live = await openSocket(server.url);
    live.socket.send(JSON.stringify({ token: (await signUpParent(server.url)).token }));
    expect(await live.closed).toBe(LIVE_CLOSE_CODES.no_family);
  });

  test('for an oversized message', async () => {
    const live = await openSocket(server.url);
    live.socket.send('a'.repeat(2000));
    expect(await live.closed).toBe(1009);
  });

  test('after 5 seconds without a token', async () => {
    fakeTimers('setTimeout', 'clearTimeout');
    const live = await openSocket(server.url);
    vi.advanceTimersByTime(5000);
    expect(await live.closed).toBe(1008);
  });

  test('at sign-out', async () => {
    const live = await listenAs(home.partner);
    await home.partner.post('/auth/logout');
    expect(await live.closed).toBe(LIVE_CLOSE_CODES.unauthorized);
  });

  test('when another phone changes the password, whose own socket stays', async () => {
    const { token } = await clientOf(server.url).post('/auth/login', home.founder.credentials);
    const other = await listenAs({ url: server.url, token });
    const own = await listenAs(home.founder);
    const passwords = { currentPassword: TEST_PASSWORD, newPassword: 'yepyeni şifre' };
    await home.founder.post('/me/password', passwords);
    expect(await other.closed).toBe(LIVE_CLOSE_CODES.unauthorized);
    await expectNothingBeforeNextChange(own);
  });

  test('before a parent who leaves can see the new invitation code', async () => {
    const [leaving, staying] = [await listenAs(home.partner), await listenAs(home.founder)];
    await home.partner.delete('/me', home.partner.credentials);
    expect(await leaving.closed).toBe(LIVE_CLOSE_CODES.unauthorized);
    expect(leaving.received).toEqual([leaving.ready]);
    expect((await staying.next()).data.rows.families).toHaveLength(1);
  });

  test("when it is the oldest of an account's too many", async () => {
    const sockets = [];
    while (sockets.length <= SOCKETS_PER_ACCOUNT) sockets.push(await listenAs(home.partner));
    expect(await sockets[0].closed).toBe(1013);
    await expectNothingBeforeNextChange(sockets[1]);
  });

  test('at the next ping, where word of its ended sign-in was lost', async () => {
    fakeTimers('setInterval', 'clearInterval');
    const own = await startTestServer();
    onTestFinished(own.close);
    const { closed } = await listenAs(await signUpFounder(own.url));
    // As by another process, which died between its commit and its notice.
    await own.backend.database.transact(({ db }) => db.deleteFrom('signIns').execute());
    vi.advanceTimersByTime(30_000);
    expect(await closed).toBe(LIVE_CLOSE_CODES.unauthorized);
  });

  test('when its peer stops answering pings, or the server shuts down', async () => {
    fakeTimers('setInterval', 'clearInterval');
    const own = await startTestServer();
    onTestFinished(own.close);
    const founder = await signUpFounder(own.url);
    const [dead, alive] = [await listenAs(founder, { autoPong: false }), await listenAs(founder)];

    vi.advanceTimersByTime(30_000);
    await once(alive.socket, 'ping');
    // Frames keep their order, so the server has read the pong once it answers this ping.
    alive.socket.ping();
    await once(alive.socket, 'pong');
    vi.advanceTimersByTime(30_000);
    expect(await dead.closed).toBe(1006);

    await own.close();
    expect(await alive.closed).toBe(1001);
  });
});
