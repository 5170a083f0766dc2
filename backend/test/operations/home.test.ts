import { createPrivateKey, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { checkServerIdentity, connect, createServer } from 'node:tls';
import { HOME_HOST } from '@aile-panosu/core';
import { Agent, setGlobalDispatcher } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/config/settings';
import { findHomeAddresses } from '../../src/home/addresses';
import { loadAuthority } from '../../src/home/authorityFile';
import { issueCertificate } from '../../src/home/certificates';
import { clientOf, signUpFounder } from '../support/client';
import { createInstallation, expectFailure, expectSuccess } from './support/installation';

// On loopback, where nothing is announced. e2e/hosted has `home` on a network.
const createHome = () => createInstallation({ HOST: '127.0.0.1' });
const lookup = (_name, _options, found) => found(null, [{ address: '127.0.0.1', family: 4 }]);

/** From here on, `fetch` trusts the certificate that the guide hands out, and no other. */
async function startHome({ start }) {
  const server = start(['home']);
  const url = await server.ready();
  const guide = `http://127.0.0.1:${server.output().match(/guide.*:(\d+)/)[1]}`;
  const download = await fetch(`${guide}/aile-panosu.crt`);
  const root = new X509Certificate(Buffer.from(await download.arrayBuffer()));
  setGlobalDispatcher(new Agent({ connect: { ca: root.toString(), lookup } }));
  return { ...server, url, guide, root };
}

test('`home` serves the same data as a plain start, to one family, under one trust', async () => {
  const installation = await createHome();
  const plain = await installation.serve();
  const { credentials, family } = await signUpFounder(plain.url);
  await plain.stop();

  const first = await startHome(installation);
  await expect(signUpFounder(first.url)).rejects.toMatchObject({ code: 'limit_reached' });
  expect(await expectSuccess(first.stop())).toContain('Phones cannot reach 127.0.0.1');

  const { url, root } = await startHome(installation);
  expect(root.fingerprint256).toBe(first.root.fingerprint256);
  const { parent } = await clientOf(url).post('/auth/login', credentials);
  expect(parent.familyId).toBe(family.id);
  expect((await fetch(url)).headers.get('strict-transport-security')).toBeNull();
});

test('plain HTTP has the guide for the device at hand, and nothing of the app', async () => {
  const { url, guide } = await startHome(await createHome());
  const pageFor = async (agent, path = '/') =>
    (await fetch(guide + path, { headers: { 'user-agent': agent } })).text();
  expect(await pageFor('Mozilla/5.0 (Linux; Android 10; K)')).toContain('CA sertifikası');
  expect(await pageFor('Mozilla/5.0 (iPhone)')).toContain('Sertifika Güven Ayarları');
  expect(await pageFor('Mozilla/5.0 (iPhone)', '/android')).toContain('CA sertifikası');
  expect(await pageFor('Mozilla/5.0 (Windows NT 10.0)')).toContain(`href="${url}"`);

  for (const path of ['/health', '/about', '/pano', '/index.html', '/home-authority.pem']) {
    expect((await fetch(guide + path)).status, path).toBe(404);
  }
  expect((await fetch(`${guide}/auth/login`, { method: 'POST' })).status).toBe(404);
  await expect(fetch(url.replace('https', 'http'))).rejects.toThrow('fetch failed');
});

test('the one key on disk is private, and is not that of the trusted certificate', async () => {
  const installation = await createHome();
  const { root } = await startHome(installation);
  const { DATA_DIR } = installation.settings;
  const names = await readdir(DATA_DIR);
  const texts = await Promise.all(names.map((name) => readFile(join(DATA_DIR, name), 'latin1')));
  const keys = texts.join().match(/-+BEGIN [A-Z ]*KEY-+[^-]+-+END [A-Z ]*KEY-+/g);
  expect(keys.map((key) => root.checkPrivateKey(createPrivateKey(key)))).toEqual([false]);
  expect((await stat(join(DATA_DIR, 'home-authority.pem'))).mode & 0o777).toBe(0o600);
});

test.each([
  [HOME_HOST, ['192.168.1.20', '10.9.8.7', '172.31.0.1'], true],
  ['bank.example', [], false],
  ['printer.local', [], false],
  ['localhost', [], false],
  [`${HOME_HOST}.example`, [], false],
  [HOME_HOST, ['203.0.113.7'], false],
  [HOME_HOST, ['127.0.0.1'], false],
  [HOME_HOST, ['2001:db8::1'], false],
])('made from the stored key for %s and %j, trusted: %s', async (host, addresses, isTrusted) => {
  const authority = await loadAuthority((await createHome()).home);
  const site = createServer(await issueCertificate(authority, host, addresses));
  await once(site.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => site.close());
  const visit = connect(site.address().port, '127.0.0.1', {
    ca: authority.root,
    rejectUnauthorized: false,
    checkServerIdentity: (_, shown) => checkServerIdentity(addresses[0] ?? host, shown),
  });
  await once(visit, 'secureConnect');
  expect(visit.end().authorized).toBe(isTrusted);
});

test('a damaged authority is named, and left as it is', async () => {
  const { settings, run } = await createHome();
  await loadAuthority(settings.DATA_DIR);
  const file = join(settings.DATA_DIR, 'home-authority.pem');
  const cutShort = (await readFile(file, 'utf8')).slice(0, -100);
  await writeFile(file, cutShort);
  await expectFailure(run(['home']), `${file} is damaged`);
  expect(await readFile(file, 'utf8')).toBe(cutShort);
});

test('only `home` leaves loopback, and it refuses the settings of a server with a domain', () => {
  expect(readSettings({})).toMatchObject({ host: '127.0.0.1', port: 3000, maxFamilies: null });
  expect(readSettings({}, 'home')).toMatchObject({ host: '0.0.0.0', port: 8443, maxFamilies: 1 });
  expect(readSettings({ MAX_FAMILIES: '2' }, 'home').maxFamilies).toBe(2);
  const withDomain = { TRUST_PROXY: '1', PUBLIC_URL: 'https://pano.example.com' };
  expect(() => readSettings(withDomain, 'home')).toThrow(/TRUST_PROXY.*PUBLIC_URL/s);
});

test('a HOST that is set for `home` stops no backup', async () => {
  const { serve, run } = await createHome();
  await (await serve()).stop();
  await expectSuccess(run(['backup', 'copy.sqlite'], { HOST: '192.168.1.20' }));
});

test('the address for phones is that of the Wi-Fi, not of a container or a virtual machine', () => {
  const interfaces = {
    lo: [{ address: '127.0.0.1' }],
    virbr0: [{ address: '192.168.122.1' }],
    wlan0: [{ address: 'fe80::1' }, { address: '10.0.0.5' }],
    eth0: [{ address: '203.0.113.7' }],
  };
  expect(findHomeAddresses(interfaces)).toEqual(['10.0.0.5']);
});
