import { daysIn } from '@aile-panosu/core';
import { addSampleFamily, startWithOneTask } from './support/sampleFamily';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  FIRST_DAY,
  group,
  showClaims,
  tab,
  taskRow,
  test,
  text,
} from './support/world';

const YESTERDAY_STRIP = /Dün yapılanları/;
const WELCOME_BACK = 'Yeniden hoş geldiniz.';

/** A family that ticked its one task on the first day and then went quiet until `returnDay`. */
async function comeBackOn(world, returnDay) {
  const { parent, child, task } = await startWithOneTask(world);
  await world.mark(parent, task, FIRST_DAY);
  const phone = await world.phoneOf(parent);
  await world.travelTo(returnDay);
  await phone.restart();
  const streak = async () => (await parent.get(`/children/${child.id}/streaks`)).current;
  return { phone, parent, child, streak };
}

test("last night's claims wait, and are confirmed singly, handed back or confirmed together", async ({
  world,
}) => {
  const parent = await world.founder();
  const [can] = (await addSampleFamily(parent)).children;
  await world.travelTo(FIRST_DAY, '23:50');
  for (const task of can.tasks.slice(0, 5)) await world.mark(parent, task, FIRST_DAY, 'claimed');
  await world.travelTo('2027-01-14', '07:30');
  const phone = await world.phoneOf(parent);
  await expectBalance(phone, 'Can', 0);
  await showClaims(phone);
  await expect(text(group(phone, 'Can'), 'puan · Dün')).toHaveCount(5);
  await expectAccessible(phone);

  await taskRow(phone, 'Yüzünü yıka').click();
  await expect(text(phone, 'Şöyle diyebilirsiniz')).toBeVisible();
  await button(phone, 'Birlikte bakalım: Can, Yatağını topla').click();
  await expect(text(phone, '“Önceki günler” sayfasında')).toBeVisible();
  await button(phone, 'Hepsini onayla: Can').click();
  await expect(text(phone, 'Şöyle diyebilirsiniz')).toBeVisible();
  await tab(phone, 'Sabah').click();
  await expectBalance(phone, 'Can', 3 + 5 + 2 + 8);
  await showClaims(phone);
  await expect(text(phone, 'Onay bekleyen görev yok')).toBeVisible();
});

test("yesterday's task is one tap away, earns its full points and mends the streak", async ({
  world,
}) => {
  const { phone, streak } = await comeBackOn(world, '2027-01-15');
  expect(await streak()).toBe(0);
  await button(phone, YESTERDAY_STRIP).click();
  await expectAccessible(phone);
  await taskRow(phone, 'İşaretlenmedi').click();
  await expectBalance(phone, 'Elif', 20);
  await expect.poll(streak).toBe(2);

  await button(phone, 'Önceki gün').click();
  await taskRow(phone, 'Dişlerini fırçala').click();
  await expect(text(phone, 'Bu puanlar artık çocuğunuzun.')).toBeVisible();
  await button(phone, 'Geri').click();
  await expectBalance(phone, 'Elif', 20);
  await expect(button(phone, YESTERDAY_STRIP)).toBeHidden();
});

test('a rest day set afterwards keeps the streak, and can be removed', async ({ world }) => {
  const { phone, streak } = await comeBackOn(world, '2027-01-15');
  await button(phone, 'Dinlenme günleri').click();
  await field(phone, 'İlk gün').fill('16.1.2072');
  await field(phone, 'İlk gün').fill('16.1.2027');
  await expect(field(phone, 'Son gün')).toHaveValue('16.01.2027');
  await field(phone, 'Son gün').fill('15.1.2027');
  await button(phone, 'Dinlenme günü ekle').click();
  await expect(text(phone, 'Son gün, ilk günden önce olamaz.')).toBeVisible();

  await field(phone, 'İlk gün').fill('14/01/2027');
  await expect(text(phone, 'Son gün, ilk günden önce olamaz.')).toBeHidden();
  await button(phone, 'Dinlenme günü ekle').click();
  await expect.poll(streak).toBe(1);
  await expectAccessible(phone);
  await button(phone, 'Kaldır: Elif, 14.01.2027 – 15.01.2027').click();
  await expect(text(phone, 'seri orada sona erer')).toBeVisible();
  await button(phone.getByRole('dialog'), 'Kaldır').click();
  await expect.poll(streak).toBe(0);
});

