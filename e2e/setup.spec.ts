import { elifWithThePhone, expectChildHome, knock } from './support/childMode';
import {
  button,
  expect,
  expectAccessible,
  field,
  group,
  signInAs,
  signUpAs,
  signUpParent,
  signUpPartner,
  syncAll,
  tab,
  test,
  TEST_PASSWORD,
  text,
} from './support/world';

const NEWCOMER = { email: 'yeni@example.com', password: TEST_PASSWORD };
const CODE = /^FAMILY-[A-Z2-9]{8}$/;

async function openSetup(world) {
  const parent = await signUpParent(world.server.url);
  const phone = await world.openPhone();
  await signInAs(phone, parent.credentials);
  await expect(tab(phone, 'Aileye katıl')).toBeVisible();
  return { parent, phone };
}

async function join(phone, typed) {
  await tab(phone, 'Aileye katıl').click();
  await field(phone, 'Davet kodu').fill(typed);
  await button(phone, 'Katıl').click();
}

test.describe('on a server with a public address', () => {
  test.use({ serverSettings: { PUBLIC_URL: 'https://pano.example.com' } });

  test('check 1: a new account creates a family and gets a code to share', async ({ world }) => {
    const phone = await world.openPhone('/', {
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await signUpAs(phone, NEWCOMER);
    await button(phone, 'Aileyi oluştur').click();
    await expect(text(phone, 'Bu alanı doldurun.')).toBeVisible();
    await expectAccessible(phone);

    await field(phone, 'Aile adı').fill('Yılmaz Ailesi');
    await field(phone, 'Adınız').fill('Ayşe');
    await button(phone, 'Aileyi oluştur').click();
    const code = await text(phone, CODE).innerText();
    await expectAccessible(phone);

    await phone.evaluate(() => void (navigator.share = undefined));
    await button(phone, 'Paylaş').click();
    await expect(text(phone, 'Davet kopyalandı.')).toBeVisible();
    const copied = await phone.evaluate(() => navigator.clipboard.readText());
    expect(copied).toContain(`https://pano.example.com/katil#${code}`);

    await phone.evaluate(() => void (navigator.share = async ({ text }) => (window.shared = text)));
    await button(phone, 'Paylaş').click();
    await expect.poll(() => phone.evaluate(() => window.shared)).toBe(copied);

    await button(phone, 'Panoya geç').click();
    await tab(phone, 'Ayarlar').click();
    await expect(text(phone, 'Ayşe (siz)')).toBeVisible();
    await expect(text(phone, code)).toBeVisible();
  });
});

test('check 2: a second parent joins, and sees a new child within 3 s', async ({ world }) => {
  const founder = await world.founder({ name: 'Demir Ailesi', displayName: 'Ayşe' });
  const first = await world.phoneOf(founder);
  const { phone: second } = await openSetup(world);
  const asTypedInTurkish = founder.family.inviteCode.toLocaleLowerCase('tr').replace('-', '–');
  await join(second, ` ${asTypedInTurkish} `);
  await expect(button(second, 'İlk çocuğunuzu ekleyin')).toBeVisible();

  await button(first, 'İlk çocuğunuzu ekleyin').click();
  await field(first, 'Adı').fill('Elif');
  await field(first, 'Doğum tarihi').fill('04.05.2019');
  await button(first, 'Kaydet').click();
  await expect(group(second, 'Elif')).toBeVisible({ timeout: 3000 });

  for (const [phone, otherParent] of [
    [first, /^Diğer ebeveyn$/],
    [second, /^Ayşe$/],
  ]) {
    await tab(phone, 'Ayarlar').click();
    await expect(text(phone, 'Demir Ailesi')).toBeVisible();
    await expect(text(phone, otherParent)).toBeVisible();
  }
});

test('check 3: a third parent is told that the family is full', async ({ world }) => {
  const founder = await world.founder();
  await signUpPartner(founder);
  const before = await syncAll(founder);

  const { parent, phone } = await openSetup(world);
  await join(phone, founder.family.inviteCode.replace('I', 'İ'));
  await expect(text(phone, 'Aile dolu.')).toBeVisible();
  await expectAccessible(phone);
  expect(await syncAll(founder)).toEqual(before);
  expect((await parent.get('/me')).parent.familyId).toBeNull();
});

test('each way in which joining fails says why, and keeps what was typed', async ({ world }) => {
  const { parent, phone } = await openSetup(world);
  const asked = [];
  phone.on(
    'request',
    (call) => call.url().endsWith('/join') && asked.push(call.postDataJSON().code),
  );

  await button(phone, 'Aileyi oluştur').click();
  await join(phone, 'FAMILY-1234');
  await expect(text(phone, '8 harf ya da rakamdan oluşur')).toBeVisible();

  await phone.goOffline();
  await join(phone, 'Davet kodu: family-abcd2345');
  await expect(text(phone, 'Bağlantı yok.')).toBeVisible();
  await expect(field(phone, 'Davet kodu')).toHaveValue('Davet kodu: family-abcd2345');

  await phone.goOnline();
  await button(phone, 'Katıl').click();
  await expect(text(phone, 'Bu davet kodu geçerli değil.')).toBeVisible();
  expect(asked).toEqual(Array(2).fill('FAMILY-ABCD2345'));
  await tab(phone, 'Aile oluştur').click();
  await expect(text(phone, 'Bu davet kodu geçerli değil.')).toBeHidden();
  await tab(phone, 'Aileye katıl').click();

  await parent.post('/families', { name: 'Başka telefondan' });
  await button(phone, 'Katıl').click();
  await expect(tab(phone, 'Pano')).toBeVisible();
  await expect(text(phone, 'Zaten bir ailedesiniz.')).toBeVisible();
});

test('a link fills in the code, through sign-up and restarts', async ({ world }) => {
  const { inviteCode } = (await world.founder()).family;
  const phone = await world.openPhone(`/katil#${inviteCode}`);
  await expect(button(phone, 'Uygulamada aç')).toBeVisible();
  await expectAccessible(phone);

  await phone.goto('/');
  await expect(text(phone, 'Sizi bekleyen bir aile daveti var.')).toBeVisible();
  await signUpAs(phone, NEWCOMER);
  await expect(field(phone, 'Davet kodu')).toHaveValue(inviteCode);
  await phone.restart();
  await button(phone, 'Katıl').click();
  await expect(button(phone, 'İlk çocuğunuzu ekleyin')).toBeVisible();
  expect(await text(phone, /^Zaten/).count()).toBe(0);

  await phone.goto(`/katil/${inviteCode}`);
  await expect(text(phone, 'Zaten bu ailedesiniz.')).toBeVisible();
  await phone.goto(`/katil/${(await world.founder()).family.inviteCode}`);
  await expect(text(phone, 'Zaten bir ailedesiniz.')).toBeVisible();
  await expect(phone).toHaveURL(/\/pano$/);
});

test('"Uygulamada aç" hands the code to the phone app', async ({ world }) => {
  const phone = await world.openPhone('/katil/family-abcd2345/?from=chat');
  // No app answers the link here, so only the browser's own protocol sees it being asked for.
  const browser = await phone.context().newCDPSession(phone);
  await browser.send('Page.enable');
  const asked = new Promise((resolve) => browser.once('Page.frameRequestedNavigation', resolve));
  await button(phone, 'Uygulamada aç').click({ noWaitAfter: true });
  expect(await asked).toMatchObject({
    url: `ailepanosu://katil/FAMILY-ABCD2345?sunucu=${new URL(phone.url()).origin}`,
  });
});

test('a link opened in child mode is answered only once the parent is back', async ({ world }) => {
  const { phone } = await elifWithThePhone(world);
  await phone.goto('/katil/FAMILY-ABCD2345');
  await expectChildHome(phone);
  expect(await text(phone, /davet/i).count()).toBe(0);

  await knock(phone);
  await expect(text(phone, 'Zaten bir ailedesiniz.')).toBeVisible();
});

test('a cut-off link says so, and a code that was read out in pairs joins', async ({ world }) => {
  const { inviteCode } = (await world.founder()).family;
  const phone = await world.openPhone(`/katil#${inviteCode.slice(0, -3)}`);
  await expect(text(phone, 'davet kodu okunamadı')).toBeVisible();
  await expectAccessible(phone);

  await signUpAs(phone, NEWCOMER);
  await join(phone, `family ${inviteCode.slice(-8).toLowerCase().match(/../g).join(' ')}`);
  await expect(button(phone, 'İlk çocuğunuzu ekleyin')).toBeVisible();
});
