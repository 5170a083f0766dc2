import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { readSettings, type Settings } from '../../src/config/settings';
import { IN_MEMORY } from '../../src/database/sqlite/connect';
import { startServer, type ServerOptions } from '../../src/server';

export * from './client';

const CHEAPEST_PASSWORD_COST = 4;

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on the PostgreSQL server of TEST_DATABASE_URL, or else SQLite in memory. */
export async function createTestDatabase() {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) {
    return { location: { engine: 'sqlite', file: IN_MEMORY } as const, drop: async () => {} };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(adminUrl, `create database ${name}`);
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href;
  return {
    location: { engine: 'postgres', url } as const,
    drop: () => administer(adminUrl, `drop database if exists ${name} with (force)`),
  };
}

/** The real server, in this process, on a free port. Move its time by faking `Date` alone. */
export async function startTestServer(
  overrides: Partial<Settings> = {},
  options: ServerOptions = {},
) {
  const fresh = overrides.database ? null : await createTestDatabase();
  const settings = {
    ...readSettings({ PORT: '0', RATE_LIMIT_FACTOR: '10000', LOG_LEVEL: 'error' }),
    ...(fresh && { database: fresh.location }),
    ...overrides,
  };
  const server = await startServer(settings, { passwordCost: CHEAPEST_PASSWORD_COST, ...options });
  return { ...server, settings, close: () => server.close().then(fresh?.drop) };
}
