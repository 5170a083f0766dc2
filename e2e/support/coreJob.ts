import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { button, expectBalance, field, signUpAs, taskRow, TEST_PASSWORD } from './world';

export const accountOf = (name) => ({ email: `${name}@example.com`, password: TEST_PASSWORD });

async function fillAndSave(phone, typed) {
  for (const [label, value] of Object.entries(typed)) await field(phone, label).fill(value);
  await button(phone, 'Kaydet').click();
}

async function scan(qrCode) {
  const { data, width, height } = PNG.sync.read(await qrCode.screenshot());
  return jsQR(data, width, height).data;
}

/** Two new parents set up, tick and spend, which leaves Elif 5 points. Returns the second's phone. */
export async function doCoreJob(first, openLink) {
  await signUpAs(first, accountOf('ayse'));
  await field(first, 'Aile adı').fill('Demir Ailesi');
  await button(first, 'Aileyi oluştur').click();
  const link = await scan(first.getByRole('img', { name: 'Davet karekodu' }));
  await button(first, 'Panoya geç').click();

  await button(first, 'İlk çocuğunuzu ekleyin').click();
  await fillAndSave(first, { Adı: 'Elif', 'Doğum tarihi': '4.5.2019' });
  await button(first, 'Görev ekle: Elif').click();
  await fillAndSave(first, { 'Görevin adı': 'Odanı topla', Puan: '25' });
  await button(first, /Puanlar neye dönüşsün/).click();
  await button(first, 'Ödül ekle').click();
  await fillAndSave(first, { 'Ödülün adı': 'Piknik', 'Kaç puan?': '20' });

  const second = await openLink(new URL(link));
  await signUpAs(second, accountOf('mehmet'));
  await button(second, 'Katıl').click();
  await taskRow(second, 'Odanı topla').click();
  for (const phone of [first, second]) await expectBalance(phone, 'Elif', 25);

  await button(first, 'Kullan: Piknik').click();
  await button(first, 'Kullan: Elif').click();
  for (const phone of [first, second]) await expectBalance(phone, 'Elif', 5);
  return second;
}
