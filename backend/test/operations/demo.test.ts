import { spawn } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { ageOn } from '@aile-panosu/core';
import { expect, onTestFinished, test } from 'vitest';
import { makeHistory } from '../../../scripts/demo/history';
import { expoCommandFor, findHomeAddress } from '../../../scripts/demo/homeNetwork';
import { clientOf, startTestServer, syncAll } from '../support/testServer';
import { createInstallation } from './support/installation';
import { follow } from './support/serverProcess';

test('`npm run demo` prints a sign-in to a lived-in family, and leaves nothing behind', async () => {
  const { home, settings } = await createInstallation();
  const options = {
    cwd: new URL('../../..', import.meta.url),
    env: { ...process.env, ...settings },
  };
  // Without its build step, which would replace the files that other tests are running.
  const demo = follow(spawn('npm', ['run', 'demo', '--ignore-scripts'], options));
  onTestFinished(() => demo.stop());
  const url = await demo.ready();

  const [, email, password] = demo.output().match(/E-mail: +(\S+).*Password: +(\S+)/s);
  const { token } = await clientOf(url).post('/auth/login', { email, password });
  const parent = clientOf(url, token);
  const { today } = await parent.get('/sync');
  const rows = await syncAll(parent);
  const ages = rows.children.map(({ birthDate }) => ageOn(birthDate, today));
  expect(ages.sort((a, b) => a - b)).toEqual([4, 8, 14]);
  expect(new Set(rows.instances.map(({ date }) => date)).size).toBeGreaterThan(30);
  expect(rows.instances.map(({ status }) => status)).toEqual(
    expect.arrayContaining(['done', 'missed', 'claimed', 'pending']),
  );
  expect(rows.redemptions.filter(({ status }) => status === 'requested')).toHaveLength(1);
  expect(rows.badges.map(({ badgeKey }) => badgeKey)).toContain('streak_7');
  expect(Object.keys(rows)).toEqual(expect.arrayContaining(['restDays', 'notes', 'goalSteps']));
  const { current } = await parent.get(`/children/${rows.restDays[0].childId}/streaks`);
  expect(current).toBeGreaterThan(7);
  expect(await (await fetch(url)).text()).toContain('<title>Aile Panosu</title>');

  // The signal goes to npm, which has to pass it on.
  await demo.stop();
  await expect(fetch(url)).rejects.toThrow('fetch failed');
  expect(await readdir(home)).toEqual([]);
});

test('a history depends on its seed alone', async () => {
  const { url, backend, close } = await startTestServer();
  onTestFinished(close);
  async function figuresOf(seed, email) {
    const plan = { children: 1, tasks: 4, days: 20, seed, email };
    const { founder } = await makeHistory(backend.database, plan);
    const [{ pointsBalance, doneCount }] = (await syncAll(clientOf(url, founder.token))).children;
    return { pointsBalance, doneCount };
  }
  const first = await figuresOf(1, 'a@example.com');
  expect(await figuresOf(1, 'b@example.com')).toEqual(first);
  expect(await figuresOf(2, 'c@example.com')).not.toEqual(first);
});

test("Expo Go is sent to this computer's home address, and never to a public one", () => {
  const outside = { lo: [{ address: '127.0.0.1' }], eth0: [{ address: '203.0.113.7' }] };
  expect(() => findHomeAddress(outside)).toThrow('no home network');
  const atHome = {
    ...outside,
    docker0: [{ address: '172.17.0.1' }],
    wlan0: [{ address: '192.168.1.20' }],
  };
  expect(expoCommandFor(`http://${findHomeAddress(atHome)}:3001`)).toMatch(
    /^EXPO_PUBLIC_API_URL=http:\/\/192\.168\.1\.20:3001 .* expo start/,
  );
});
