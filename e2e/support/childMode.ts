import { readFileSync } from 'node:fs';
import { addRow, button, expect, tab } from './world';

export const PIN = '2580';

export const heading = (phone, name) => phone.getByRole('heading', { name, exact: true });
export const openTask = (phone, title) => button(phone, new RegExp(`^Yaptım! ${title},`));
export const dayLine = (phone) => phone.getByRole('main').getByRole('status');

const TEXTS = new URL('../../frontend/src/locales/tr.json', import.meta.url);

/** Matches any of a moment's lines for a child of 6 to 8. */
export function linesFor(moment: string) {
  const lines = JSON.parse(readFileSync(TEXTS, 'utf8')).childMode.lines[moment]['6-8'];
  return new RegExp(`^(${lines.join('|').replace(/[.?]/g, '\\$&')})$`);
}

export async function tapPin(phone, pin = PIN) {
  for (const digit of pin) await button(phone, digit).click();
}

export async function setPin(phone, pin = PIN) {
  await expect(heading(phone, 'Yeni bir PIN belirleyin')).toBeVisible();
  await tapPin(phone, pin + pin);
}

/** From the Board of a parent who has no PIN yet. `name` is for a family with several children. */
export async function handOver(phone, name?: string) {
  await button(phone, 'Çocuk Modu').click();
  if (name) await button(phone, name).click();
  await setPin(phone);
  await expect(heading(phone, 'Çocuk Modu')).toBeHidden();
}

export async function knock(phone, pin = PIN) {
  await button(phone, 'Ebeveyn çıkışı').click();
  await tapPin(phone, pin);
}

export async function expectChildHome(phone) {
  await expect(tab(phone, 'Bugün')).toBeVisible();
  await expect(tab(phone, 'Pano')).toBeHidden();
}

export async function expectOwnPoints(phone, points: number) {
  await expect(phone.getByRole('img', { name: /^\d+ puan$/ }).first()).toHaveAccessibleName(
    `${points} puan`,
  );
}

/** Waits for each of these pages in turn, and taps it away. */
export async function hear(phone, ...titles: string[]) {
  for (const title of titles) {
    await expect(heading(phone, title)).toBeVisible();
    await button(phone, 'Tamam').click();
  }
}

/** Elif, who is 7, has her parent's phone. She has two 10-point tasks, and a reward costs 15. */
export async function elifWithThePhone(world) {
  const parent = await world.founder();
  const child = await addRow(parent, 'children', { color: '#F6B5C5' });
  const teeth = await addRow(parent, 'tasks', { childId: child.id });
  const room = await addRow(parent, 'tasks', {
    childId: child.id,
    title: 'Odanı topla',
    slot: 'evening',
  });
  const reward = await addRow(parent, 'rewards');
  const phone = await world.phoneOf(parent);
  await handOver(phone);
  await expectChildHome(phone);
  return { parent, child, teeth, room, reward, phone };
}
