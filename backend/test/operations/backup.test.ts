import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { copyFile, readdir, readFile, rename, stat, truncate, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { syncAll } from '../support/client';
import { createBusyFamily } from './support/busyFamily';
import {
  createInstallation,
  expectFailure,
  expectSuccess,
  FROM_A_NEWER_RELEASE,
  inDatabase,
} from './support/installation';
import { createSmallFamily } from './support/smallFamily';

const STALL_BACKUP = new URL('./support/stallBackup.js', import.meta.url).href;

const modeOf = async (path) => ((await stat(path)).mode & 0o777).toString(8);
const inFile = (file, work) => inDatabase({ engine: 'sqlite', file }, work);

/** A running server whose child has 10 points, and a backup from when they had none. */
async function tickAfterBackup(overrides = {}) {
  const installation = await createInstallation(overrides);
  const server = await installation.serve();
  const family = await createSmallFamily(server.url);
  const backup = join(installation.home, "Ayşe'nin yedekleri", 'ocak.sqlite');
  await expectSuccess(installation.run(['backup', backup]));
  await family.mark(server.url);
  return { ...installation, server, family, backup };
}

test('a backup under load, restored elsewhere, has all that was acknowledged before it', async () => {
  const { home, run, serve } = await createInstallation();
  const { url } = await serve();
  const family = await createBusyFamily(url);
  const stopWriting = family.keepWriting(url);
  await family.waitForMarks(100);
  const before = structuredClone(family.acknowledged);
  await expectSuccess(run(['backup', 'busy.sqlite']));
  expect(await stopWriting()).toBe(0);
  expect(family.acknowledged.count).toBeGreaterThan(before.count);

  const elsewhere = await createInstallation();
  await expectSuccess(elsewhere.run(['restore', join(home, 'busy.sqlite')]));
  await family.expectNothingLost((await elsewhere.serve()).url, before);
});

test('a restore waits for the server to be stopped, and then renews the epoch', async () => {
  const { run, serve, server, family, backup } = await tickAfterBackup();
  const { epoch } = await family.founder.get('/sync');
  await expectFailure(run(['restore', backup]), 'A server is still running');
  expect(await family.balance(server.url)).toBe(10);
  const latecomer = await createSmallFamily(server.url);

  await server.stop('SIGKILL');
  const bytes = await readFile(backup);
  expect(await expectSuccess(run(['restore', backup]))).toContain('families: 1, accounts: 1');
  expect(bytes.equals(await readFile(backup))).toBe(true);
  expect(await readdir(dirname(backup))).toEqual(['ocak.sqlite']);

  const { url } = await serve();
  expect(await family.balance(url)).toBe(0);
  expect((await family.via(url).get('/sync')).epoch).not.toBe(epoch);
  await expect(latecomer.balance(url)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a restore first saves the data that it replaces, so the wrong file costs nothing', async () => {
  const { run, serve, server, family, backup } = await tickAfterBackup();
  await server.stop('SIGKILL');
  const [, saved] = (await expectSuccess(run(['restore', backup]))).match(/saved in (.+)/);
  expect(await modeOf(saved)).toBe('600');
  await expectSuccess(run(['restore', saved]));
  expect(await family.balance((await serve()).url)).toBe(10);
});

test.each([
  ['SIGINT', 0],
  ['SIGTERM', 0],
  ['SIGKILL', 1],
])('a backup ended by %s leaves %i folder, and none after the next', async (signal, left) => {
  const { start, run, backup } = await tickAfterBackup();
  const folder = dirname(backup);
  const stalled = start(
    ['backup', join(folder, 'şubat.sqlite')],
    {},
    { execArgv: ['--import', STALL_BACKUP] },
  );
  await once(stalled.child, 'message');
  await stalled.stop(signal);
  expect(await readdir(folder)).toHaveLength(1 + left);
  await expectSuccess(run(['backup', join(folder, 'şubat.sqlite')]));
  expect((await readdir(folder)).sort()).toEqual(['ocak.sqlite', 'şubat.sqlite']);
});

test('a backup leaves the folder of one that is still running', async () => {
  const { start, run, backup } = await tickAfterBackup();
  const stalled = start(['backup', `${backup}.1`], {}, { execArgv: ['--import', STALL_BACKUP] });
  await once(stalled.child, 'message');
  await expectSuccess(run(['backup', `${backup}.2`]));
  expect((await readdir(dirname(backup))).join()).toContain('unfinished');
});

test('a backup of SQLite restores on either database, row for row', async () => {
  const { home, run, family } = await tickAfterBackup({ DATABASE_URL: '' });
  await expectSuccess(run(['backup', 'move.sqlite']));
  const target = await createInstallation();
  await expectSuccess(target.run(['restore', join(home, 'move.sqlite')]));
  const moved = await syncAll(family.via((await target.serve()).url));
  expect(moved).toEqual(await syncAll(family.founder));
});

test('a file that cannot be restored is refused, and the present data stays', async () => {
  const { home, run, serve, server, family, backup } = await tickAfterBackup();
  await server.stop();
  const file = join(home, 'spoiled');
  await expectFailure(run(['restore', file]), 'there is no such file');

  for (const [spoil, words] of [
    [() => truncate(file, 0), 'not a backup of Aile Panosu'],
    [() => truncate(file, 50_000), /malformed|damaged/],
    [() => writeFile(file, 'Sevgili günlük,\n'.repeat(100)), 'not a database'],
    [() => inFile(file, FROM_A_NEWER_RELEASE), 'newer release'],
    [() => inFile(file, (db) => sql`drop table tombstones`.execute(db)), 'tombstones'],
  ]) {
    await copyFile(backup, file);
    await spoil();
    await expectFailure(run(['restore', file]), words);
  }
  expect(await family.balance((await serve()).url)).toBe(10);
});

test('a damaged SQLite file is never overwritten, and the advice leads to a restore', async () => {
  const scene = await tickAfterBackup({ DATABASE_URL: '' });
  const { run, serve, server, family, backup, location, settings } = scene;
  await server.stop();
  await truncate(location.file, 50_000);
  await expectFailure(run(['restore', backup]), 'is damaged. Rename its folder');
  expect((await stat(location.file)).size).toBe(50_000);

  await rename(settings.DATA_DIR, `${settings.DATA_DIR}-damaged`);
  await expectSuccess(run(['restore', backup]));
  expect(await family.balance((await serve()).url)).toBe(0);
});

test('backups and the data folder are private to their owner', async () => {
  const { backup, location } = await tickAfterBackup({ DATABASE_URL: '' });
  for (const file of [backup, location.file, `${location.file}-wal`]) {
    expect([await modeOf(dirname(file)), await modeOf(file)]).toEqual(['700', '600']);
  }
});

test('a backup overwrites no file', async () => {
  const { run, backup } = await tickAfterBackup();
  await expectFailure(run(['backup', backup]), 'already exists');
});

test('a place where no server has run gives no backup, and stays empty', async () => {
  const { home, run, settings } = await createInstallation();
  await expectFailure(run(['backup', 'empty.sqlite']), 'There is no Aile Panosu database at');
  expect(existsSync(settings.DATA_DIR)).toBe(false);
  expect(await readdir(home)).toEqual([]);
});
