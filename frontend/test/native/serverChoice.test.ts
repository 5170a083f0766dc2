import { beforeAll, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { signOut } from '../../src/services/account';
import { addSmallFamily, signUpParent } from './support/family';
import { device, happen, launch, launchAs, see, seeText, tap, type } from './support/steps';

// A build with no address of its own.
jest.mock('../../src/config/server', () => ({
  ...jest.requireActual('../../src/config/server'),
  builtInAddress: null,
}));

// Never called: the tests decline it.
const OTHER_LINK = 'ailepanosu://katil/FAMILY-ABCD2345?sunucu=https://baska.invalid';
let parent;

beforeAll(async () => {
  ({ parent } = await addSmallFamily());
});

// The first in its file, since the app's code starts only once there.
test('a new app asks for a server, and takes that of an invitation after showing it', async () => {
  launch();
  await type('Sunucu adresi', 'ayse@example.com');
  await tap('Bağlan');
  await seeText(/^Adresi pano.example.com gibi yazın/);

  const code = parent.family.inviteCode;
  await happen(() => device.openLink(`ailepanosu://katil/${code}?sunucu=${parent.url}`));
  await seeText(new RegExp(`^Davet şu sunucudan geliyor: ${parent.url}`));
  await tap('Bağlan');
  await type('E-posta', `${parent.userId}@example.com`);
  await type('Şifre', 'çok gizli şifre');
  await tap('Kayıt ol');
  await screen.findByDisplayValue(code);
  await tap('Katıl');
  await see('button', 'Elif: profil');
});

test('a link moves no signed-in app, and its code is not offered to the wrong server', async () => {
  await launchAs(await signUpParent(parent.url), 'Hoş geldiniz');
  await happen(() => device.openLink(OTHER_LINK));
  await seeText(/^Bu davet başka bir sunucudan geliyor/);
  await tap('Aileye katıl', 'tab');
  expect(screen.getByLabelText('Davet kodu')).toHaveDisplayValue('');
});

test('signed out, a link can be declined, and an address is taken as it is typed', async () => {
  await signOut();
  launch();
  await happen(() => device.openLink(OTHER_LINK));
  await screen.findByDisplayValue('https://baska.invalid');
  await (Platform.OS === 'android' ? happen(device.pressBack) : tap('Vazgeç'));
  await seeText(parent.url);

  await tap('Sunucuyu değiştir');
  await type('Sunucu adresi', ` ${parent.url.toUpperCase().replaceAll('.', ',')}/GİRİŞ `);
  await tap('Bağlan');
  await see('button', 'Sunucuyu değiştir');
  await seeText(parent.url);
});
