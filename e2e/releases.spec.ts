import { cp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServiceWorker } from '../scripts/serviceWorker';
import { startWithOneTask } from './support/sampleFamily';
import {
  button,
  createWorld,
  expect,
  expectBalance,
  field,
  syncAll,
  taskRow,
  test as base,
  text,
  waitForOfflineCopy,
} from './support/world';

const BRUSHING = 'Dişlerini fırçala';

/** Its server runs from a copy of the build, which the test may replace. */
const test = base.extend({
  async world({ browser }, use, { outputDir }) {
    await cp('dist', join(outputDir, 'dist'), { recursive: true });
    const world = await createWorld(browser, {}, { bundle: join(outputDir, 'dist/server.js') });
    await use(world);
    await world.close();
  },
});

test.slow();

/** A build with another script under another name, and a worker made for it. */
async function installNextRelease() {
  const web = join(test.info().outputDir, 'dist/web');
  for (const name of await readdir(web, { recursive: true })) {
    if (/\.(gz|br)$|^sw\.js$/.test(name)) await rm(join(web, name));
  }
  const page = await readFile(join(web, 'index.html'), 'utf8');
  const [, script] = page.match(/<script src="(.+?)"/);
  const next = script.replace(/[0-9a-f]{32}/, 'f'.repeat(32));
  await rename(join(web, script), join(web, next));
  await writeFile(join(web, next), '\nwindow.isNextRelease = true;', { flag: 'a' });
  await writeFile(join(web, 'index.html'), page.replace(script, next));
  await buildServiceWorker(web);
}

const runsNextRelease = (phone) =>
  phone.evaluate(() => window.isNextRelease === true).catch(() => 'loading');

/** A call during the hand-over keeps the old worker until it idles, which it never does in a test. */
async function letWorkersIdle(phone) {
  const browser = await phone.context().newCDPSession(phone);
  await browser.send('ServiceWorker.enable');
  await browser.send('ServiceWorker.stopAllWorkers');
}

async function expectNextRelease(phone) {
  const idling = setInterval(() => letWorkersIdle(phone).catch(() => {}), 8000);
  await expect
    .poll(() => runsNextRelease(phone), { timeout: 28_000 })
    .toBe(true)
    .finally(() => clearInterval(idling));
}

async function upgradeUnder(world, phone) {
  await waitForOfflineCopy(phone);
  await installNextRelease();
  await world.server.restart();
}

const expectWaitingRelease = (phone) =>
  expect
    .poll(() => phone.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state), {
      timeout: 45_000,
    })
    .toBe('installed');

/** Nobody touches the phone for a minute. */
const leaveAlone = (phone) => phone.clock.fastForward(60_000).catch(() => {});

async function expectToStay(phone) {
  await leaveAlone(phone);
  await phone.waitForTimeout(1500);
  await letWorkersIdle(phone);
  await phone.waitForTimeout(3000);
  expect(await runsNextRelease(phone)).toBe(false);
}

test('a new release waits for a half-filled form, then takes over with the unsent mark', async ({
  world,
}) => {
  const { parent } = await startWithOneTask(world);
  const phone = await world.phoneOf(parent);
  await phone.route('**/instances/*-*', (route) => route.abort());
  await taskRow(phone, BRUSHING).click();
  await button(phone, 'Görev ekle: Elif').click();
  await field(phone, 'Görevin adı').fill('Kitap o');

  await upgradeUnder(world, phone);
  await expectWaitingRelease(phone);
  await expectToStay(phone);
  await expect(field(phone, 'Görevin adı')).toHaveValue('Kitap o');

  // Another tab is idle and lets the release in, which still costs this one nothing.
  const otherTab = await phone.context().newPage();
  await otherTab.route('**/instances/*-*', (route) => route.abort());
  await otherTab.goto('/');
  await expectBalance(otherTab, 'Elif', 10);
  await leaveAlone(otherTab);
  await expectNextRelease(otherTab);
  await otherTab.close();
  await expectToStay(phone);

  await button(phone, 'Kaydet').click();
  await expect(taskRow(phone, 'Kitap o')).toBeVisible();
  await leaveAlone(phone);
  await expectNextRelease(phone);
  await expectBalance(phone, 'Elif', 10);
  const balance = async () => (await syncAll(parent)).children[0].pointsBalance;
  expect(await balance()).toBe(0);
  await phone.unrouteAll();
  await expect.poll(balance, { timeout: 40_000 }).toBe(10);
});

test('a new release waits for a mark that the browser could not store', async ({ world }) => {
  const phone = await world.phoneOf((await startWithOneTask(world)).parent);
  await phone.route('**/instances/*-*', (route) => route.abort());
  await phone.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('full');
    };
  });
  await taskRow(phone, BRUSHING).click();
  await expect(text(phone, /^İşaret bu cihaza kaydedilemedi/)).toBeVisible();

  await upgradeUnder(world, phone);
  await expectWaitingRelease(phone);
  await expectToStay(phone);
  await phone.unrouteAll();
  await leaveAlone(phone);
  await expectNextRelease(phone);
  await expectBalance(phone, 'Elif', 10);
});

test('a new release waits for a sign-up that was begun', async ({ world }) => {
  const phone = await world.openPhone();
  await upgradeUnder(world, phone);
  await phone.goto('/');
  await field(phone, 'E-posta').fill('ayse@');
  await expectWaitingRelease(phone);
  await expectToStay(phone);
  await field(phone, 'E-posta').clear();
  await leaveAlone(phone);
  await expectNextRelease(phone);
});

test('a new release spares an app that was just opened, and comes with a reload', async ({
  world,
  page,
}) => {
  await page.goto(world.server.url);
  await upgradeUnder(world, page);
  await page.goto(world.server.url);
  await expectWaitingRelease(page);
  await page.waitForTimeout(3000);
  expect(await runsNextRelease(page)).toBe(false);
  await page.reload();
  await expectNextRelease(page);
});

test('a page that lacks a script of its release moves to the new one at once', async ({
  world,
}) => {
  const phone = await world.openPhone('/', { serviceWorkers: 'block' });
  await phone.route('**/laterScreens-*', async (route) =>
    (await runsNextRelease(phone)) === true ? route.continue() : route.abort(),
  );
  await phone.goto('/gizlilik');
  await expect(button(phone, 'Yeniden dene')).toBeVisible();
  await installNextRelease();
  await world.server.restart();
  await expect.poll(() => runsNextRelease(phone), { timeout: 40_000 }).toBe(true);
  await expect(button(phone, 'Geri')).toBeVisible();
});
