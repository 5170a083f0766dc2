import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  FIRST_DAY,
  signInAs,
  signUpPartner,
  tab,
  test,
  TEST_PASSWORD,
  text,
} from './support/world';

const CHILD = 'Gökçenaz';
const NOTE = 'Polen alerjisi';

/** The places that hold the words: the server's database files, and each phone by its number. */
async function holdersOf(words, { server }, phones) {
  const files = readdirSync(server.dataDir).map((name) => readFileSync(join(server.dataDir, name)));
  const stored = await Promise.all(
    phones.map((phone) => phone.evaluate(() => JSON.stringify([localStorage, sessionStorage]))),
  );
  return [
    ...(files.some((bytes) => bytes.includes(words)) ? ['server'] : []),
    ...stored.flatMap((records, index) => (records.includes(words) ? `phone ${index}` : [])),
  ];
}

const expectEverywhere = (words, world, phones) =>
  expect.poll(() => holdersOf(words, world, phones)).toHaveLength(phones.length + 1);
const expectNowhere = (words, world, phones) =>
  expect.poll(() => holdersOf(words, world, phones)).toEqual([]);

async function writeNote(parent, child, words) {
  await parent.put('/me', { notesConsent: true });
  await addRow(parent, 'notes', { childId: child.id, text: words });
}

/** A child with 10 points, and a note by the founder. */
async function addFamily(world) {
  const founder = await world.founder({ displayName: 'Nurbanu' });
  const child = await addRow(founder, 'children', { name: CHILD });
  await world.mark(founder, await addRow(founder, 'tasks', { childId: child.id }), FIRST_DAY);
  await writeNote(founder, child, NOTE);
  return { founder, child };
}

async function openSetting(phone, title) {
  await tab(phone, 'Ayarlar').click();
  await button(phone, new RegExp(`^${title}`)).click();
}

async function confirmErasure(phone, password = TEST_PASSWORD) {
  await field(phone, 'Onaylamak için şifreniz').fill(password);
  await button(phone, 'Kalıcı olarak sil').click();
}

async function expectNoLogin(phone, { credentials }) {
  await expect(text(phone, 'Hesabınız ve verileriniz silindi.')).toBeVisible();
  await signInAs(phone, credentials);
  await expect(text(phone, 'E-posta ya da şifre doğru değil.')).toBeVisible();
}

test.describe('on a server that gives only its country', () => {
  test.use({ serverSettings: { HOSTING_COUNTRY: 'Almanya' } });

  test('the notice is read before sign-up and offline, and invents nobody', async ({ world }) => {
    const phone = await world.openPhone();
    await expect(button(phone, 'Gizlilik')).toBeVisible();
    await phone.goOffline();
    await button(phone, 'Gizlilik').click();
    await expect(text(phone, 'Sildiğiniz çocuk profili 30 gün sonra')).toBeVisible();
    await expect(text(phone, 'Bağlantı yok.')).toBeVisible();

    await phone.goOnline();
    await expect(text(phone, /^Almanya$/)).toBeVisible();
    await expect(text(phone, /^Belirtilmemiş/)).toHaveCount(2);
    await expectAccessible(phone);
  });
});

test('the download holds the family and no secret', async ({ world }) => {
  const { founder } = await addFamily(world);
  const partner = await signUpPartner(founder);
  const phone = await world.phoneOf(founder);
  const downloading = phone.waitForEvent('download');
  await openSetting(phone, 'Verilerimi indir');
  const download = await downloading;

  expect(download.suggestedFilename()).toBe(`aile-panosu-${FIRST_DAY}.json`);
  const json = readFileSync(await download.path(), 'utf8');
  expect(JSON.parse(json)).toMatchObject({
    account: { email: founder.credentials.email },
    children: [{ name: CHILD, pointsBalance: 10 }],
    notes: [{ text: NOTE }],
  });
  expect(json).not.toMatch(/FAMILY-|hash|token/i);
  expect(json).not.toContain(partner.credentials.email);
});

