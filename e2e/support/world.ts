import { test as base, expect, type Browser, type Page } from '@playwright/test';
import { wallClockAt } from '@aile-panosu/core';
import { sendMark, signUpFounder } from '../../backend/test/support/client';
import { startBuiltServer } from './builtServer';
import { openPhoneLine } from './phoneLine';
import { signInAs, tab, waitForOfflineCopy } from './steps';

export * from '../../backend/test/support/client';
export * from './steps';
export { expect };

/** Every test starts on this Wednesday, at 18:00 in Istanbul. */
export const FIRST_DAY = '2027-01-13';
const ISTANBUL_OFFSET_MINUTES = 180;
const inIstanbul = (day: string, time: string) => `${day}T${time}+03:00`;

/** A browser with its own storage and its own line to the server. */
export type Phone = Page & Record<'goOffline' | 'goOnline' | 'restart', () => Promise<void>>;

/** A stored sign-in of format 1, which every release opens. */
function storageStateOf(origin: string, { token, parent: { childModePinHash, ...parent } }) {
  const values = { 'aile.token': token, 'aile.pinHash': childModePinHash, 'aile.parent': parent };
  const localStorage = Object.entries(values).map(([name, value]) => ({
    name,
    value: JSON.stringify({ version: 1, value }),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

async function waitForBoard(phone: Phone) {
  await expect(tab(phone, 'Pano')).toBeVisible();
  await expect(phone.getByRole('progressbar')).toBeHidden();
  return phone;
}

export async function createWorld(browser: Browser, settings: object, launching = {}) {
  const server = await startBuiltServer(inIstanbul(FIRST_DAY, '18:00'), settings, launching);
  const phones = [];

  async function openPhone(path = '/', { session, ...options } = {}): Promise<Phone> {
    const line = await openPhoneLine(server.url);
    const baseURL = options.baseURL ?? line.url;
    const context = await browser.newContext({
      baseURL,
      storageState: session && storageStateOf(baseURL, session),
      reducedMotion: 'reduce',
      ...options,
    });
    phones.push({ line, context });
    await context.clock.setSystemTime(server.now());
    const page = await context.newPage();
    await page.goto(path);
    return Object.assign(page, {
      async goOffline() {
        await waitForOfflineCopy(page);
        line.cut();
        await context.setOffline(true);
      },
      async goOnline() {
        line.mend();
        await context.setOffline(false);
      },
      async restart() {
        await page.reload();
        await page.getByRole('main').first().waitFor();
      },
    });
  }

  return {
    server,
    openPhone,
    today: () => wallClockAt(server.now().getTime(), ISTANBUL_OFFSET_MINUTES).day,
    /** An API client for the founder of a new family. */
    founder: (founding = {}) => signUpFounder(server.url, founding),
    /** A mark through the API, tapped at the world's present time. */
    mark: (parent, task, day: string, status = 'done') =>
      sendMark(parent, task.id, day, status, server.now().toISOString()),

    /** A phone that shows this parent's Board. It shares the API client's token. */
    async phoneOf(parent, options = {}) {
      const session = { token: parent.token, ...(await parent.get('/me')) };
      return waitForBoard(await openPhone('/', { ...options, session }));
    },

    /** The same with a sign-in of its own, made through the form. */
    async signedInPhoneOf(parent) {
      const phone = await openPhone();
      await signInAs(phone, parent.credentials);
      return waitForBoard(phone);
    },

    /** Moves the clocks of the server and of every phone. A phone notices when it restarts. */
    async travelTo(day: string, time = '18:00') {
      await server.travelTo(inIstanbul(day, time));
      await Promise.all(phones.map(({ context }) => context.clock.setSystemTime(server.now())));
    },

    async close() {
      await Promise.all(phones.map(({ context, line }) => context.close().then(line.close)));
      await server.close();
    },
  };
}

export const test = base.extend<{
  serverSettings: object;
  world: Awaited<ReturnType<typeof createWorld>>;
}>({
  serverSettings: [{}, { option: true }],
  world: async ({ browser, serverSettings }, use) => {
    const world = await createWorld(browser, serverSettings);
    await use(world);
    await world.close();
  },
});
