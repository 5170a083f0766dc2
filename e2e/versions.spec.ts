import { expectChildHome, handOver, openTask } from './support/childMode';
import { familyOfElif } from './support/oneChild';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  FIRST_DAY,
  group,
  signInAs,
  syncAll,
  tab,
  taskRow,
  test,
  text,
} from './support/world';

/** For each of these values of ours, what a newer server sends in its place. */
const NEWER = {
  noon: 'brunch',
  social: 'creativity',
  first_task: 'early_bird',
  observation: 'milestone',
  monthly: 'weekly',
};
const OURS = Object.fromEntries(Object.entries(NEWER).map((pair) => pair.reverse()));
const swap = (json, values) => json?.replace(/(?<=:")\w+(?=")/g, (value) => values[value] ?? value);

test("a newer server's values break no screen, and outlast an edit", async ({ world }) => {
  const { parent, childId, tasks } = await familyOfElif(
    world,
    {},
    { title: 'Resim yap', slot: 'noon', area: 'social' },
  );
  await world.mark(parent, tasks[0], FIRST_DAY);
  await parent.put('/me', { notesConsent: true });
  const note = await addRow(parent, 'notes', { childId });
  const goal = await addRow(parent, 'goals', { childId });

  const phone = await world.openPhone();
  await phone.routeWebSocket('/live', (socket) => socket.close());
  await phone.route(/\/(sync|instances|tasks|notes|goals)\b/, async (route) => {
    const response = await route.fetch({ postData: swap(route.request().postData(), OURS) });
    await route.fulfill({ response, body: swap(await response.text(), NEWER) });
  });
  await signInAs(phone, parent.credentials);
  await expect(taskRow(group(phone, 'Diğer'), 'Resim yap')).toBeVisible();
  await tab(phone, 'Raporlar').click();
  await tab(phone, /^Ay$/).click();
  await expect(text(phone, '2 görevden 1 tanesi tamam')).toBeVisible();

  for (const [address, label] of [
    [`/gorev?taskId=${tasks[1].id}`, 'Görevin adı'],
    [`/not/${childId}?noteId=${note.id}`, 'Notunuz'],
    [`/hedef/${childId}?goalId=${goal.id}`, 'Hedefin adı'],
  ]) {
    await phone.goto(address);
    await field(phone, label).fill('Boya yap');
    await button(phone, 'Kaydet').click();
    await expect(tab(phone, 'Pano')).toBeVisible();
  }
  expect(await syncAll(parent)).toMatchObject({
    tasks: expect.arrayContaining([{ ...tasks[1], title: 'Boya yap' }]),
    notes: [{ ...note, text: 'Boya yap' }],
    goals: [{ ...goal, title: 'Boya yap' }],
  });

  await handOver(phone);
  await button(phone, 'Tamam').click();
  await expectChildHome(phone);
  await expect(openTask(phone, 'Boya yap')).toBeVisible();
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
});

test('an outdated page asks to be reloaded, and its ticks arrive after that', async ({ world }) => {
  const { parent } = await familyOfElif(world, {});
  const phone = await world.phoneOf(parent);
  const balance = async () => (await syncAll(parent)).children[0].pointsBalance;
  const prompt = text(phone, 'Uygulamayı güncellemek için sayfayı yenileyin ya da kapatıp açın.');
  await phone.route('**', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'api-version': '0' } }),
  );

  await taskRow(phone, 'Dişlerini fırçala').click();
  await expect(prompt).toBeVisible();
  await expectBalance(phone, 'Elif', 10);
  await expectAccessible(phone);
  expect(await balance()).toBe(0);

  await phone.unrouteAll({ behavior: 'wait' });
  await phone.restart();
  await expect.poll(balance).toBe(10);
  await expect(prompt).toBeHidden();
});
