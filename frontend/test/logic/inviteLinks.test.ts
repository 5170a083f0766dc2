import { beforeEach, expect, test, vi } from 'vitest';

const system = vi.hoisted(() => ({ disk: new Map(), firstLink: null, onLink: null }));

vi.mock('expo-linking', () => ({
  getInitialURL: async () => system.firstLink,
  addEventListener: (_type, listener) => (system.onLink = listener),
}));
vi.mock('../../src/services/device/foreground', () => ({ watchForeground: () => {} }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => system.disk.get(key) ?? null,
    setItem: async (key, text) => system.disk.set(key, text),
  },
}));

/** Starts the phone app afresh, and gives a way to read its waiting invitation. */
async function coldStart(link = null) {
  system.firstLink = link;
  vi.resetModules();
  await (await import('../../src/services/inviteLinks')).followInviteLinks();
  const { useInvitationStore } = await import('../../src/store/invitationStore');
  return () => useInvitationStore.getState().code;
}

beforeEach(() => system.disk.clear());

test('the link that starts the app outlasts a restart, and a newer one replaces it', async () => {
  expect((await coldStart('ailepanosu://katil/FAMILY-ABCD2345'))()).toBe('FAMILY-ABCD2345');
  expect((await coldStart())()).toBe('FAMILY-ABCD2345');
  expect((await coldStart('ailepanosu://katil/family-wxyz6789'))()).toBe('FAMILY-WXYZ6789');
});

test('a running app takes an invitation, and no other link disturbs it', async () => {
  const waiting = await coldStart();
  expect(waiting()).toBeNull();
  for (const path of ['katil/FAMILY-ABCD2345', 'katil/FAMILY-12', 'katil/%', 'raporlar', '']) {
    system.onLink({ url: `ailepanosu://${path}` });
    expect(waiting()).toBe('FAMILY-ABCD2345');
  }
});
