import { randomUUID } from 'node:crypto';
import { LIMITS, shiftDay } from '@aile-panosu/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { RATE_LIMITS } from '../src/middleware/rateLimits';
import { expectRefusal, MON, serveThisFile, setClock, setUpHousehold } from './support/household';
import { listenAs, openSocket } from './support/liveClient';
import { DRAFTS, signUpParent, startTestServer } from './support/testServer';

const server = serveThisFile();

async function repeat(times, act) {
  for (let index = 0; index < times; index++) await act(index);
}

describe('a family has room for', () => {
  test('20 children, not counting deleted ones', async () => {
    const home = await setUpHousehold(server);
    await repeat(LIMITS.childrenPerFamily - 1, () => home.add('children'));
    await expectRefusal(home.add('children'), 'limit_reached', {
      limit: 'childrenPerFamily',
      max: '20',
    });
    await home.edit('children', home.child, { name: 'Ela' });
    await home.founder.delete(`/children/${home.child.id}`);
    await home.add('children');
    await expectRefusal(home.founder.post(`/children/${home.child.id}/restore`), 'limit_reached');
  });

  test('200 tasks for each child, not counting deleted ones', async () => {
    const home = await setUpHousehold(server);
    const draft = { ...DRAFTS.tasks, childId: home.child.id };
    const tasks = Array.from({ length: 200 }, () => ({ ...draft, id: randomUUID() }));
    const tooMany = home.founder.put('/tasks', { tasks: [...tasks, tasks[0]] });
    await expectRefusal(tooMany, 'validation', { tasks: 'too_long' });
    await home.founder.put('/tasks', { tasks });
    await expectRefusal(home.add('tasks'), 'limit_reached', { limit: 'tasksPerChild', max: '200' });
    await home.add('tasks', { childId: (await home.add('children')).id });
    await home.founder.delete(`/tasks/${tasks[0].id}`);
    await home.add('tasks');
  });

  test('500 rewards', async () => {
    const home = await setUpHousehold(server);
    await repeat(LIMITS.rewardsPerFamily, () => home.add('rewards'));
    await expectRefusal(home.add('rewards'), 'limit_reached', {
      limit: 'stored.rewards',
      max: '500',
    });
  });

  /** Stores copies of a row, which is far quicker than that many calls. */
  function copyRow(table, id, copies, edits) {
    return server.backend.database.transact(async ({ db }) => {
      const row = await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
      for (let left = copies; left > 0; left -= 1000) {
        const copy = () => ({ ...row, ...edits, id: randomUUID() });
        await db
          .insertInto(table)
          .values(Array.from({ length: Math.min(left, 1000) }, copy))
          .execute();
      }
    });
  }

  const DELETED = { deletedAt: `${MON}T00:00:00.000Z` };

  test.each([
    [100, 'children', (home) => home.add('children'), DELETED],
    [10_000, 'tasks', (home) => home.add('tasks'), DELETED],
    [50_000, 'redemptions', (home) => home.request(1), {}],
    [5000, 'notes', (home) => home.add('notes'), {}],
    [1000, 'goals', (home) => home.add('goals'), {}],
    [5000, 'goalSteps', (home, goalId) => home.add('goal-steps', { goalId }), {}],
    [20_000, 'restDays', (home) => home.add('rest-days'), {}],
  ])('%i stored %s in all', async (limit, table, add, edits) => {
    const home = await setUpHousehold(server);
    await home.founder.put('/me', { notesConsent: true });
    await home.earn(10);
    const goal = await home.add('goals');
    const { id } = await add(home, goal.id);
    await copyRow(table, id, limit - 1 - (await home.list(table)).length, edits);
    await add(home, goal.id);
    await expectRefusal(add(home, goal.id), 'limit_reached');
  });
});

test('a family with over 200 tasks gets fewer days filled in, and its older marks still count', async () => {
  const home = await setUpHousehold(server);
  const draftFor = ({ id }) => ({ ...DRAFTS.tasks, id: randomUUID(), childId: id, weekdays: [1] });
  for (const child of [home.child, await home.add('children')]) {
    await home.founder.put('/tasks', { tasks: Array.from({ length: 200 }, () => draftFor(child)) });
  }
  const [task] = await home.list('tasks');
  setClock(shiftDay(MON, 56));
  const { rows } = await home.founder.post('/instances/ensure');
  const days = [...new Set(rows.instances.map(({ date }) => date))].sort();
  expect(days).toEqual([0, 28, 35, 42, 49, 56].map((count) => shiftDay(MON, count)));
  const late = await home.mark(task, shiftDay(MON, 7));
  expect(late.rows.children).toMatchObject([{ pointsBalance: 10 }]);
});

describe('rate limits', () => {
  async function serveWith(settings) {
    const own = await startTestServer(settings);
    onTestFinished(own.close);
    return own;
  }

  test('are tight on each route that checks a secret, and lift after a while', async () => {
    const { url } = await serveWith({ rateLimitFactor: 3 / RATE_LIMITS.tight.calls });
    const parent = await signUpParent(url);
    for (const [method, path] of [
      ['POST', '/auth/signup'],
      ['POST', '/auth/login'],
      ['POST', '/auth/recover'],
      ['POST', '/families/join'],
      ['POST', '/me/password'],
      ['POST', '/me/password/check'],
      ['DELETE', '/me'],
    ]) {
      const statuses = [];
      const attempt = async () => statuses.push((await parent.send(method, path, {})).status);
      setClock(MON, '09:00');
      await repeat(4, attempt);
      setClock(MON, '09:16');
      await attempt();
      expect(statuses, path).toEqual([400, 400, 400, 429, 400]);
    }
  });

  test.each([
    [0, 429],
    [1, 400],
  ])('with %i trusted proxies, a new forwarded address gets %i', async (hops, status) => {
    const { url } = await serveWith({ rateLimitFactor: 0.01, trustedProxyHops: hops });
    const signInFrom = (address) =>
      fetch(`${url}/auth/login`, {
        method: 'POST',
        headers: { 'x-forwarded-for': address, 'x-forwarded-proto': 'https' },
      });
    await signInFrom('192.0.2.1');
    expect((await signInFrom('192.0.2.2')).status).toBe(status);
  });

  test('on other calls count for each account', async () => {
    const { url } = await serveWith({ rateLimitFactor: 0.1 });
    const [busy, calm] = [await signUpParent(url), await signUpParent(url)];
    await repeat(RATE_LIMITS.everyday.calls / 10, () => busy.get('/me'));
    await expectRefusal(busy.get('/me'), 'rate_limited');
    expect((await calm.send('GET', '/me')).status).toBe(200);
  });

  test("hold for an account's sockets too", async () => {
    const home = await setUpHousehold(await serveWith({ rateLimitFactor: 0.1 }));
    await repeat(RATE_LIMITS.everyday.calls / 10, () => listenAs(home.founder));
    const { socket, closed, next } = await openSocket(home.founder.url);
    socket.send(JSON.stringify({ token: home.founder.token }));
    expect(await Promise.race([closed, next()])).toBe(1013);
    expect((await listenAs(home.partner)).ready.type).toBe('ready');
    setClock(MON, '08:02');
    expect((await listenAs(home.founder)).ready.type).toBe('ready');
  });

  test('let a queue of 500 marks through', async () => {
    const home = await setUpHousehold(await serveWith({ rateLimitFactor: 1 }));
    const task = await home.add('tasks');
    await repeat(500, (index) => home.mark(task, MON, index % 2 ? 'done' : 'pending'));
    expect(await home.balance()).toBe(10);
  });
});
