import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { enterChildMode } from '../../src/services/childMode';
import { addRow, addSmallFamily, markToday, signUpPartner } from './support/family';
import { device, happen, launchAs, see, seeText, tap } from './support/steps';

const triggers = () => [...device.notifications.values()].map(({ trigger }) => trigger);
const expectTriggers = (expected) => waitFor(() => expect(triggers()).toMatchObject(expected));

/** Elif has this many daily tasks that remind at 19:00. */
async function addFamilyWithReminders(count) {
  device.notificationPermission = { granted: true };
  const { parent, child } = await addSmallFamily();
  const add = () => addRow(parent, 'tasks', { childId: child.id, reminderTime: '19:00' });
  return { parent, child, tasks: await Promise.all(Array.from({ length: count }, add)) };
}

async function addAppointment(parent, child, date) {
  await parent.put('/me', { notesConsent: true });
  return addRow(parent, 'notes', { childId: child.id, type: 'appointment', remind: true, date });
}

test("a phone is asked for permission once the other parent's reminder reaches it", async () => {
  const { parent, child } = await addSmallFamily();
  await launchAs(parent);
  await see('button', 'Elif: profil');
  expect(device.notificationPermission.granted).toBe(false);

  const task = { childId: child.id, weekdays: [6], reminderTime: '19:00' };
  await happen(() => addRow(parent, 'tasks', task));
  await waitFor(() => expect(device.notifications.size).toBe(1));
});

test('ten daily reminders take ten places, and only iOS stops at 64', async () => {
  const { parent, tasks } = await addFamilyWithReminders(10);
  await launchAs(parent);
  await expectTriggers(Array(10).fill({ type: 'daily', hour: 19, minute: 0 }));

  // With today to skip, each takes six weekdays and eight single Wednesdays.
  for (const task of tasks) await markToday(parent, task, 'done');
  await waitFor(() => expect(triggers().filter(({ type }) => type === 'daily')).toEqual([]));
  await waitFor(() => expect(triggers()).toHaveLength(Platform.OS === 'ios' ? 64 : 140));
});

test('a channel that cannot be opened stops neither the question nor a reminder', async () => {
  const { parent } = await addFamilyWithReminders(1);
  device.notificationPermission = { granted: false, canAskAgain: true };
  await device.openChannel.withImplementation(
    () => Promise.reject(new Error('No channel provider')),
    async () => {
      await launchAs(parent);
      await tap('Ayarlar', 'tab');
      await tap('İzin ver');
      await expectTriggers([{ type: 'daily' }]);
    },
  );
});

test('Android 14 is told of exact alarms, and sets its reminders again afterwards', async () => {
  await launchAs((await addFamilyWithReminders(1)).parent);
  await tap('Ayarlar', 'tab');
  await seeText('Bildirimler');
  await expectTriggers([{ type: 'daily' }]);
  const mentions = screen.queryAllByText(/Alarmlar ve hatırlatıcılar/);
  expect(mentions).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  if (Platform.OS === 'ios') return;

  const [before] = device.notifications.values();
  await tap('İzni gözden geçir');
  expect(device.openSystemPage).toHaveBeenCalledWith(
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    { data: 'package:app.ailepanosu' },
  );
  await waitFor(() => expect(device.notifications.get(before.identifier)).not.toBe(before));
});

test('in child mode, only that child’s own task comes up as a banner', async () => {
  const { parent, child } = await addFamilyWithReminders(1);
  const brother = await addRow(parent, 'children', { name: 'Can' });
  await addRow(parent, 'tasks', { childId: brother.id, reminderTime: '19:30' });
  await addAppointment(parent, child, '2027-01-20T09:00:00.000Z');
  await launchAs(parent);
  await waitFor(() => expect(device.notifications.size).toBe(4));

  async function textsWith(behaviour) {
    const texts = [];
    for (const request of device.notifications.values()) {
      if ((await device.handleNotification({ request }))[behaviour])
        texts.push(request.content.body);
    }
    return texts;
  }
  expect(await textsWith('shouldShowBanner')).toHaveLength(4);
  await happen(() => enterChildMode(child.id));
  for (const behaviour of ['shouldShowBanner', 'shouldPlaySound']) {
    expect(await textsWith(behaviour)).toEqual(['Elif için görev zamanı: Dişlerini fırçala']);
  }
  expect(await textsWith('shouldShowList')).toHaveLength(4);
});

test.each(['author', 'other parent'])(
  'an appointment’s reminder moves and ends on the phone of its %s',
  async (owner) => {
    const { parent, child } = await addFamilyWithReminders(0);
    await launchAs(owner === 'author' ? parent : await signUpPartner(parent));
    const at = (...instants) => instants.map((it) => ({ type: 'date', timestamp: Date.parse(it) }));

    const note = await addAppointment(parent, child, '2027-01-20T09:00:00.000Z');
    await expectTriggers(at('2027-01-20T08:00Z', '2027-01-20T09:00Z'));
    await parent.put(`/notes/${note.id}`, { ...note, date: '2027-01-21T12:30:00.000Z' });
    await expectTriggers(at('2027-01-21T11:30Z', '2027-01-21T12:30Z'));
    await parent.delete(`/notes/${note.id}`);
    await expectTriggers([]);
  },
);
