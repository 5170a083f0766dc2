import { randomUUID } from 'node:crypto';
import { handOver } from './support/childMode';
import { chip, familyOfElif } from './support/oneChild';
import { addSampleFamily } from './support/sampleFamily';
import {
  addRow,
  allLinesOf,
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  FIRST_DAY,
  group,
  signUpPartner,
  syncAll,
  tab,
  test,
  text,
} from './support/world';

const rewardsOf = async (parent) => (await syncAll(parent)).rewards;

/** Elif has earned 50 points and asked for rewards of 20 and 30. */
async function startWithTwoRequests(world) {
  const parent = await world.founder();
  const childId = (await addRow(parent, 'children')).id;
  await world.mark(parent, await addRow(parent, 'tasks', { childId, points: 50 }), FIRST_DAY);
  const requestIds = [];
  for (const [title, cost] of [
    ['Piknik', 20],
    ['Sinema', 30],
  ]) {
    const rewardId = (await addRow(parent, 'rewards', { title, cost })).id;
    requestIds.push(randomUUID());
    await parent.post('/redemptions', { id: requestIds.at(-1), rewardId, childId });
  }
  return { parent, requestIds };
}

test('requests are counted on the tab, decided, and explained in the balance', async ({
  world,
}) => {
  const phone = await world.phoneOf((await startWithTwoRequests(world)).parent);
  await tab(phone, 'Ödüller, 2 istek bekliyor').click();
  await expectAccessible(phone);
  await button(phone, 'Şimdi değil: Elif, Piknik').click();
  await expect(text(phone, 'Elif · Puanlar iade edildi')).toBeVisible();
  await button(phone, 'Elif: 20 puan').click();
  await expect(text(phone, /^[+−]\d+$/)).toHaveText(['+20', '−30', '−20', '+50']);
  await expect(group(phone, 'Hareketler')).toContainText(/Bugün 18:0\d\sİşaretleyen: Siz/);
  await expectAccessible(phone);

  await button(phone, 'Geri').click();
  await button(phone, 'Onayla: Elif, Sinema').click();
  await expect(tab(phone, 'Ödüller')).toHaveAccessibleName('Ödüller');
  await button(phone, 'Kullan: Sinema').click();
  await expect(text(phone, 'Bu ödüle 10 puan kaldı')).toBeVisible();
  await expect(button(phone, 'Kullan: Elif')).toBeHidden();
  await expectAccessible(phone);
});

test('the parent who decides second is told what the other decided', async ({ world }) => {
  const { parent, requestIds } = await startWithTwoRequests(world);
  const phone = await world.phoneOf(await signUpPartner(parent));
  await phone.route('**/decline', async (route) => {
    await parent.post(`/redemptions/${requestIds[0]}/approve`);
    await route.continue();
  });
  await tab(phone, 'Ödüller').click();
  await button(phone, 'Şimdi değil: Elif, Piknik').click();
  await expect(text(phone, 'Diğer ebeveyn bu isteği az önce onayladı.')).toBeVisible();
  await expectBalance(phone, 'Elif', 0);
});

test('an approved reward waits until it is given, and its points can go back, also months later', async ({
  world,
}) => {
  const { parent } = await startWithTwoRequests(world);
  const phone = await world.phoneOf(parent);
  await tab(phone, 'Ödüller').click();
  await button(phone, 'Kullan: Piknik').click();
  await expect(text(phone, 'İsteği bekliyor; 20 puanla onaylanır')).toBeVisible();
  await button(phone, 'Kullan: Elif').click();
  await button(phone, 'Onayla: Elif, Sinema').click();
  await button(phone, 'Verildi: Elif, Sinema').click();
  await expect(text(phone, 'Elif · Verildi')).toBeVisible();
  await expectAccessible(phone);

  await world.travelTo('2027-04-01');
  const later = await world.phoneOf(parent);
  await tab(later, 'Ödüller').click();
  await button(group(later, 'Verilecek ödüller'), 'Puanları geri ver: Elif, Piknik').click();
  await button(later, 'Elif: 20 puan').click();
  await button(later, 'Puanları geri ver: Sinema').click();
  await button(later.getByRole('dialog'), 'Puanları geri ver').click();
  await expect(text(later, /^[+−]\d+$/)).toHaveText(['+30', '+20', '−30', '−20', '+50']);
  await expect(button(later, /^Puanları geri ver/)).toHaveCount(0);
});

test('"Kullan" that is closed during a slow save and tapped again spends once', async ({
  world,
}) => {
  const { parent, childId, tasks } = await familyOfElif(world, { points: 50 });
  await world.mark(parent, tasks[0], FIRST_DAY);
  await addRow(parent, 'rewards');
  const phone = await world.phoneOf(parent, { serviceWorkers: 'block' });
  const held = [];
  await phone.route('**/redemptions', (route) => held.push(route));
  await tab(phone, 'Ödüller').click();
  for (const tries of [1, 2]) {
    await button(phone, 'Kullan: Parkta piknik').click();
    await button(phone, 'Kullan: Elif').click();
    await expect.poll(() => held.length).toBe(tries);
    await button(phone, 'Kapat').click();
  }
  for (const route of held) await route.fulfill({ response: await route.fetch() });
  await expectBalance(phone, 'Elif', 35);
  expect(await allLinesOf(parent, childId)).toHaveLength(2);
});

