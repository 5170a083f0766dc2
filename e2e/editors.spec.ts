import { startWithOneTask } from './support/sampleFamily';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  FIRST_DAY,
  group,
  signUpPartner,
  syncAll,
  taskRow,
  test,
  text,
} from './support/world';

test('check 5: a weekday task is on neither Board on Saturday', async ({ world }) => {
  const { parent } = await startWithOneTask(world);
  const phones = [await world.phoneOf(parent), await world.phoneOf(await signUpPartner(parent))];
  const [phone, otherPhone] = phones;
  await button(phone, 'Görev ekle: Elif').click();
  await field(phone, 'Görevin adı').fill('Çantanı hazırla');
  await button(phone, 'Hafta içi').click();
  await button(phone, 'Kaydet').click();
  await expect(taskRow(otherPhone, 'Çantanı hazırla')).toBeVisible();

  // Still Friday in UTC.
  await world.travelTo('2027-01-16', '00:30');
  for (const each of phones) {
    await each.restart();
    await expect(text(each, '16 Ocak Cumartesi')).toBeVisible();
    await expect(group(each, 'Elif').getByRole('checkbox')).toHaveAccessibleName(
      /Dişlerini fırçala/,
    );
  }
  await button(phone, 'Tüm görevler: Elif').click();
  await expect(button(phone, /Çantanı hazırla.*Hafta içi/)).toBeVisible();
  await expectAccessible(phone);
});

test("the Child Editor names each problem, and a child's note needs consent", async ({ world }) => {
  const parent = await world.founder();
  const phone = await world.phoneOf(parent);
  await expectAccessible(phone);
  await button(phone, 'İlk çocuğunuzu ekleyin').click();
  await field(phone, 'Adı').fill('ç'.repeat(31));
  await field(phone, 'Doğum tarihi').fill('14.01.2027');
  await field(phone, 'Not (isteğe bağlı)').fill('Fındık alerjisi var');
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'En çok 30 karakter')).toBeVisible();
  await expect(text(phone, 'Bugünü ya da daha önceki')).toBeVisible();
  await expect(text(phone, 'izin kutusunu işaretleyin')).toBeVisible();
  await expectAccessible(phone);

  await field(phone, 'Adı').fill("  <b>Ali'nin</b>  {{x}} ");
  await field(phone, 'Doğum tarihi').fill('4.5.2019');
  await phone.getByRole('radio', { name: 'Roket' }).click();
  await phone.getByRole('checkbox', { name: 'açık rıza' }).click();
  await button(phone, 'Kaydet').click();
  await expectBalance(phone, "<b>Ali'nin</b> {{x}}", 0);
  expect((await syncAll(parent)).children).toMatchObject([
    { birthDate: '2019-05-04', icon: 'rocket', note: 'Fındık alerjisi var' },
  ]);
});

test('a task for two children survives a lost connection and is saved once for each', async ({
  world,
}) => {
  const { parent } = await startWithOneTask(world);
  await addRow(parent, 'children', { name: 'Can' });
  const phone = await world.phoneOf(parent);
  await button(phone, 'Görev ekle: Can').click();
  await phone.getByRole('checkbox', { name: 'Elif' }).click();
  await field(phone, 'Görevin adı').fill('Kitap oku');
  await phone.getByRole('radio', { name: 'Gece' }).click();
  await phone.getByRole('switch', { name: 'Hatırlat' }).click();
  await field(phone, 'Hatırlatma saati').fill('20.15');
  await expectAccessible(phone);

  await phone.goOffline();
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'Bağlantı yok')).toBeVisible();
  await button(phone, 'Geri').click();
  await button(phone, 'Vazgeç').click();
  await phone.goOnline();
  await button(phone, 'Kaydet').click();
  await expect(taskRow(group(phone, 'Gece'), 'Kitap oku')).toHaveCount(2);
  expect(
    (await syncAll(parent)).tasks.filter((task) => task.reminderTime === '20:15'),
  ).toHaveLength(2);
});

test('new points hold from tomorrow, and deleting a task leaves its points', async ({ world }) => {
  const { parent, task } = await startWithOneTask(world);
  await world.mark(parent, task, FIRST_DAY);
  const phone = await world.phoneOf(parent);
  await button(phone, 'Tüm görevler: Elif').click();
  await button(phone, /Dişlerini fırçala/).click();
  await field(phone, 'Puan').fill('3');
  await expect(text(phone, 'Yeni puan yarından itibaren geçerli.')).toBeVisible();
  await phone.getByRole('switch', { name: 'Etkin' }).click();
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'Ara verilenler')).toBeVisible();

  await button(phone, /Dişlerini fırçala/).click();
  await button(phone, 'Görevi sil').click();
  await expectAccessible(phone);
  await button(phone, 'Sil').click();
  await expect(text(phone, 'Henüz görev yok')).toBeVisible();
  await button(phone, 'Geri').click();
  await expectBalance(phone, 'Elif', 10);
});
