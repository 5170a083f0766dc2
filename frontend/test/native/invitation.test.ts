import { beforeAll, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native/pure';
import * as SplashScreen from 'expo-splash-screen';
import { newFounder, signUpParent, syncAll } from './support/family';
import { device, happen, launch, launchAs, see, seeText, tap, type } from './support/steps';

const linkTo = ({ family }) => `ailepanosu://katil/${family.inviteCode}`;
let founder;

beforeAll(async () => {
  founder = await newFounder();
});

// The first in its file, since the app's code starts only once there.
test('a link that starts the app fills in the code, with a sign-up in between', async () => {
  let underSplash;
  SplashScreen.hide.mockImplementation(() => (underSplash ??= JSON.stringify(screen.toJSON())));
  device.openingLink = linkTo(founder);
  launch();
  await seeText(/^Sizi bekleyen bir aile daveti var/);
  await type('E-posta', `${founder.userId}@example.com`);
  expect(underSplash).toContain('Kayıt ol');

  await type('Şifre', 'çok gizli şifre');
  await tap('Kayıt ol');
  await screen.findByDisplayValue(founder.family.inviteCode);
  await tap('Katıl');
  await see('button', 'İlk çocuğunuzu ekleyin');
  expect((await syncAll(founder)).parents).toHaveLength(2);
});

test('a link that arrives during Family Setup fills in the code', async () => {
  await launchAs(await signUpParent(founder.url), 'Hoş geldiniz');
  await happen(() => device.openLink(linkTo(founder)));
  await screen.findByDisplayValue(founder.family.inviteCode);
});

test('a link also counts where the system opens a new window for code that still runs', async () => {
  await launchAs(await signUpParent(founder.url), 'Hoş geldiniz');
  const other = await newFounder();
  device.openingLink = linkTo(other);
  await happen(device.bringToFront);
  await screen.findByDisplayValue(other.family.inviteCode);
});

test('a parent whose family is empty is offered the one that invites them', async () => {
  await launchAs(await newFounder());
  const inviter = await newFounder();
  await happen(() => device.openLink(linkTo(inviter)));
  await seeText(/^Zaten bir ailedesiniz/);
  await tap('Davet eden aileye katıl');
  await seeText(/^Aileye katıldınız/);
});

test('a founder is shown the code, and Welcome after signing out', async () => {
  await launchAs(await signUpParent(founder.url), 'Hoş geldiniz');
  await type('Aile adı', 'Demir');
  await tap('Aileyi oluştur');
  await seeText(/^FAMILY-[A-Z2-9]{8}$/);
  await tap('Panoya geç');
  await tap('Ayarlar', 'tab');
  await tap(/^Çıkış yap/);
  await tap('Çıkış yap');
  await tap('Şifremi unuttum');
  await see('button', 'Şifreyi yenile');
});

test('a link that is cut off says so', async () => {
  await launchAs(await signUpParent(founder.url), 'Hoş geldiniz');
  await happen(() => device.openLink(linkTo(founder).slice(0, -3)));
  await seeText(/davet kodu okunamadı/);
});
