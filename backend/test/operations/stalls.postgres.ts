import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { LOCK_SQL } from '../../src/database/postgres/statements';
import { createInstallation, expectSuccess } from './support/installation';
import { createSmallFamily } from './support/smallFamily';

/** A line to PostgreSQL whose open connections can go silent, as behind a firewall that forgot them. */
async function openDatabaseLine(url) {
  const { hostname, port } = new URL(url);
  const ends = [];
  const line = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(Number(port || 5432), hostname);
    near.pipe(far).pipe(near);
    ends.push(...[near, far].map((end) => end.setNoDelay().on('error', () => {})));
  });
  await once(line.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void (ends.forEach((end) => end.destroy()), line.close()));
  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${line.address().port}` }).href,
    silence: () => ends.forEach((end) => end.unpipe()),
  };
}

test('when connections go silent a call times out, later ones work, and SIGTERM ends the process', async () => {
  const { serve, location } = await createInstallation();
  const line = await openDatabaseLine(location.url);
  const server = await serve({ DATABASE_URL: line.url });
  const family = await createSmallFamily(server.url);
  line.silence();
  await expect(family.mark(server.url)).rejects.toMatchObject({ code: 'server_fault' });
  await expect.poll(() => family.balance(server.url)).toBe(0);
  line.silence();
  await expectSuccess(server.stop());
});

test("while one family's lock is held its calls time out, and other families are served", async () => {
  const { serve, location } = await createInstallation();
  const server = await serve();
  const [stuck, other] = [await createSmallFamily(server.url), await createSmallFamily(server.url)];
  const holder = new pg.Client(location.url);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query('begin');
  await holder.query(LOCK_SQL, [stuck.founder.family.id]);

  const codes = [];
  const calls = Array.from({ length: 20 }, () => [
    stuck.mark(server.url),
    stuck.founder.put('/me', {}),
  ])
    .flat()
    .map((call) => call.catch(({ code }) => codes.push(code)));
  const waiters =
    'select from pg_locks join pg_database on oid = database where not granted and datname = current_database()';
  await expect.poll(async () => (await holder.query(waiters)).rowCount).toBe(1);
  await other.mark(server.url);
  expect(codes.length).toBeLessThan(calls.length);
  await Promise.all(calls);
  expect(codes).toEqual(calls.map(() => 'server_fault'));

  await holder.query('rollback');
  expect(await stuck.balance(server.url)).toBe(0);
});
