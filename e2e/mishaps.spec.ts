import { heading } from './support/childMode';
import { chip, familyOfElif } from './support/oneChild';
import { startWithOneTask } from './support/sampleFamily';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  FIRST_DAY,
  signInAs,
  signUpPartner,
  syncAll,
  tab,
  tapAgain,
  taskRow,
  test,
  text,
} from './support/world';

async function openTheTask(phone) {
  await button(phone, 'Tüm görevler: Elif').click();
  await button(phone, /Dişlerini fırçala/).click();
}

test('a double tap answers one request, not the one that moves under the thumb', async ({
  world,
}) => {
  const { parent, childId, tasks } = await familyOfElif(world, { points: 50 });
  await world.mark(parent, tasks[0], FIRST_DAY);
  for (const title of ['Sinema', 'Piknik']) {
    const { id: rewardId } = await addRow(parent, 'rewards', { title });
    await parent.post('/redemptions', { id: crypto.randomUUID(), rewardId, childId });
  }
  const phone = await world.phoneOf(parent);
  await tab(phone, 'Ödüller').click();

  await button(phone, /^Şimdi değil/)
    .first()
    .click();
  await expect(button(phone, /^Şimdi değil/)).toHaveCount(1);
  await phone.mouse.down({ clickCount: 2 });
  await phone.mouse.up({ clickCount: 2 });
  await tapAgain(button(phone, /^Onayla/));
  await expect(button(phone, /^Verildi/)).toBeVisible();
});

test('two quick taps on neighbouring tasks tick both', async ({ world }) => {
  const { parent } = await familyOfElif(world, {}, { title: 'Kitap oku' });
  const phone = await world.phoneOf(parent);

  await taskRow(phone, 'Dişlerini fırçala').click();
  // Chrome on Android takes taps up to 100 pixels apart for a double one.
  await taskRow(phone, 'Kitap oku').hover();
  await phone.mouse.down({ clickCount: 2 });
  await phone.mouse.up({ clickCount: 2 });
  await expectBalance(phone, 'Elif', 20);
});

test('an open editor keeps what the other parent saves in its other fields', async ({ world }) => {
  const { parent, child, task } = await startWithOneTask(world);
  const reward = await addRow(parent, 'rewards');
  const partner = await signUpPartner(parent);
  await partner.put('/me', { notesConsent: true });
  const phone = await world.phoneOf(parent);
  const save = () =>
    button(phone, 'Kaydet')
      .click()
      .then(() => tab(phone, 'Pano').waitFor());

  await phone.goto(`/gorev?taskId=${task.id}`);
  await field(phone, 'Puan').fill('7');
  await button(phone, 'Hafta sonu').click();
  await partner.put(`/tasks/${task.id}`, { ...task, title: 'Diş', points: 9, slot: 'night' });
  await expect(chip(phone, 'Gece')).toBeChecked();
  await save();

  await phone.goto(`/odul?rewardId=${reward.id}`);
  await field(phone, 'Ödülün adı').fill('Piknik');
  await partner.put(`/rewards/${reward.id}`, { ...reward, cost: 20 });
  await expect(field(phone, 'Kaç puan?')).toHaveValue('20');
  await save();

  await phone.goto(`/cocuk-bilgileri?childId=${child.id}`);
  await field(phone, 'Adı').fill('Elif Su');
  await partner.put(`/children/${child.id}`, { ...child, note: 'Solak' });
  await expect(field(phone, 'Not (isteğe bağlı)')).toHaveValue('Solak');
  await save();

  expect(await syncAll(parent)).toMatchObject({
    tasks: [{ title: 'Diş', points: 7, slot: 'night', weekdays: [6, 7] }],
    rewards: [{ title: 'Piknik', cost: 20 }],
    children: [{ name: 'Elif Su', note: 'Solak' }],
  });
});

