import {
  button,
  clientOf,
  expect,
  expectAccessible,
  field,
  signInAs,
  signUpAs,
  tab,
  test,
  TEST_PASSWORD,
  text,
} from './support/world';

const NEW_PASSWORD = 'bambaşka bir şifre';

test('sign-up outlasts a lost connection, and a Turkish keyboard finds the same account', async ({
  world,
}) => {
  const phone = await world.openPhone();
  await expect(button(phone, 'Kayıt ol')).toBeVisible();
  await phone.goOffline();
  await signUpAs(phone, { email: ' Ali@ICLOUD.com ', password: TEST_PASSWORD });
  await expect(text(phone, 'Bağlantı yok.')).toBeVisible();
  await expectAccessible(phone);

  await phone.goOnline();
  await button(phone, 'Kayıt ol').click();
  await expect(text(phone, /^ali@icloud\.com$/)).toBeVisible();
  await button(phone, 'Çıkış yap').click();

  await tab(phone, 'Yeni hesap').click();
  await signUpAs(phone, { email: 'alı@ıcloud.com', password: NEW_PASSWORD });
  await expect(text(phone, 'Bu e-postayla bir hesap zaten var.')).toBeVisible();
  await signInAs(phone, { email: 'ALİ@icloud.com', password: NEW_PASSWORD });
  await expect(text(phone, 'E-posta ya da şifre doğru değil.')).toBeVisible();
  await signInAs(phone, { email: 'ALİ@icloud.com', password: TEST_PASSWORD });
  await expect(button(phone, 'Aileyi oluştur')).toBeVisible();
});

test('a new password sends the other phones back to sign-in, by socket or by 401', async ({
  world,
}) => {
  const parent = await world.founder();
  const phone = await world.signedInPhoneOf(parent);
  const listening = await world.signedInPhoneOf(parent);
  const away = await world.signedInPhoneOf(parent);
  await away.goOffline();

  await tab(phone, 'Ayarlar').click();
  await button(phone, 'Şifreyi değiştir').click();
  await field(phone, 'Mevcut şifre').fill('yanlış şifre');
  await field(phone, 'Yeni şifre').fill(NEW_PASSWORD);
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'Şifre doğru değil.')).toBeVisible();
  await expectAccessible(phone);
  await field(phone, 'Mevcut şifre').fill(TEST_PASSWORD);
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'Şifreniz değişti.')).toBeVisible();

  await away.goOnline();
  for (const other of [listening, away]) {
    await expect(text(other, 'Oturumunuz kapandı.')).toBeVisible();
    await expect(button(other, 'Giriş yap')).toBeVisible();
  }
  await signInAs(away, { ...parent.credentials, password: NEW_PASSWORD });
  await expect(tab(away, 'Pano')).toBeVisible();
  await expect(text(phone, parent.family.inviteCode)).toBeVisible();
});

test.describe('on a server that names its operator', () => {
  test.use({ serverSettings: { OPERATOR_CONTACT: 'destek@example.com' } });

  test("a forgotten password is replaced with the operator's code", async ({ world }) => {
    const { email } = (await world.founder()).credentials;
    const phone = await world.openPhone();
    await tab(phone, 'Hesabım var').click();
    await field(phone, 'E-posta').fill(email);
    await button(phone, 'Şifremi unuttum').click();
    await expect(text(phone, 'destek@example.com')).toBeVisible();
    await expect(field(phone, 'E-posta')).toHaveValue(email);
    expect(phone.url()).not.toContain('example');

    await field(phone, 'Kurtarma kodu').fill('AAAA-BBBB-CCCC');
    await field(phone, 'Yeni şifre').fill(NEW_PASSWORD);
    await button(phone, 'Şifreyi yenile').click();
    await expect(text(phone, 'Kod bu e-postayla eşleşmedi')).toBeVisible();
    await expectAccessible(phone);

    const { output } = await world.server.run('recovery-code', email);
    const [, code] = output.match(/Recovery code: (\S+)/);
    await field(phone, 'Kurtarma kodu').fill(code.toLowerCase().replaceAll('-', ' '));
    await button(phone, 'Şifreyi yenile').click();
    await expect(tab(phone, 'Pano')).toBeVisible();

    const signIn = (password) =>
      clientOf(world.server.url).send('POST', '/auth/login', { email, password });
    expect(await signIn(TEST_PASSWORD)).toMatchObject({ status: 401 });
    expect(await signIn(NEW_PASSWORD)).toMatchObject({ ok: true });
  });
});

test('after five wrong passwords the form says how long to wait', async ({ world }) => {
  const { credentials } = await world.founder();
  const phone = await world.openPhone();
  await signInAs(phone, { ...credentials, password: 'başka şifre' });
  await expect(async () => {
    await button(phone, 'Giriş yap').click();
    await expect(text(phone, /\d+ saniye sonra yeniden deneyin/)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
});
