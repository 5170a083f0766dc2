import { randomUUID } from 'node:crypto';
import { ALL_KINDS, kindsUnder, ROW_KINDS } from '@aile-panosu/core';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/database/open';
import { IN_MEMORY } from '../src/database/sqlite/connect';
import { replaceAllRows } from '../src/database/wholeTables';
import { CALLS_ON_ROWS, methodOf, setUpFullHousehold } from './support/everyRoute';
import { serveThisFile } from './support/household';
import { syncAll } from './support/testServer';

const server = serveThisFile();
let home;
beforeEach(async () => void (home = await setUpFullHousehold(server)));

async function tablesHolding(text, { db } = server.backend.database) {
  const names = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (rows.some((row) => JSON.stringify(row).includes(text))) names.push(name);
  }
  return names.sort();
}

test('the sample household has every kind of row, so no test here passes one over', async () => {
  expect(Object.keys(await syncAll(home.founder)).sort()).toEqual(Object.keys(ROW_KINDS).sort());
});

test('`hasText` is set for just the kinds in which a call can store free text', async () => {
  const calls = { ...CALLS_ON_ROWS, 'PUT /me': () => ['/me', { displayName: '' }] };
  for (const [route, describeCall] of Object.entries(calls)) {
    const [path, body = {}] = structuredClone(describeCall(home));
    for (const field of Object.keys(body)) {
      // An Aferin is never edited, so each try needs a new one.
      const target = route === 'PUT /bonuses/:id' ? describeCall(home)[0] : path;
      const { ok } = await home.founder.send(methodOf(route), target, {
        ...body,
        [field]: 'Serbest',
      });
      if (ok) body[field] = 'Serbest';
    }
  }
  // A request copies its reward's title.
  await home.founder.post('/redemptions', {
    ...home.redemption,
    id: randomUUID(),
    rewardId: home.reward.id,
  });
  const withText = ALL_KINDS.filter((kind) => ROW_KINDS[kind].hasText);
  expect(await tablesHolding('Serbest')).toEqual(withText.sort());
});

test('of an erased child only a tombstone is left', async () => {
  const own = ['children', ...kindsUnder('children'), 'rewards', 'tallies'];
  expect(await tablesHolding(home.child.id)).toEqual(own.sort());
  await home.founder.delete(`/children/${home.child.id}?purge=true`);
  expect(await tablesHolding(home.child.id)).toEqual(['tombstones']);
});

test('a backup copies every table', async () => {
  await home.founder.delete(`/notes/${(await home.add('notes')).id}`);
  const copy = await openDatabase({ engine: 'sqlite', file: IN_MEMORY });
  onTestFinished(copy.close);
  await copy.transact(({ db }) => replaceAllRows(server.backend.database.db, db));
  const tables = await copy.db.introspection.getTables();
  expect(await tablesHolding('', copy)).toEqual(tables.map(({ name }) => name).sort());
});
