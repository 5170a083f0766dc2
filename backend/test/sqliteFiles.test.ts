import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { shiftDay } from '@aile-panosu/core';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { issueRecoveryCode } from '../src/modules/accounts/recovery.service';
import { HOUR_MS } from '../src/utils/clock';
import { MON, setClock, setUpHousehold } from './support/household';
import { listenAs } from './support/liveClient';
import { DRAFTS, signUpParent, startTestServer, TEST_PASSWORD } from './support/testServer';

const SECRET = 'Gülşahnur';

let folder, server, home;
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date', 'performance', 'setInterval', 'clearInterval'] });
  setClock(MON);
  folder = mkdtempSync(join(tmpdir(), 'aile-panosu-'));
  server = await startTestServer({ database: { engine: 'sqlite', file: join(folder, 'db') } });
  home = await setUpHousehold(server);
  await home.founder.put('/me', { notesConsent: true });
});
afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
  vi.useRealTimers();
});

const files = () => readdirSync(folder).map((name) => join(folder, name));
/** The database and its WAL. The third file is only an index in shared memory. */
const bytesOnDisk = () =>
  Buffer.concat(['db', 'db-wal'].map((name) => readFileSync(join(folder, name))));
const isOnDisk = (text) => bytesOnDisk().includes(text);

async function addSecretChild() {
  const { id: childId } = await home.add('children', { name: SECRET, note: SECRET });
  await home.mark(await home.add('tasks', { childId, title: SECRET }), MON);
  await home.add('notes', { childId, text: SECRET.repeat(500) });
  const goal = await home.add('goals', { childId, title: SECRET });
  await home.add('goal-steps', { goalId: goal.id, title: SECRET });
  return `/children/${childId}`;
}

/** Each writes the secret, and returns the step that erases it. */
const ERASURES = {
  async 'erasing a child'() {
    const path = await addSecretChild();
    return () => home.founder.delete(`${path}?purge=true`);
  },
  async 'the 30-day purge, with nobody calling'() {
    await home.founder.delete(await addSecretChild());
    return async () => {
      const purged = new Promise((resolve) => server.backend.publisher.subscribe(resolve));
      setClock(shiftDay(MON, 30), '07:30');
      vi.advanceTimersByTime(2 * HOUR_MS);
      await purged;
      await nextTurn();
    };
  },
  async 'deleting a note'() {
    const note = await home.add('notes', { text: SECRET });
    return () => home.founder.delete(`/notes/${note.id}`);
  },
  async 'rewriting a note'() {
    const note = await home.add('notes', { text: SECRET });
    return () => home.edit('notes', note, { text: 'Yeni' });
  },
  async "clearing a child's note"() {
    await home.edit('children', home.child, { note: SECRET });
    return () => home.edit('children', home.child, { note: '' });
  },
  async 'withdrawing the consent to notes'() {
    await home.edit('children', home.child, { note: SECRET });
    return () => home.founder.put('/me', { notesConsent: false });
  },
  async 'leaving a family'() {
    await home.partner.put('/me', { displayName: SECRET });
    return () => home.partner.delete('/me', home.partner.credentials);
  },
  async 'erasing a family'() {
    await home.partner.delete('/me', home.partner.credentials);
    await addSecretChild();
    await home.add('rewards', { title: SECRET });
    await home.edit('families', home.founder.family, { name: SECRET });
    return () => home.founder.delete('/me', home.founder.credentials);
  },
};

