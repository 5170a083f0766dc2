import bcrypt from 'bcrypt';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { issueRecoveryCode } from '../src/modules/accounts/recovery.service';
import { expectRefusal, serveThisFile, setClock, TUE } from './support/household';
import { clientOf, signUpParent, TEST_PASSWORD } from './support/testServer';

const server = serveThisFile();
const enter = (route, body) => clientOf(server.url).post(`/auth/${route}`, body);
const signInAgain = async ({ credentials }) =>
  clientOf(server.url, (await enter('login', credentials)).token);
const setPassword = (parent, newPassword) =>
  parent.post('/me/password', { currentPassword: TEST_PASSWORD, newPassword });

describe('signing up and in', () => {
  test('a new account has no family, PIN or consent', async () => {
    const { parent } = await enter('signup', { email: 'a@example.com', password: TEST_PASSWORD });
    expect(parent).toEqual({
      userId: expect.any(String),
      email: 'a@example.com',
      displayName: '',
      familyId: null,
      role: null,
      joinedAt: null,
      revision: 0,
      childModePinHash: null,
      notesConsent: false,
    });
  });

  test('a password is the same whether its "ş" is one code point or two', async () => {
    const [email, split] = ['sena@example.com', TEST_PASSWORD.normalize('NFD')];
    const { parent } = await enter('signup', { email, password: split });
    for (const password of [TEST_PASSWORD, split]) {
      expect(await enter('login', { email, password })).toMatchObject({ parent });
    }
  });

  test('an address is the same however it is typed', async () => {
    const { userId } = await signUpParent(server.url, ' Ali@ICLOUD.com ');
    const { parent } = await enter('login', { email: 'ALİ@icloud.com', password: TEST_PASSWORD });
    expect(parent).toMatchObject({ userId, email: 'ali@icloud.com' });
    await expectRefusal(signUpParent(server.url, 'alı@ıcloud.com'), 'email_taken');
  });

  test.each([
    [{ email: 'ali' }, { email: 'not_email' }],
    [{ email: undefined }, { email: 'required' }],
    [{ password: '1234567' }, { password: 'too_short' }],
    [{ password: 'ş'.repeat(37) }, { password: 'password_too_long' }],
    [{ password: 12345678 }, { password: 'invalid' }],
  ])('sign-up with %o names the problem', async (fields, problems) => {
    const body = { email: 'b@example.com', password: TEST_PASSWORD, ...fields };
    await expectRefusal(enter('signup', body), 'validation', problems);
  });

  test('only the exact password of a known address signs in', async () => {
    const credentials = { email: 'c@example.com', password: 'ş'.repeat(36) };
    await enter('signup', credentials);
    for (const wrong of [
      { password: 'Ş'.repeat(36) },
      { password: `${credentials.password} ` },
      { password: 'x' },
      { email: 'nobody@example.com' },
    ]) {
      await expectRefusal(enter('login', { ...credentials, ...wrong }), 'wrong_credentials');
    }
    expect(await enter('login', credentials)).toHaveProperty('token');
  });

  test('signing out ends that sign-in alone', async () => {
    const phone = await signUpParent(server.url);
    const tablet = await signInAgain(phone);
    await phone.post('/auth/logout');
    await expectRefusal(phone.get('/me'), 'unauthorized');
    expect((await tablet.get('/me')).parent.userId).toBe(phone.userId);
  });
});

