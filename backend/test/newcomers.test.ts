import { beforeEach, describe, expect, test } from 'vitest';
import { expectRefusal, serveThisFile, setUpHousehold } from './support/household';
import { listenAs } from './support/liveClient';
import { addRow, signUpFounder, signUpPartner, syncAll, TEST_PASSWORD } from './support/testServer';

const server = serveThisFile();

describe('a parent who has just joined', () => {
  let home, founder, partner;
  beforeEach(async () => void ({ founder, partner } = home = await setUpHousehold(server)));
  const remove = (by, { userId }, password = TEST_PASSWORD) =>
    by.delete(`/parents/${userId}`, { password });
  const confirm = (by, { userId }) => by.post(`/parents/${userId}/confirm`);
  const newcomerId = async () => (await home.list('families'))[0].newcomerId;

  test('is shown until the founder says fine, and cannot be removed after that', async () => {
    expect(await newcomerId()).toBe(partner.userId);
    await confirm(founder, partner);
    await confirm(founder, partner);
    expect(await newcomerId()).toBeUndefined();
    await expectRefusal(remove(founder, partner), 'not_removable');
  });

  test('is still shown after leaving, until the founder has seen it', async () => {
    await partner.delete('/me', partner.credentials);
    expect(await newcomerId()).toBe(partner.userId);
    await confirm(founder, partner);
    expect(await newcomerId()).toBeUndefined();
  });

  test('can neither confirm themselves nor remove the founder', async () => {
    await expectRefusal(confirm(partner, partner), 'not_removable');
    await expectRefusal(confirm(partner, founder), 'not_removable');
    await expectRefusal(remove(partner, founder), 'not_removable');
  });

  test("is removed with the founder's password, and learns nothing more", async () => {
    await partner.put('/me', { notesConsent: true });
    await addRow(partner, 'notes', { childId: home.child.id });
    const live = await listenAs(partner);
    await expectRefusal(remove(founder, partner, 'başka şifre'), 'wrong_password');
    await remove(founder, partner);
    await remove(founder, partner);

    expect([await live.closed, live.received]).toEqual([4403, [live.ready]]);
    await expectRefusal(partner.get('/sync'), 'no_family');
    await expectRefusal(
      partner.post('/families/join', { code: founder.family.inviteCode }),
      'invalid',
    );
    const { families, parents, notes } = await syncAll(founder);
    expect([await newcomerId(), parents.length, notes]).toEqual([undefined, 1, undefined]);
    const invited = await signUpPartner({ ...founder, family: families[0] });
    expect(await newcomerId()).toBe(invited.userId);
  });
});

describe('a parent with a family of their own', () => {
  let founder, parent;
  beforeEach(async () => {
    founder = await signUpFounder(server.url);
    parent = await signUpFounder(server.url, { displayName: 'Can' });
  });
  const moveOver = (code = founder.family.inviteCode) =>
    parent.post('/families/join', { code, leaveEmptyFamily: true });

  test('moves over where it is empty, and it is erased', async () => {
    expect((await moveOver()).parent).toMatchObject({
      familyId: founder.family.id,
      role: 'partner',
      displayName: 'Can',
    });
    await expectRefusal(signUpPartner(parent), 'invalid');
  });

  test.each([
    ['a child', () => addRow(parent, 'children')],
    [
      'a deleted child',
      async () => parent.delete(`/children/${(await addRow(parent, 'children')).id}`),
    ],
    ['a reward', () => addRow(parent, 'rewards')],
    ['another parent', () => signUpPartner(parent)],
  ])('stays where it has %s', async (_, fill) => {
    await fill();
    await expectRefusal(moveOver(), 'already_member');
  });

  test('keeps it where the invitation is of no use', async () => {
    await signUpPartner(founder);
    await expectRefusal(moveOver(), 'full');
    await expectRefusal(moveOver('FAMILY-22222222'), 'invalid');
    await expectRefusal(moveOver(parent.family.inviteCode), 'already_member');
    expect((await syncAll(parent)).families).toEqual([parent.family]);
  });
});
