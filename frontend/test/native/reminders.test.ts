import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native/pure';
import { addRow, addSmallFamily } from './support/family';
import { device, happen, launchAs, see } from './support/steps';

test("a phone is asked for permission once the other parent's reminder reaches it", async () => {
  const { parent, child } = await addSmallFamily();
  await launchAs(parent);
  await see('button', 'Elif: profil');
  expect(device.notificationPermission.granted).toBe(false);

  const task = { childId: child.id, weekdays: [6], reminderTime: '19:00' };
  await happen(() => addRow(parent, 'tasks', task));
  await waitFor(() => expect(device.notifications.size).toBe(1));
});
