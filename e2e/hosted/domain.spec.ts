import { execFileSync, spawn } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { follow } from '../../backend/test/operations/support/serverProcess';
import { startBuiltServer } from '../support/builtServer';
import { accountOf, doCoreJob } from '../support/coreJob';
import { button, expect, field, signUpAs, text, waitForOfflineCopy } from '../support/world';
import { test } from './support/phones';

const SITE = 'https://pano.example.com';
const OWN_CERTIFICATES = '{\n\tlocal_certs\n\tskip_install_trust\n\tadmin off\n';

test('behind Caddy with the shipped files: the core job, one family, and no code in the log', async ({
  folder,
  afterwards,
  newPhone,
}) => {
  const settings = parseEnv(await readFile('deploy/settings.env', 'utf8'));
  const server = await startBuiltServer(new Date().toISOString(), { ...settings, PORT: '' });
  afterwards(server.close);
  const shipped = await readFile('deploy/Caddyfile', 'utf8');
  await writeFile(join(folder, 'Caddyfile'), shipped.replace('{\n', OWN_CERTIFICATES));
  const caddy = follow(
    spawn('caddy', ['run'], { cwd: folder, env: { HOME: folder, PATH: process.env.PATH } }),
  );
  afterwards(() => caddy.stop('SIGKILL'));
  await expect.poll(caddy.output).toContain('certificate obtained successfully');

  const trusts = join(folder, '.local/share/caddy/pki/authorities/local/root.crt');
  const sent = [];
  async function open(url, options = {}) {
    const phone = await newPhone({
      trusts,
      hosts: { 'pano.example.com': '127.0.0.1' },
      ...options,
    });
    phone.on('request', (call) => sent.push(call.url().split('#')[0], call.headers().referer));
    await phone.goto(String(url));
    return phone;
  }
  await waitForOfflineCopy(await doCoreJob(await open(SITE), open));
  expect(sent).toContain(`${SITE}/katil`);
  expect(sent.join()).not.toContain('FAMILY');

  const stranger = await open(SITE, { serviceWorkers: 'block' });
  await signUpAs(stranger, accountOf('komsu'));
  await field(stranger, 'Aile adı').fill('Kaya');
  await button(stranger, 'Aileyi oluştur').click();
  await expect(text(stranger, /^Bu sunucuda en çok 1 aile olabilir/)).toBeVisible();

  await server.restart(() => stranger.goto(`${SITE}/katil/FAMILY-ABCD2345`).catch(() => {}));
  expect(caddy.output()).toContain('"status":502');
  expect(caddy.output()).not.toContain('FAMILY');
});

test('systemd finds no fault in the unit', () => {
  const command = 'systemd-analyze verify --recursive-errors=no deploy/aile-panosu@.service 2>&1';
  expect(execFileSync('sh', ['-c', command], { encoding: 'utf8' })).not.toContain('aile-panosu');
});
