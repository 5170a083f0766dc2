import { addRow, expect, expectBalance, signInAs, syncAll, taskRow, test } from './support/world';

async function newFamily(world) {
  const founder = await world.founder();
  const child = await addRow(founder, 'children');
  for (const title of ['Su iç', 'Kitap oku'])
    await addRow(founder, 'tasks', { childId: child.id, title });
  return founder;
}

async function secondTabOf(phone) {
  const page = await phone.context().newPage();
  await page.goto('/');
  return page;
}

test('a tick made offline in a tab that is then closed is sent by another tab', async ({
  world,
}) => {
  const founder = await newFamily(world);
  const first = await world.phoneOf(founder);
  const second = await secondTabOf(first);
  await expectBalance(second, 'Elif', 0);

  await first.goOffline();
  await taskRow(first, 'Su iç').click();
  await taskRow(second, 'Kitap oku').click();
  await second.close();
  await expectBalance(first, 'Elif', 20);

  await first.goOnline();
  await expect.poll(async () => (await syncAll(founder)).children[0].pointsBalance).toBe(20);
});

test('signing in reaches a tab that was already open', async ({ world }) => {
  const founder = await newFamily(world);
  const first = await world.openPhone();
  const second = await secondTabOf(first);
  await signInAs(first, founder.credentials);
  await expectBalance(second, 'Elif', 0);
  await expectBalance(first, 'Elif', 0);
});
