import {
  elifWithThePhone,
  expectChildHome,
  handOver,
  heading,
  knock,
  PIN,
  setPin,
  tapPin,
} from './support/childMode';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  field,
  FIRST_DAY,
  signInAs,
  tab,
  test,
  text,
} from './support/world';

const allStored = (phone) => phone.evaluate(() => JSON.stringify({ ...localStorage }));

test('check 7: leaving child mode needs the PIN, and a wrong PIN keeps it on', async ({
  world,
}) => {
  const { phone } = await elifWithThePhone(world);
  await phone.goOffline();
  await knock(phone, '1111');
  await expect(text(phone, 'Bu PIN eşleşmedi.')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Geri').click();
  await expectChildHome(phone);

  await knock(phone, '29');
  await phone.keyboard.press('Backspace');
  await phone.keyboard.type(PIN.slice(1));
  await expect(tab(phone, 'Pano')).toBeVisible();

  await button(phone, 'Çocuk Modu').click();
  await expectChildHome(phone);
});

test('reload, back, a typed address and another tab stay in child mode', async ({ world }) => {
  const parent = await world.founder();
  await addRow(parent, 'children');
  const phone = await world.phoneOf(parent);
  const otherTab = await phone.context().newPage();
  await otherTab.goto('/oduller');
  await tab(otherTab, 'Pano').waitFor();
  await tab(phone, 'Ayarlar').click();
  await tab(phone, 'Pano').click();
  await handOver(phone);
  await expectChildHome(otherTab);

  for (const tryWayOut of [
    () => phone.goBack(),
    () => phone.reload(),
    () => phone.goto('/ayarlar/pin'),
    () => phone.goto(`/katil/${parent.family.inviteCode}`),
    () => phone.goBack(),
  ]) {
    await tryWayOut();
    await expectChildHome(phone);
  }
  await knock(phone);
  await expect(button(phone, 'Çocuk Modu')).toBeVisible();
});

test('five wrong PINs start a growing wait, which the password ends', async ({ world }) => {
  const { phone, parent } = await elifWithThePhone(world);
  await knock(phone, '');
  await phone.keyboard.type('1111'.repeat(5));
  await expect(text(phone, /^(30|[12]\d) saniye sonra/)).toBeVisible();

  await world.travelTo(FIRST_DAY, '18:10');
  await tapPin(phone, '1111');
  await world.travelTo(FIRST_DAY, '18:20');
  await tapPin(phone, '1111');
  await phone.restart();
  await knock(phone, '');
  await phone.keyboard.type(PIN);
  await expect(text(phone, /^2 dakika sonra/)).toBeVisible();
  await expect(button(phone, '2')).toBeDisabled();

  await button(phone, 'PIN’i unuttum').click();
  await field(phone, 'Şifre').fill('bir tahmin');
  await button(phone, 'Devam et').click();
  await expect(text(phone, 'Şifre doğru değil')).toBeVisible();
  await expectAccessible(phone);
  await field(phone, 'Şifre').fill(parent.credentials.password);
  await button(phone, 'Devam et').click();
  await setPin(phone, '0047');

  await button(phone, 'Çocuk Modu').click();
  await knock(phone, PIN);
  await expect(text(phone, 'Bu PIN eşleşmedi.')).toBeVisible();
  await tapPin(phone, '0047');
  await expect(tab(phone, 'Pano')).toBeVisible();
});

test('a PIN is typed twice, salted, and changed only with the old one', async ({ world }) => {
  const parent = await world.founder();
  const storedHash = async () => (await parent.get('/me')).parent.childModePinHash;
  const phone = await world.phoneOf(parent);
  await phone.goto('/ayarlar/pin');
  await tapPin(phone, '12344321');
  await expect(text(phone, 'İki PIN aynı değil')).toBeVisible();
  await expectAccessible(phone);

  await phone.goOffline();
  await setPin(phone);
  await expect(text(phone, 'Bağlantı yok')).toBeVisible();
  await phone.goOnline();
  await button(phone, 'Yeniden dene').click();
  await expect(text(phone, 'Yeni PIN kaydedildi.')).toBeVisible();
  const firstHash = await storedHash();

  await phone.goto('/ayarlar/pin');
  await tapPin(phone);
  await setPin(phone);
  await expect(text(phone, 'Yeni PIN kaydedildi.')).toBeVisible();
  expect(await storedHash()).not.toBe(firstHash);
});

test("a child's deletion opens no adult screen, and an erased family leaves nothing", async ({
  world,
}) => {
  const { phone, parent, child } = await elifWithThePhone(world);
  const sibling = await addRow(parent, 'children', { name: 'Can' });
  await parent.delete(`/children/${child.id}?purge=true`);
  await expect(text(phone, 'Telefonu ailene verebilirsin.')).toBeVisible();
  await expectAccessible(phone);
  await knock(phone);
  await button(phone, 'Çocuk Modu').click();
  await expect(heading(phone, 'Can')).toBeVisible();
  await expect.poll(() => allStored(phone)).not.toContain(child.id);

  await parent.delete('/me', parent.credentials);
  await expect(tab(phone, 'Hesabım var')).toBeVisible();
  await expect.poll(() => allStored(phone)).not.toContain(sibling.id);
  await signInAs(phone, (await world.founder()).credentials);
  await expect(tab(phone, 'Pano')).toBeVisible();
});

test('a crash speaks to the child, and the PIN is still the way out', async ({ world }) => {
  const { phone } = await elifWithThePhone(world);
  // Makes the badge shelf throw as it is drawn.
  await phone.evaluate(() => {
    const { sort } = Array.prototype;
    Object.assign(Array.prototype, {
      sort(order) {
        if (this[0]?.key === 'first_task') throw new Error('A fault while drawing');
        return sort.call(this, order);
      },
    });
  });
  await tab(phone, 'Rozetler').click();
  await expect(text(phone, 'Ailenden yardım isteyebilirsin.')).toBeVisible();
  await knock(phone);
  await expect(tab(phone, 'Pano')).toBeVisible();
});
