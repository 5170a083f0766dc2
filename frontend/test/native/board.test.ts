import { beforeEach, expect, test } from '@jest/globals';
import { fireEvent, waitFor } from '@testing-library/react-native/pure';
import { addSmallFamily, syncAll } from './support/family';
import { device, happen, launchAs, see, seeText, tap } from './support/steps';

const TEETH = 'Dişlerini fırçala, 10 puan';
let parent;

beforeEach(async () => {
  ({ parent } = await addSmallFamily());
  await launchAs(parent);
});

const serverHolds = (points) =>
  waitFor(async () => expect((await syncAll(parent)).children[0].pointsBalance).toBe(points));

test('a tick credits the points, and a second tap takes them back', async () => {
  await tap(TEETH, 'checkbox');
  await see('checkbox', TEETH, { checked: true });
  await see('button', 'Elif: 10 puan');
  await serverHolds(10);

  await tap(TEETH, 'checkbox');
  await see('button', 'Elif: 0 puan');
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
