import { addRow, button, tab } from './world';

/** A family with Elif alone, and a task for each of the given drafts. */
export async function familyOfElif(world, ...drafts) {
  const parent = await world.founder();
  const { id: childId } = await addRow(parent, 'children');
  const tasks = [];
  for (const draft of drafts) tasks.push(await addRow(parent, 'tasks', { childId, ...draft }));
  return { parent, childId, tasks };
}

export async function openProfile(phone, section = 'Takvim', name = 'Elif') {
  await button(phone, `${name}: profil`).click();
  await tab(phone, section).click();
}

export const chip = (scope, name: string) => scope.getByRole('radio', { name, exact: true });

/** The server carries out the nth matching call, and its reply never arrives. */
export async function loseReply(phone, address: string, nth = 1) {
  let seen = 0;
  await phone.route(address, async (route) => {
    seen += 1;
    if (seen !== nth) return route.continue();
    await route.fetch();
    await route.abort();
  });
}