test('a reward can be for one child, and the other is not offered it', async ({ world }) => {
  const parent = await world.founder();
  await addSampleFamily(parent);
  const phone = await world.phoneOf(parent);
  await tab(phone, 'Ödüller').click();
  await button(phone, /^Film gecesi/).click();
  for (const name of ['Can', 'Elif']) await phone.getByRole('checkbox', { name }).click();
  await button(phone, 'Kaydet').click();
  await expect(button(phone, 'Film gecesi 40 puan · Deniz')).toBeVisible();

  await tab(phone, 'Pano').click();
  await handOver(phone, 'Can');
  await tab(phone, 'Ödüller').click();
  await expect(group(phone, 'Birlikte kurabiye yapmak')).toBeVisible();
  await expect(group(phone, 'Film gecesi')).toBeHidden();
});

test('a reward needs a whole, positive cost, and can be archived', async ({ world }) => {
  const phone = await world.phoneOf(await world.founder());
  await tab(phone, 'Ödüller').click();
  await expect(text(phone, /^Öneriler$/)).toBeVisible();
  await button(phone, 'Ödül ekle').click();
  await field(phone, 'Ödülün adı').fill('Kamp');
  for (const cost of ['-5', '0', '1.5', 'abc']) {
    await field(phone, 'Kaç puan?').fill(cost);
    await button(phone, 'Kaydet').click();
    await expect(text(phone, '1 ile 100.000 arasında bir tam sayı yazın.')).toBeVisible();
  }
  await expectAccessible(phone);
  await field(phone, 'Kaç puan?').fill('1.250');
  await button(phone, 'Kaydet').click();

  await button(phone, 'Kamp 1.250 puan').click();
  await phone.getByRole('switch', { name: 'Arşivde' }).click();
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'Raflar ödüllerinizi bekliyor')).toBeVisible();
  await tab(phone, 'Arşiv').click();
  await expect(button(phone, 'Kamp 1.250 puan')).toBeVisible();
});

test('an own reward gets a picture from its title, and its price is told in days', async ({
  world,
}) => {
  const { parent } = await familyOfElif(
    world,
    { points: 10 },
    { points: 14, weekdays: [1, 2, 3, 4, 5] },
  );
  await addRow(parent, 'children', { name: 'Can' });
  const phone = await world.phoneOf(parent);
  await tab(phone, 'Ödüller').click();
  await button(phone, 'Ödül ekle').click();
  await field(phone, 'Ödülün adı').fill('Dondurmacıya gitmek');
  await field(phone, 'Kaç puan?').fill('100');
  await expect(text(phone, 'bu puan Elif için yaklaşık 5 günde birikir.')).toBeVisible();
  await button(phone, 'Kaydet').click();
  await expect.poll(() => rewardsOf(parent)).toMatchObject([{ icon: '🍦' }]);

  await button(phone, /^Dondurmacıya gitmek/).click();
  await field(phone, 'Ödülün adı').fill('Pizza');
  await expect(chip(phone, 'Önerilen resim')).toHaveText('🍕');
  await button(phone, 'Kaydet').click();
  await expect.poll(() => rewardsOf(parent)).toMatchObject([{ title: 'Pizza', icon: '🍦' }]);
});

test('a second reward of one name is saved only after a question, and is not asked about again', async ({
  world,
}) => {
  const { parent } = await familyOfElif(world);
  await addRow(parent, 'rewards', { title: 'Piknik', cost: 20 });
  const phone = await world.phoneOf(parent);
  await tab(phone, 'Ödüller').click();
  await button(phone, 'Ödül ekle').click();
  await field(phone, 'Ödülün adı').fill('PIKNIK');
  await button(phone, 'Kaydet').click();
  await expect(phone.getByRole('dialog')).toContainText('“Piknik” dükkânda zaten var: 20 puan.');
  await button(phone, 'Vazgeç').click();
  expect(await rewardsOf(parent)).toHaveLength(1);
  await button(phone, 'Kaydet').click();
  await button(phone, 'Yine de kaydet').click();

  await button(phone, 'PIKNIK 50 puan').click();
  await field(phone, 'Kaç puan?').fill('60');
  await button(phone, 'Kaydet').click();
  await expect(button(phone, 'PIKNIK 60 puan')).toBeVisible();
});

test('a child who is deleted meanwhile leaves no reward for nobody, and no unsaved change', async ({
  world,
}) => {
  const { parent } = await familyOfElif(world);
  const siblings = [];
  for (const name of ['Can', 'Deniz']) siblings.push(await addRow(parent, 'children', { name }));
  await addRow(parent, 'rewards', { title: 'Piknik' });
  const phone = await world.phoneOf(parent);
  const choices = group(phone, 'Kimin için?').getByRole('checkbox');
  await tab(phone, 'Ödüller').click();
  await button(phone, /^Piknik/).click();
  await expect(choices).toHaveCount(3);
  await parent.delete(`/children/${siblings[1].id}`);
  await expect(choices).toHaveCount(2);
  await button(phone, 'Geri').click();

  await button(phone, /^Piknik/).click();
  await choices.first().click();
  await parent.delete(`/children/${siblings[0].id}`);
  await expect(choices).toHaveCount(1);
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'En az birini seçin.')).toBeVisible();
});
