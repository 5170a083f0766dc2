import { chip, familyOfElif } from './support/oneChild';
import { addRow, button, expect, field, tab, test, TEST_PASSWORD, text } from './support/world';

test.use({ viewport: { width: 360, height: 640 } });

const WHOLLY = { ratio: 1 };

test('a refused save goes to the consent box, every time', async ({ world }) => {
  const phone = await world.phoneOf(await world.founder());
  await button(phone, 'İlk çocuğunuzu ekleyin').click();
  await field(phone, 'Not (isteğe bağlı)').fill('Fındık alerjisi var');
  await field(phone, 'Adı').fill('Elif');
  await field(phone, 'Doğum tarihi').fill('4.5.2019');
  for (const name of ['Elif Su', 'Elif Naz']) {
    await field(phone, 'Adı').fill(name);
    await button(phone, 'Kaydet').click();
    await expect(text(phone, 'izin kutusunu işaretleyin')).toBeInViewport(WHOLLY);
    await expect(phone.getByRole('checkbox', { name: 'açık rıza' })).toBeInViewport(WHOLLY);
  }
});

test('of several problems the topmost is shown, and a date takes the cursor', async ({ world }) => {
  const { parent } = await familyOfElif(world);
  const phone = await world.phoneOf(parent);
  await button(phone, 'Notlar').click();
  await button(phone, 'Not ekle').click();
  // The consent box joins the form after the time field, and stands above it.
  await field(phone, 'Notunuz').fill('Diş hekimi');
  await field(phone, 'Saat').fill('25:00');
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'izin kutusunu işaretleyin')).toBeInViewport(WHOLLY);
  await expect(field(phone, 'Saat')).not.toBeFocused();

  await phone.getByRole('checkbox', { name: 'açık rıza' }).click();
  await chip(phone, 'Randevu').click();
  await button(phone, 'Kaydet').click();
  await expect(field(phone, 'Saat')).toBeFocused();
  await expect(field(phone, 'Saat')).toHaveAttribute('aria-invalid', 'true');
  await expect(text(phone, 'Saati 19:30 gibi yazın.')).toBeInViewport(WHOLLY);
});

test('a choice that is left empty comes before an empty title below it', async ({ world }) => {
  const { parent, childId } = await familyOfElif(world);
  await addRow(parent, 'children', { name: 'Can' });
  const phone = await world.phoneOf(parent);
  await phone.goto(`/gorev?childId=${childId}`);
  await phone.getByRole('checkbox', { name: 'Elif' }).click();
  await phone.getByRole('switch', { name: 'Hatırlat' }).scrollIntoViewIfNeeded();
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'En az birini seçin.')).toBeInViewport(WHOLLY);
  await expect(field(phone, 'Görevin adı')).not.toBeFocused();
});

test('what the server refuses is marked on the field that it is about', async ({ world }) => {
  const parent = await world.founder();
  const phone = await world.phoneOf(parent);
  await tab(phone, 'Ayarlar').click();
  await button(phone, 'Şifreyi değiştir').click();
  const present = phone.locator('[autocomplete=current-password]');
  await present.fill('yanlış şifre');
  await field(phone, 'Yeni şifre').fill('bambaşka bir şifre');
  await field(phone, 'Yeni şifre').press('Enter');
  await expect(present).toBeFocused();
  await expect(present).toHaveAttribute('aria-invalid', 'true');
  await expect(field(phone, 'Yeni şifre')).toHaveAttribute('aria-invalid', 'false');

  const other = await world.openPhone();
  await field(other, 'E-posta').fill(parent.credentials.email);
  await field(other, 'Şifre').fill(TEST_PASSWORD);
  await button(other, 'Kayıt ol').click();
  await expect(field(other, 'E-posta')).toHaveAttribute('aria-invalid', 'true');
  await tab(other, 'Hesabım var').click();
  await expect(text(other, 'hesap zaten var')).toBeHidden();
});
