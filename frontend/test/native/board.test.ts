import { beforeEach, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { addRow, addSmallFamily, syncAll } from './support/family';
import { device, happen, launchAs, see, seeText, tap } from './support/steps';

const TEETH = 'Dişlerini fırçala, 10 puan';
const A_SECOND_THOUGHT_MS = 800;
let parent, child;

beforeEach(async () => {
  ({ parent, child } = await addSmallFamily());
  await launchAs(parent);
});

const serverHolds = (points) =>
  waitFor(async () => expect((await syncAll(parent)).children[0].pointsBalance).toBe(points));

test('a tick credits the points, and a later tap takes them back', async () => {
  await tap(TEETH, 'checkbox');
  await see('checkbox', TEETH, { checked: true });
  await see('button', 'Elif: 10 puan');
  await serverHolds(10);

  await new Promise((resolve) => setTimeout(resolve, A_SECOND_THOUGHT_MS));
  await tap(TEETH, 'checkbox');
  await see('button', 'Elif: 0 puan');
  await serverHolds(0);
});

test('a task is set aside and brought back, and an Aferin is given and taken back', async () => {
  await tap('Bugün gerek yok: Elif');
  await tap(/^Dişlerini fırçala/);
  await tap('Geri getir: Dişlerini fırçala');
  await see('checkbox', TEETH);

  await tap('Aferin: Elif');
  await tap('+20', 'radio');
  await tap('Puanı ver');
  await serverHolds(20);
  await tap('Geri al: Aferin, 20 puan');
  await serverHolds(0);
});

test('a tick without a network shows at once, and is sent when the phone finds one', async () => {
  await happen(() => device.setNetwork(false));
  await tap(TEETH, 'checkbox');
  await see('button', 'Elif: 10 puan');
  await seeText(/^Bağlantı yok/);
  await serverHolds(0);

  await happen(() => device.setNetwork(true));
  await serverHolds(10);
});

test('a wrong "offline" from the system stops no tick, and no news from the other parent', async () => {
  await happen(() => device.reportNetwork(false));
  await addRow(parent, 'tasks', { childId: child.id, title: 'Kitap oku' });
  await see('checkbox', /Kitap oku/);
  await tap(TEETH, 'checkbox');
  await serverHolds(10);
  expect(screen.queryByText(/^Bağlantı yok/)).not.toBeOnTheScreen();
});

test('the second half of a double tap presses nothing on the screen that the first opened', async () => {
  async function touch(name, timestamp) {
    const target = await see('button', name);
    await happen(() =>
      fireEvent.press(target, { nativeEvent: { pageX: 30, pageY: 90, timestamp } }),
    );
  }
  await touch('Elif: profil', 1000);
  await touch('Geri', 1150);
  await see('tab', 'Takvim');
  await touch('Geri', 2000);
  await see('heading', 'Pano');
});
