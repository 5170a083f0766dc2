import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { PUBLIC_ROUTES, SIGNED_IN_ROUTES } from '../src/routes';
import {
  CALLS_ON_ROWS,
  CALLS_ON_SELF,
  methodOf,
  PUBLIC_CALLS,
  setUpFullHousehold,
} from './support/everyRoute';
import { MON, serveThisFile, setClock } from './support/household';
import { clientOf, signUpParent } from './support/testServer';

const SIGNED_IN_CALLS = { ...CALLS_ON_ROWS, ...CALLS_ON_SELF };
const NOT_FOUND = { status: 404, error: { code: 'not_found' } };

const server = serveThisFile();
let home, neighbours;
beforeAll(async () => {
  setClock(MON);
  home = await setUpFullHousehold(server);
  neighbours = await setUpFullHousehold(server);
});

/** Makes the call, and checks that it has neither shown nor changed anything of the household. */
async function intrude(client, method, path, body) {
  const before = await home.founder.get('/sync');
  const reply = await client.send(method, path, body);
  expect(await home.founder.get('/sync')).toEqual(before);
  for (const { id, userId } of Object.values(before.rows).flat()) {
    expect(JSON.stringify(reply)).not.toContain(id ?? userId);
  }
  return reply;
}

test('every route has a case here', () => {
  const namesOf = (routes) => routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  expect(Object.keys(SIGNED_IN_CALLS).sort()).toEqual(namesOf(SIGNED_IN_ROUTES).sort());
  expect(Object.keys(PUBLIC_CALLS).sort()).toEqual(namesOf(PUBLIC_ROUTES).sort());
});

test.each(Object.entries(SIGNED_IN_CALLS))('%s needs a sign-in', async (route, callOf) => {
  for (const token of [undefined, 'made-up']) {
    const reply = await intrude(clientOf(server.url, token), methodOf(route), ...callOf(home));
    expect(reply).toMatchObject({ status: 401, error: { code: 'unauthorized' } });
  }
});

describe.each(Object.entries(CALLS_ON_ROWS))('%s', (route, callOf) => {
  const method = methodOf(route);

  test("finds nothing for another family's parent", async () => {
    expect(await intrude(neighbours.founder, method, ...callOf(home))).toMatchObject(NOT_FOUND);
  });

  test('needs a family', async () => {
    const reply = await intrude(await signUpParent(server.url), method, ...callOf(home));
    expect(reply).toMatchObject({ status: 403, error: { code: 'no_family' } });
  });

  const role = route.includes('/parents/') ? 'founder' : 'partner';
  test(`works for the family's ${role}`, async () => {
    const own = await setUpFullHousehold(server);
    expect((await own[role].send(method, ...callOf(own))).status).toBe(200);
  });
});

test.each(Object.entries(CALLS_ON_SELF))(
  "%s stays in the caller's family",
  async (route, callOf) => {
    const { founder } = await setUpFullHousehold(server);
    expect((await intrude(founder, methodOf(route), ...callOf(home))).status).toBeLessThan(500);
  },
);

describe("a call that mixes its own ids with another family's", () => {
  const expectNothing = async (...call) =>
    expect(await intrude(neighbours.founder, ...call)).toMatchObject(NOT_FOUND);

  test.each([
    ['tasks', 'task'],
    ['notes', 'note'],
    ['goals', 'goal'],
    ['goal-steps', 'step'],
    ['rest-days', 'rest'],
  ])('neither takes over nor adds to their %s', async (collection, name) => {
    const [theirs, own] = [home[name], neighbours[name]];
    await expectNothing('PUT', `/${collection}/${theirs.id}`, own);
    await expectNothing('PUT', `/${collection}/${own.id}`, theirs);
    await expectNothing('PUT', `/${collection}/${randomUUID()}`, theirs);
  });

  test.each(['id', 'rewardId', 'childId'])('makes no request with their %s', async (field) => {
    const request = { ...neighbours.redemption, id: randomUUID(), [field]: home.redemption[field] };
    await expectNothing('POST', '/redemptions', request);
  });

  test('erases no child of theirs', async () => {
    await expectNothing('DELETE', `/children/${home.child.id}?purge=true`);
  });
});
