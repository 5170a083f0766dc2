import { familyOfElif, openProfile } from './support/oneChild';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  field,
  syncAll,
  tab,
  taskRow,
  test,
  text,
} from './support/world';

/** A phone that hears of other changes only in the replies to its own calls. */
async function deafPhoneOf(world, parent, address) {
  const phone = await world.phoneOf(parent);
  await phone.routeWebSocket('**/live', (socket) => socket.send('{"type":"ready","cursor":0}'));
  await Promise.all([
    phone.waitForResponse(/\/sync/),
    phone.waitForResponse(/\/ensure/),
    phone.goto(address),
  ]);
  return phone;
}

async function saveAndLeave(phone) {
  await button(phone, 'Kaydet').click();
  await tab(phone, 'Pano').waitFor();
}

test("new points keep the other parent's pause", async ({ world }) => {
  const { parent, tasks } = await familyOfElif(world, {});
  const phone = await deafPhoneOf(world, parent, `/gorev?taskId=${tasks[0].id}`);
  await field(phone, 'Puan').fill('7');
  await parent.put(`/tasks/${tasks[0].id}`, { ...tasks[0], active: false });
  await saveAndLeave(phone);
  expect((await syncAll(parent)).tasks).toMatchObject([{ points: 7, active: false }]);
});

test("a tick on a step keeps the other parent's new name for it", async ({ world }) => {
  const { parent, childId } = await familyOfElif(world);
  const { id: goalId } = await addRow(parent, 'goals', { childId });
  const step = await addRow(parent, 'goal-steps', { goalId });
  const phone = await deafPhoneOf(world, parent, '/');
  await openProfile(phone, 'Hedefler');
  await parent.put(`/goal-steps/${step.id}`, { ...step, title: 'Fren yap' });
  await taskRow(phone, step.title).click();
  await expect(taskRow(phone, 'Fren yap')).toBeChecked();
});

test('a child who was just brought back is not erased', async ({ world }) => {
  const { parent, childId } = await familyOfElif(world);
  await parent.delete(`/children/${childId}`);
  const phone = await deafPhoneOf(world, parent, '/ayarlar/silinenler');
  await button(phone, 'Şimdi kalıcı sil').click();
  await parent.post(`/children/${childId}/restore`);
  await button(phone, 'Sil').click();
  await expect(text(phone, 'geri getirildi, bu yüzden silinmedi')).toBeVisible();
  expect((await syncAll(parent)).children).toHaveLength(1);
});

for (const [collection, address, label, column] of [
  ['notes', (row) => `/not/${row.childId}?noteId=${row.id}`, 'Notunuz', 'text'],
  ['tasks', (row) => `/gorev?taskId=${row.id}`, 'Görevin adı', 'title'],
  ['goals', (row) => `/hedef/${row.childId}?goalId=${row.id}`, 'Hedefin adı', 'title'],
]) {
  test(`typed text outlasts the deletion of its row: ${collection}`, async ({ world }) => {
    const { parent, childId } = await familyOfElif(world);
    await parent.put('/me', { notesConsent: true });
    const row = await addRow(parent, collection, { childId });
    const steps =
      collection === 'goals' ? [await addRow(parent, 'goal-steps', { goalId: row.id })] : [];
    const phone = await deafPhoneOf(world, parent, address(row));
    await field(phone, label).fill('Uzun uzun yazdım');
    await parent.delete(`/${collection}/${row.id}`);
    await button(phone, 'Kaydet').click();
    await expect(text(phone, 'Bu kayıt siz yazarken silindi.')).toBeVisible();
    await saveAndLeave(phone);
    const { goalSteps = [], ...rows } = await syncAll(parent);
    expect(rows[collection].filter(({ deletedAt }) => !deletedAt)).toMatchObject([
      { [column]: 'Uzun uzun yazdım' },
    ]);
    expect(goalSteps).toMatchObject(steps.map(({ title }) => ({ title })));
  });
}

test('typed text outlasts the deletion of the child', async ({ world }) => {
  const { parent, childId } = await familyOfElif(world);
  const phone = await world.phoneOf(parent);
  await phone.goto(`/cocuk-bilgileri?childId=${childId}`);
  await field(phone, 'Adı').fill('Elif Su');
  await parent.delete(`/children/${childId}`);
  await expect(text(phone, 'Çocuğun profili siz yazarken silindi.')).toBeVisible();
  await expectAccessible(phone);
  await parent.post(`/children/${childId}/restore`);
  await saveAndLeave(phone);
  await expect(button(phone, 'Elif Su: profil')).toBeVisible();
});

