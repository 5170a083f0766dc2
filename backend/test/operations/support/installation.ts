import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { closeAfter, connectWithoutMigrating } from '../../../src/commands/databaseAccess';
import { readSettings } from '../../../src/config/settings';
import { createTestDatabase } from '../../support/testServer';
import { launch } from './serverProcess';

export const FROM_A_NEWER_RELEASE = (db) =>
  db.insertInto('kysely_migration').values({ name: '999-later', timestamp: '2099' }).execute();

export const inDatabase = (location, work) =>
  closeAfter(connectWithoutMigrating(location), ({ db }) => work(db));

export async function expectSuccess(ended) {
  const { code, output } = await ended;
  expect(code, output).toBe(0);
  return output;
}

/** A failure that says this, and shows no stack. */
export async function expectFailure(ended, words) {
  const { code, output } = await ended;
  expect(output).toMatch(words);
  expect(output).not.toMatch(/^\s+at /m);
  expect(code).toBe(1);
}

/** An operator's machine for one test, on PostgreSQL where TEST_DATABASE_URL names one. */
export async function createInstallation(overrides = {}) {
  const home = await mkdtemp(join(tmpdir(), 'aile-panosu-'));
  const database = await createTestDatabase();
  const settings = {
    PORT: '0',
    DATA_DIR: join(home, 'data'),
    DATABASE_URL: database.location.url,
    RATE_LIMIT_FACTOR: '10000',
    ...overrides,
  };
  const started = [];
  onTestFinished(async () => {
    await Promise.all(started.map(({ stop }) => stop('SIGKILL')));
    await database.drop();
    await rm(home, { recursive: true });
  });

  function start(args, more, options?) {
    started.push(launch(home, { ...settings, ...more }, args, options));
    return started.at(-1);
  }

  return {
    home,
    settings,
    location: readSettings(settings).database,
    start,
    run: (args = [], more = {}) => start(args, more).ended,
    async serve(more = {}, options = {}) {
      const server = start([], more, options);
      return { ...server, url: await server.ready() };
    },
  };
}
