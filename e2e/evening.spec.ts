import { addSampleFamily } from './support/sampleFamily';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  expectBalance,
  FIRST_DAY,
  group,
  showClaims,
  signUpPartner,
  syncAll,
  tab,
  tapAgain,
  taskRow,
  test,
  text,
  waitForOfflineCopy,
} from './support/world';

const NAMES = ['Can', 'Elif', 'Deniz'];
const MORNING = [0, 1, 2];
const BEFORE_EVENING = [...MORNING, 3, 4];
const TABLE = 5;

/** The app stores itself last, so by then the Board has caught up and will not rearrange. */
async function settledPhoneOf(world, parent, options = {}) {
  const phone = await world.phoneOf(parent, options);
  await waitForOfflineCopy(phone);
  return phone;
}

/** The sample family at 19:30. `marks` gives each child's tasks by status. */
async function evening(world, marks = {}, options = {}) {
  const parent = await world.founder();
  const { children } = await addSampleFamily(parent);
  await world.travelTo(FIRST_DAY, '19:30');
  for (const { tasks } of children)
    for (const [status, places] of Object.entries(marks))
      for (const place of places) await world.mark(parent, tasks[place], FIRST_DAY, status);
  return { parent, children, phone: await settledPhoneOf(world, parent, options) };
}

const rowOf = (phone, name, title) => taskRow(group(phone, name), title);
const placesOf = (rows) => rows.evaluateAll((all) => all.map((it) => it.getBoundingClientRect().y));

async function balancesOf(parent) {
  const { children } = await syncAll(parent);
  return NAMES.map((name) => children.find((child) => child.name === name).pointsBalance);
}

async function countInFirstView(phone, rows) {
  const { y: bottom } = await tab(phone, 'Pano').boundingBox();
  return rows.evaluateAll(
    (all, limit) => all.filter((it) => it.getBoundingClientRect().bottom <= limit).length,
    bottom,
  );
}

test("the first view has every child's progress and five open tasks, with claims waiting", async ({
  world,
}) => {
  const { phone } = await evening(world, { done: BEFORE_EVENING, claimed: [TABLE] });
  await expect(tab(phone, 'Akşam')).toHaveAttribute('aria-selected', 'true');
  for (const name of NAMES) {
    const tile = phone.getByRole('radio', {
      name: `${name}. Bugün 10 görevden 5 tanesi tamam. 1 görev onay bekliyor`,
    });
    await expect(tile).toBeInViewport({ ratio: 1 });
    await expect(tile).toContainText('5/10');
  }
  const open = phone.getByRole('checkbox', { name: /puan$/, checked: false });
  expect(await countInFirstView(phone, open)).toBeGreaterThanOrEqual(5);
  await expectAccessible(phone);
});

test('an evening with all but one task done takes eight taps', async ({ world }) => {
  const { phone, parent } = await evening(world, { done: BEFORE_EVENING });
  const taps = [
    ...NAMES.map((name) => button(phone, `Hepsi tamam: ${name}, Akşam`)),
    rowOf(phone, 'Deniz', 'Çiçekleri sula'),
    tab(phone, 'Gece'),
    ...NAMES.map((name) => button(phone, `Hepsi tamam: ${name}, Gece`)),
  ];
  for (const target of taps) await target.click();

  await expect.poll(() => balancesOf(parent)).toEqual([63, 63, 58]);
});

