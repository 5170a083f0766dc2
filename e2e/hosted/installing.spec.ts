import { startBuiltServer } from '../support/builtServer';
import {
  addRow,
  button,
  expect,
  signInAs,
  signUpFounder,
  waitForOfflineCopy,
} from '../support/world';
import { test } from './support/phones';

// Only a whole browser, outside a private window, installs apps and shows notifications.
test('Chromium offers to install the app, and shows its reminder as a notification', async ({
  afterwards,
  newPhone,
}) => {
  const server = await startBuiltServer('2027-01-13T18:00+03:00');
  afterwards(server.close);
  const parent = await signUpFounder(server.url);
  const child = await addRow(parent, 'children');
  await addRow(parent, 'tasks', { childId: child.id, reminderTime: '19:00' });

  const phone = await newPhone({ permissions: ['notifications'] });
  await phone.clock.setSystemTime(server.now());
  await phone.goto(server.url);
  await waitForOfflineCopy(phone);
  const browser = await phone.context().newCDPSession(phone);
  expect(await browser.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  expect((await browser.send('Page.getAppManifest')).errors).toEqual([]);
  const iosIcon = await phone.locator('link[rel=apple-touch-icon]').getAttribute('href');
  expect((await fetch(server.url + iosIcon)).headers.get('content-type')).toBe('image/png');

  await signInAs(phone, parent.credentials);
  await expect(button(phone, 'Yükle')).toBeVisible();
  await expect(button(phone, 'Elif: profil')).toBeVisible();
  await phone.clock.runFor(1000);
  await phone.clock.setSystemTime('2027-01-13T19:00+03:00');
  const shown = () =>
    phone.evaluate(async () => {
      const notifications = await (await navigator.serviceWorker.ready).getNotifications();
      return notifications.map(({ body }) => body);
    });
  await expect.poll(shown).toEqual(['Elif için görev zamanı: Dişlerini fırçala']);
});
