import bcrypt from 'bcrypt';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { issueRecoveryCode } from '../src/modules/accounts/recovery.service';
import { expectRefusal, MON, setClock } from './support/household';
import { clientOf, signUpParent, startTestServer, TEST_PASSWORD } from './support/testServer';

const email = 'ayse.yilmaz@example.com';
let server, parent;
beforeEach(async () => {
  setClock(MON);
  server = await startTestServer({ rateLimitFactor: 1, trustedProxyHops: 1 });
  parent = await signUpParent(server.url, email);
  return server.close;
});

async function post(path, headers, body) {
  const reply = await fetch(server.url + path, {
    method: 'POST',
    headers,
    body: JSON.stringify(body),
  });
  return { status: reply.status, wait: Number(reply.headers.get('retry-after')) };
}

const signInFrom = (host, password = 'başka şifre', as = email) =>
  post('/auth/login', { 'x-forwarded-for': `192.0.2.${host}` }, { email: as, password });

const pass = (seconds) => vi.setSystemTime(Date.now() + seconds * 1000);

test.each([
  '12345678',
  '87654321',
  '00000000',
  'abcdefgh',
  '123123123',
  'password',
  'PASSWORD ',
  'İLOVEYOU',
  'galatasaray',
  ' '.repeat(8),
  email,
  'Ayse.Yilmaz',
])('%j is refused wherever a password is chosen', async (password) => {
  const { code } = await issueRecoveryCode(server.backend.database, email);
  for (const path of ['/auth/signup', '/auth/recover']) {
    const call = clientOf(server.url).post(path, { email, code, password });
    await expectRefusal(call, 'validation', { password: 'too_common' });
  }
  const change = parent.post('/me/password', {
    currentPassword: TEST_PASSWORD,
    newPassword: password,
  });
  await expectRefusal(change, 'validation', { newPassword: 'too_common' });
});

test('an unknown address costs the same work as a known one', async () => {
  const compare = vi.spyOn(bcrypt, 'compare');
  onTestFinished(() => compare.mockRestore());
  for (const as of [email, 'nobody@example.com']) await signInFrom(1, 'başka şifre', as);
  expect(compare.mock.calls.map(([, hash]) => bcrypt.getRounds(hash))).toEqual([4, 4]);
});

describe('guesses at one account', () => {
  test.each([email, 'nobody@example.com'])(
    'are slowed across addresses, even sent together: %s',
    async (as) => {
      const replies = await Promise.all(
        Array.from({ length: 30 }, (_, host) => signInFrom(host, 'başka şifre', as)),
      );
      expect(replies.filter(({ status }) => status === 401)).toHaveLength(5);
      expect(replies.filter(({ status, wait }) => status === 429 && wait === 5)).toHaveLength(25);
    },
  );

  test('by strangers who take every turn get few tries, and the owner walks in', async () => {
    let guesses = 0;
    for (let second = 0; second < 600; second += 10) {
      pass(10);
      for (const host of [1, 2, 3]) guesses += Number((await signInFrom(host)).status === 401);
    }
    expect(guesses).toBeLessThan(45);
    expect((await signInFrom(9, TEST_PASSWORD)).status).toBe(200);
    await parent.post('/me/password/check', { password: TEST_PASSWORD });
  });

  test('by a stranger keep out no owner who has mistyped', async () => {
    for (let typo = 0; typo < 4; typo++) await signInFrom(9);
    for (let second = 0; second < 600; second += 5) await signInFrom(1).then(() => pass(5));
    const statuses = [];
    for (let turn = 0; turn < 2; turn++) {
      await signInFrom(1);
      statuses.push((await signInFrom(9, TEST_PASSWORD)).status);
      pass(10);
    }
    expect(statuses).toContain(200);
  });

  test('by a child at "PIN\'i unuttum" cost the parent 90 seconds at most', async () => {
    const check = (password) =>
      post('/me/password/check', { authorization: `Bearer ${parent.token}` }, { password });
    const waits = [];
    for (let second = 0; second < 780; second += 5) {
      pass(5);
      waits.push((await check('bilmiyorum')).wait);
    }
    expect(Math.max(...waits)).toBe(85);
    expect((await signInFrom(1, TEST_PASSWORD)).status).toBe(200);
    pass(90);
    expect((await check(TEST_PASSWORD)).status).toBe(200);
  });
});
