import { chip, familyOfElif, loseReply, openProfile } from './support/oneChild';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  field,
  group,
  syncAll,
  taskRow,
  test,
  text,
} from './support/world';

const goalPanel = (phone) => group(phone, 'Bisiklete bin');

async function typeNewGoal(phone, steps) {
  await openProfile(phone, 'Hedefler');
  await button(phone, 'Hedef ekle').click();
  await field(phone, 'Hedefin adı').fill('Bisiklete bin');
  for (const [index, title] of steps.entries()) {
    await field(phone, `${index + 1}. adım`).fill(title);
    await button(phone, 'Adım ekle').click();
  }
}

async function familyWithGoal(world) {
  const { parent, childId } = await familyOfElif(world);
  const { id: goalId } = await addRow(parent, 'goals', { childId });
  const addStep = (fields) => addRow(parent, 'goal-steps', { goalId, ...fields });
  await addStep({ title: 'Dengede dur', done: true });
  return { parent, addStep, openStep: await addStep({ title: 'Pedal çevir', order: 1 }) };
}

test('a goal is achieved when its steps are ticked, and a tick needs a connection', async ({
  world,
}) => {
  const { parent } = await familyOfElif(world);
  const phone = await world.phoneOf(parent);
  await typeNewGoal(phone, ['Dengede dur', 'Pedal çevir']);
  const endDate = field(phone, 'Bitiş tarihi');
  await expect(endDate).toHaveValue('13.02.2027');
  await chip(phone, 'Yıllık').click();
  await expect(endDate).toHaveValue('13.01.2028');
  await endDate.fill('12.01.2027');
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'Bugünü ya da daha sonraki bir günü seçin.')).toBeVisible();
  await expectAccessible(phone);
  await endDate.fill('1.3.2027');
  await chip(phone, 'Aylık').click();
  await button(phone, 'Kaydet').click();

  await expect(goalPanel(phone)).toContainText('Aylık · Bitiş: 01.03.2027');
  await taskRow(phone, 'Dengede dur').click();
  await expect(goalPanel(phone).getByRole('img')).toHaveAccessibleName('2 adımdan 1 tanesi tamam');
  await phone.goOffline();
  await taskRow(phone, 'Pedal çevir').click();
  await expect(phone.getByRole('status')).toContainText('Bağlantı yok');
  await expect(taskRow(phone, 'Pedal çevir')).not.toBeChecked();
  await phone.goOnline();
  await taskRow(phone, 'Pedal çevir').click();
  await expect(goalPanel(phone)).toContainText('Hedef tamamlandı');
  await expectAccessible(phone);
});

test('a save whose reply is lost is whole, and goes on without twins or leftovers', async ({
  world,
}) => {
  const { parent } = await familyOfElif(world);
  const phone = await world.phoneOf(parent);
  await typeNewGoal(phone, ['Kask tak', 'Dengede dur', 'Pedal çevir']);
  await loseReply(phone, '**/goals');
  await button(phone, 'Kaydet').click();
  await expect(phone.getByRole('alert')).toContainText('Bağlantı yok');
  expect((await syncAll(parent)).goalSteps).toHaveLength(3);
  await button(phone, 'Kaldır: 2. adım').click();
  await button(phone, 'Kaydet').click();

  await expect(goalPanel(phone).getByRole('checkbox')).toHaveText(['Kask tak', 'Pedal çevir']);
  expect((await syncAll(parent)).goals).toHaveLength(1);
});

test('renaming a step keeps what the other parent ticked and added meanwhile', async ({
  world,
}) => {
  const { parent, addStep, openStep } = await familyWithGoal(world);
  const phone = await world.phoneOf(parent);
  await openProfile(phone, 'Hedefler');
  await button(phone, 'Düzenle: Bisiklete bin').click();
  await field(phone, '2. adım').fill('Parkta pedal çevir');
  await parent.put(`/goal-steps/${openStep.id}`, { ...openStep, done: true });
  await addStep({ title: 'Fren yap', order: 2 });
  await button(phone, 'Kaydet').click();

  await expect(taskRow(phone, 'Parkta pedal çevir')).toBeChecked();
  await expect(goalPanel(phone).getByRole('checkbox')).toHaveText([/Dengede/, /Parkta/, /Fren/]);
});

test('an expired goal names what was done, and reopens with a new date', async ({ world }) => {
  const { parent } = await familyWithGoal(world);
  await world.travelTo('2027-02-01');
  const phone = await world.phoneOf(parent);
  await openProfile(phone, 'Hedefler');
  const offer = text(phone, '1 adım tamamlandı. Yeni bir tarih seçmek ister misiniz?');
  await expect(offer).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Yeni tarih seç: Bisiklete bin').click();
  await field(phone, 'Bitiş tarihi').fill('01.02.2027');
  await button(phone, 'Kaydet').click();
  await expect(goalPanel(phone)).toContainText('01.02.2027');
  await expect(offer).toBeHidden();
});

test('"Adım ekle" opens a step’s field, in view on a small phone', async ({ world }) => {
  const { parent, childId } = await familyOfElif(world);
  await addRow(parent, 'goals', { childId });
  const phone = await world.phoneOf(parent, { viewport: { width: 360, height: 640 } });
  await openProfile(phone, 'Hedefler');
  await button(phone, 'Adım ekle: Bisiklete bin').click();
  await expect(field(phone, '1. adım')).toBeInViewport({ ratio: 1 });
  await field(phone, '1. adım').fill('Kask tak');
  await button(phone, 'Kaydet').click();
  await expect(goalPanel(phone).getByRole('checkbox')).toHaveText(['Kask tak']);
});

test('a goal with no steps keeps its date, and gains no step, when its period changes', async ({
  world,
}) => {
  const { parent, childId } = await familyOfElif(world);
  await addRow(parent, 'goals', { childId });
  const phone = await world.phoneOf(parent);
  await openProfile(phone, 'Hedefler');
  await button(phone, 'Düzenle: Bisiklete bin').click();
  await chip(phone, 'Yıllık').click();
  await button(phone, 'Kaydet').click();
  await expect(goalPanel(phone)).toContainText('Yıllık · Bitiş: 31.01.2027');
  await expect(goalPanel(phone).getByRole('checkbox')).toHaveCount(0);
});
