import { createCrowdedFamily } from './support/crowdedFamily';
import { enlargeText, expectAllFits } from './support/largeText';
import { addSampleFamily, startWithOneTask } from './support/sampleFamily';
import { tourChildMode, tourParentScreens } from './support/tour';
import {
  button,
  expect,
  expectAccessible,
  tab,
  tapAgain,
  taskRow,
  test,
  text,
} from './support/world';

const SMALL_PHONE = { viewport: { width: 360, height: 740 } };

test('the longest names fit a small phone at twice the text size', async ({ world }) => {
  test.slow();
  const family = await createCrowdedFamily(world);
  const phone = await world.phoneOf(family.parent, { ...SMALL_PHONE, serviceWorkers: 'block' });
  await enlargeText(phone, 2);
  await expect(text(phone, 'Sofraya yardım et').first()).toHaveCSS('font-size', '32px');

  const look = (where) => expectAllFits(phone, where);
  await tourParentScreens(phone, family, look);
  await tourChildMode(phone, family, look);
});

for (const [name, tour] of [
  ["the parents' screens", tourParentScreens],
  ['child mode', tourChildMode],
]) {
  test(`axe finds nothing on ${name} in the dark`, async ({ world }) => {
    test.slow();
    const family = await createCrowdedFamily(world);
    const phone = await world.phoneOf(family.parent, { colorScheme: 'dark' });
    await tour(phone, family, (where) => test.step(where, () => expectAccessible(phone)));
  });
}

test('a notice covers no task and no way back, and a tap puts it away', async ({ world }) => {
  const parent = await world.founder();
  await addSampleFamily(parent);
  const phone = await world.phoneOf(parent, SMALL_PHONE);
  const notice = phone.getByRole('status').getByRole('button');

  await taskRow(phone, 'Odanı topla').first().click();
  const { y, height } = await notice.boundingBox();
  expect(y + height).toBeLessThan((await tab(phone, 'Tümü').boundingBox()).y);
  await notice.click();
  expect(await notice.count()).toBe(0);

  const row = taskRow(phone, 'Çiçekleri sula').first();
  for (const next of [row, tab(phone, 'Ödüller')]) {
    await tapAgain(row);
    await tapAgain(next);
    await expect(notice, 'praise ends with an undo or with its screen').toBeHidden({
      timeout: 3000,
    });
  }
  await tab(phone, 'Pano').click();

  await button(phone, 'Dinlenme günleri').click();
  await button(phone, 'Dinlenme günü ekle').click();
  const back = await button(phone, 'Geri').boundingBox();
  expect((await notice.boundingBox()).x).toBeGreaterThan(back.x + back.width);
});

test('on a phone held sideways the filters scroll away', async ({ world }) => {
  const parent = await world.founder();
  await addSampleFamily(parent);
  const phone = await world.phoneOf(parent, { viewport: { width: 740, height: 360 } });
  await taskRow(phone, 'Odanı topla').nth(2).scrollIntoViewIfNeeded();
  await expect(tab(phone, 'Tümü')).not.toBeInViewport();
});

test("a field's problem shows in the room that a keyboard leaves", async ({ world }) => {
  const { parent } = await startWithOneTask(world);
  const phone = await world.phoneOf(parent, { viewport: { width: 360, height: 380 } });
  await button(phone, 'Görev ekle: Elif').click();
  await button(phone, 'Kaydet').click();
  await expect(text(phone, 'Bu alanı doldurun.')).toBeInViewport({ ratio: 1 });
});