describe('no trace is left in the files', () => {
  test.each(Object.entries(ERASURES))('after %s', async (_, write) => {
    const erase = await write();
    expect(isOnDisk(SECRET)).toBe(true);
    await erase();
    expect(isOnDisk(SECRET)).toBe(false);
  });

  test('after erasing an account', async () => {
    const parent = await signUpParent(server.url);
    expect(isOnDisk(parent.credentials.email)).toBe(true);
    await parent.delete('/me', { ...parent.credentials, eraseAccount: true });
    expect(isOnDisk(parent.credentials.email)).toBe(false);
  });

  test('of rows that have moved between pages', async () => {
    // With this seed, `secure_delete` alone leaves a copy behind.
    const sizes = fc.sample(fc.noBias(fc.nat(400)), { seed: 22, numRuns: 120 });
    const notes = [];
    for (const [index, size] of sizes.entries()) {
      const label = `<${index}>`;
      notes.push({
        ...(await home.add('notes', { text: label.repeat(size / 4 + 1) })),
        label,
        size,
      });
    }
    for (const { id, label } of notes.sort((a, b) => (a.size % 7) - (b.size % 7))) {
      await home.founder.delete(`/notes/${id}`);
      expect(isOnDisk(label + label), label).toBe(false);
    }
  });

  test('after a start, where the last run was killed between an erasure and its scrub', async () => {
    const { id } = await home.add('notes', { text: SECRET });
    await server.close();
    const killed = new Sqlite(join(folder, 'db'));
    killed.pragma('secure_delete = OFF');
    killed.prepare('delete from notes where id = ?').run(id);
    killed.close();
    expect(readFileSync(join(folder, 'db')).includes(SECRET)).toBe(true);
    server = await startTestServer({ database: server.settings.database });
    await signUpParent(server.url);
    expect(isOnDisk(SECRET)).toBe(false);
  });

  test('once a backup that was reading has let go', async () => {
    const erase = await ERASURES['erasing a child']();
    const reader = new Sqlite(join(folder, 'db'), { readonly: true });
    reader.exec('begin; select count(*) from children');
    await erase();
    reader.close();
    await home.balance();
    expect(isOnDisk(SECRET)).toBe(false);
  });
});

describe('a scrub', () => {
  function watchRewrites() {
    const exec = vi.spyOn(Sqlite.prototype, 'exec');
    onTestFinished(() => exec.mockRestore());
    const tables = () => exec.mock.calls.join().match(/(?<=delete from ")\w+/g);
    return { exec, tables };
  }

  test('rewrites only the tables that have lost text', async () => {
    const { tables } = watchRewrites();
    for (const collection of ['rest-days', 'notes']) {
      await home.founder.delete(`/${collection}/${(await home.add(collection)).id}`);
    }
    expect(tables()).toEqual(['notes']);
  });

  test('of a large table holds up no call, and is done within the hour', async () => {
    for (let count = 0; count < 60; count++) await home.add('notes', { text: 'ş'.repeat(5000) });
    const { tables } = watchRewrites();
    await (
      await ERASURES['deleting a note']()
    )();
    expect(tables()).toBeNull();
    vi.advanceTimersByTime(HOUR_MS);
    expect([tables(), isOnDisk(SECRET)]).toEqual([['notes'], false]);
  });

  test('that fails does not fail its call, and stays due', async () => {
    const erase = await ERASURES['deleting a note']();
    const logError = vi.spyOn(server.backend.log, 'error').mockImplementation(() => {});
    watchRewrites().exec.mockImplementationOnce(() => {
      throw new Error('disk full');
    });
    await erase();
    expect([isOnDisk(SECRET), logError.mock.lastCall[1]]).toEqual([true, 'Fault during a scrub']);
    await home.balance();
    expect(isOnDisk(SECRET)).toBe(false);
  });
});

test('the files hold no password, token or recovery code, and are private', async () => {
  const { code } = await issueRecoveryCode(server.backend.database, home.founder.credentials.email);
  expect([TEST_PASSWORD, home.founder.token, code].filter(isOnDisk)).toEqual([]);
  expect(files().map((file) => statSync(file).mode & 0o777)).toEqual([0o600, 0o600, 0o600]);
});

test('calls that change nothing write nothing', async () => {
  const task = await home.earn(10);
  const before = bytesOnDisk();
  await home.founder.post('/instances/ensure');
  await home.mark(task, MON);
  await home.edit('tasks', task);
  await home.founder.send('PUT', `/tasks/${task.id}`, { ...DRAFTS.tasks, childId: randomUUID() });
  await home.founder.put('/me', { displayName: '', notesConsent: true, childModePinHash: null });
  await Promise.all([home.balance(), home.streaks(), home.instances(MON), listenAs(home.partner)]);
  expect(bytesOnDisk().equals(before)).toBe(true);
});
