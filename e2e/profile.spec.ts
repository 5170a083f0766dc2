import { shiftDay } from '@aile-panosu/core';
import { familyOfElif, openProfile } from './support/oneChild';
import {
  addRow,
  button,
  DRAFTS,
  expect,
  expectAccessible,
  expectBalance,
  field,
  FIRST_DAY,
  group,
  tab,
  taskRow,
  test,
  text,
} from './support/world';

const lookOf = (cell) =>
  cell.evaluate(({ firstChild }) => {
    const { backgroundColor, borderTopWidth } = getComputedStyle(firstChild);
    return `${backgroundColor} ${borderTopWidth}`;
  });

test('the calendar tells days apart, and a tapped day can be ticked', async ({ world }) => {
  const { parent, childId, tasks } = await familyOfElif(world, {}, { title: 'Kitap oku' });
  await world.travelTo('2027-01-17');
  for (const task of tasks) await world.mark(parent, task, FIRST_DAY);
  await world.mark(parent, tasks[0], '2027-01-14');
  await addRow(parent, 'rest-days', { childId, from: '2027-01-16', to: '2027-01-16' });
  const phone = await world.phoneOf(parent);
  await openProfile(phone);

  const days = [
    '12 Ocak Salı, Görev yok',
    '13 Ocak Çarşamba, %100, 2 görevden 2 tanesi tamam',
    '14 Ocak Perşembe, %50, 2 görevden 1 tanesi tamam',
    /^15 Ocak Cuma, %0/,
  ].map((name) => button(phone, name));
  expect(new Set(await Promise.all(days.map(lookOf))).size).toBe(4);
  await expect(button(phone, '16 Ocak Cumartesi, Dinlenme günü')).toBeVisible();
  await expect(button(phone, /^Bugün, 17 Ocak/)).toBeVisible();
  await expect(button(phone, /18 Ocak/)).toHaveCount(0);
  await expectAccessible(phone);
  await phone.emulateMedia({ colorScheme: 'dark' });

  await days[2].click();
  await taskRow(phone, 'Kitap oku').click();
  await expect(button(phone, /^14 Ocak Perşembe, %100/)).toBeVisible();
  await expectBalance(phone, 'Elif', 40);
  await expectAccessible(phone);
});

test('an old month needs a connection, and its days can be ticked too', async ({ world }) => {
  const { parent } = await familyOfElif(world, {});
  await world.travelTo(shiftDay(FIRST_DAY, 40));
  const phone = await world.phoneOf(parent);
  await openProfile(phone);
  await expect(button(phone, 'Sonraki ay')).toBeDisabled();

  await phone.goOffline();
  await button(phone, 'Önceki ay').click();
  await expect(button(phone, 'Yeniden dene')).toBeVisible();
  await expect(group(phone, 'Takvim')).toBeHidden();
  await phone.goOnline();

  await button(phone, /^14 Ocak Perşembe, %0/).click();
  await taskRow(phone, 'Dişlerini fırçala').click();
  await expectBalance(phone, 'Elif', 10);
  await tab(phone, 'Rozetler').click();
  await expect(group(phone, 'İlk görev')).toContainText('22.02.2027');
  await expectAccessible(phone);
  await tab(phone, 'Takvim').click();
  await button(phone, 'Önceki ay').click();
  await expect(button(phone, /^14 Ocak Perşembe, %100/)).toBeVisible();
});

test('the profile shows the child, leads on, and outlives a reload and a deletion', async ({
  world,
}) => {
  const { parent, childId } = await familyOfElif(world, {});
  await parent.put('/me', { notesConsent: true });
  await parent.put(`/children/${childId}`, { ...DRAFTS.children, note: 'Resim yapmayı sever.' });
  const phone = await world.phoneOf(parent);
  await openProfile(phone);
  await button(phone, 'Düzenle: Elif').click();
  await expect(field(phone, 'Adı')).toHaveValue('Elif');
  await button(phone, 'Geri').click();
  await button(phone, 'Tüm görevler: Elif').click();
  await expect(button(phone, /^Dişlerini fırçala/)).toBeVisible();
  await button(phone, 'Geri').click();
  await expect(phone).toHaveURL(`/cocuk/${childId}`);

  await phone.restart();
  await expect(text(phone, '7 yaş')).toBeVisible();
  await expect(text(phone, 'Resim yapmayı sever.')).toBeVisible();
  await parent.delete(`/children/${childId}?purge=false`);
  await expect(text(phone, 'Bu kayıt artık yok')).toBeVisible();
});

test('on a small phone a tapped day comes into view, and the day stays there', async ({
  world,
}) => {
  const { parent } = await familyOfElif(world, {});
  await world.travelTo('2027-01-17');
  const phone = await world.phoneOf(parent, { viewport: { width: 360, height: 640 } });
  await openProfile(phone);
  await expect(taskRow(phone, 'Dişlerini fırçala')).toBeAttached();
  await expect(button(phone, 'Düzenle: Elif')).toBeInViewport({ ratio: 1 });
  const day = button(phone, /^14 Ocak/);
  await day.click();
  await expect(taskRow(phone, 'Dişlerini fırçala')).toBeInViewport({ ratio: 1 });
  await expect(day).toBeInViewport({ ratio: 1 });
});

test('a child added long ago who has no points yet gets a sentence', async ({ world }) => {
  const { parent } = await familyOfElif(world);
  await world.travelTo(shiftDay(FIRST_DAY, 40));
  const phone = await world.phoneOf(parent);
  await button(phone, 'Elif: 0 puan').click();
  await expect(group(phone, 'Hareketler')).toContainText('puanlar burada görünür');
});
