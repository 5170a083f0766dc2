import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:https';
import { connect } from 'node:tls';
import { HOME_HOST } from '@aile-panosu/core';
import jsQR from 'jsqr';
import { loadAuthority } from '../../backend/src/home/authorityFile';
import { issueCertificate } from '../../backend/src/home/certificates';
import { startBuiltServer } from '../support/builtServer';
import { accountOf, doCoreJob } from '../support/coreJob';
import {
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  signInAs,
  taskRow,
  text,
  waitForOfflineCopy,
} from '../support/world';
import { createComputer } from './support/homeNetwork';
import { test as base } from './support/phones';

const ADDRESS = '192.168.1.20';
const BY_NAME = `https://${HOME_HOST}:8443`;

/** Reads the last QR code in a terminal's text, where a character is two modules high. */
function scanTerminal(output) {
  const lines = output
    .match(/(?: {2}[█▀▄ ]+\n)+/g)
    .at(-1)
    .split('\n');
  const [width, height] = [lines[0].length * 4, lines.length * 8];
  const pixels = Uint8ClampedArray.from({ length: width * height * 4 }, (_, at) => {
    const [x, y] = [(at >> 2) % width, Math.floor(at / 4 / width)];
    return ['█', y % 8 < 4 ? '▀' : '▄'].includes(lines[y >> 3][x >> 2]) ? 255 : 0;
  });
  return jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' }).data;
}

const test = base.extend({
  /** `aile-panosu home`, started before the Wi-Fi is up, and the certificate that its guide hands out. */
  async home({ afterwards, newPhone }, use) {
    const computer = await createComputer();
    afterwards(computer.close);
    const server = await startBuiltServer(
      new Date().toISOString(),
      { PORT: '' },
      { args: ['home'], runner: computer.node },
    );
    afterwards(server.close);
    await expect.poll(server.output).toContain('on no home network');
    computer.setAddress(ADDRESS);
    await computer.expectToAnswer(HOME_HOST, ADDRESS);

    const newcomer = await newPhone();
    await newcomer.goto(scanTerminal(server.output()));
    const download = newcomer.waitForEvent('download');
    await newcomer.getByRole('link', { name: 'Sertifikayı indir' }).click();
    await use({ computer, server, newcomer, trusts: await (await download).path() });
  },
});

test('from the QR code, two parents do the core job, and a tick made away arrives at home', async ({
  home,
  newPhone,
}) => {
  const { computer, server, newcomer, trusts } = home;
  await expectAccessible(newcomer);
  const { fingerprint256 } = new X509Certificate(await readFile(trusts));
  expect(server.output().replace(/\s+/g, ':')).toContain(fingerprint256);
  await expect(newcomer.getByRole('link', { name: /aç$/ })).toHaveAttribute('href', BY_NAME);
  await expect(newcomer.goto(`https://${ADDRESS}:8443`)).rejects.toThrow('CERT_AUTHORITY_INVALID');

  async function open(url) {
    const phone = await newPhone({ trusts, hosts: { [HOME_HOST]: ADDRESS } });
    await phone.goto(String(url));
    await waitForOfflineCopy(phone);
    return phone;
  }
  const first = await open(BY_NAME);
  const second = await doCoreJob(first, open);
  await button(second, 'Görev ekle: Elif').click();
  await field(second, 'Görevin adı').fill('Kitap oku');
  await field(second, 'Puan').fill('7');
  await button(second, 'Kaydet').click();
  await expect(taskRow(second, 'Kitap oku')).toBeVisible();

  computer.setAddress('192.168.2.20');
  await second.reload();
  await taskRow(second, 'Kitap oku').click();
  await expect(text(second, /^Evdeki sunucuyla bağlantı yok/)).toBeVisible({ timeout: 30_000 });
  computer.setAddress(ADDRESS);
  await expect(button(first, 'Elif: 12 puan')).toBeVisible({ timeout: 60_000 });

  // A new router, and a tablet that knows no .local names.
  computer.setAddress('10.0.0.7');
  await computer.expectToAnswer(HOME_HOST, '10.0.0.7');
  expect(scanTerminal(server.output())).toBe('http://10.0.0.7:8444');
  const tablet = await open('https://10.0.0.7:8443');
  await signInAs(tablet, accountOf('ayse'));
  await expectBalance(tablet, 'Elif', 12);
});

test('a phone that trusts the server refuses another site made from its keys', async ({
  home,
  newPhone,
  afterwards,
}) => {
  const stolen = await loadAuthority(home.server.dataDir);
  const phone = await newPhone({ trusts: home.trusts, hosts: { '*': '127.0.0.1' } });
  async function visitForged(name) {
    const site = createServer(await issueCertificate(stolen, name, []), (_, reply) =>
      reply.end('hi'),
    );
    await once(site.listen(0, '127.0.0.1'), 'listening');
    afterwards(() => site.close());
    return phone.goto(`https://${name}:${site.address().port}`);
  }
  expect((await visitForged(HOME_HOST)).ok()).toBe(true);
  await expect(visitForged('bank.example')).rejects.toThrow('ERR_CERT_');
});

test('the certificate renews itself, and a caller from outside gets no answer', async ({
  home,
}) => {
  async function daysLeft() {
    const ca = new X509Certificate(await readFile(home.trusts)).toString();
    const visit = connect(8443, ADDRESS, { ca });
    await once(visit, 'secureConnect');
    const { validTo } = visit.getPeerX509Certificate();
    visit.destroy();
    return Math.round((Date.parse(validTo) - Date.now()) / 86_400_000);
  }
  expect(await daysLeft()).toBe(90);
  await home.server.travelTo(new Date(Date.now() + 3 * 86_400_000).toISOString());
  await expect.poll(daysLeft).toBe(93);

  home.computer.setAddress('203.0.113.7');
  for (const url of ['http://203.0.113.7:8444', 'https://203.0.113.7:8443']) {
    const hungUp = { code: expect.stringMatching(/ECONNRESET|EPIPE|UND_ERR_SOCKET/) };
    await expect(fetch(url)).rejects.toMatchObject({ cause: hungUp });
  }
});
