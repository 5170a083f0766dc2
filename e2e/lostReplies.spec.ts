import { loseReply } from './support/oneChild';
import { button, expect, field, tab, test, TEST_PASSWORD, text } from './support/world';

const NEW_PASSWORD = 'bambaşka bir şifre';

async function sendTwice(phone, address, label) {
  await loseReply(phone, address);
  await button(phone, label).click();
  await expect(phone.getByRole('alert')).toContainText('Bağlantı yok');
  await button(phone, label).click();
}

test('a password change whose reply is lost ends in success', async ({ world }) => {
  const phone = await world.phoneOf(await world.founder());
  await phone.goto('/ayarlar/sifre');
  await field(phone, 'Mevcut şifre').fill(TEST_PASSWORD);
  await field(phone, 'Yeni şifre').fill('12345678');
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'Bu şifre kolay tahmin edilir.')).toBeVisible();
  await field(phone, 'Yeni şifre').fill(NEW_PASSWORD);
  await sendTwice(phone, '**/me/password', 'Kaydet');
  await expect(text(phone, 'Şifreniz değişti.')).toBeVisible();
});

test('a recovery whose reply is lost ends on the Board', async ({ world }) => {
  const { email } = (await world.founder()).credentials;
  const phone = await world.openPhone();
  await tab(phone, 'Hesabım var').click();
  await button(phone, 'Şifremi unuttum').click();
  await field(phone, 'E-posta').fill(email);
  await field(phone, 'Kurtarma kodu').fill((await world.server.run('recovery-code', email)).output);
  await field(phone, 'Yeni şifre').fill(NEW_PASSWORD);
  await sendTwice(phone, '**/auth/recover', 'Şifreyi yenile');
  await expect(tab(phone, 'Pano')).toBeVisible();
});

test('an erasure whose reply is lost is explained on Welcome, after a restart too', async ({
  world,
}) => {
  const phone = await world.phoneOf(await world.founder());
  await phone.goto('/ayarlar');
  await button(phone, 'Verilerimi sil').click();
  await field(phone, 'Onaylamak için şifreniz').fill(TEST_PASSWORD);
  await loseReply(phone, '**/me');
  await button(phone, 'Kalıcı olarak sil').click();
  await expect(text(phone, 'verileriniz büyük olasılıkla silindi')).toBeVisible();
  await phone.restart();
  await expect(text(phone, 'verileriniz büyük olasılıkla silindi')).toBeVisible();
});
