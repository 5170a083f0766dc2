import {
  dayLine,
  elifWithThePhone,
  expectChildHome,
  expectOwnPoints,
  hear,
  knock,
  linesFor,
  openTask,
} from './support/childMode';
import {
  addRow,
  button,
  expect,
  expectAccessible,
  FIRST_DAY,
  group,
  showClaims,
  signUpPartner,
  syncAll,
  tab,
  test,
  text,
} from './support/world';

const WANT_PICNIC = 'Bunu istiyorum: Parkta piknik';

async function claimedDays(parent) {
  const { instances } = await syncAll(parent);
  return instances.filter(({ status }) => status === 'claimed').map(({ date }) => date);
}

test('check 6: a request is blocked at 10 points, and a decline brings 20 back', async ({
  world,
}) => {
  const { phone, parent, teeth, room } = await elifWithThePhone(world);
  await world.mark(parent, teeth, FIRST_DAY);
  await hear(phone, 'Puanların geldi!', 'Yeni rozet!');
  await tab(phone, 'Ödüller').click();
  await expectOwnPoints(phone, 10);
  await expect(text(phone, 'Bu ödüle 5 puan kaldı.')).toBeVisible();
  await expect(button(phone, WANT_PICNIC)).toBeHidden();

  await world.mark(parent, room, FIRST_DAY);
  await hear(phone, 'Puanların geldi!', 'Görevlerin bitti!');
  await button(phone, WANT_PICNIC).click();
  await button(phone, 'Vazgeçtim').click();
  await expectOwnPoints(phone, 20);

  await phone.goOffline();
  await button(phone, WANT_PICNIC).click();
  await button(phone, 'Evet, istiyorum').click();
  await expect(text(phone, 'Bağlantı yok. İnternet gelince yine deneyebilirsin.')).toBeVisible();
  await expectAccessible(phone);
  await phone.goOnline();
  await button(phone, 'Evet, istiyorum').click();
  await hear(phone, 'İsteğini gönderdik');
  await expectOwnPoints(phone, 5);
  await expect(group(phone, 'İsteklerin')).toContainText('Parkta piknik');
  await expect(text(phone, '15 puan ayrıldı')).toBeVisible();
  await expectAccessible(phone);

  const otherPhone = await world.phoneOf(await signUpPartner(parent));
  await tab(otherPhone, 'Ödüller').click();
  await button(otherPhone, /^Şimdi değil/).click();
  await expect(text(phone, '15 puanın yine sende.')).toBeVisible();
  await expectAccessible(phone);
  await hear(phone, 'Puanların sende');
  await expectOwnPoints(phone, 20);
  await phone.restart();
  await expectOwnPoints(phone, 20);
  await expectChildHome(phone);
});

test('a claim made offline waits over a restart and midnight, and is then paid', async ({
  world,
}) => {
  const { phone, parent, room } = await elifWithThePhone(world);
  await phone.goOffline();
  await openTask(phone, 'Odanı topla').click();
  await expect(group(phone, 'Odanı topla: onay bekliyor')).toBeVisible();
  await phone.restart();
  await expect(group(phone, 'Odanı topla: onay bekliyor')).toBeVisible();
  await expectOwnPoints(phone, 0);

  await world.travelTo('2027-01-14', '07:30');
  await phone.restart();
  await expect(phone.getByRole('heading', { level: 2 })).toHaveText(['Sabah', 'Akşam']);
  await expect(openTask(phone, 'Odanı topla')).toBeVisible();
  await expect(text(phone, '1 görev ailenin onayını bekliyor')).toBeVisible();

  await phone.goOnline();
  await expect.poll(() => claimedDays(parent)).toEqual([FIRST_DAY]);
  await world.mark(parent, room, FIRST_DAY);
  await hear(phone, 'Puanların geldi!', 'Yeni rozet!');
  await expectOwnPoints(phone, 10);
});

test('a claim moves no tile, and one that is handed back leaves no trace', async ({ world }) => {
  const { phone, parent, room } = await elifWithThePhone(world);
  const allButTheLine = async () =>
    (await phone.locator('body').ariaSnapshot()).replace(/- status.*/, '');
  await expect(phone.getByRole('heading', { level: 2 })).toHaveText(['Akşam', 'Sabah']);
  const before = await allButTheLine();
  const place = await openTask(phone, 'Odanı topla').boundingBox();

  await openTask(phone, 'Odanı topla').dblclick();
  expect(await group(phone, 'Odanı topla: onay bekliyor').boundingBox()).toEqual(place);
  await expect(dayLine(phone)).toHaveText(linesFor('claimed'));
  await expect.poll(() => claimedDays(parent)).toEqual([FIRST_DAY]);

  await world.travelTo(FIRST_DAY, '18:30');
  await world.mark(parent, room, FIRST_DAY, 'returned');
  await expect.poll(allButTheLine).toBe(before);
  await expect(dayLine(phone)).toHaveText(linesFor('hello'));
});

test('each piece of good news is celebrated once, also after child mode was closed', async ({
  world,
}) => {
  const { phone, parent, teeth, room } = await elifWithThePhone(world);
  await openTask(phone, room.title).click();
  await openTask(phone, teeth.title).click();
  await expect(dayLine(phone)).toHaveText(linesFor('allClaimed'));
  await knock(phone);
  await showClaims(phone);
  await button(phone, 'Hepsini onayla: Elif').click();
  await button(phone, 'Çocuk Modu').click();
  await expect(text(phone, '+20 puan')).toBeVisible();
  await expect(text(phone, 'Şöyle diyebilirsiniz')).toBeHidden();
  await expectAccessible(phone);
  await hear(phone, 'Puanların geldi!', 'Görevlerin bitti!', 'Yeni rozet!');

  await world.travelTo(FIRST_DAY, '18:30');
  await world.mark(parent, room, FIRST_DAY, 'pending');
  await expectOwnPoints(phone, 10);
  await world.mark(parent, room, FIRST_DAY);
  await expectOwnPoints(phone, 20);

  await tab(phone, 'Ödüller').click();
  await button(phone, WANT_PICNIC).click();
  await button(phone, 'Evet, istiyorum').click();
  await expect(text(phone, 'İsteğini gönderdik')).toBeVisible();
  const [request] = (await syncAll(parent)).redemptions;
  await parent.post(`/redemptions/${request.id}/approve`);
  await hear(phone, 'Yeni rozet!');
  await expect(text(phone, 'Ödül senin!')).toBeVisible();
  await phone.restart();
  await expectOwnPoints(phone, 5);
  await tab(phone, 'Rozetler').click();
  await expect(group(phone, 'İlk ödül')).toContainText('ilk ödülünü aldın');
});

test('days away and a rest day each have their kind line', async ({ world }) => {
  const { phone, parent, child } = await elifWithThePhone(world);
  await world.travelTo('2027-01-18');
  await phone.restart();
  await expect(dayLine(phone)).toHaveText(linesFor('back'));
  await addRow(parent, 'rest-days', { childId: child.id, from: '2027-01-18', to: '2027-01-18' });
  await expect(dayLine(phone)).toHaveText(linesFor('rest'));
  await expect(openTask(phone, 'Odanı topla')).toBeVisible();
});
