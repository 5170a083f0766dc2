import { familyOfElif } from './support/oneChild';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  FIRST_DAY,
  tab,
  taskRow,
  test,
  text,
} from './support/world';
import { handOver, knock, openTask } from './support/childMode';

const reminder = (phone, words) => phone.getByRole('status').getByText(words);

/** The app plans its reminders once the taps pause. */
async function waitUntil(world, phone, day, time) {
  await phone.clock.runFor(1000);
  await world.travelTo(day, time);
}

test('an open app reminds of what is still to do, day after day, and says that a closed one cannot', async ({
  world,
}) => {
  const drafts = ['Kitap oku', 'Odanı topla'].map((title) => ({ title, reminderTime: '19:00' }));
  const phone = await world.phoneOf((await familyOfElif(world, ...drafts)).parent);
  await taskRow(phone, 'Odanı topla').click();
  await tab(phone, 'Ayarlar').click();
  await expect(text(phone, /Kapalıyken hatırlatma gelmez/)).toBeVisible();

  await waitUntil(world, phone, FIRST_DAY, '19:00');
  await expect(reminder(phone, 'görev zamanı')).toHaveText('Elif için görev zamanı: Kitap oku');
  await expectAccessible(phone);
  await reminder(phone, 'Tamam').click();
  await expect(reminder(phone, 'görev zamanı')).toBeHidden();

  await waitUntil(world, phone, '2027-01-14', '19:00');
  await expect(reminder(phone, 'görev zamanı')).toHaveText(
    /^(Elif için görev zamanı: (Kitap oku|Odanı topla)\s?){2}$/,
  );
});

test('in child mode a brother’s reminder waits for the parent', async ({ world }) => {
  const { parent } = await familyOfElif(world, { title: 'Kitap oku', reminderTime: '19:00' });
  const brother = await addRow(parent, 'children', { name: 'Can' });
  await addRow(parent, 'tasks', { childId: brother.id, reminderTime: '19:00' });
  const phone = await world.phoneOf(parent);
  await handOver(phone, 'Elif');

  await waitUntil(world, phone, FIRST_DAY, '19:00');
  await expect(reminder(phone, 'görev zamanı')).toHaveText('Elif için görev zamanı: Kitap oku');
  await openTask(phone, 'Kitap oku').click();
  await expect(reminder(phone, 'görev zamanı')).toBeHidden();
  await knock(phone);
  await button(phone, 'Panoya dön').click();
  await expect(reminder(phone, 'Can için görev zamanı')).toBeVisible();
});

test("on a shared tablet a child's page shows only their own reminder", async ({ world }) => {
  const { parent } = await familyOfElif(world, { title: 'Kitap oku', reminderTime: '19:00' });
  const brother = await addRow(parent, 'children', { name: 'Can' });
  await addRow(parent, 'tasks', { childId: brother.id, reminderTime: '19:00' });
  const phone = await world.phoneOf(parent);
  await handOver(phone, 'Hepsi');

  await waitUntil(world, phone, FIRST_DAY, '19:00');
  await expect(reminder(phone, 'Can için görev zamanı')).toBeVisible();
  await button(phone, 'Elif').click();
  await expect(reminder(phone, 'görev zamanı')).toHaveText('Elif için görev zamanı: Kitap oku');
});
