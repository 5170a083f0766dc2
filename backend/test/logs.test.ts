import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { logFault } from '../src/utils/log';
import {
  CALLS_ON_ROWS,
  CALLS_ON_SELF,
  methodOf,
  PUBLIC_CALLS,
  setUpFullHousehold,
} from './support/everyRoute';
import { serveThisFile, setUpHousehold } from './support/household';

let written = '';
const logDestination = { write: (line) => (written += line) };
const server = serveThisFile({ logLevel: 'debug' }, { logDestination });
beforeEach(() => void (written = ''));

test('the log names each route, and holds no secret, id or family text', async () => {
  const home = await setUpFullHousehold(server);
  const { token, credentials, family } = home.founder;
  await fetch(`${server.url}/katil/${family.inviteCode}?email=${credentials.email}`, {
    headers: { referer: `${server.url}/katil/${family.inviteCode}` },
  });
  const calls = Object.entries({ ...PUBLIC_CALLS, ...CALLS_ON_ROWS, ...CALLS_ON_SELF });
  for (const [route, callOf] of calls) await home.founder.send(methodOf(route), ...callOf(home));
  await home.partner.post('/auth/logout');

  await expect.poll(() => written).toContain('/auth/logout');
  for (const [route] of calls) expect(written).toContain(`"route":"${route.split(' ')[1]}"`);
  const secrets = [token, ...Object.values(credentials), family.inviteCode, home.child.id];
  const texts = [family.name, home.child.name, home.task.title, home.reward.title];
  expect([...secrets, ...texts].filter((text) => written.includes(text))).toEqual([]);
});

test('a database fault is a plain 500, and is logged without the row', async () => {
  const home = await setUpHousehold(server);
  const clash = sql`create unique index one_name on children (name) where name = 'Gülşahnur'`;
  await clash.execute(server.backend.database.db);
  await home.add('children', { name: 'Gülşahnur' });
  const twin = { ...home.child, name: 'Gülşahnur' };
  const reply = await home.founder.send('PUT', `/children/${twin.id}`, twin);

  expect(reply).toMatchObject({ status: 500, error: { code: 'server_fault' } });
  expect(written).toMatch(/SQLITE_CONSTRAINT_UNIQUE|23505/);
  expect(written + JSON.stringify(reply)).not.toContain('Gülşahnur');
});

test("a fault's message stays out even where it looks like a stack frame", () => {
  logFault(server.backend.log, new Error('bad value "\n    at Gülşahnur"'), 'a test');
  expect(written).toContain('logs.test.ts');
  expect(written).not.toContain('Gülşahnur');
});
