import { handOver, heading, hear, knock, openTask } from './support/childMode';
import { addRow, button, expect, expectAccessible, FIRST_DAY, tab, test } from './support/world';

const TODAY = '2027-01-25';
const CHILDREN = [
  { name: 'Can', birthDate: '2022-06-02', points: 61 },
  { name: 'Elif', birthDate: '2018-05-04', points: 67 },
  { name: 'Umut', birthDate: '2016-03-03', points: 71 },
  { name: 'Deniz', birthDate: '2012-09-20', points: 79 },
];

const NEVER_SHOWN = {
  'a missed task': /Kaleci antrenmanı|işaretlenmedi|İşaretlenmedi|Dün/,
  'a percentage or a score': /%|yüzde|\d ?\/ ?\d|progressbar/,
  'a streak that ended': /(?<!\d)3 gün|uzun seri/,
  'a note': /alerji|Doktor/,
  "a parent's control": /Ayarlar|Düzenle|"Sil|Onayla(?!n)|textbox/,
  "a parent's form of address": /s[iı]n[iı]z|deneyin/,
};

/** Each child had a streak of three days, then nine days of missed tasks, and has two notes. */
async function familyWithLapses(world) {
  const parent = await world.founder();
  await parent.put('/me', { notesConsent: true });
  await addRow(parent, 'rewards');
  await addRow(parent, 'rewards', { title: 'Lunapark', cost: 1000 });
  const children = [];
  for (const { points, ...draft } of CHILDREN) {
    const { id: childId } = await addRow(parent, 'children', {
      ...draft,
      color: '#8EB7E8',
      note: 'Fıstık alerjisi',
    });
    await addRow(parent, 'notes', { childId, text: 'Doktor kontrolü' });
    await addRow(parent, 'tasks', { childId, title: 'Kaleci antrenmanı', weekdays: [6, 7] });
    for (const title of ['Kitap oku', 'Su iç'])
      await addRow(parent, 'tasks', { childId, title, weekdays: [1] });
    children.push({ ...draft, points, task: await addRow(parent, 'tasks', { childId, points }) });
  }
  for (const day of [FIRST_DAY, '2027-01-14', '2027-01-15', TODAY]) {
    await world.travelTo(day);
    for (const { task } of children) await world.mark(parent, task, day);
  }
  expect(await parent.get(`/children/${children[0].task.childId}/streaks`)).toEqual({
    current: 0,
    best: 3,
  });
  return { parent, children };
}

async function expectFitFor(child, phone) {
  const page = phone.locator('body');
  const shown = `${await page.innerText()}\n${await page.ariaSnapshot()}`;
  for (const [what, pattern] of Object.entries(NEVER_SHOWN))
    expect(shown, what).not.toMatch(pattern);
  for (const { name, points } of CHILDREN.filter((other) => other.name !== child.name)) {
    expect(shown, "a sibling's figures").not.toMatch(
      new RegExp(`\\b(${name}|${points}|${points * 4})\\b`),
    );
  }

  for (const target of await phone.getByRole('button').or(phone.getByRole('tab')).all()) {
    const { width, height } = await target.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(64);
  }
  await expectAccessible(phone);
}

test('promise 7: at no age does a child see a lapse, a note or a sibling', async ({ world }) => {
  test.slow();
  const { parent, children } = await familyWithLapses(world);
  const phone = await world.phoneOf(parent);
  await handOver(phone, children[0].name);

  for (const [index, child] of children.entries()) {
    const celebration = child.name === 'Deniz' ? 'Onaylandı' : 'Puanların geldi!';
    await expect(heading(phone, celebration)).toBeVisible();
    await expectFitFor(child, phone);
    await hear(phone, celebration);
    await expect(heading(phone, child.name)).toBeVisible();
    await openTask(phone, 'Kitap oku').click();
    for (const part of ['Bugün', 'Ödüller', 'Rozetler']) {
      await tab(phone, part).click();
      await expectFitFor(child, phone);
    }
    await expect(phone.getByRole('main')).toContainText('Bugüne kadar 4 görev tamamladın.');
    await expect(phone.getByRole('group')).toHaveCount(8);

    await knock(phone);
    if (index === 0) await expectAccessible(phone);
    await button(phone, children[index + 1]?.name ?? 'Panoya dön').click();
  }
  await expect(tab(phone, 'Pano')).toBeVisible();
});