test('one undo takes back what "Hepsi tamam" ticked, and nothing else', async ({ world }) => {
  const { phone, parent, children } = await evening(world, { claimed: [TABLE] });
  const [can] = children;
  const partner = await signUpPartner(parent);
  await addRow(parent, 'tasks', { childId: can.id, title: 'Resim yap', slot: 'evening' }).then(
    (task) => world.mark(parent, task, FIRST_DAY, 'skipped'),
  );
  await button(phone, 'Geri getir: Resim yap').waitFor();

  await phone.goOffline();
  await button(phone, 'Hepsi tamam: Can, Akşam').dblclick();
  await expectBalance(phone, 'Can', 25);
  await world.mark(partner, can.tasks[7], FIRST_DAY);
  await phone.goOnline();
  await expect.poll(() => balancesOf(parent)).toEqual([25, 0, 0]);

  await tab(phone, 'Gece').click();
  await tab(phone, 'Akşam').click();
  await button(group(phone, 'Can'), 'Akşam · 3 görev tamam').click();
  await button(phone, 'Geri al: Can, Akşam').click();
  await expectBalance(phone, 'Can', 5);
  await expect(rowOf(phone, 'Can', 'Çiçekleri sula')).toBeChecked();
  await expect(rowOf(phone, 'Can', 'Sofraya yardım et')).toHaveAccessibleName(/Onay bekliyor/);
  await expect(button(phone, 'Geri getir: Resim yap')).toBeVisible();
});

test('finished slots are folded, and none folds or moves under the thumb', async ({ world }) => {
  const { phone } = await evening(world, { done: MORNING, claimed: [TABLE] });
  await tab(phone, 'Tümü').click();
  const rows = group(phone, 'Can').getByRole('checkbox');
  await expect(rows).toHaveCount(7);

  const before = await placesOf(phone.getByRole('checkbox'));
  await rowOf(phone, 'Can', 'Sofraya yardım et').click();
  await button(phone, 'Hepsi tamam: Can, Öğle').click();
  await expectBalance(phone, 'Can', 33);
  expect(await placesOf(phone.getByRole('checkbox'))).toEqual(before);

  await button(group(phone, 'Can'), 'Sabah · 3 görev tamam').click();
  await rowOf(phone, 'Can', 'Yüzünü yıka').click();
  await button(group(phone, 'Can'), 'Sabah · 2/3 görev tamam').click();
  await expect(rows).toHaveCount(7);
});

test('a fold that an undo has opened stays open for the next tick', async ({ world }) => {
  const { phone } = await evening(world);
  await button(phone, 'Hepsi tamam: Can, Akşam').click();
  await tab(phone, 'Gece').click();
  await tab(phone, 'Akşam').click();
  await button(phone, 'Geri al: Can, Akşam').click();
  await rowOf(phone, 'Can', 'Odanı topla').click();
  await expectBalance(phone, 'Can', 10);
  await expect(group(phone, 'Can').getByRole('checkbox')).toHaveCount(3);
});

