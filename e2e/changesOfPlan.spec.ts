import {
  elifWithThePhone,
  expectChildHome,
  expectOwnPoints,
  handOver,
  heading,
  hear,
  openTask,
} from './support/childMode';
import { chip, familyOfElif } from './support/oneChild';
import { addSampleFamily } from './support/sampleFamily';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  FIRST_DAY,
  group,
  syncAll,
  tab,
  taskRow,
  test,
  text,
} from './support/world';

const HOMEWORK = { title: 'Ödevini yap', area: 'academic', slot: 'evening' };

test('"Bugün gerek yok" works offline, completes the day, and leaves the child\'s page', async ({
  world,
}) => {
  const { parent, childId } = await familyOfElif(world, {}, HOMEWORK);
  const phone = await world.phoneOf(parent);
  await phone.goOffline();
  await taskRow(phone, 'Dişlerini fırçala').click();
  for (const isForGood of [false, true]) {
    await button(phone, 'Bugün gerek yok: Elif').click();
    await button(phone, /^Ödevini yap/).click();
    await expect(text(phone, '1/1')).toBeVisible();
    if (!isForGood) await button(phone, 'Geri getir: Ödevini yap').click();
  }
  await expectAccessible(phone);
  await phone.goOnline();
  await expect
    .poll(() => parent.get(`/children/${childId}/streaks`))
    .toEqual({ current: 1, best: 1 });

  await handOver(phone);
  await hear(phone, 'Puanların geldi!', 'Görevlerin bitti!', 'Yeni rozet!');
  await expect(phone.getByRole('img', { name: /^Ağaçların/ })).toBeVisible();
  await expect(text(phone, 'Ödevini yap')).toBeHidden();
});

test("a holiday pauses every child's school tasks at once, and they come back by themselves", async ({
  world,
}) => {
  const parent = await world.founder();
  for (const { id: childId } of (await addSampleFamily(parent)).children)
    await addRow(parent, 'tasks', { ...HOMEWORK, childId, weekdays: [1, 2, 3, 4, 5] });
  const phone = await world.phoneOf(parent);
  await tab(phone, 'Tümü').click();
  await button(phone, 'Tüm görevler: Elif').click();
  await button(phone, 'Ara ver').click();
  await field(phone, 'Aranın son günü').fill('12.1.2027');
  await button(phone, 'Hafta içi görevleri').click();
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'Bugünü ya da daha sonraki bir günü seçin.')).toBeVisible();
  await field(phone, 'Aranın son günü').fill('24.1.2027');
  await button(phone, 'Kaydet').click();
  await button(phone, /^Ödevini yap.*son günü: 24 Ocak/).click();
  await phone.getByRole('switch', { name: /^Etkin/ }).click();
  await button(phone, 'Kaydet').click();
  await expect(heading(phone, 'Tüm görevler')).toBeVisible();
  await button(phone, 'Geri').click();
  await expect(taskRow(phone, 'Ödevini yap')).toHaveCount(1);

  await world.travelTo('2027-01-25');
  await phone.restart();
  await expect(taskRow(phone, 'Ödevini yap')).toHaveCount(3);
});

test('an Aferin takes three taps offline, is told to the child, and can be taken back', async ({
  world,
}) => {
  const { parent } = await familyOfElif(world, {});
  const phone = await world.phoneOf(parent);
  await phone.goOffline();
  await button(phone, 'Aferin: Elif').click();
  await chip(phone, '+10').click();
  await button(phone, 'Puanı ver').click();
  await expectBalance(phone, 'Elif', 10);
  await button(phone, 'Geri al: Aferin, 10 puan').click();
  await expectBalance(phone, 'Elif', 0);

  await button(phone, 'Aferin: Elif').click();
  await field(phone, 'Puan').fill('1.001');
  await field(phone, 'Ne için? (isteğe bağlı)').fill(' Kâğıt tablodaki yıldızların ');
  await button(phone, 'Puanı ver').click();
  await expect(text(phone, '1 ile 1.000 arasında')).toBeVisible();
  await field(phone, 'Puan').fill('120 puan');
  await button(phone, 'Puanı ver').click();
  await phone.goOnline();
  await expect.poll(async () => (await syncAll(parent)).bonuses).toMatchObject([{ points: 120 }]);

  await handOver(phone);
  await expect(text(phone, 'Ailen sana 120 puan verdi.')).toBeVisible();
  await expect(text(phone, 'Kâğıt tablodaki yıldızların')).toBeVisible();
  await hear(phone, 'Aferin!');
  await expectChildHome(phone);
});

test('a one-off waits on a new phone months later, pays once, and then leaves every list', async ({
  world,
}) => {
  const { parent } = await familyOfElif(world, {});
  const first = await world.phoneOf(parent);
  await button(first, 'Görev ekle: Elif').click();
  await field(first, 'Görevin adı').fill('Misafir odasını hazırla');
  await button(first, 'Bir kez').click();
  await expectAccessible(first);
  await button(first, 'Kaydet').click();
  await expect(taskRow(first, 'Misafir odasını hazırla, 5 puan, Bir kez')).toBeVisible();

  await world.travelTo('2027-04-01');
  const phone = await world.phoneOf(parent);
  await expect(text(phone, '0/1')).toBeVisible();
  await taskRow(phone, 'Misafir').click();
  await expectBalance(phone, 'Elif', 5);
  await expect(taskRow(phone, 'Misafir')).toBeChecked();
  await button(phone, 'Tüm görevler: Elif').click();
  await expect(button(phone, /^Dişlerini/)).toBeVisible();
  await expect(button(phone, /^Misafir/)).toBeHidden();
});

