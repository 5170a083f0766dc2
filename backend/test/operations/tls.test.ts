import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { addRow, clientOf, signUpPartner } from '../support/client';
import { listenAs } from '../support/liveClient';
import { createCertificate } from './support/certificate';
import { createInstallation, expectFailure, expectSuccess } from './support/installation';
import { createSmallFamily } from './support/smallFamily';

const FROM_A_PROXY = { 'x-forwarded-proto': 'https', 'x-forwarded-host': 'pano.example.com' };

async function serveOverTls() {
  const { home, serve } = await createInstallation();
  const { settings, ca } = await createCertificate(home);
  return { ...(await serve(settings)), ca };
}

const hstsOf = async (url, headers = {}) =>
  (await fetch(`${url}/health`, { headers })).headers.get('strict-transport-security');

test('the core job passes over HTTPS and WSS, and plain HTTP gets no answer', async () => {
  const { url, ca } = await serveOverTls();
  expect(url).toMatch(/^https:/);
  const { founder, childId, mark, balance } = await createSmallFamily(url);
  const reward = await addRow(founder, 'rewards', { cost: 7 });
  const partner = await signUpPartner(founder);
  const live = await listenAs(partner, { ca });

  await mark(url);
  expect((await live.next()).data.rows.children).toMatchObject([{ pointsBalance: 10 }]);
  const id = randomUUID();
  await founder.post('/redemptions', { id, childId, rewardId: reward.id });
  await partner.post(`/redemptions/${id}/approve`);
  expect(await balance(url)).toBe(3);

  await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow('fetch failed');
});

test('a connection that never shakes hands does not hold up the shutdown', async () => {
  const { url, stop } = await serveOverTls();
  await once(connect(Number(new URL(url).port), '127.0.0.1').resume(), 'connect');
  await clientOf(url).get('/health');
  await expectSuccess(stop());
});

test('a missing key, or that of another certificate, is named at the start', async () => {
  const { home, run } = await createInstallation();
  const { settings } = await createCertificate(home);
  const other = await createCertificate(home);
  await expectFailure(run([], { ...settings, TLS_KEY: 'lost.pem' }), /TLS_KEY.*lost\.pem/);
  await expectFailure(run([], { ...settings, TLS_KEY: other.settings.TLS_KEY }), /TLS_KEY.*match/);
});

test('HSTS is sent only over HTTPS, and only for a public name', async () => {
  const { serve } = await createInstallation();
  const proxied = await serve({ TRUST_PROXY: '1' });
  expect(await hstsOf(proxied.url, FROM_A_PROXY)).toBe('max-age=31536000');
  expect(await hstsOf(proxied.url, { ...FROM_A_PROXY, 'x-forwarded-proto': 'http' })).toBeNull();
  await proxied.stop();
  expect(await hstsOf((await serve()).url, FROM_A_PROXY)).toBeNull();
  expect(await hstsOf((await serveOverTls()).url)).toBeNull();
});