test('the Board follows the clock, but not while a parent is tapping', async ({ world }) => {
  const { phone } = await evening(world);
  async function resumeAt(time) {
    await world.travelTo(FIRST_DAY, time);
    await phone.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
  await resumeAt('19:59:40');
  await phone.getByRole('radio', { name: /^Can/ }).click();
  await resumeAt('20:00:05');
  await rowOf(phone, 'Can', 'Çiçekleri sula').click();
  await expect(tab(phone, 'Akşam')).toHaveAttribute('aria-selected', 'true');

  await resumeAt('21:00');
  await expect(tab(phone, 'Gece')).toHaveAttribute('aria-selected', 'true');
  await expect(group(phone, 'Elif')).toBeVisible();
});

test('a Board that opens from an old cache catches up with what is left', async ({ world }) => {
  const { phone, parent, children } = await evening(world);
  await phone.waitForFunction(() => localStorage.getItem('aile.cache.000'));
  await phone.goOffline();
  for (const { tasks } of children)
    for (const task of tasks.slice(TABLE, TABLE + 3)) await world.mark(parent, task, FIRST_DAY);
  await phone.goto('about:blank');
  await phone.goOnline();
  await phone.goto('/');
  await expect(tab(phone, 'Gece')).toHaveAttribute('aria-selected', 'true');
});

test('"Hepsi tamam" pays no waiting one-off, and its undo is refused whole', async ({ world }) => {
  const { phone, parent, children } = await evening(world);
  const [{ id: childId }] = children;
  const visit = { title: 'Müzeyi gez', slot: 'evening', weekdays: [], onceFrom: FIRST_DAY };
  await addRow(parent, 'tasks', { ...visit, childId });
  await rowOf(phone, 'Can', 'Müzeyi gez').waitFor();
  await tapAgain(button(phone, 'Hepsi tamam: Can, Akşam'));
  await expect.poll(() => balancesOf(parent)).toEqual([25, 0, 0]);

  const { id: rewardId } = await addRow(parent, 'rewards', { cost: 10 });
  await parent.post('/redemptions', { id: crypto.randomUUID(), rewardId, childId });
  await expectBalance(phone, 'Can', 15);
  await tapAgain(button(phone, 'Geri al: Can, Akşam'));
  await expect(text(phone, 'Bu puanlar bir ödül için kullanıldığından')).toBeVisible();
  await expectBalance(phone, 'Can', 15);
});

test('claims are listed by child, stay in place, and none is confirmed unseen', async ({
  world,
}) => {
  const { phone, parent, children } = await evening(world, { claimed: BEFORE_EVENING });
  await phone.getByRole('radio', { name: /^Can/ }).click();
  await expect(tab(phone, 'Onay bekleyenler')).toHaveAccessibleName(/15 görev onay bekliyor/);
  await showClaims(phone);
  const rows = phone.getByRole('checkbox');
  await expect(rows).toHaveCount(15);
  expect(await countInFirstView(phone, rows)).toBeGreaterThanOrEqual(10);
  await expectAccessible(phone);

  const before = await placesOf(rows);
  await rowOf(phone, 'Can', 'Yüzünü yıka').dblclick();
  await button(phone, 'Birlikte bakalım: Can, Kendin giyin').click();
  await world.mark(parent, children[0].tasks[TABLE], FIRST_DAY, 'claimed');
  await button(phone, 'Yeni gelen 1 görevi göster').waitFor();
  expect(await placesOf(rows)).toEqual(before);

  await button(phone, 'Hepsini onayla').click();
  await expect.poll(() => balancesOf(parent)).toEqual([18, 23, 23]);
  await button(phone, 'Yeni gelen 1 görevi göster').click();
  await expect(rows).toHaveText([/Sofraya yardım et/]);
});

test("a double tap, or a tap just after the other parent's, leaves the task ticked", async ({
  world,
}) => {
  const { phone, parent } = await evening(world);
  const other = await settledPhoneOf(world, await signUpPartner(parent));
  await rowOf(phone, 'Can', 'Odanı topla').dblclick();

  // In the page, so that the tap follows the other's tick at once on a busy machine too.
  await rowOf(other, 'Can', 'Çiçekleri sula').evaluate((row) => {
    const flips = new MutationObserver(() => {
      flips.disconnect();
      setTimeout(() => row.click(), 100);
    });
    flips.observe(row, { attributeFilter: ['aria-checked'] });
  });
  await rowOf(phone, 'Can', 'Çiçekleri sula').click();
  await expect(rowOf(other, 'Can', 'Çiçekleri sula')).toBeChecked();

  await tapAgain(rowOf(other, 'Can', 'Sofraya yardım et'));
  for (const each of [phone, other]) await expectBalance(each, 'Can', 25);
});

test('praise covers no button of the Board', async ({ world }) => {
  const { phone } = await evening(world, {}, { viewport: { width: 360, height: 640 } });
  await rowOf(phone, 'Can', 'Odanı topla').click();
  await expect(text(phone, 'Şöyle diyebilirsiniz')).toBeVisible();
  const praise = await phone.getByRole('status').getByRole('button').boundingBox();
  expect(praise.x + praise.width).toBeLessThan((await button(phone, 'Çocuk Modu').boundingBox()).x);
  const { y } = await phone.getByRole('radio', { name: 'Herkes' }).boundingBox();
  expect(praise.y + praise.height).toBeLessThan(y + 8);
});
