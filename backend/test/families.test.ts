import { describe, expect, test } from 'vitest';
import {
  expectRefusal,
  MON,
  serveThisFile,
  setClock,
  setUpHousehold,
  TUE,
  WED,
} from './support/household';
import { signUpFounder, signUpParent, signUpPartner, syncAll } from './support/testServer';

const server = serveThisFile();
const joinWith = async (code) => (await signUpParent(server.url)).post('/families/join', { code });

describe('founding and joining', () => {
  test('the founder gets a code, and Istanbul unless the phone names a zone', async () => {
    const founder = await signUpParent(server.url);
    const { family, parent } = await founder.post('/families', { name: 'Kaya', displayName: 'Su' });
    expect(family).toEqual({
      id: parent.familyId,
      name: 'Kaya',
      inviteCode: expect.stringMatching(/^FAMILY-[A-Z2-9]{8}$/),
      timeZone: 'Europe/Istanbul',
      createdBy: founder.userId,
      createdAt: new Date().toISOString(),
    });
    expect(parent).toMatchObject({ role: 'founder', displayName: 'Su' });
    await expectRefusal(founder.post('/families', { name: 'Demir' }), 'already_member');
  });

  test.each([
    ['in lower case', (code) => ` ${code.toLocaleLowerCase('tr')} `],
    ['on a Turkish keyboard', (code) => code.replace('FAMILY-', 'FAMİLY – ')],
    ['as a pasted message', (code) => `Ailemize katılın: https://example.com/katil/${code}`],
  ])('a code works %s', async (_, type) => {
    const { family } = await signUpFounder(server.url);
    const joined = await joinWith(type(family.inviteCode));
    expect(joined).toMatchObject({ family, parent: { role: 'partner', familyId: family.id } });
  });

  test('refusals come in order and change nothing', async () => {
    const { founder, partner } = await setUpHousehold(server);
    const before = await founder.get('/sync');
    await expectRefusal(partner.post('/families/join', { code: 'nonsense' }), 'already_member');
    await expectRefusal(joinWith('nonsense'), 'invalid');
    await expectRefusal(joinWith('FAMILY-22222222'), 'invalid');
    await expectRefusal(joinWith(founder.family.inviteCode), 'full');
    expect(await founder.get('/sync')).toEqual(before);
  });

  test('either parent renews the code, which ends the old one at once', async () => {
    const founder = await signUpFounder(server.url);
    const { family } = await founder.post('/families/code/regenerate');
    await expectRefusal(joinWith(founder.family.inviteCode), 'invalid');
    const partner = await signUpPartner({ ...founder, family });
    const renewed = await partner.post('/families/code/regenerate');
    expect(renewed.family.inviteCode).not.toBe(family.inviteCode);
    expect((await syncAll(founder)).families).toEqual([renewed.family]);
  });

  test("a parent sees the other's name, and nothing private", async () => {
    const { founder, partner } = await setUpHousehold(server);
    const { cursor } = await founder.get('/sync');
    await partner.put('/me', { displayName: 'Can', childModePinHash: 'salt:hash' });
    expect((await founder.get(`/sync?since=${cursor}`)).rows.parents).toEqual([
      {
        userId: partner.userId,
        familyId: founder.family.id,
        displayName: 'Can',
        role: 'partner',
        joinedAt: new Date().toISOString(),
        revision: cursor + 1,
      },
    ]);
  });

  test.each([{ childModePinHash: 'salt:hash' }, { notesConsent: true }])(
    'the private edit %j tells the other devices of the account',
    async (edit) => {
      const { founder } = await setUpHousehold(server);
      const { cursor } = await founder.get('/sync');
      await founder.put('/me', edit);
      expect((await founder.get(`/sync?since=${cursor}`)).rows.parents).toMatchObject([
        { userId: founder.userId, revision: cursor + 1 },
      ]);
    },
  );
});

describe('the time zone', () => {
  const moveTo = (home, timeZone) => home.edit('families', home.founder.family, { timeZone });

  test.each(['Mars/Olympus', 'BST', 'ist'])('cannot be %s', async (timeZone) => {
    const home = await setUpHousehold(server);
    await expectRefusal(moveTo(home, timeZone), 'validation', { timeZone: 'invalid' });
  });

  test.each([
    ['europe/istanbul', 'Europe/Istanbul'],
    ['Europe/İstanbul', 'Europe/Istanbul'],
    [' AMERİCA/NEW YORK ', 'America/New_York'],
    ['Asia/Kolkata', 'Asia/Kolkata'],
    ['utc', 'UTC'],
  ])('typed as "%s" is stored as %s', async (typed, timeZone) => {
    expect((await signUpFounder(server.url, { timeZone: typed })).family).toMatchObject({
      timeZone,
    });
  });

  test('sets today and the offset, through daylight saving', async () => {
    const founder = await signUpFounder(server.url, { timeZone: 'America/Los_Angeles' });
    const winter = await founder.get('/sync');
    expect(winter).toMatchObject({ today: '2027-01-03', utcOffsetMinutes: -480 });
    setClock('2027-06-01', '10:30');
    const summer = await founder.get('/sync');
    expect(summer).toMatchObject({ today: '2027-06-01', utcOffsetMinutes: -420 });
  });

  test('moving west takes today back, and a tick of the day that was left can still be undone', async () => {
    const home = await setUpHousehold(server);
    const task = await home.earn(10);
    expect((await moveTo(home, 'America/Los_Angeles')).today).toBe('2027-01-03');
    expect(await home.statuses('2027-01-03', MON)).toEqual(['pending', 'done']);
    setClock(MON, '23:00');
    await home.mark(task, MON, 'pending');
    expect(await home.statuses(MON)).toEqual(['pending']);
  });

  test('moving east opens the new day at once, and the day cut short ends no streak', async () => {
    const home = await setUpHousehold(server);
    await home.earn(10);
    setClock(TUE, '19:00');
    expect((await moveTo(home, 'Asia/Tokyo')).today).toBe(WED);
    expect(await home.statuses(MON, WED)).toEqual(['done', 'missed', 'pending']);
    expect((await home.streaks()).current).toBe(1);
  });
});
