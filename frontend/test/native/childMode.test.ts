import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native/pure';
import { BackHandler, Platform } from 'react-native';
import { addRow, markToday, newFounder } from './support/family';
import { device, happen, launchAs, see, seeText, tap } from './support/steps';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

async function tapPin(pin) {
  for (const digit of pin) await tap(digit);
}

/** Android's own button, or the one on the screen where there is none. */
const backOr = (button) => (Platform.OS === 'android' ? happen(device.pressBack) : tap(button));

async function handPhoneToChild(birthDate) {
  const parent = await newFounder();
  const child = await addRow(parent, 'children', { birthDate });
  const task = await addRow(parent, 'tasks', { childId: child.id });
  for (const title of ['Kendin giyin', 'Kahvaltı sofrasını kurmaya yardım et']) {
    await addRow(parent, 'tasks', { childId: child.id, title });
  }
  await addRow(parent, 'rewards', { cost: 10 });
  await launchAs(parent);
  await tap('Çocuk Modu');
  await tapPin('2468');
  await tapPin('2468');
  await see('heading', 'Elif');
  return { parent, task };
}

test.each([
  ['a child of four', '2022-06-02', 'Puanların geldi!'],
  ['a teenager', '2012-09-20', 'Onaylandı'],
])('%s claims a task, hears that it counted and asks for a reward', async (_, birthDate, news) => {
  const { parent, task } = await handPhoneToChild(birthDate);
  await tap('Yaptım! Dişlerini fırçala, 10 puan');
  await see('group', 'Dişlerini fırçala: onay bekliyor');

  await markToday(parent, task, 'done');
  await see('heading', news);
  await tap('Tamam');
  await see('heading', /^Yeni rozet/);
  await backOr('Tamam');
  await tap('Rozetler', 'tab');
  await seeText('İlk görevini tamamladın.');

  await tap('Ödüller', 'tab');
  await tap('Bunu istiyorum: Parkta piknik');
  await backOr('Vazgeçtim');
  await tap('Bunu istiyorum: Parkta piknik');
  await tap('Evet, istiyorum');
  await see('heading', 'İsteğini gönderdik');
  await tap('Tamam');
  await seeText('İstediklerin için 10 puan ayrıldı.');
});

test('only the PIN leaves child mode: not the back button, a link or a wrong PIN', async () => {
  await handPhoneToChild('2018-05-04');
  await happen(device.pressBack);
  await happen(() => device.openLink('ailepanosu://ayarlar'));
  await happen(() => device.openLink('ailepanosu://katil/FAMILY-ABCD2345'));
  await see('heading', 'Elif');
  expect(screen.queryByText(/^Zaten bir ailedesiniz/)).not.toBeOnTheScreen();

  await tap('Ebeveyn çıkışı');
  await tapPin('1111');
  await seeText('Bu PIN eşleşmedi.');
  await backOr('Geri');
  await see('heading', 'Elif');
  expect(exitApp).not.toHaveBeenCalled();

  await tap('Ebeveyn çıkışı');
  await tapPin('2468');
  await see('heading', 'Pano');
  await seeText(/^Zaten bir ailedesiniz/);
});

test('the phone is told not to fill in the password that resets the PIN', async () => {
  await handPhoneToChild('2018-05-04');
  await tap('Ebeveyn çıkışı');
  await tap(/unuttum$/);
  expect(screen.getByLabelText('Şifre')).toHaveProp('autoComplete', 'off');
});
