import { daysIn, shiftDay } from '@aile-panosu/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { exportOwnData } from '../src/modules/privacy/export.service';
import { setUpFullHousehold } from './support/everyRoute';
import { expectRefusal, MON, serveThisFile, setClock } from './support/household';
import { clientOf, signUpParent, signUpPartner, syncAll } from './support/testServer';

const server = serveThisFile();
let home;
beforeEach(async () => void (home = await setUpFullHousehold(server)));

const erase = (parent, fields = {}) => parent.delete('/me', { ...parent.credentials, ...fields });

async function signInAgain({ credentials }) {
  const { token, parent } = await clientOf(server.url).post('/auth/login', credentials);
  return { ...clientOf(server.url, token), parent };
}

describe('the export', () => {
  test('holds every kind of row, with all history and deleted children', async () => {
    const { families, ...rows } = await syncAll(home.founder);
    expect(await home.founder.get('/me/export')).toMatchObject({
      ...rows,
      parents: expect.arrayContaining(rows.parents),
      rewards: expect.arrayContaining(rows.rewards),
      family: { id: families[0].id, name: families[0].name },
      account: { email: home.founder.credentials.email },
    });
    setClock(shiftDay(MON, 49));
    await home.founder.delete(`/children/${home.child.id}`);
    expect((await home.founder.get('/me/export')).instances).toHaveLength(50);
  });

  test('reads a long history in pieces, so that other calls get their turn', async () => {
    for (let months = 1; months <= 12; months++) {
      setClock(shiftDay(MON, months * 30));
      await home.founder.post('/instances/ensure');
    }
    const transact = vi.spyOn(server.backend.database, 'transact');
    const { instances } = await home.founder.get('/me/export');
    const days = daysIn({ from: MON, to: shiftDay(MON, 360) });
    expect(instances.map(({ date }) => date).sort()).toEqual(days);
    expect(transact.mock.calls.length).toBeGreaterThan(12);
    transact.mockRestore();
  });

  test('sends many notes in small pieces, each note once', async () => {
    for (let count = 0; count < 60; count++) await home.add('notes', { text: 'ş'.repeat(5000) });
    const caller = { userId: home.founder.userId, familyId: home.founder.family.id };
    const pieces = await (await exportOwnData({ backend: server.backend, caller })).toArray();
    expect(JSON.parse(pieces.join('')).data.notes).toEqual(await home.list('notes'));
    expect(Math.max(...pieces.map(({ length }) => length))).toBeLessThan(100_000);
  });

  test("holds no hash, token or invitation code, nor the other parent's address", async () => {
    await home.founder.put('/me', { childModePinHash: 'salted-pin' });
    const text = JSON.stringify(await home.founder.get('/me/export'));
    expect(text).not.toMatch(/hash|token|FAMILY-|salted-pin|\$2b\$/i);
    expect(text).not.toContain(home.partner.credentials.email);
  });

  test('of a parent without a family holds their account', async () => {
    const parent = await signUpParent(server.url);
    const account = { email: parent.credentials.email };
    expect(await parent.get('/me/export')).toMatchObject({ account, family: null });
  });
});

describe('"Verilerimi sil"', () => {
  test("needs the caller's own address and password", async () => {
    const before = await home.founder.get('/sync');
    await expectRefusal(erase(home.founder, { password: 'başka şifre' }), 'wrong_password');
    await expectRefusal(erase(home.founder, home.partner.credentials), 'wrong_password');
    expect(await home.founder.get('/sync')).toEqual(before);
  });

  test.each([
    ['founder', 'partner'],
    ['partner', 'founder'],
  ])('by the %s leaves the family and its history to the other', async (leaver, stayer) => {
    const { parents, families, notes, ...history } = await syncAll(home.founder);
    const { cursor } = await home.founder.get('/sync');
    await erase(home[leaver], { eraseAccount: true });

    expect(await syncAll(home[stayer])).toMatchObject({
      ...history,
      parents: [{ userId: home[stayer].userId, role: 'founder' }],
    });
    const { removed } = await home[stayer].get(`/sync?since=${cursor}`);
    expect(removed).toContainEqual({ kind: 'parents', id: home[leaver].userId });
    await expectRefusal(signUpPartner(home.founder), 'invalid');
  });

  test('erases the notes that the leaving parent wrote', async () => {
    await erase(home.founder);
    expect((await home.partner.get('/me/export')).notes).toEqual([]);
  });

  test("keeps the other parent's notes, and the leaver can come back by the new code", async () => {
    await erase(home.partner);
    const [{ inviteCode }] = await home.list('families');
    await (await signInAgain(home.partner)).post('/families/join', { code: inviteCode });
    const { rows, removed } = await home.founder.get('/sync');
    expect([rows.parents.length, rows.notes, removed]).toEqual([2, [home.note], []]);
  });

  test('by a sole parent ends every sign-in and keeps a bare login', async () => {
    await erase(home.partner);
    await home.founder.put('/me', { displayName: 'Ayşe', childModePinHash: 'salt:hash' });
    const tablet = await signInAgain(home.founder);
    await erase(home.founder);
    await expectRefusal(home.founder.get('/me'), 'unauthorized');
    await expectRefusal(tablet.get('/me'), 'unauthorized');

    const again = await signInAgain(home.founder);
    const bare = { familyId: null, displayName: '', childModePinHash: null, notesConsent: false };
    expect(again.parent).toMatchObject(bare);
    await again.post('/families', { name: 'Kaya' });
    expect(Object.keys(await syncAll(again))).toEqual(['families', 'parents']);
  });

  test('with the account, and without a family, frees the address', async () => {
    const parent = await signUpParent(server.url);
    await erase(parent, { eraseAccount: true });
    await expectRefusal(signInAgain(parent), 'wrong_credentials');
    const fresh = await signUpParent(server.url, parent.credentials.email);
    expect(fresh.userId).not.toBe(parent.userId);
  });

  test('by both parents, with their accounts, leaves no row in any table', async () => {
    await erase(home.partner, { eraseAccount: true });
    await erase(home.founder, { eraseAccount: true });
    const ids = [home.founder.family.id, home.child.id, home.founder.userId, home.partner.userId];
    const { db } = server.backend.database;
    const tables = await db.introspection.getTables();
    expect(tables.length).toBeGreaterThan(12);
    for (const { name } of tables) {
      const rows = await db.selectFrom(name).selectAll().execute();
      expect(JSON.stringify(rows), name).not.toMatch(new RegExp(ids.join('|')));
    }
  });
});
