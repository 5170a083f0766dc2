import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../src/config/settings';
import { signUpFounder, signUpParent, signUpPartner, startTestServer } from './support/testServer';

async function serverFor(maxFamilies) {
  const { url, close } = await startTestServer({ maxFamilies });
  onTestFinished(close);
  return url;
}

const found = (parent) => parent.send('POST', '/families', { name: 'Demir' });

test('a full server refuses another family, takes the second parent, and has room after an erasure', async () => {
  const url = await serverFor(1);
  const founder = await signUpFounder(url);
  const stranger = await signUpParent(url);
  expect(await found(stranger)).toMatchObject({
    status: 409,
    error: { code: 'limit_reached', fields: { limit: 'familiesPerServer', max: '1' } },
  });

  for (const parent of [await signUpPartner(founder), founder]) {
    await parent.delete('/me', parent.credentials);
  }
  expect(await found(stranger)).toMatchObject({ status: 200 });
});

test('founders who arrive together get no more than the free places', async () => {
  const url = await serverFor(2);
  const parents = await Promise.all(Array.from({ length: 9 }, () => signUpParent(url)));
  const replies = await Promise.all(parents.map(found));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, ...Array(7).fill(409)]);
});

test.each(['0', '-1', '1.5', 'bir'])('MAX_FAMILIES=%s is refused by name', (MAX_FAMILIES) => {
  expect(() => readSettings({ MAX_FAMILIES })).toThrow('MAX_FAMILIES');
});
