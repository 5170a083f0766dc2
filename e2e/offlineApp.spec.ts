import { devices } from '@playwright/test';
import { PUBLIC_ROUTES, SIGNED_IN_ROUTES } from '../backend/src/routes';
import { APP_PATHS } from '../scripts/serviceWorker';
import { startWithOneTask } from './support/sampleFamily';
import {
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  syncAll,
  tab,
  taskRow,
  test,
  text,
  waitForOfflineCopy,
} from './support/world';

const BRUSHING = 'Dişlerini fırçala';

test('with the server stopped, a new tab opens every screen, and its tick arrives later', async ({
  world,
}) => {
  const { parent, child } = await startWithOneTask(world);
  const earlier = await world.phoneOf(parent, { baseURL: world.server.url });
  await waitForOfflineCopy(earlier);
  await expect.poll(() => earlier.evaluate(() => 'aile.cache.000' in localStorage)).toBe(true);
  const context = earlier.context();
  await (await context.newCDPSession(earlier)).send('Network.clearBrowserCache');
  await earlier.close();

  const phone = await context.newPage();
  const lacking = [];
  phone.on('requestfailed', (call) => {
    // Going to the next page cancels what the last one still loads. A lacking file fails otherwise.
    const isCancelled = call.failure().errorText === 'net::ERR_ABORTED';
    if (call.resourceType() !== 'xhr' && !isCancelled) lacking.push(call.url());
  });
  await world.server.restart(async () => {
    for (const path of new Set(APP_PATHS)) {
      await phone.goto(`/${path.replace(':childId', child.id)}`);
      await expect(phone.getByRole('heading').first(), path).toBeVisible();
    }
    await phone.goto('/');
    await taskRow(phone, BRUSHING).click();
    await phone.reload();
    await expectBalance(phone, 'Elif', 10);
    await expect(text(phone, /^Bağlantı yok/)).toBeVisible();
  });
  expect(lacking).toEqual([]);
  const balance = async () => (await syncAll(parent)).children[0].pointsBalance;
  await expect.poll(balance, { timeout: 30_000 }).toBe(10);
});

test('no address of the API gets the app’s page', async ({ world }) => {
  const phone = await world.openPhone();
  await waitForOfflineCopy(phone);
  const routes = [...PUBLIC_ROUTES, ...SIGNED_IN_ROUTES].map(({ path }) => path.split('/')[1]);
  for (const start of new Set([...routes, 'live', 'sync?since=0'])) {
    const reply = await phone.goto(`/${start}`);
    expect(reply.headers()['content-type'], start).toMatch(/^application\/json/);
  }
});

test('a signed-in app asks the browser to keep its storage', async ({ world }) => {
  const phone = await world.phoneOf(await world.founder());
  await phone.addInitScript(
    () => (navigator.storage.persist = async () => (window.wasAsked = true)),
  );
  await phone.restart();
  await expect.poll(() => phone.evaluate(() => window.wasAsked)).toBe(true);
});

test('the Board keeps clear of a notch and a home bar', async ({ world }) => {
  const phone = await world.phoneOf((await startWithOneTask(world)).parent);
  const device = await phone.context().newCDPSession(phone);
  await device.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await phone.restart();
  const title = await phone.getByRole('heading', { name: 'Pano' }).boundingBox();
  const { y, height } = await tab(phone, 'Pano').boundingBox();
  expect(title.y).toBeGreaterThanOrEqual(59);
  expect(y + height).toBeLessThanOrEqual(phone.viewportSize().height - 34);
});

test('an iPhone is told how to install before sign-up, with the code to take along, until dismissed', async ({
  world,
}) => {
  const { userAgent } = devices['iPhone 15'];
  const phone = await world.openPhone('/katil#FAMILY-ABCD2345', { userAgent });
  const hint = text(phone, /Paylaş › Ana Ekrana Ekle/);
  expect((await hint.boundingBox()).y).toBeLessThan(
    (await field(phone, 'E-posta').boundingBox()).y,
  );
  await expect(text(phone, /FAMILY-ABCD2345/)).toBeVisible();
  expect(phone.url()).not.toContain('FAMILY');
  await expectAccessible(phone);
  await button(phone, 'Bir daha gösterme').click();
  await phone.restart();
  await expect(hint).toBeHidden();
});

test('Android is told on the Board, and gets a button once the browser offers one', async ({
  world,
}) => {
  const { userAgent } = devices['Pixel 7'];
  const phone = await world.phoneOf(await world.founder(), { userAgent });
  await expect(button(phone, 'Bir daha gösterme')).toBeVisible();
  await phone.evaluate(() => {
    const prompt = async () => (window.wasPrompted = true);
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await button(phone, 'Yükle').click();
  await expect(button(phone, 'Bir daha gösterme')).toBeHidden();
  expect(await phone.evaluate(() => window.wasPrompted)).toBe(true);
});
