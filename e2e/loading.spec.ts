import { startWithOneTask } from './support/sampleFamily';
import { addRow, button, expect, expectBalance, tab, taskRow, test, text } from './support/world';

const BRUSHING = 'Dişlerini fırçala';
const WITHOUT_WORKER = { serviceWorkers: 'block' };

const loadedFaces = (phone) =>
  phone.evaluate(async () => {
    const faces = [...(await document.fonts.ready)].filter(({ status }) => status === 'loaded');
    return faces.map(({ family }) => family).sort();
  });

test('while the later scripts do not come, the Board takes a tick, and then all goes on by itself', async ({
  world,
}) => {
  const { parent } = await startWithOneTask(world);
  const phone = await world.phoneOf(parent, WITHOUT_WORKER);
  await expect.poll(() => phone.evaluate(() => 'aile.cache.000' in localStorage)).toBe(true);
  await phone.route(/\/(laterScreens|http)-\w+\.js$/, (route) => route.abort());
  await phone.restart();
  await taskRow(phone, BRUSHING).click();
  await tab(phone, 'Ödüller').click();
  await expect(button(phone, 'Yeniden dene')).toBeVisible();

  const sent = phone.waitForResponse('**/instances/*-*');
  await phone.unrouteAll();
  await expectBalance(phone, 'Elif', 10);
  expect((await sent).ok()).toBe(true);
});

test('a tab that was drawn ahead makes no call, and opens on the present figures', async ({
  world,
}) => {
  const { parent } = await startWithOneTask(world);
  const phone = await world.phoneOf(parent);
  const calls = [];
  phone.on('request', (call) => calls.push(call.url()));
  await phone.restart();
  await expect(phone.getByLabel('Elif: 0 puan', { exact: true })).toHaveCount(2);
  await expect(phone.getByLabel('Elif için özet')).toBeAttached();
  await phone.emulateMedia({ colorScheme: 'dark' });
  await taskRow(phone, BRUSHING).click();

  await tab(phone, 'Ödüller').click();
  await expectBalance(phone, 'Elif', 10);
  expect(calls.filter((url) => url.includes('streaks'))).toEqual([]);
});

test('Turkish needs only the preloaded fonts, and a name with other letters fetches them', async ({
  world,
}) => {
  const parent = await world.founder();
  await addRow(parent, 'children', { name: 'Çağrı Şûle İÖÜĞâî' });
  const phone = await world.phoneOf(parent);
  await expect(text(phone, /^Çağrı/)).toBeVisible();
  const common = ['Nunito-Black', 'Nunito-Bold', 'Nunito-Medium', 'ionicons'];
  expect(await loadedFaces(phone)).toEqual(common);
  await expect(phone.locator('link[rel="preload"][as="font"]')).toHaveCount(common.length);

  await addRow(parent, 'children', { name: 'Əli' });
  await expect.poll(() => loadedFaces(phone)).toEqual([...common, 'Nunito-Bold'].sort());
});
