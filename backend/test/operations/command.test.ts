import { fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, stat, symlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, test } from 'vitest';
import { describeSettings, readSettings } from '../../src/config/settings';
import { clientOf, signUpParent } from '../support/client';
import {
  createInstallation,
  expectFailure,
  expectSuccess,
  FROM_A_NEWER_RELEASE,
  inDatabase,
} from './support/installation';
import { follow } from './support/serverProcess';
import { createSmallFamily } from './support/smallFamily';

const inProject = (path) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

test('the help, the manual and the example file name every setting', async () => {
  const help = await expectSuccess((await createInstallation()).run(['--help']));
  expect(help).toMatch(/backup <file>.*restore <file>.*recovery-code <email>/s);
  const pages = ['docs/hosting.md', '.env.example'].map((it) => readFile(inProject(it), 'utf8'));
  for (const page of [help, ...(await Promise.all(pages))]) {
    for (const line of describeSettings()) expect(page).toContain(line.split(' ')[0]);
  }
});

test('it serves the API and the web app at one address, the bundle compressed ahead', async () => {
  const { url } = await (await createInstallation()).serve();
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(await clientOf(url).send('GET', '/health')).toMatchObject({ ok: true });

  const page = await fetch(`${url}/katil/FAMILY-ABCD2345`);
  expect(page.headers.get('cache-control')).toBe('no-cache');
  const [script] = (await page.text()).match(/(?<=src=")[^"]+\.js/);
  const file = inProject(`dist/web${script}`);
  for (const [encoding, ending] of Object.entries({ br: 'br', gzip: 'gz' })) {
    const bundle = await fetch(url + script, { headers: { 'accept-encoding': encoding } });
    expect(Object.fromEntries(bundle.headers)).toMatchObject({
      'content-encoding': encoding,
      'content-length': String((await stat(`${file}.${ending}`)).size),
      'cache-control': expect.stringContaining('immutable'),
    });
    expect((await bundle.text()) === (await readFile(file, 'utf8'))).toBe(true);
  }
});

test('started from another folder, even one with a .env, it has the same data', async () => {
  const { home, serve } = await createInstallation({ DATA_DIR: undefined, DATABASE_URL: '' });
  const first = await serve();
  const family = await createSmallFamily(first.url);
  await family.mark(first.url);
  await first.stop();

  const cwd = join(home, 'elsewhere');
  await mkdir(cwd);
  await writeFile(join(cwd, '.env'), `DATA_DIR=${cwd}`);
  const second = await serve({}, { cwd });
  expect(await family.balance(second.url)).toBe(10);
  expect(second.output()).toContain('The .env in this folder is not read');
  expect(await readdir(cwd)).toEqual(['.env']);
});

async function writeSettingsFile(run, text) {
  const [file] = (await expectSuccess(run(['--help']))).match(/\/.*settings\.env/);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, text);
}

test('the settings file is read, and a variable comes before it unless it is empty', async () => {
  const { run, serve } = await createInstallation();
  await writeSettingsFile(run, 'OPERATOR_NAME=Dosya\nHOSTING_COUNTRY=Türkiye\n');
  const { url } = await serve({ OPERATOR_NAME: 'Ortam', HOSTING_COUNTRY: '' });
  const { operator } = await clientOf(url).get('/about');
  expect(operator).toMatchObject({ name: 'Ortam', hostingCountry: 'Türkiye' });
});

test('a misspelt name in the settings file stops the command, which would use other data', async () => {
  const { run } = await createInstallation();
  await writeSettingsFile(run, 'data_dir=/srv/pano\nDATABSE_URL=postgres://pano\nPORT=0\n');
  await expectFailure(run(['backup', 'copy']), 'unknown settings: data_dir, DATABSE_URL.');
});

