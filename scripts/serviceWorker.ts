import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { HASHED_NAME } from '../backend/src/middleware/webApp';
import paths from '../frontend/src/config/paths.json' with { type: 'json' };

/** The worker answers for these addresses alone, and so for none that the API has or will have. */
export const APP_PATHS = [
  'katil',
  ...Object.values(paths).flatMap((ofScreens) => Object.values(ofScreens)),
];

/** Writes the worker that keeps the web build in a browser. The app tells a new one when to start. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const firstSegments = new Set(APP_PATHS.map((path) => path.split('/')[0]));
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: HASHED_NAME,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [new RegExp(`^/(${[...firstSegments].join('|')})?($|[/?])`)],
    importScripts: ['notification-taps.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // Such as a file that was left out for its size, without which the app would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
