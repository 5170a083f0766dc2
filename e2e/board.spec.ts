import { familyOfElif } from './support/oneChild';
import { addSampleFamily, startWithOneTask } from './support/sampleFamily';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  expectBalance,
  FIRST_DAY,
  group,
  signUpPartner,
  syncAll,
  tab,
  tapAgain,
  taskRow,
  test,
  text,
} from './support/world';

const BRUSHING = 'Dişlerini fırçala';

test('check 4: a tick credits 10 points on both phones, and an undo takes them back', async ({
  world,
}) => {
  const { parent } = await startWithOneTask(world);
  const phone = await world.phoneOf(parent);
  const otherPhone = await world.phoneOf(await signUpPartner(parent));
  await expectBalance(phone, 'Elif', 0);

  await taskRow(phone, BRUSHING).click();
  await expect(text(phone, 'Şöyle diyebilirsiniz')).toBeVisible();
  for (const each of [phone, otherPhone]) {
    await expectBalance(each, 'Elif', 10);
    await expect(text(each, '1/1')).toBeVisible();
  }

  await tapAgain(taskRow(otherPhone, BRUSHING));
  for (const each of [phone, otherPhone]) {
    await expectBalance(each, 'Elif', 0);
    await expect(taskRow(each, BRUSHING)).not.toBeChecked();
  }
});

test('check 11: a tick made offline reaches the other phone once, after reconnecting', async ({
  world,
}) => {
  const { parent } = await startWithOneTask(world);
  const phone = await world.phoneOf(parent);
  const otherPhone = await world.phoneOf(await signUpPartner(parent));

  await phone.goOffline();
  await taskRow(phone, BRUSHING).click();
  await expectBalance(phone, 'Elif', 10);
  await expect(text(phone, 'Bağlantı yok')).toBeVisible();
  expect((await syncAll(parent)).instances).toMatchObject([{ status: 'pending' }]);

  await phone.goOnline();
  await expect(taskRow(otherPhone, BRUSHING)).toBeChecked();
  await expectBalance(otherPhone, 'Elif', 10);
  await expect(text(phone, 'Bağlantı yok')).toBeHidden();
  expect((await syncAll(parent)).instances).toMatchObject([{ status: 'done' }]);
});

test('an offline tick outlasts a restart and midnight, and counts for its own day', async ({
  world,
}) => {
  const { parent, child } = await startWithOneTask(world);
  const phone = await world.phoneOf(parent);
  await phone.goOffline();
  await taskRow(phone, BRUSHING).click();

  await world.travelTo('2027-01-14', '07:30');
  await phone.restart();
  await expect(text(phone, '14 Ocak Perşembe')).toBeVisible();
  await expect(taskRow(phone, BRUSHING)).not.toBeChecked();
  await expectBalance(phone, 'Elif', 10);

  await phone.goOnline();
  const statuses = async () =>
    Object.fromEntries((await syncAll(parent)).instances.map(({ date, status }) => [date, status]));
  await expect.poll(statuses).toEqual({ [FIRST_DAY]: 'done', '2027-01-14': 'pending' });
  expect(await parent.get(`/children/${child.id}/streaks`)).toEqual({ current: 1, best: 1 });
});

test('an undo is refused, with the reason, once its points are in a reward', async ({ world }) => {
  const { parent, task } = await startWithOneTask(world);
  await addRow(parent, 'rewards', { cost: 10 });
  await world.mark(parent, task, FIRST_DAY);
  const phone = await world.phoneOf(parent);
  await tab(phone, 'Ödüller').click();
  await button(phone, 'Kullan: Parkta piknik').click();
  await button(phone, 'Kullan: Elif').click();

  await tab(phone, 'Pano').click();
  await taskRow(phone, BRUSHING).click();
  await expect(text(phone, 'Bu puanlar bir ödül için kullanıldığından')).toBeVisible();
  await expect(taskRow(phone, BRUSHING)).toBeChecked();
  await expectBalance(phone, 'Elif', 0);
});

test("two taps find one child's bedtime among three children and 30 tasks", async ({ world }) => {
  const parent = await world.founder();
  await addSampleFamily(parent);
  const phone = await world.phoneOf(parent);
  await expect(phone.getByRole('checkbox')).toHaveCount(9);
  await expectAccessible(phone);

  await phone.getByRole('radio', { name: 'Deniz' }).click();
  await tab(phone, 'Gece').click();
  await expect(phone.getByRole('checkbox')).toHaveCount(2);
  await expect(taskRow(group(phone, 'Deniz'), 'Kitap oku')).toBeInViewport();
});

test('a screen that crashes says so in Turkish and leads back', async ({ world }) => {
  const { parent } = await startWithOneTask(world);
  const phone = await world.phoneOf(parent);
  // Whatever is drawn next meets a broken number formatter.
  await phone.evaluate(() => {
    const { replace } = String.prototype;
    function broken(pattern, separator) {
      if (separator === '.') throw new Error('broken');
      return replace.call(this, pattern, separator);
    }
    Object.assign(String.prototype, { replace: broken });
    window.mendNumbers = () => void Object.assign(String.prototype, { replace });
  });
  await button(phone, 'Elif: 0 puan').click();
  await expect(text(phone, 'Bu sayfa açılırken bir sorun çıktı')).toBeVisible();
  await phone.evaluate(() => window.mendNumbers());
  await expectAccessible(phone);

  await button(phone, 'Geri dön').click();
  await expect(taskRow(phone, BRUSHING)).toBeVisible();
});

test('ticks that the server fails to take are shown as unsent until it has them', async ({
  world,
}) => {
  const { parent } = await familyOfElif(world, {});
  const phone = await world.phoneOf(parent);
  const json = { ok: false, error: { code: 'server_fault', message: '' } };
  await phone.route('**/instances/*', (route) => route.fulfill({ status: 500, json }));
  await taskRow(phone, 'Dişlerini fırçala').click();
  const notice = text(phone, '1 işaret henüz gönderilemedi.');
  await expect(notice).toBeVisible();
  await phone.unrouteAll();
  await expect(notice).toBeHidden();
  expect((await syncAll(parent)).children).toMatchObject([{ pointsBalance: 10 }]);
});

test('with storage full, offline ticks take the room of the cache', async ({ world }) => {
  const titles = ['Bir', 'İki', 'Üç', 'Dört'];
  const { parent } = await familyOfElif(world, ...titles.map((title) => ({ title })));
  const phone = await world.phoneOf(parent);
  await phone.waitForFunction(() => localStorage.getItem('aile.cache.000'));
  await phone.goOffline();
  await phone.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler${size}`, 'x'.repeat(size));
      } catch {
        // A smaller piece may still fit.
      }
    }
  });
  for (const title of titles) await taskRow(phone, title).click();
  await phone.restart();
  await phone.goOnline();
  await expect.poll(async () => (await syncAll(parent)).children[0].pointsBalance).toBe(40);
});
