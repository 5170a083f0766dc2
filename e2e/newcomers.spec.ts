import { familyOfElif } from './support/oneChild';
import {
  button,
  expect,
  expectAccessible,
  field,
  signInAs,
  signUpParent,
  signUpPartner,
  tab,
  test,
  TEST_PASSWORD,
  text,
} from './support/world';

test('the founder is asked about a joiner until they answer, and a full family shares no code', async ({
  world,
}) => {
  const { parent } = await familyOfElif(world, {});
  const phone = await world.phoneOf(parent);
  const other = await world.phoneOf(await signUpPartner(parent, { displayName: 'Murat' }));
  await phone.restart();
  await expect(text(phone, 'Murat ailenize katıldı')).toBeVisible();
  await expect(text(other, 'ailenize katıldı')).toBeHidden();
  await expectAccessible(phone);
  await button(phone, 'Evet, tanıyorum').click();
  await expect(text(phone, 'ailenize katıldı')).toBeHidden();

  await tab(phone, 'Ayarlar').click();
  await expect(text(phone, 'başka kimse katılamaz')).toBeVisible();
  await expect(button(phone, 'Paylaş')).toBeHidden();
});

test('a stranger is removed with the password, and their phone forgets the family', async ({
  world,
}) => {
  const { parent } = await familyOfElif(world, {});
  const stranger = await world.phoneOf(await signUpPartner(parent));
  const stored = () => stranger.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Elif');
  const phone = await world.phoneOf(parent);
  await button(phone, 'Bu kişiyi tanımıyorum').click();
  await field(phone, 'Onaylamak için şifreniz').fill(TEST_PASSWORD);
  await expectAccessible(phone);
  await button(phone, 'Aileden çıkar').click();

  await expect(text(stranger, 'Artık o ailede değilsiniz.')).toBeVisible();
  await expect.poll(stored).not.toContain('Elif');
  await tab(phone, 'Ayarlar').click();
  await expect(text(phone, /^FAMILY-/)).not.toHaveText(parent.family.inviteCode);
});

test('an unused invitation does not pass to the next account', async ({ world }) => {
  const { family } = await world.founder();
  const phone = await world.openPhone(`/katil/${family.inviteCode}`);
  await signInAs(phone, (await signUpParent(world.server.url)).credentials);
  await expect(field(phone, 'Davet kodu')).toHaveValue(family.inviteCode);
  await button(phone, 'Çıkış yap').click();
  await phone.restart();
  await signInAs(phone, (await signUpParent(world.server.url)).credentials);
  await tab(phone, 'Aileye katıl').click();
  await expect(field(phone, 'Davet kodu')).toHaveValue('');
});

test('a parent with an empty family moves to the one that invites them', async ({ world }) => {
  const { parent } = await familyOfElif(world);
  const phone = await world.phoneOf(await world.founder({ name: 'Deneme' }));
  await phone.goto('/katil/FAMILY-22222222');
  await button(phone, 'Davet eden aileye katıl').click();
  await expect(text(phone, 'Bu davet kodu geçerli değil.')).toBeVisible();
  await expectAccessible(phone);
  await phone.goto(`/katil/${parent.family.inviteCode}`);
  await button(phone, 'Davet eden aileye katıl').click();
  await expect(button(phone, 'Elif: profil')).toBeVisible();
});

test('a parent who was removed by mistake comes back by a new link', async ({ world }) => {
  const { parent } = await familyOfElif(world);
  const partner = await signUpPartner(parent);
  const phone = await world.phoneOf(partner);
  await phone.waitForFunction(() => localStorage.getItem('aile.cache.000'));
  await phone.goto('about:blank');
  const { rows } = await parent.delete(`/parents/${partner.userId}`, { password: TEST_PASSWORD });
  await phone.goto(`/katil/${rows.families[0].inviteCode}`);
  await button(phone, 'Katıl').click();
  await expect(button(phone, 'Elif: profil')).toBeVisible();
});

test('the founder is told of a joiner who has already left', async ({ world }) => {
  const { parent } = await familyOfElif(world);
  const stranger = await signUpPartner(parent);
  await stranger.delete('/me', stranger.credentials);
  const phone = await world.phoneOf(parent);
  await expect(text(phone, 'katıldı ve ayrıldı')).toBeVisible();
  await button(phone, 'Tamam').click();
  await expect(text(phone, 'katıldı ve ayrıldı')).toBeHidden();
});
