import {
  button,
  expect,
  expectBalance,
  field,
  signUpAs,
  taskRow,
  test,
  TEST_PASSWORD,
  text,
} from './support/world';

const accountOf = (name) => ({ email: `${name}@example.com`, password: TEST_PASSWORD });

async function fillAndSave(phone, typed) {
  for (const [label, value] of Object.entries(typed)) await field(phone, label).fill(value);
  await button(phone, 'Kaydet').click();
}

test('two new parents set up, tick, spend, and find it all after a server restart', async ({
  world,
}) => {
  const first = await world.openPhone();
  await signUpAs(first, accountOf('ayse'));
  await field(first, 'Aile adı').fill('Demir Ailesi');
  await button(first, 'Aileyi oluştur').click();
  const code = await text(first, /^FAMILY-/).innerText();
  await button(first, 'Panoya geç').click();

  await button(first, 'İlk çocuğunuzu ekleyin').click();
  await fillAndSave(first, { Adı: 'Elif', 'Doğum tarihi': '4.5.2019' });
  await button(first, 'Görev ekle: Elif').click();
  await fillAndSave(first, { 'Görevin adı': 'Odanı topla', Puan: '25' });
  await button(first, /Puanlar neye dönüşsün/).click();
  await button(first, 'Ödül ekle').click();
  await fillAndSave(first, { 'Ödülün adı': 'Piknik', 'Kaç puan?': '20' });

  const second = await world.openPhone(`/katil/${code}`);
  await signUpAs(second, accountOf('mehmet'));
  await button(second, 'Katıl').click();
  await taskRow(second, 'Odanı topla').click();
  for (const phone of [first, second]) await expectBalance(phone, 'Elif', 25);

  await button(first, 'Kullan: Piknik').click();
  await button(first, 'Kullan: Elif').click();
  for (const phone of [first, second]) await expectBalance(phone, 'Elif', 5);

  await world.server.restart();
  const newPhone = await world.signedInPhoneOf({ credentials: accountOf('mehmet') });
  await expect(taskRow(newPhone, 'Odanı topla')).toBeChecked();
  await expectBalance(newPhone, 'Elif', 5);
});
