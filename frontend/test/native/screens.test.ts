import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native/pure';
import { Linking } from 'react-native';
import { addBusyFamily } from './support/family';
import { device, happen, launchAs, see, seeText, tap, type } from './support/steps';

let parent;

beforeAll(async () => {
  ({ parent } = await addBusyFamily());
});

beforeEach(() => launchAs(parent));

async function visit(button, title) {
  await tap(button);
  await see('heading', title);
  await tap('Geri');
}

test('the Board leads to the lists of tasks, days, points and notes', async () => {
  await tap(/^Onay bekleyenler/, 'tab');
  await see('button', /^Birlikte bakalım: Elif/);
  await tap('Görevler', 'tab');
  await tap('Tüm görevler: Elif');
  await visit('Ara ver', 'Görevlere ara ver');
  await tap('Geri');
  await visit('Önceki günler', 'Önceki günler');
  await visit('Dinlenme günleri', 'Eklenen günler');
  await visit(/^Elif: \d+ puan/, 'Puan dökümü');
  await tap('Notlar');
  await visit(/^Düzenle: Gözlem/, 'Notu düzenle');
});

test('the profile shows the calendar, goals, notes and badges', async () => {
  await tap('Elif: profil');
  await see('button', /^Bugün, 13 Ocak Çarşamba, %33/);
  await visit('Düzenle: Elif', 'Çocuğun bilgileri');
  await tap('Hedefler', 'tab');
  await visit('Düzenle: Bisiklete bin', 'Hedefi düzenle');
  await tap('Notlar', 'tab');
  await seeText('04.01.2027 · 12:00');
  await tap('Rozetler', 'tab');
  await seeText('13.01.2027 tarihinde kazanıldı');
});

test('the library finds a template, and adds a package', async () => {
  await tap('Kütüphane', 'tab');
  await type('Görev ara', 'DIS IPI');
  await seeText(/diş ipi/i);
  await tap('Paketler', 'tab');
  await tap(/^Paketi ekle: Sabah/);
  await tap('Can', 'checkbox');
  await tap('Ekle');
  await tap('Panoya git');
  await see('button', 'Tüm görevler: Can');
});

test('the store shows a request, the editor and who can afford a reward', async () => {
  await tap('Ödüller, 1 istek bekliyor', 'tab');
  await see('button', 'Onayla: Elif, Parkta piknik');
  await visit(/^Parkta piknik/, 'Ödülü düzenle');
  await tap('Kullan: Parkta piknik');
  await see('button', 'Kullan: Elif');
  await seeText('Bu ödüle 15 puan kaldı');
});

test('reports show a day, a week and a month', async () => {
  await tap('Raporlar', 'tab');
  await seeText('3 görevden 1 tanesi tamam');
  await tap('Hafta', 'tab');
  await see('img', /^13 Ocak Çarşamba, %33/);
  await tap('Ay', 'tab');
  await seeText('Kitap oku');
});

test('Settings leads to its pages and sheets', async () => {
  await tap('Ayarlar', 'tab');
  await visit(/^Çocuk Modu PIN/, 'Yeni bir PIN belirleyin');
  await visit('Şifreyi değiştir', 'Şifreyi değiştir');
  await visit(/^Gizlilik/, 'Haklarınız neler?');
  await visit(/^Silinen profiller/, 'Silinen profiller');
  await tap('Verilerimi sil');
  await see('checkbox', 'Hesabımı da sil');
  await tap('Kapat');
  await tap(/^Aile bilgileri/);
  await tap(/İstanbul/);
  await type('Şehir ya da ülke ara', 'almanya');
  await seeText(/Berlin/);
});

test('the system’s share sheet gets the invitation link', async () => {
  await tap('Ayarlar', 'tab');
  await tap('Paylaş');
  const link = `${parent.url}/katil#${parent.family.inviteCode}`;
  expect(device.shareSheet).toHaveBeenCalledWith(expect.stringContaining(link));
});

test('a banner explains denied notifications until the parent has allowed them', async () => {
  device.notificationPermission = { granted: false, canAskAgain: false };
  await happen(device.bringToFront);
  await tap('Ayarlar', 'tab');
  await seeText(/^Bildirim izni kapalı/);
  await tap('Telefon ayarlarını aç');
  expect(Linking.openSettings).toHaveBeenCalled();

  device.notificationPermission = { granted: true };
  await happen(device.bringToFront);
  await waitFor(() => expect(screen.queryByText(/^Bildirim izni kapalı/)).not.toBeOnTheScreen());
});
