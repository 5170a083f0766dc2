import { daysIn, shiftDay } from '@aile-panosu/core';
import { chip, familyOfElif } from './support/oneChild';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  FIRST_DAY,
  group,
  tab,
  test,
  text,
} from './support/world';

const summary = (phone, name = 'Elif') => group(phone, `${name} için özet`);

async function reportsOf(world, parent) {
  const phone = await world.phoneOf(parent);
  await tab(phone, 'Raporlar').click();
  return phone;
}

const showMonth = (phone) => phone.getByRole('tab', { name: 'Ay', exact: true }).click();

test('check 10: three complete days show a streak of 3 and the first-task badge', async ({
  world,
}) => {
  const { parent, tasks } = await familyOfElif(world, {}, { title: 'Kitap oku' });
  await addRow(parent, 'children', { name: 'Can' });
  for (const day of [FIRST_DAY, '2027-01-14', '2027-01-15']) {
    await world.travelTo(day, '19:00');
    for (const task of tasks) await world.mark(parent, task, day);
  }
  const phone = await reportsOf(world, parent);
  await expect(group(phone, 'Güncel seri: 3 gün')).toBeInViewport();
  await expect(group(phone, 'En uzun seri: 3 gün')).toBeInViewport();
  await expect(text(group(phone, 'Kazanılan rozetler'), 'İlk görev')).toBeInViewport();
  await expect(summary(phone)).toContainText(/2 görevden 2 tanesi tamam\+20 puan kazanıldı%100/);
  await button(phone, 'Görevleri göster').click();
  await expect(summary(phone).getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expectAccessible(phone);

  await chip(phone, 'Can').click();
  await expect(summary(phone, 'Can')).not.toContainText('%');
  await expect(text(phone, 'ilk seri başlar')).toBeVisible();
  await expect(group(phone, 'Kazanılan rozetler')).toBeHidden();
});

test('the week and the month follow the rules for claims, rest days and blank days', async ({
  world,
}) => {
  const reading = { title: 'Kitap oku', area: 'academic' };
  const { parent, childId, tasks } = await familyOfElif(world, {}, reading);
  for (const task of tasks) await world.mark(parent, task, FIRST_DAY);
  await world.travelTo('2027-01-16');
  await addRow(parent, 'rest-days', { childId, from: '2027-01-15', to: '2027-01-15' });
  await world.mark(parent, tasks[0], '2027-01-15');
  await world.mark(parent, tasks[0], '2027-01-16');
  await world.mark(parent, tasks[1], '2027-01-16', 'claimed');
  const phone = await reportsOf(world, parent);
  await expect(text(phone, 'En uzun seri: 1 gün. Yeni seri bugün başlayabilir.')).toBeVisible();

  await tab(phone, 'Hafta').click();
  await expect(summary(phone)).toContainText('7 görevden 4 tanesi tamam+40 puan kazanıldı%57');
  const bars = group(phone, 'Haftanın günleri').getByRole('img');
  expect(await bars.evaluateAll((all) => all.map((bar) => bar.ariaLabel))).toEqual([
    '11 Ocak Pazartesi, Görev yok',
    '12 Ocak Salı, Görev yok',
    '13 Ocak Çarşamba, %100, 2 görevden 2 tanesi tamam',
    '14 Ocak Perşembe, %0, 2 görevden 0 tanesi tamam',
    '15 Ocak Cuma, Dinlenme günü, %100, 1 görevden 1 tanesi tamam',
    '16 Ocak Cumartesi, %50, 2 görevden 1 tanesi tamam',
    '17 Ocak Pazar',
  ]);
  await expectAccessible(phone);

  await showMonth(phone);
  await expect(group(phone, 'Gelişim alanları')).toContainText('Akademik1/3 · %33Kitap oku1/3');
  await expect(group(phone, 'Destek olabileceğiniz alan')).toBeHidden();

  await world.mark(parent, tasks[1], '2027-01-16');
  await expect(group(phone, 'Güncel seri: 1 gün')).toBeVisible();
});

test('the month names an area to support only for real gaps, and shows which task they are', async ({
  world,
}) => {
  const academic = (title) => ({ title, area: 'academic' });
  const { parent, tasks } = await familyOfElif(
    world,
    {},
    academic('Kitap oku'),
    academic('Ödevini yap'),
  );
  async function liveDays(from, to, done) {
    for (const day of daysIn({ from, to })) {
      await world.travelTo(day, '19:00');
      for (const task of done) await world.mark(parent, task, day);
    }
  }
  await liveDays(FIRST_DAY, '2027-01-17', tasks);
  await liveDays('2027-01-18', '2027-01-18', [tasks[0]]);
  const phone = await reportsOf(world, parent);
  await showMonth(phone);
  await expect(group(phone, 'Gelişim alanları')).toContainText('Akademik10/12');
  await expect(group(phone, 'Destek olabileceğiniz alan')).toBeHidden();

  await liveDays('2027-01-18', '2027-01-21', tasks.slice(0, 2));
  await phone.restart();
  await showMonth(phone);
  await expect(group(phone, 'En güçlü alan')).toContainText('Öz bakım');
  await expect(group(phone, 'Destek olabileceğiniz alan')).toContainText('AkademikOn dakikayla');
  for (const count of ['Kitap oku9/9', 'Ödevini yap5/9'])
    await expect(group(phone, 'Gelişim alanları')).toContainText(count);
  await expectAccessible(phone);
});

test('offline, recent figures show, and an old month waits instead of showing a part', async ({
  world,
}) => {
  const { parent, tasks } = await familyOfElif(world, {});
  await world.mark(parent, tasks[0], FIRST_DAY);
  await world.travelTo(shiftDay(FIRST_DAY, 40));
  const phone = await world.phoneOf(parent);
  await phone.goOffline();
  await tab(phone, 'Raporlar').click();
  await showMonth(phone);
  await expect(summary(phone)).toContainText('22 görev');
  await expect(text(phone, 'Seriler bağlanınca')).toBeVisible();

  await button(phone, 'Önceki ay').click();
  await expect(button(phone, 'Yeniden dene')).toBeVisible();
  await expect(summary(phone)).toBeHidden();
  await phone.goOnline();
  await expect(summary(phone)).toContainText('19 görevden 1 tanesi tamam');
  await expect(text(phone, 'En uzun seri: 1 gün.')).toBeVisible();
});

test('offline, a streak that was read earlier says so until it is read again', async ({
  world,
}) => {
  const { parent, tasks } = await familyOfElif(world, {});
  await world.mark(parent, tasks[0], FIRST_DAY);
  await world.travelTo('2027-01-14');
  const phone = await reportsOf(world, parent);
  const notice = text(phone, 'Seriler güncel olmayabilir');
  await expect(group(phone, 'Güncel seri: 1 gün')).toBeVisible();
  await expect(notice).toBeHidden();

  await phone.goOffline();
  await world.mark(parent, tasks[0], '2027-01-14');
  await expect(notice).toBeVisible();
  await expect(text(phone, 'Bağlantı yok')).toBeInViewport();
  await phone.goOnline();
  await expect(group(phone, 'Güncel seri: 2 gün')).toBeVisible();
  await expect(notice).toBeHidden();
});
