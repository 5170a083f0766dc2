import * as core from '@aile-panosu/core';
import { expect, test } from 'vitest';
import { serveThisFile, setUpHousehold } from './support/household';
import { openSocket } from './support/liveClient';

const { API_VERSION, MIN_API_VERSION } = core;
const server = serveThisFile();

test.each([
  [{ 'api-version': MIN_API_VERSION - 1 }, 426, 'Elif'],
  [{ 'api-version': API_VERSION }, 200, 'Ece'],
  [{ 'api-version': API_VERSION + 1 }, 200, 'Ece'],
  [{ 'api-version': '' }, 200, 'Ece'],
  [{}, 200, 'Ece'],
])(
  'a call with %o gets %i, and is told the oldest version served',
  async (headers, status, name) => {
    const { founder, child, readChild } = await setUpHousehold(server);
    const response = await fetch(`${server.url}/children/${child.id}`, {
      method: 'PUT',
      headers: { ...headers, authorization: `Bearer ${founder.token}` },
      body: JSON.stringify({ ...child, name: 'Ece' }),
    });
    expect([response.status, (await readChild()).name]).toEqual([status, name]);
    expect(response.headers.get('min-api-version')).toBe(String(MIN_API_VERSION));
  },
);

test("an outdated app's socket is closed", async () => {
  const { founder } = await setUpHousehold(server);
  const live = await openSocket(server.url);
  live.socket.send(JSON.stringify({ token: founder.token, apiVersion: MIN_API_VERSION - 1 }));
  expect(await Promise.race([live.closed, live.next()])).toBe(4426);
});

// The first release's app decodes nothing. To say more, add a field, a route or a kind of row.
test.each([
  ['AREAS', 'responsibility selfcare social academic physical'],
  ['SLOTS', 'morning noon evening night'],
  ['BADGE_KEYS', 'first_task tasks_10 tasks_50 tasks_100 streak_7 streak_30 first_reward area_20'],
  ['INSTANCE_STATUSES', 'pending claimed done missed'],
  ['REDEMPTION_STATUSES', 'requested approved declined'],
  ['NOTE_TYPES', 'observation appointment behaviour'],
  ['GOAL_PERIODS', 'monthly yearly'],
  ['PARENT_ROLES', 'founder partner'],
])("%s holds just the values that the first release's app knows", (list, values) => {
  expect(core[list].join(' ')).toBe(values);
});
