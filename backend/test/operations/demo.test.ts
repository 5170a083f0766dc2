import { spawn } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { ageOn } from '@aile-panosu/core';
import { expect, onTestFinished, test } from 'vitest';
import { makeHistory } from '../../../scripts/demo/history';
import { findHomeAddress } from '../../../scripts/demo/homeNetwork';
import { clientOf, startTestServer, syncAll } from '../support/testServer';
import { createInstallation } from './support/installation';
import { follow } from './support/serverProcess';

const NODE_OPTIONS = `--import ${new URL('./support/pretendHomeNetwork.js', import.meta.url)}`;

async function startDemo(...flags) {
  const { home, settings } = await createInstallation();
  const env = { ...process.env, ...settings, NODE_OPTIONS };
  // Without its build step, which would replace the files that other tests are running.
  const args = ['run', 'demo', '--ignore-scripts', '--', ...flags];
  const demo = follow(spawn('npm', args, { cwd: new URL('../../..', import.meta.url), env }));
  onTestFinished(() => demo.stop());
  return { home, demo, url: await demo.ready() };
}

test('`npm run demo` prints a sign-in to a lived-in family, and leaves nothing behind', async () => {
  const { home, demo, url } = await startDemo();
  expect(demo.output()).toContain('Asked to listen on 127.0.0.1');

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
  async function statsOf(seed, email) {
    const plan = { children: 1, tasks: 4, days: 20, seed, email };
    const { founder } = await makeHistory(backend.database, plan);
    const [{ pointsBalance, doneCount }] = (await syncAll(clientOf(url, founder.token))).children;
    return { pointsBalance, doneCount };
  }
  const first = await statsOf(1, 'a@example.com');
  expect(await statsOf(1, 'b@example.com')).toEqual(first);
  expect(await statsOf(2, 'c@example.com')).not.toEqual(first);
});

test('with --lan, the demo serves the home network and prints the command for Expo', async () => {
  const { demo, url } = await startDemo('--lan');
  expect(demo.output()).toContain('Asked to listen on 0.0.0.0');
  const forPhones = `http://192.168.1.20:${new URL(url).port}`;
  expect(demo.output()).toMatch(new RegExp(`EXPO_PUBLIC_API_URL=${forPhones} .* expo start --go`));
});

test('a computer with only a public address is on no home network', () => {
  const interfaces = { lo: [{ address: '127.0.0.1' }], eth0: [{ address: '203.0.113.7' }] };
  expect(() => findHomeAddress(interfaces)).toThrow('no home network');
});
