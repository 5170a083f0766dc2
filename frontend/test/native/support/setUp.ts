import { afterAll, afterEach, expect, jest } from '@jest/globals';
import '@testing-library/react-native/build/matchers/extend-expect';
import { cleanup, configure } from '@testing-library/react-native/pure';
import { format } from 'node:util';
import { device } from './device';

configure({ asyncUtilTimeout: 30_000 });

// Hermes has none of these.
delete globalThis.crypto;
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/.test(name)) delete Intl[name];
}

const complaints = [];
for (const level of ['error', 'warn']) {
  jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
}

afterEach(() => {
  cleanup();
  // The server's replies come when they come, and no `act` can wrap them.
  expect(complaints.splice(0).filter((text) => !text.includes('not wrapped in act'))).toEqual([]);
});

// The app never stops by itself, so its timers must not outlive their test file.
let hasEnded = false;
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (action, ms, ...inputs) =>
    start(() => hasEnded || action(...inputs), ms).unref();
}

afterAll(() => {
  hasEnded = true;
  device.sockets.forEach((socket) => socket.removeAllListeners('close').terminate());
});
