import { tsImport } from 'tsx/esm/api';

/** One built server for all test files, on Wednesday 13 January 2027 at 18:00 in Istanbul. */
export default async function startServer() {
  const { startBuiltServer } = await tsImport(
    '../../../../e2e/support/builtServer.ts',
    import.meta.url,
  );
  globalThis.builtServer = await startBuiltServer('2027-01-13T18:00+03:00');
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: globalThis.builtServer.url,
    // Leaves Node's fetch in place. Expo's needs a native module.
    EXPO_PUBLIC_USE_RN_FETCH: '1',
    CLOCK_SHIFT_MS: globalThis.builtServer.now() - Date.now(),
    TZ: 'Europe/Istanbul',
  });
}