test('text typed during a slow save stays, and is saved into the same note', async ({ world }) => {
  const { parent, childId } = await familyOfElif(world);
  await parent.put('/me', { notesConsent: true });
  const phone = await world.phoneOf(parent);
  await phone.goto(`/not/${childId}`);
  await field(phone, 'Notunuz').fill('fıstık alerjisi');
  const typeOn = (route) =>
    field(phone, 'Notunuz')
      .fill('fıstık alerjisi, süt de')
      .then(() => route.continue());
  await phone.route('**/notes/*', typeOn, { times: 1 });
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'yeniden kaydedin')).toBeVisible();
  await button(phone, 'Geri').click();
  await button(phone, 'Vazgeç').click();
  await saveAndLeave(phone);
  expect((await syncAll(parent)).notes).toMatchObject([{ text: 'fıstık alerjisi, süt de' }]);
});

test('a consent that has ended elsewhere is asked for again', async ({ world }) => {
  const { parent, childId } = await familyOfElif(world);
  await parent.put('/me', { notesConsent: true });
  const phone = await deafPhoneOf(world, parent, `/not/${childId}`);
  await field(phone, 'Notunuz').fill('Solak');
  await parent.put('/me', { notesConsent: false });
  await button(phone, 'Kaydet').click();
  await phone.getByRole('checkbox', { name: /açık rıza/ }).click();
  await saveAndLeave(phone);
  await phone.goto('/notlar');
  await expect(text(phone, 'Yazan: Siz')).toBeVisible();
});

test('a time zone that would end today is asked about first', async ({ world }) => {
  const { parent } = await familyOfElif(world, {});
  const phone = await world.phoneOf(parent, { timezoneId: 'Australia/Sydney' });
  await phone.goto('/ayarlar/aile');
  await button(phone, /^İstanbul/).click();
  await button(phone, /Bu cihazın/).click();
  await button(phone, 'Kaydet').click();
  await expect(phone.getByRole('dialog')).toContainText('14 Ocak Perşembe');
  await button(phone, 'Vazgeç').click();
  expect((await parent.get('/sync')).today).toBe('2027-01-13');
  await button(phone, 'Kaydet').click();
  await button(phone, 'Değiştir').click();
  await tab(phone, 'Pano').waitFor();
  expect((await parent.get('/sync')).today).toBe('2027-01-14');
});

test('a note that both parents rewrite shows the other version first', async ({ world }) => {
  const { parent, childId } = await familyOfElif(world);
  await parent.put('/me', { notesConsent: true });
  const note = await addRow(parent, 'notes', { childId });
  const phone = await world.phoneOf(parent);
  await phone.goto(`/not/${childId}?noteId=${note.id}`);
  await field(phone, 'Notunuz').fill('Solak');
  await parent.put(`/notes/${note.id}`, { ...note, text: 'fıstık alerjisi' });
  await expect(phone.getByRole('alert')).toContainText('fıstık alerjisi');
  await expect(field(phone, 'Notunuz')).toHaveValue('Solak');
  await saveAndLeave(phone);

  await tab(phone, 'Ayarlar').click();
  await button(phone, /^Not iznini geri al/).click();
  await expect(text(phone, '1 not silinecek, 0 not kalacak.')).toBeVisible();
});

test('a retyped step outlasts its removal by the other parent', async ({ world }) => {
  const { parent, childId } = await familyOfElif(world);
  const { id: goalId } = await addRow(parent, 'goals', { childId });
  const step = await addRow(parent, 'goal-steps', { goalId });
  const phone = await deafPhoneOf(world, parent, `/hedef/${childId}?goalId=${goalId}`);
  await field(phone, '1. adım').fill('Fren yap');
  await parent.delete(`/goal-steps/${step.id}`);
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'Bu kayıt artık yok.')).toBeVisible();
  await saveAndLeave(phone);
  expect((await syncAll(parent)).goalSteps).toMatchObject([{ title: 'Fren yap' }]);
});

test('a value that is changed back during a slow save stays changed back', async ({ world }) => {
  const { parent, tasks } = await familyOfElif(world, {});
  const phone = await world.phoneOf(parent);
  await phone.goto(`/gorev?taskId=${tasks[0].id}`);
  await field(phone, 'Puan').fill('7');
  await phone.route(
    '**/tasks',
    (route) =>
      field(phone, 'Puan')
        .fill('10')
        .then(() => route.continue()),
    { times: 1 },
  );
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'yeniden kaydedin')).toBeVisible();
  await saveAndLeave(phone);
  expect((await syncAll(parent)).tasks).toMatchObject([{ points: 10 }]);
});