test("until 04:00 the Board and child mode lead with last evening's tasks", async ({ world }) => {
  const { parent } = await familyOfElif(world, { slot: 'night' }, HOMEWORK, {
    title: 'Yüzünü yıka',
  });
  await world.travelTo('2027-01-14', '00:20');
  const phone = await world.phoneOf(parent);
  const evening = group(phone, 'Dün akşamdan kalanlar');
  await expect(evening.getByRole('checkbox')).toHaveCount(2);
  await button(evening, 'O gün gerek yoktu: Elif').click();
  await button(phone, /^Ödevini yap/).click();
  await button(evening, 'Geri getir: Ödevini yap').click();
  await taskRow(evening, 'Ödevini yap').click();
  await expect(taskRow(evening, 'Ödevini yap')).toBeChecked();
  await expectAccessible(phone);

  await handOver(phone);
  await hear(phone, 'Puanların geldi!', 'Yeni rozet!');
  await expect(phone.getByRole('heading', { level: 2 }).first()).toHaveText('Yatmadan önce');
  await expect(text(phone, 'Şimdi').filter({ hasText: /^Şimdi$/ })).toHaveCount(1);
  await openTask(phone, 'Dişlerini fırçala').click();
  const claims = async () =>
    (await syncAll(parent)).instances.filter(({ status }) => status === 'claimed');
  await expect.poll(claims).toMatchObject([{ date: FIRST_DAY }]);

  await world.travelTo('2027-01-14', '04:00');
  await phone.restart();
  await expect(phone.getByRole('heading', { level: 2 }).first()).toHaveText('Sabah');
});

test('a tick for a task that was paused meanwhile is named, and paid as an Aferin', async ({
  world,
}) => {
  const { parent, tasks } = await familyOfElif(world, {});
  const phone = await world.phoneOf(parent);
  await phone.goOffline();
  await parent.put(`/tasks/${tasks[0].id}`, { ...tasks[0], active: false });
  await world.travelTo('2027-01-14');
  await phone.restart();
  await taskRow(phone, 'Dişlerini fırçala').click();
  await phone.goOnline();
  await expect(text(phone, 'Elif · Dişlerini fırçala')).toBeVisible();
  await expectAccessible(phone);
  await parent.put(`/tasks/${tasks[0].id}`, tasks[0]);
  await expect(button(phone, /^Yapıldı olarak işaretle: Elif/)).toBeVisible();
  await parent.put(`/tasks/${tasks[0].id}`, { ...tasks[0], active: false });
  await button(phone, 'Aferin olarak ver: Elif, Dişlerini fırçala').click();
  await expect.poll(async () => (await syncAll(parent)).children[0].pointsBalance).toBe(10);
  await expect(button(phone, /^Aferin olarak ver/)).toBeHidden();
});

test.describe('a child with points', () => {
  const WANT = 'Bunu istiyorum: Parkta piknik';
  async function inTheStore(world) {
    const family = await elifWithThePhone(world);
    const { parent, child, phone } = family;
    await addRow(parent, 'bonuses', { childId: child.id, points: 40, at: world.server.now() });
    await hear(phone, 'Aferin!');
    await tab(phone, 'Ödüller').click();
    await button(phone, WANT).click();
    return { ...family, requests: async () => (await syncAll(parent)).redemptions ?? [] };
  }

  test('takes back a request and a claim, and hears no "no"', async ({ world }) => {
    const { phone, requests } = await inTheStore(world);
    await button(phone, 'Evet, istiyorum').click();
    await hear(phone, 'İsteğini gönderdik');
    await expect(text(phone, 'Bunu istedin.')).toBeVisible();
    await expect(button(phone, WANT)).toBeHidden();
    await button(phone, 'Vazgeçtim: Parkta piknik').click();
    await expect.poll(requests).toMatchObject([{ returnedAs: 'withdrawn' }]);
    await expectOwnPoints(phone, 40);

    await tab(phone, 'Bugün').click();
    await openTask(phone, 'Odanı topla').click();
    await button(phone, 'Geri al: Odanı topla').click();
    await expect(openTask(phone, 'Odanı topla')).toBeVisible();
  });

  test('says "Vazgeçtim" while the request is on its way, and there is none', async ({ world }) => {
    const { phone, requests } = await inTheStore(world);
    const held = [];
    await phone.route('**/redemptions', (route) => held.push(route));
    await button(phone, 'Evet, istiyorum').click();
    await expect.poll(() => held.length).toBe(1);
    await Promise.all([phone.waitForResponse('**/withdraw'), button(phone, 'Vazgeçtim').click()]);
    await held[0].fulfill({ response: await held[0].fetch() });
    expect(await requests()).toEqual([]);
    await expectOwnPoints(phone, 40);
  });

  test('pays no more than the price that was shown', async ({ world }) => {
    const { phone, parent, reward, requests } = await inTheStore(world);
    await parent.put(`/rewards/${reward.id}`, { ...reward, cost: 30 });
    await button(phone, 'Evet, istiyorum').click();
    await expect(text(phone, 'Bu ödülün puanı değişti.')).toBeVisible();
    expect(await requests()).toEqual([]);
    await button(phone, 'Evet, istiyorum').click();
    await hear(phone, 'İsteğini gönderdik');

    const [{ id }] = await requests();
    await parent.post(`/redemptions/${id}/approve`);
    await hear(phone, 'Yeni rozet!', 'Ödül senin!');
    await expect(text(phone, 'Ödülün seni bekliyor.')).toBeVisible();
    await parent.post(`/redemptions/${id}/refund`);
    await expect(text(phone, '30 puanın yine sende.')).toBeVisible();
  });
});