test('a sheet or a question goes with the screen that opened it', async ({ world }) => {
  const { parent, task } = await startWithOneTask(world);
  await addRow(parent, 'rewards');
  const phone = await world.phoneOf(parent);
  const sheet = phone.getByRole('dialog');
  async function expectClosedBy(opener, mishap) {
    await button(phone, opener).click();
    await sheet.waitFor();
    await mishap();
    await expect(sheet).toBeHidden();
  }

  await tab(phone, 'Ödüller').click();
  await expectClosedBy('Kullan: Parkta piknik', () => phone.goBack());
  await openTheTask(phone);
  await expectClosedBy('Görevi sil', () => phone.goBack());
  await button(phone, /Dişlerini fırçala/).click();
  await expectClosedBy('Görevi sil', () => parent.delete(`/tasks/${task.id}`));
  await expect(text(phone, 'Bu kayıt artık yok')).toBeVisible();
  await expectAccessible(phone);
});

test("the browser's back and close buttons ask before dropping typed text", async ({ world }) => {
  const phone = await world.phoneOf((await startWithOneTask(world)).parent);
  await button(phone, 'Görev ekle: Elif').click();
  await field(phone, 'Görevin adı').fill('Kitap oku');
  await phone.goBack();
  await button(phone, 'Vazgeç').click();

  const question = phone.waitForEvent('dialog');
  await phone.close({ runBeforeUnload: true });
  await (await question).dismiss();
  await expect(field(phone, 'Görevin adı')).toHaveValue('Kitap oku');
});

test('before the first sync no screen says that something is empty or gone', async ({ world }) => {
  const { parent, child } = await startWithOneTask(world);
  const phone = await world.openPhone();
  await phone.route(/\/(sync|instances)/, (route) => route.abort());
  await signInAs(phone, parent.credentials);
  await tab(phone, 'Pano').waitFor();
  await phone.goOffline();
  await phone.unrouteAll();

  for (const address of ['oduller', 'notlar', 'dinlenme-gunleri', 'ayarlar', `cocuk/${child.id}`]) {
    await phone.evaluate((path) => history.replaceState(null, '', path), `/${address}`);
    await phone.restart();
    await expect(text(phone, 'Bağlanınca ailenizin bilgileri'), address).toBeVisible();
  }
  await expectAccessible(phone);

  await phone.goOnline();
  await expect(heading(phone, 'Elif')).toBeVisible();
});

test('rest days that are added again, or overlap, become one range', async ({ world }) => {
  const { parent, child } = await startWithOneTask(world);
  for (const day of ['2027-01-11', '2027-01-20'])
    await addRow(parent, 'rest-days', { childId: child.id, from: day, to: day });
  const phone = await world.phoneOf(parent);
  const ranges = () => text(phone, /^\d\d\.01\.2027/);
  async function add(from) {
    await field(phone, 'İlk gün').fill(from);
    await button(phone, 'Dinlenme günü ekle').click();
    await expect(field(phone, 'İlk gün')).toHaveValue('13.01.2027');
  }

  await phone.goto('/dinlenme-gunleri?day=nonsense');
  await expect(field(phone, 'Son gün')).toHaveValue('13.01.2027');
  await add('12.01.2027');
  await add('12.01.2027');
  await expect(ranges()).toHaveText(['20.01.2027', '12.01.2027 – 13.01.2027', '11.01.2027']);
  await add('10.01.2027');
  await expect(ranges()).toHaveText(['20.01.2027', '10.01.2027 – 13.01.2027']);

  await parent.delete(`/children/${child.id}?purge=false`);
  await expect(button(phone, 'İlk çocuğunuzu ekleyin')).toBeVisible();
});

test('an address that a chat app has garbled still opens the app', async ({ world }) => {
  const phone = await world.phoneOf(await world.founder());
  for (const address of ['/katil/%E0%A4%A', '/cocuk/%E0%A4%A', '/gunler/%?day=%']) {
    await phone.goto(address);
    await expect(tab(phone, 'Pano').or(button(phone, 'Geri'))).toBeVisible();
  }
});
