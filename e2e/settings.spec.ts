import {
  addRow,
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  FIRST_DAY,
  group,
  signInAs,
  signUpParent,
  signUpPartner,
  syncAll,
  tab,
  taskRow,
  test,
  text,
} from './support/world';

test('a renewed code replaces the old one at once, after a confirmation', async ({ world }) => {
  const parent = await world.founder();
  const old = parent.family.inviteCode;
  const phone = await world.phoneOf(parent);
  await tab(phone, 'Ayarlar').click();
  await expectAccessible(phone);

  await button(phone, 'Yenile').click();
  await expect(phone.getByRole('dialog')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Vazgeç').click();
  expect((await syncAll(parent)).families[0].inviteCode).toBe(old);

  await button(phone, 'Yenile').click();
  await button(phone.getByRole('dialog'), 'Yenile').click();
  await expect(text(phone, 'Yeni davet kodu hazır.')).toBeVisible();
  const joiner = await signUpParent(world.server.url);
  await expect(joiner.post('/families/join', { code: old })).rejects.toThrow('invalid');
  const code = await text(phone, /^FAMILY-/).innerText();
  await joiner.post('/families/join', { code, displayName: 'Murat' });
  await expect(text(phone, 'Murat')).toBeVisible();
});

test('names and the time zone are edited without undoing the other parent', async ({ world }) => {
  const parent = await world.founder({ timeZone: 'Asia/Dushanbe' });
  const phone = await world.phoneOf(parent, { timezoneId: 'Africa/Mogadishu' });
  await phone.goto('/ayarlar/aile');
  await field(phone, 'Adınız').fill('Ayşe');
  await expectAccessible(phone);

  await button(phone, 'Dushanbe').click();
  const sheet = phone.getByRole('dialog');
  await field(sheet, 'Şehir ya da ülke ara').fill('Atlantis');
  await expect(text(sheet, 'Bu adla bir yer bulamadık.')).toBeVisible();
  await expect(button(sheet, /^Dushanbe.*şimdiki/)).toBeVisible();
  await expect(button(sheet, /^Mogadishu.*Bu cihazın/)).toBeVisible();
  await expectAccessible(phone);
  await field(sheet, 'Şehir ya da ülke ara').fill('MUNIH');
  await button(sheet, 'Berlin, Almanya').click();

  await parent.put(`/families/${parent.family.id}`, { name: 'Kaya', timeZone: 'Asia/Dushanbe' });
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).toContain('Kaya');
  await button(phone, 'Kaydet').click();
  await tab(phone, 'Ayarlar').click();
  await expect(text(phone, 'Ayşe (siz)')).toBeVisible();
  expect((await syncAll(parent)).families).toMatchObject([
    { name: 'Kaya', timeZone: 'Europe/Berlin' },
  ]);

  await button(phone, /^Aile bilgileri/).click();
  await field(phone, 'Aile adı').fill("Kaya'lar");
  await button(phone, 'Kaydet').click();
  await expect(phone.getByRole('heading', { name: "Kaya'lar" })).toBeVisible();
});

test('a deleted child comes back to both phones with their points', async ({ world }) => {
  const parent = await world.founder();
  const child = await addRow(parent, 'children');
  await world.mark(parent, await addRow(parent, 'tasks', { childId: child.id }), FIRST_DAY);
  const deleting = await world.phoneOf(parent);
  const restoring = await world.phoneOf(await signUpPartner(parent));
  await tab(restoring, 'Ayarlar').click();
  await button(restoring, /^Silinen profiller/).click();
  await expect(text(restoring, 'Silinen profil yok')).toBeVisible();

  await deleting.goto(`/cocuk-bilgileri?childId=${child.id}`);
  await button(deleting, 'Profili sil').click();
  await button(deleting, 'Sil').click();
  await expect(button(deleting, 'İlk çocuğunuzu ekleyin')).toBeVisible();
  await expect(group(restoring, 'Elif')).toContainText('12.02.2027 tarihinde');
  await expectAccessible(restoring);

  await button(restoring, 'Geri getir').click();
  await expectBalance(deleting, 'Elif', 10);
  await button(restoring, 'Geri').click();
  await tab(restoring, 'Pano').click();
  await expectBalance(restoring, 'Elif', 10);
});

test('sign-out warns about unsent marks, and the next sign-in opens the Board', async ({
  world,
}) => {
  const parent = await world.founder();
  const task = await addRow(parent, 'tasks', { childId: (await addRow(parent, 'children')).id });
  const phone = await world.signedInPhoneOf(parent);
  const sheet = phone.getByRole('dialog');
  await expect(taskRow(phone, task.title)).toBeVisible();
  await phone.goOffline();
  await taskRow(phone, task.title).click();
  await tab(phone, 'Ayarlar').click();
  await button(phone, /^Çıkış yap/).click();
  await expect(sheet).toContainText('1 işaret henüz gönderilmedi.');
  await expectAccessible(phone);
  await button(sheet, 'Vazgeç').click();

  await phone.goOnline();
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('.mark.');
  await button(phone, /^Çıkış yap/).click();
  await button(sheet, 'Çıkış yap').click();
  await signInAs(phone, parent.credentials);
  await expectBalance(phone, 'Elif', 10);
});
