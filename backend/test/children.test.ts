import { beforeEach, describe, expect, test } from 'vitest';
import { CALLS_ON_ROWS, methodOf, setUpFullHousehold } from './support/everyRoute';
import {
  expectRefusal,
  FRI,
  istanbul,
  MON,
  serveThisFile,
  setClock,
  TUE,
} from './support/household';
import { syncAll } from './support/testServer';

const server = serveThisFile();
let home;
beforeEach(async () => void (home = await setUpFullHousehold(server)));

const remove = (query = '') => home.founder.delete(`/children/${home.child.id}${query}`);
const restore = () => home.founder.post(`/children/${home.child.id}/restore`);

describe('saving a child', () => {
  test('counts a name after composing and trimming it', async () => {
    const child = await home.add('children', { name: ` ${'s\u0327'.repeat(30)} ` });
    expect(child.name).toBe('ş'.repeat(30));
  });

  test.each([
    ['name', '  ', 'required'],
    ['name', 'a'.repeat(31), 'too_long'],
    ['name', 'A\0li', 'bad_character'],
    ['birthDate', '2019-02-30', 'not_date'],
    ['birthDate', TUE, 'in_future'],
    ['color', 'mor', 'invalid'],
    ['icon', 'a'.repeat(41), 'too_long'],
  ])('refuses the %s %j as %s', async (field, value, problem) => {
    await expectRefusal(home.add('children', { [field]: value }), 'validation', {
      [field]: problem,
    });
  });

  test("ignores the server's own fields, and keeps a note that is left out", async () => {
    await home.edit('children', home.child, { note: 'Resmi sever' });
    const before = await home.readChild();
    const owned = { pointsBalance: 999, doneCount: 9, deletedAt: before.createdAt, familyId: 'x' };
    await home.edit('children', home.child, { ...owned, note: undefined, name: 'Ela' });
    expect(await home.readChild()).toEqual({ ...before, name: 'Ela' });
  });

  test('keeps the order of children who are added in the same millisecond', async () => {
    const sibling = await home.add('children');
    expect(sibling.createdAt > home.child.createdAt).toBe(true);
  });
});

describe('a deleted child', () => {
  // The sample's undo of an Aferin was tapped before the deletion.
  const STILL_OPEN = /families|parents|rewards|restore|DELETE \/(children|bonuses)/;

  test('is out of reach of every call but restoring and erasing', async () => {
    await remove();
    setClock(MON, '09:00');
    for (const [route, callOf] of Object.entries(CALLS_ON_ROWS)) {
      if (STILL_OPEN.test(route)) continue;
      const { error } = await home.founder.send(methodOf(route), ...callOf(home));
      expect(error?.code, route).toBe('not_found');
    }
  });

  test('comes to a new phone as a row alone', async () => {
    await remove('?purge=false');
    const rows = await syncAll(home.partner);
    expect(Object.keys(rows).sort()).toEqual(['children', 'families', 'parents', 'rewards']);
    expect(rows.children[0].deletedAt).toBe(istanbul(MON, '08:00'));
  });

  test('is still paid for a tick that was tapped before the deletion', async () => {
    const before = await home.balance();
    setClock(TUE, '10:00');
    await remove();
    await home.mark(home.task, TUE, 'done', istanbul(TUE, '09:59'));
    expect(await home.balance()).toBe(before + home.task.points);
  });

  test('comes back with every row', async () => {
    const { families, parents, rewards, ...before } = await syncAll(home.founder);
    const { cursor } = await remove();
    const inAnyOrder = (rows) =>
      Object.fromEntries(Object.entries(rows).map(([kind, list]) => [kind, new Set(list)]));
    expect(inAnyOrder((await restore()).rows)).toEqual(inAnyOrder(before));
    expect(inAnyOrder((await home.partner.get(`/sync?since=${cursor}`)).rows)).toEqual(
      inAnyOrder(before),
    );
  });

  test('finds the days in between blank and the streak whole', async () => {
    setClock(TUE);
    await remove();
    setClock(FRI);
    await restore();
    expect((await home.instances(MON, FRI)).map(({ date }) => date)).toEqual([MON, TUE, FRI]);
    expect((await home.streaks()).current).toBe(1);
  });

  test('once erased is removed from phones and never comes back', async () => {
    const removed = [{ kind: 'children', id: home.child.id }];
    const { since } = await remove('?purge=true');
    expect((await remove('?purge=true')).removed).toEqual(removed);
    expect((await home.partner.get(`/sync?since=${since}`)).removed).toEqual(removed);
    await expectRefusal(home.edit('children', home.child), 'not_found');
    await expectRefusal(restore(), 'not_found');
  });
});
