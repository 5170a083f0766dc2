import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { compileOnce } from '../src/database/compileOnce';
import { migrate } from '../src/database/migrate';
import { openDatabase } from '../src/database/open';
import { IN_MEMORY } from '../src/database/sqlite/connect';
import { createTestDatabase } from './support/testServer';

async function open(location?) {
  const fresh = location ? null : await createTestDatabase();
  const database = await openDatabase(location ?? fresh.location);
  onTestFinished(() => database.close().then(fresh?.drop));
  return database;
}

const addAccount = (db, id) =>
  db.insertInto('accounts').values({ id, email: id, passwordHash: '', createdAt: '' }).execute();

const accountIds = async ({ db }) =>
  (await db.selectFrom('accounts').select('id').orderBy('id').execute()).map(({ id }) => id);

const outcomesOf = async (calls) => (await Promise.allSettled(calls)).map(({ status }) => status);

test.each([false, true])(
  'of transactions that arrive together, one that fails is undone alone (queued: %s)',
  async (isQueued) => {
    const database = await open();
    const calls = ['a', 'b', 'c'].map((id) =>
      database.transact(
        async ({ db }) => {
          await addAccount(db, id);
          if (id === 'b') throw new Error('refused');
        },
        isQueued ? id : undefined,
      ),
    );
    expect(await outcomesOf(calls)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(await accountIds(database)).toEqual(['a', 'c']);
  },
);

test('transactions of different queues that lock one id take turns', async () => {
  const database = await open();
  const addNext = (queue) =>
    database.transact(async ({ db, lock }) => {
      await lock('a');
      await addAccount(db, (await accountIds({ db })).length + queue);
    }, queue);
  await Promise.all(['a', 'b', 'c'].map(addNext));
  expect((await accountIds(database)).map(([count]) => count)).toEqual(['0', '1', '2']);
});

test('a compiled write that fails undoes its transaction, though nothing reads its result', async () => {
  const database = await open();
  const addAgain = compileOnce((db, { id }) =>
    db.insertInto('accounts').values({ id, email: id, passwordHash: '', createdAt: '' }),
  );
  const call = database.transact(async ({ db }) => {
    for (const id of ['a', 'a']) await addAgain(db, { id });
  });
  await expect(call).rejects.toThrow(/unique/i);
  expect(await accountIds(database)).toEqual([]);
});

test('no read sees a row that has not been committed', async () => {
  const database = await open();
  let read;
  const call = database.transact(async ({ db }) => {
    await addAccount(db, 'a');
    read = accountIds(database);
    await new Promise(setImmediate);
    throw new Error('refused');
  });
  await expect(call).rejects.toThrow('refused');
  expect(await read).toEqual([]);
});

test('migrating again changes nothing, and a newer schema is refused', async () => {
  const database = await open();
  await addAccount(database.db, 'a');
  await migrate(database.db);
  expect(await accountIds(database)).toEqual(['a']);
  await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(database.db);
  await expect(migrate(database.db)).rejects.toThrow('newer release');
});

describe('on SQLite, nobody in a group is told of success', () => {
  const FAULTS = {
    async 'its commit fails'(db) {
      await sql`pragma defer_foreign_keys = on`.execute(db);
      await db.insertInto('signIns').values({ id: 'x', userId: 'x', lastUsedAt: '' }).execute();
    },
    async 'the disk fills up'(db) {
      await sql`pragma max_page_count = 100`.execute(db);
      await addAccount(db, 'x'.repeat(1_000_000));
    },
  };

  test.each(Object.entries(FAULTS))('when %s, and the next group works', async (_, fault) => {
    const database = await open({ engine: 'sqlite', file: IN_MEMORY });
    const add = (id) => database.transact(({ db }) => addAccount(db, id));
    const group = [add('a'), database.transact(({ db }) => fault(db)), add('b')];
    expect(await outcomesOf(group)).toEqual(['rejected', 'rejected', 'rejected']);
    await add('c');
    expect(await accountIds(database)).toEqual(['c']);
  });
});