test('rest days are ended early, and the streak goes on', async ({ world }) => {
  const { phone, parent, child, streak } = await comeBackOn(world, '2027-01-17');
  await addRow(parent, 'rest-days', { childId: child.id, from: '2027-01-14', to: '2027-01-20' });
  await button(phone, 'Dinlenme günleri').click();
  await button(phone, 'Bugün bitsin: Elif, 14.01.2027 – 20.01.2027').click();
  await expect(button(phone, 'Kaldır: Elif, 14.01.2027 – 17.01.2027')).toBeVisible();
  await world.travelTo('2027-01-18');
  expect(await streak()).toBe(1);
});

test('a phone that was closed while the other parent ticked offers nothing, however slow its line', async ({
  world,
}) => {
  const { parent, task } = await startWithOneTask(world);
  await world.mark(parent, task, FIRST_DAY);
  const phone = await world.phoneOf(parent, { serviceWorkers: 'block' });
  await phone.waitForFunction(() => localStorage.getItem('aile.cache.000'));
  await phone.goto('about:blank');
  for (const day of daysIn({ from: '2027-01-14', to: '2027-01-18' })) {
    await world.travelTo(day);
    await world.mark(parent, task, day);
  }
  await phone.routeWebSocket('**/live', () => {});
  await phone.route(/\/(sync|instances)/, () => {});
  const answer = phone.waitForResponse('**/absence');
  await phone.goto('/pano');
  await answer;
  await expect(button(phone, YESTERDAY_STRIP)).toBeVisible();
  await expectBalance(phone, 'Elif', 10);
  await expect(text(phone, WELCOME_BACK)).toBeHidden();
});

test.describe('after three days away, one card', () => {
  test('calls them rest days', async ({ world }) => {
    const { phone, streak } = await comeBackOn(world, '2027-01-17');
    await expect(text(phone, '14 Ocak – 16 Ocak')).toBeVisible();
    await expectAccessible(phone);
    await button(phone, 'Dinlenme günü say').click();
    await expect(text(phone, 'Elif için güncel seri: 1 gün.')).toBeVisible();
    await expect(text(phone, WELCOME_BACK)).toBeHidden();
    expect(await streak()).toBe(1);
  });

  test('stays until it is answered, whatever is ticked meanwhile', async ({ world }) => {
    const { phone, streak } = await comeBackOn(world, '2027-01-17');
    await button(phone, 'O günleri işaretle').click();
    await button(phone, 'Geri').click();
    await taskRow(phone, 'Dişlerini fırçala').click();
    await expect.poll(streak).toBe(1);
    await world.travelTo('2027-01-18', '07:30');
    await phone.restart();
    await button(phone, 'Dinlenme günü say').click();
    await expect.poll(streak).toBe(2);
  });

  test("is matched by the day list's button, which suggests the whole absence", async ({
    world,
  }) => {
    const { phone, streak } = await comeBackOn(world, '2027-03-01');
    await button(phone, 'Bugünden devam et').click();
    await button(phone, YESTERDAY_STRIP).click();
    await button(phone, 'Dinlenme günü say').click();
    await expect(field(phone, 'İlk gün')).toHaveValue('14.01.2027');
    await button(phone, 'Dinlenme günü ekle').click();
    await expect.poll(streak).toBe(1);
  });

  test('opens the first of them for ticking', async ({ world }) => {
    const { phone } = await comeBackOn(world, '2027-01-17');
    await button(phone, 'O günleri işaretle').click();
    await expect(text(phone, '14 Ocak Perşembe')).toBeVisible();
    await taskRow(phone, 'Dişlerini fırçala').click();
    await expectBalance(phone, 'Elif', 20);
  });

  test('goes on from today, and does not ask again', async ({ world }) => {
    const { phone } = await comeBackOn(world, '2027-01-17');
    await button(phone, 'Bugünden devam et').click();
    await expect(text(phone, WELCOME_BACK)).toBeHidden();
    await Promise.all([phone.waitForResponse('**/absence'), phone.restart()]);
    await expectBalance(phone, 'Elif', 10);
    await expect(text(phone, WELCOME_BACK)).toBeHidden();
  });
});
