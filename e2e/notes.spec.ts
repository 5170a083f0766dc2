import { chip, familyOfElif, loseReply, openProfile } from './support/oneChild';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  field,
  group,
  signUpPartner,
  syncAll,
  test,
  text,
} from './support/world';

const consentBox = (phone) => phone.getByRole('checkbox', { name: 'açık rıza' });

test('a first note asks for consent, survives a lost reply, and can be deleted', async ({
  world,
}) => {
  const { parent } = await familyOfElif(world);
  await addRow(parent, 'children', { name: 'Can' });
  const phone = await world.phoneOf(parent);
  await button(phone, 'Notlar').click();
  await chip(phone, 'Can').click();
  await button(phone, 'Not ekle').click();
  await chip(phone, 'Davranış').click();
  await field(phone, 'Notunuz').fill("Ali'nin <b>topunu</b> geri verdi.");
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'izin kutusunu işaretleyin')).toBeVisible();
  await expectAccessible(phone);

  await consentBox(phone).click();
  await loseReply(phone, '**/notes/*');
  await button(phone, 'Kaydet').click();
  await expect(phone.getByRole('alert')).toContainText('Bağlantı yok');
  await button(phone, 'Kaydet').click();
  const note = phone.getByRole('group', { name: 'Davranış, 13.01.2027' });
  await expect(note).toContainText("Ali'nin <b>topunu</b> geri verdi.");
  await expectAccessible(phone);
  await chip(phone, 'Elif').click();
  await expect(note).toBeHidden();

  await chip(phone, 'Can').click();
  await button(note, /^Düzenle/).click();
  await field(phone, 'Notunuz').fill('Oyuncağını paylaştı.');
  await button(phone, 'Kaydet').click();
  await expect(note).toContainText('Oyuncağını paylaştı.');
  await button(note, /^Düzenle/).click();
  await button(phone, 'Notu sil').click();
  await button(phone, 'Sil').click();
  await expect(text(phone, 'Henüz not yok')).toBeVisible();
});

test('an appointment keeps the family’s time on a phone abroad and in summer', async ({
  world,
}) => {
  const parent = await world.founder({ timeZone: 'Europe/Berlin' });
  const { id: childId } = await addRow(parent, 'children');
  await parent.put('/me', { notesConsent: true });
  await addRow(parent, 'notes', { childId, text: 'Diş hekimi' });
  // This parent has given no consent, and needs none while the text stays as it is.
  const phone = await world.phoneOf(await signUpPartner(parent), { timezoneId: 'Asia/Tokyo' });
  await openProfile(phone, 'Notlar');
  await button(phone, 'Düzenle: Gözlem, 04.01.2027 · 10:00').click();
  await chip(phone, 'Randevu').click();
  await field(phone, 'Tarih').fill('10.4.2027');
  await field(phone, 'Saat').fill('14.30');
  await phone.getByRole('switch', { name: 'Hatırlat' }).click();
  await button(phone, 'Kaydet').click();

  const appointment = group(phone, 'Randevu, 10.04.2027 · 14:30');
  await expect(appointment).toContainText('Hatırlatma açık');
  expect((await syncAll(parent)).notes).toMatchObject([
    { date: '2027-04-10T12:30:00.000Z', remind: true },
  ]);

  await button(appointment, /^Düzenle/).click();
  await chip(phone, 'Gözlem').click();
  await button(phone, 'Kaydet').click();
  await expect(group(phone, 'Gözlem, 10.04.2027 · 14:30')).not.toContainText('Hatırlatma');
});

test('the nearest appointment leads, and a past one promises no reminder', async ({ world }) => {
  const { parent, childId } = await familyOfElif(world);
  await parent.put('/me', { notesConsent: true });
  for (const day of ['2026-12-01', '2027-01-12', '2027-01-14', '2028-01-10']) {
    const date = `${day}T09:00:00.000Z`;
    await addRow(parent, 'notes', { childId, type: 'appointment', date, remind: true });
  }
  const phone = await world.phoneOf(parent);
  await button(phone, 'Notlar').click();
  await expect(phone.getByRole('group', { name: /^Randevu/ })).toHaveText([
    /14\.01\.2027.*Hatırlatma açık/,
    /10\.01\.2028.*Hatırlatma açık/,
    /12\.01\.2027(?!.*Hatırlatma)/,
    /01\.12\.2026(?!.*Hatırlatma)/,
  ]);

  await button(phone, /^Düzenle: Randevu, 12/).click();
  await expect(text(phone, 'hatırlatma gelmez')).toBeVisible();
  await field(phone, 'Tarih').fill('15.01.2027');
  await expect(text(phone, 'hatırlatma gelmez')).toBeHidden();
});
