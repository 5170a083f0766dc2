import { shiftDay } from '@aile-panosu/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startRetentionSweeps } from '../src/modules/privacy/retention.service';
import { HOUR_MS } from '../src/utils/clock';
import { expectRefusal, MON, serveThisFile, setClock, setUpHousehold } from './support/household';

const server = serveThisFile();
let home;
beforeEach(async () => {
  vi.useRealTimers();
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] });
  setClock(MON);
  home = await setUpHousehold(server);
  await removeChild();
  await sweepAt(0);
});
afterEach(() => vi.useRealTimers());

const removeChild = () => home.founder.delete(`/children/${home.child.id}`);

/** Runs the hourly sweeps, with a clock that reads this many days after Monday at each hour. */
async function sweepAt(first, ...later) {
  setClock(shiftDay(MON, first));
  const stop = startRetentionSweeps(server.backend);
  for (const days of later) {
    setClock(shiftDay(MON, days));
    vi.advanceTimersByTime(HOUR_MS);
  }
  await stop();
}

test('a deleted child is erased after 30 days, which a second delete does not prolong', async () => {
  await sweepAt(29, 29);
  await removeChild();
  expect(await home.list('children')).toHaveLength(1);
  await sweepAt(30, 30);
  await expectRefusal(home.founder.post(`/children/${home.child.id}/restore`), 'not_found');
  expect(await home.list('children')).toEqual([]);
});

test('a server that never runs for an hour erases too', async () => {
  for (const days of [30, 31]) await sweepAt(days);
  expect(await home.list('children')).toEqual([]);
});

test('a sign-in lasts while it is used, and ends after 180 days unused', async () => {
  await sweepAt(179, 179);
  await home.founder.get('/me');
  await sweepAt(181, 181);
  expect((await home.founder.send('GET', '/me')).status).toBe(200);
  await expectRefusal(home.partner.get('/me'), 'unauthorized');
});

test.each([[[400]], [[400, 0]], [[0, 400]], [[0, 400, 0, 400]]])(
  'nothing is erased while no two readings in a row agree: days %j',
  async (readings) => {
    await sweepAt(...readings);
    await home.founder.post('/instances/ensure');
    setClock(MON, '15:00');
    expect(await home.list('children')).toHaveLength(1);
    expect((await home.partner.send('GET', '/me')).status).toBe(200);
  },
);