describe('a signed-in parent', () => {
  test('edits only the fields that they send', async () => {
    const parent = await signUpParent(server.url);
    await parent.put('/me', { displayName: '  Ayşe ', childModePinHash: 'salt:hash' });
    expect((await parent.put('/me', { notesConsent: true, role: 'founder' })).parent).toMatchObject(
      { displayName: 'Ayşe', childModePinHash: 'salt:hash', notesConsent: true, role: null },
    );
    const { parent: cleared } = await parent.put('/me', { childModePinHash: null });
    expect(cleared).toMatchObject({ childModePinHash: null, notesConsent: true });
  });

  test('can prove the password, and stays signed in after a wrong one', async () => {
    const parent = await signUpParent(server.url);
    const check = (password) => parent.send('POST', '/me/password/check', { password });
    expect(await check('başka şifre')).toMatchObject({
      status: 403,
      error: { code: 'wrong_password' },
    });
    expect(await check(TEST_PASSWORD)).toEqual({ status: 200, ok: true, data: {} });
  });

  test('changes the password, which ends their other sign-ins', async () => {
    const phone = await signUpParent(server.url);
    const tablet = await signInAgain(phone);
    const change = (currentPassword) =>
      phone.post('/me/password', { currentPassword, newPassword: 'yepyeni şifre' });
    await expectRefusal(change('başka şifre'), 'wrong_password');
    await change(TEST_PASSWORD);

    expect((await phone.send('GET', '/me')).status).toBe(200);
    await expectRefusal(tablet.get('/me'), 'unauthorized');
    await expectRefusal(signInAgain(phone), 'wrong_credentials');
    await enter('login', { ...phone.credentials, password: 'yepyeni şifre' });
  });
});

describe('a password that is changed while it is being checked', () => {
  test.each([
    ['signs nobody in', (parent) => signInAgain(parent)],
    [
      'erases nothing',
      (parent) => parent.delete('/me', { ...parent.credentials, eraseAccount: true }),
    ],
    ['sets no other', (parent) => setPassword(parent, 'bambaşka şifre')],
  ])('%s', async (_, useOldPassword) => {
    const parent = await signUpParent(server.url);
    const { compare } = bcrypt;
    const check = vi.spyOn(bcrypt, 'compare').mockImplementationOnce(async (password, hash) => {
      await setPassword(parent, 'yepyeni şifre');
      return compare(password, hash);
    });
    onTestFinished(() => check.mockRestore());

    await expectRefusal(useOldPassword(parent), 'unauthorized');
    await enter('login', { ...parent.credentials, password: 'yepyeni şifre' });
  });
});

describe('a recovery code', () => {
  const issueFor = async ({ credentials }) =>
    (await issueRecoveryCode(server.backend.database, credentials.email.toUpperCase())).code;
  const recover = ({ credentials }, code) =>
    enter('recover', { email: credentials.email, code, password: 'yepyeni şifre' });

  test('works once, however it is typed, and ends earlier sign-ins', async () => {
    const parent = await signUpParent(server.url);
    const code = await issueFor(parent);
    const { token } = await recover(parent, ` ${code.toLowerCase().replaceAll('-', ' – ')} `);

    expect((await clientOf(server.url, token).get('/me')).parent.userId).toBe(parent.userId);
    await expectRefusal(parent.get('/me'), 'unauthorized');
    await expectRefusal(recover(parent, code), 'wrong_credentials');
    await enter('login', { ...parent.credentials, password: 'yepyeni şifre' });
  });

  test("is found in the operator's pasted message", async () => {
    const parent = await signUpParent(server.url);
    const message = `Recovery code: ${await issueFor(parent)}\nIt works once.`;
    expect((await recover(parent, message)).parent.userId).toBe(parent.userId);
  });

  test("is refused when it is another account's, replaced or a day old", async () => {
    const parent = await signUpParent(server.url);
    const replaced = await issueFor(parent);
    const code = await issueFor(parent);
    await expectRefusal(recover(await signUpParent(server.url), code), 'wrong_credentials');
    await expectRefusal(recover(parent, replaced), 'wrong_credentials');
    setClock(TUE, '08:01');
    await expectRefusal(recover(parent, code), 'wrong_credentials');
  });

  test('ends with a change of password', async () => {
    const parent = await signUpParent(server.url);
    const code = await issueFor(parent);
    await setPassword(parent, 'bambaşka şifre');
    await expectRefusal(recover(parent, code), 'wrong_credentials');
  });

  test('is not issued for an unknown address', async () => {
    expect(await issueRecoveryCode(server.backend.database, 'nobody@example.com')).toBeNull();
  });
});
