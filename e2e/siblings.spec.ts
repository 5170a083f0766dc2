import {
  expectChildHome,
  handOver,
  heading,
  knock,
  openTask,
  PIN,
  setPin,
  tapPin,
} from './support/childMode';
import { addSampleFamily } from './support/sampleFamily';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  syncAll,
  tab,
  test,
  text,
} from './support/world';

const PICK_OWN = 'Kendi resmine dokun';

async function sharedTablet(world) {
  const parent = await world.founder();
  const { children } = await addSampleFamily(parent);
  const phone = await world.phoneOf(parent);
  await handOver(phone, 'Hepsi');
  return { parent, children, phone };
}

test('siblings take turns by their pictures, and only leaving needs the PIN', async ({ world }) => {
  const { parent, phone } = await sharedTablet(world);
  for (const name of ['Can', 'Elif', 'Deniz']) {
    await expect(heading(phone, PICK_OWN)).toBeVisible();
    expect(await phone.locator('body').ariaSnapshot()).not.toMatch(/[^=\d]\d/);
    await button(phone, name).click();
    await openTask(phone, 'Odanı topla').click();
    await button(phone, 'Sırayı başkasına ver').click();
  }
  await expectAccessible(phone);
  const claims = async () =>
    (await syncAll(parent)).instances.filter(({ status }) => status === 'claimed');
  await expect.poll(async () => new Set((await claims()).map((it) => it.childId)).size).toBe(3);

  await knock(phone, '1111');
  await expect(text(phone, 'Bu PIN eşleşmedi.')).toBeVisible();
  await tapPin(phone);
  await expect(tab(phone, 'Pano')).toBeVisible();

  await button(phone, 'Çocuk Modu').click();
  await button(phone, 'Can').click();
  await expectChildHome(phone);
  await expect(button(phone, 'Sırayı başkasına ver')).toBeHidden();
});

test("a restart or a child's deletion leads back to the pictures", async ({ world }) => {
  const { parent, children, phone } = await sharedTablet(world);
  await button(phone, 'Can').click();
  await phone.restart();
  await button(phone, 'Can').click();
  await expectChildHome(phone);
  await parent.delete(`/children/${children[0].id}?purge=false`);
  await expect(heading(phone, PICK_OWN)).toBeVisible();
  await expect(button(phone, 'Can')).toBeHidden();
});

test('a changed PIN reaches a device that is in child mode', async ({ world }) => {
  const parent = await world.founder();
  await addRow(parent, 'children');
  const tablet = await world.phoneOf(parent);
  await handOver(tablet);
  const storedPin = () => tablet.evaluate(() => localStorage.getItem('aile.pinHash'));
  const before = await storedPin();

  const phone = await world.phoneOf(parent);
  await phone.goto('/ayarlar/pin');
  await tapPin(phone);
  await setPin(phone, '0047');
  await expect.poll(storedPin).not.toBe(before);

  await tablet.goOffline();
  await knock(tablet, PIN);
  await expect(text(tablet, 'Bu PIN eşleşmedi.')).toBeVisible();
  await tapPin(tablet, '0047');
  await expect(tab(tablet, 'Pano')).toBeVisible();
});
