import { mkdir } from 'node:fs/promises';
import { createCertificate } from '../backend/test/operations/support/certificate';
import { startWithOneTask } from './support/sampleFamily';
import {
  addRow,
  expect,
  expectBalance,
  FIRST_DAY,
  signInAs,
  signUpPartner,
  syncAll,
  tab,
  taskRow,
  test,
} from './support/world';

const BRUSHING = 'Dişlerini fırçala';
const TABS = ['Kütüphane', 'Ödüller', 'Raporlar', 'Ayarlar', 'Pano'];

/** Loads the app anew, and notes every origin that it asks and all that its policy blocks. */
async function watch(phone) {
  const seen = { origins: new Set(), blocked: [] };
  for (const event of ['request', 'websocket']) {
    phone.on(event, (call) => seen.origins.add(new URL(call.url()).origin));
  }
  await phone.exposeFunction('noteBlocked', (directive) => seen.blocked.push(directive));
  await phone.addInitScript(() =>
    addEventListener('securitypolicyviolation', (it) => window.noteBlocked(it.effectiveDirective)),
  );
  await phone.reload();
  return seen;
}

test.describe('over TLS', () => {
  test.use({
    // eslint-disable-next-line no-empty-pattern -- Playwright asks for a pattern here.
    serverSettings: async ({}, use, { outputDir }) => {
      await mkdir(outputDir, { recursive: true });
      await use((await createCertificate(outputDir)).settings);
    },
  });

  test('the app works under its content policy, and asks no other host', async ({ world }) => {
    const { url } = world.server;
    const { parent } = await startWithOneTask(world);
    const direct = { baseURL: url, ignoreHTTPSErrors: true };
    const phone = await world.openPhone('/', direct);
    const seen = await watch(phone);
    await signInAs(phone, parent.credentials);
    for (const name of TABS) await tab(phone, name).click();

    const otherPhone = await world.phoneOf(await signUpPartner(parent), direct);
    await taskRow(otherPhone, BRUSHING).click();
    await expectBalance(phone, 'Elif', 10);
    expect(seen).toEqual({ origins: new Set([url, url.replace('https', 'wss')]), blocked: [] });
  });
});

test('the content policy stops a script in the page, and a call to another origin', async ({
  world,
}) => {
  // The phone's line has a port of its own, so the server's address is another origin.
  const phone = await world.openPhone();
  const seen = await watch(phone);
  await phone.evaluate(async (elsewhere) => {
    document.head.append(Object.assign(document.createElement('script'), { text: 'void 0' }));
    await fetch(`${elsewhere}/health`).catch(() => {});
  }, world.server.url);
  await expect.poll(() => seen.blocked).toEqual(['script-src-elem', 'connect-src']);
});

for (const signedIn of ['before', 'after']) {
  test(`a phone that signed in ${signedIn} the backup sends its unsent marks after a restore`, async ({
    world,
  }) => {
    const { server } = world;
    const { parent, child } = await startWithOneTask(world);
    const earlyPhone = signedIn === 'before' && (await world.signedInPhoneOf(parent));
    expect(await server.run('backup', 'backup.sqlite')).toMatchObject({ code: 0 });
    const phone = earlyPhone || (await world.signedInPhoneOf(parent));

    const later = await addRow(parent, 'tasks', { childId: child.id, title: 'Oku', points: 3 });
    await world.mark(parent, later, FIRST_DAY);
    await expectBalance(phone, 'Elif', 3);
    await phone.goOffline();
    await taskRow(phone, BRUSHING).click();
    await expectBalance(phone, 'Elif', 13);

    await server.restart(() => server.run('restore', 'backup.sqlite'));
    await phone.goOnline();
    if (!earlyPhone) await signInAs(phone, parent.credentials);
    await expect.poll(async () => (await syncAll(parent)).children[0].pointsBalance).toBe(10);
    await expectBalance(phone, 'Elif', 10);
    await expect(taskRow(phone, BRUSHING)).toBeChecked();
    await expect(taskRow(phone, later.title)).toBeHidden();
  });
}