test('a recovery code made beside the running server sets a new password', async () => {
  const { run, serve } = await createInstallation();
  const { url } = await serve();
  const { email } = (await signUpParent(url, 'ali@example.com')).credentials;
  const output = await expectSuccess(run(['recovery-code', ' ALİ@example.com ']));
  const [code] = output.match(/\w{4}-\w{4}-\w{4}/);
  const signIn = await clientOf(url).post('/auth/recover', { email, code, password: 'yeni şifre' });
  expect(signIn.parent.email).toBe(email);
  await expectFailure(run(['recovery-code', 'veli@example.com']), 'No account has the address');
});

test.each([
  [{ HOST: '192.168.1.20' }, 'HOST: Traffic beyond loopback must be encrypted'],
  [{ HOST: '::' }, 'HOST: Traffic beyond loopback must be encrypted'],
  [{ TLS_CERT: 'cert.pem' }, 'Set both TLS_CERT and TLS_KEY'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY: Must be the number of proxies'],
  [{ PUBLIC_URL: 'http://pano.example.com' }, 'PUBLIC_URL: Must be an https address'],
  [{ PUBLIC_URL: 'https://example.com/pano' }, 'with no path'],
  [{ PUBLIC_URL: 'pano.example.com' }, 'PUBLIC_URL: Must be an https address'],
  [{ DATA_DIR: './data' }, 'DATA_DIR: Must be a full path'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL: Must start with postgres://'],
  [{ DATABASE_URL: 'postgres://pano:a#b@db/pano' }, 'in the password percent-encoded'],
])('the settings %o are refused', (settings, words) => {
  expect(() => readSettings(settings)).toThrow(words);
});

describe('it says why it does not start', () => {
  test('for every bad setting at once, and creates nothing', async () => {
    const { run, settings } = await createInstallation();
    const bad = { HOST: '0.0.0.0', PORT: 'abc' };
    await expectFailure(run([], bad), /PORT: .*HOST: .*TLS_CERT.*TRUST_PROXY/s);
    expect(existsSync(settings.DATA_DIR)).toBe(false);
  });

  test('for a mistyped command', async () => {
    const { run } = await createInstallation();
    await expectFailure(run(['bakup', 'file']), /unknown command 'bakup'.*backup <file>/s);
  });

  test('when the port is taken', async () => {
    const [{ serve }, { run }] = [await createInstallation(), await createInstallation()];
    const { port } = new URL((await serve()).url);
    await expectFailure(run([], { PORT: port }), `Port ${port} is already in use`);
  });

  test('beside another server on the same SQLite file, whose ticks it would not hear', async () => {
    const { run, serve } = await createInstallation({ DATABASE_URL: '' });
    await serve();
    await expectFailure(run(), 'Another server is already running on');
  });

  test('when PostgreSQL cannot be reached', async () => {
    const { home, run } = await createInstallation();
    const DATABASE_URL = `postgres://${encodeURIComponent(home)}/pano`;
    await expectFailure(run([], { DATABASE_URL }), 'Cannot reach the database');
  });

  test('when nothing is built, or only the server', async () => {
    const { home, settings } = await createInstallation();
    const copy = (path) => cp(inProject(path), join(home, path));
    const options = { env: { HOME: home, ...settings }, execArgv: [], silent: true };
    const runCopy = () => follow(fork(join(home, 'scripts/aile-panosu.js'), options)).ended;
    await Promise.all(['package.json', 'scripts/aile-panosu.js'].map(copy));
    await expectFailure(runCopy(), 'Aile Panosu is not built yet. Run `npm run build`');

    await copy('dist/server.js');
    await symlink(inProject('node_modules'), join(home, 'node_modules'));
    await expectFailure(runCopy(), 'The web app is not built yet. Run `npm run build`');
  });

  test('on a database from a newer release, which no command touches', async () => {
    const { run, serve, location } = await createInstallation();
    await (await serve()).stop();
    await inDatabase(location, FROM_A_NEWER_RELEASE);
    for (const args of [[], ['backup', 'copy'], ['recovery-code', 'ali@example.com']]) {
      await expectFailure(run(args), 'newer release');
    }
  });
});