test("withdrawing consent erases one's own notes, and a purge the whole child", async ({
  world,
}) => {
  const { founder, child } = await addFamily(world);
  const partner = await signUpPartner(founder);
  await writeNote(partner, child, 'Diş randevusu');
  const phones = [await world.phoneOf(founder), await world.phoneOf(partner)];
  const [phone] = phones;
  await expectEverywhere(NOTE, world, phones);

  await openSetting(phone, 'Not iznini geri al');
  await expect(phone.getByRole('dialog')).toContainText('kalıcı olarak silinir');
  await expectAccessible(phone);
  await button(phone, 'İzni geri al ve sil').click();
  await expectNowhere(NOTE, world, phones);
  await expectEverywhere('Diş randevusu', world, phones);
  await expect(button(phone, /^Not iznini geri al/)).toBeHidden();

  await partner.delete(`/children/${child.id}?purge=false`);
  await button(phone, /^Silinen profiller/).click();
  await button(phone, 'Şimdi kalıcı sil').click();
  await expectEverywhere(CHILD, world, phones);
  await expectAccessible(phone);
  await button(phone, 'Sil').click();
  await expect(text(phone, 'Silinen profil yok')).toBeVisible();
  await expectNowhere(CHILD, world, phones);
  await expectNowhere('Diş randevusu', world, phones);
});

test('check 12: a sole founder erases all, and signs in to Family Setup', async ({ world }) => {
  const { founder } = await addFamily(world);
  const phones = [await world.signedInPhoneOf(founder), await world.signedInPhoneOf(founder)];
  const [phone] = phones;
  await openSetting(phone, 'Verilerimi sil');
  await expect(text(phone, 'Ailedeki tek ebeveyn sizsiniz.')).toBeVisible();
  await confirmErasure(phone, 'yanlış şifre');
  await expect(text(phone, 'Şifre doğru değil.')).toBeVisible();
  await expectAccessible(phone);
  await expectEverywhere(CHILD, world, phones);

  await confirmErasure(phone);
  await expect(text(phone, 'Verileriniz silindi.')).toBeVisible();
  await expectNowhere(CHILD, world, phones);
  await expectNowhere(NOTE, world, phones);

  await signInAs(phone, founder.credentials);
  await field(phone, 'Aile adı').fill('Yeni başlangıç');
  await button(phone, 'Aileyi oluştur').click();
  await button(phone, 'Panoya geç').click();
  await expect(button(phone, 'İlk çocuğunuzu ekleyin')).toBeVisible();
});

test('a founder who leaves takes their name, notes and login, and the partner keeps the rest', async ({
  world,
}) => {
  const { founder } = await addFamily(world);
  const staying = await world.phoneOf(await signUpPartner(founder));
  const leaving = await world.signedInPhoneOf(founder);
  await expectEverywhere(NOTE, world, [staying, leaving]);

  await openSetting(leaving, 'Verilerimi sil');
  await expect(text(leaving, 'Diğer ebeveyn kurucu olur')).toBeVisible();
  await leaving.getByRole('checkbox', { name: 'Hesabımı da sil' }).click();
  await confirmErasure(leaving);
  await expectNoLogin(leaving, founder);
  for (const words of [NOTE, 'Nurbanu', founder.credentials.email]) {
    await expectNowhere(words, world, [staying, leaving]);
  }
  expect(await holdersOf(CHILD, world, [staying, leaving])).toEqual(['server', 'phone 0']);

  await expectBalance(staying, CHILD, 10);
  await tab(staying, 'Ayarlar').click();
  await expect(text(staying, /^(Kurucu|Katılan) ebeveyn$/)).toHaveText(['Kurucu ebeveyn']);
});

test('a partner leaves the family, then erases the login from Family Setup', async ({ world }) => {
  const { founder } = await addFamily(world);
  const partner = await signUpPartner(founder);
  const phone = await world.phoneOf(partner);
  await openSetting(phone, 'Verilerimi sil');
  await expect(text(phone, 'puanlar ve geçmiş diğer ebeveynde kalır')).toBeVisible();
  await confirmErasure(phone);

  await signInAs(phone, partner.credentials);
  await button(phone, 'Hesabımı sil').click();
  await expectEverywhere(partner.credentials.email, world, [phone]);
  await expectAccessible(phone);
  await confirmErasure(phone);
  await expectNoLogin(phone, partner);
  await expectNowhere(partner.credentials.email, world, [phone]);
  for (const words of [CHILD, NOTE])
    expect(await holdersOf(words, world, [phone])).toEqual(['server']);
});
