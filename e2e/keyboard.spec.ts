import { chip } from './support/oneChild';
import { startWithOneTask } from './support/sampleFamily';
import {
  button,
  expect,
  expectAccessible,
  expectBalance,
  field,
  group,
  tab,
  taskRow,
  test,
} from './support/world';

async function atTheDesk(world) {
  const { parent } = await startWithOneTask(world);
  return world.phoneOf(parent, { viewport: { width: 1280, height: 800 } });
}

test('Space ticks and chooses, Enter sends a form, and the focus shows', async ({ world }) => {
  const desk = await atTheDesk(world);
  await taskRow(desk, 'Dişlerini fırçala').press('Space');
  await expectBalance(desk, 'Elif', 10);
  await expect(taskRow(desk, 'Dişlerini fırçala')).toHaveCSS('outline-color', 'rgb(100, 80, 184)');
  await expectAccessible(desk);

  await button(desk, 'Görev ekle: Elif').press('Space');
  await chip(desk, 'Gece').press('Space');
  await field(desk, 'Görevin adı').fill('Kitap oku');
  await desk.keyboard.press('Enter');
  await expect(taskRow(group(desk, 'Gece'), 'Kitap oku')).toBeVisible();

  await button(desk, 'Çocuk ekle').press('Enter');
  await field(desk, 'Adı').fill('Can');
  await field(desk, 'Not (isteğe bağlı)').press('Enter');
  await expect(field(desk, 'Not (isteğe bağlı)')).toHaveValue('\n');
  await field(desk, 'Doğum tarihi').fill('2.6.2022');
  await desk.keyboard.press('Enter');
  await expectBalance(desk, 'Can', 0);
});

test('the focus never reaches a tab that is out of sight', async ({ world }) => {
  const desk = await atTheDesk(world);
  await tab(desk, 'Raporlar').click();
  await tab(desk, 'Gün').press('Shift+Tab');
  await expect(tab(desk, 'Ayarlar')).toBeFocused();
});
