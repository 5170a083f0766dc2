import { familyOfElif, loseReply, openProfile } from './support/oneChild';
import { button, expect, expectAccessible, field, syncAll, test, text } from './support/world';

const question = (phone) => phone.getByRole('dialog', { name: 'Böyle kaydedilsin mi?' });

async function fillChild(phone, name, birthDate) {
  await field(phone, 'Adı').fill(name);
  await field(phone, 'Doğum tarihi').fill(birthDate);
}

test('a namesake and a birth date in 1919 are asked about once, and allowed', async ({ world }) => {
  const { parent } = await familyOfElif(world);
  const phone = await world.phoneOf(parent);
  await button(phone, 'Çocuk ekle').click();
  await fillChild(phone, 'ELIF', '4.5.1919');
  await button(phone, 'Kaydet').click();
  await expect(question(phone)).toContainText(/Elif adında bir çocuk zaten var.*107 yaşında/s);
  await expectAccessible(phone);
  await button(phone, 'Vazgeç').click();
  await expect(field(phone, 'Adı')).toHaveValue('ELIF');
  expect((await syncAll(parent)).children).toHaveLength(1);

  await button(phone, 'Kaydet').click();
  await button(phone, 'Evet, kaydet').click();
  await openProfile(phone, 'Takvim', 'ELIF');
  await button(phone, 'Düzenle: ELIF').click();
  await phone.getByRole('radio', { name: 'Balık' }).click();
  await button(phone, 'Kaydet').click();
  await expect(text(phone, '107 yaş')).toBeVisible();
  expect((await syncAll(parent)).children.map(({ icon }) => icon)).toContain('fish');
});

test('a child whose save got no reply is not taken for their own namesake', async ({ world }) => {
  const { parent } = await familyOfElif(world);
  const phone = await world.phoneOf(parent);
  await button(phone, 'Çocuk ekle').click();
  await fillChild(phone, 'Can', '4.5.2021');
  await loseReply(phone, '**/children/*');
  await button(phone, 'Kaydet').click();
  await expect(phone.getByRole('alert')).toContainText('Bağlantı yok');
  await button(phone, 'Kaydet').click();
  await expect(button(phone, 'Can: profil')).toBeVisible();
});

for (const { form, path, title, label, save, rows } of [
  {
    form: 'rest days',
    path: '/dinlenme-gunleri',
    label: 'Son gün',
    save: 'Dinlenme günü ekle',
    rows: 'restDays',
  },
  {
    form: 'a goal',
    path: '/hedef/:childId',
    title: 'Hedefin adı',
    label: 'Bitiş tarihi',
    rows: 'goals',
  },
  { form: 'a note', path: '/not/:childId', title: 'Notunuz', label: 'Tarih', rows: 'notes' },
]) {
  test(`the year 2072 is asked about in ${form}`, async ({ world }) => {
    const { parent, childId } = await familyOfElif(world);
    await parent.put('/me', { notesConsent: true });
    const phone = await world.phoneOf(parent);
    await phone.goto(path.replace(':childId', childId));
    if (title) await field(phone, title).fill('Yüzme');
    await field(phone, label).fill('20.01.2072');
    await button(phone, save ?? 'Kaydet').click();
    await expect(question(phone)).toContainText('20.01.2072');
    expect((await syncAll(parent))[rows] ?? []).toEqual([]);
    await button(phone, 'Evet, kaydet').click();
    await expect.poll(async () => JSON.stringify((await syncAll(parent))[rows])).toContain('2072');
  });
}

test('the year 2072 is asked about in a pause', async ({ world }) => {
  const { parent } = await familyOfElif(world, {});
  const phone = await world.phoneOf(parent);
  await phone.goto('/gorevlere-ara');
  await phone.getByRole('textbox').fill('20.01.2072');
  await button(phone, 'Tümü').click();
  await button(phone, 'Kaydet').click();
  await expect(question(phone)).toContainText('13.01.2027 – 20.01.2072');
});

test('the year 2072 is asked about in a one-off', async ({ world }) => {
  const phone = await world.phoneOf((await familyOfElif(world)).parent);
  await button(phone, 'Görev ekle: Elif').click();
  await field(phone, 'Görevin adı').fill('Müzeyi gez');
  await button(phone, 'Bir kez').click();
  await field(phone, 'Hangi günden başlasın?').fill('20.01.2072');
  await button(phone, 'Kaydet').click();
  await expect(question(phone)).toContainText('20.01.2072');
});
