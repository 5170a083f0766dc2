import { randomUUID } from 'node:crypto';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  FIRST_DAY,
  group,
  signUpPartner,
  tab,
  test,
  text,
} from './support/world';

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
  for (const figure of ['Kazanılan: 50', 'Ayrılan: 30', 'Harcanan: 0', 'İade edilen: 20']) {
    await expect(group(phone, figure)).toBeVisible();
  }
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
