import { buildSync } from 'esbuild';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { EXPO_EXPORT, runStep } from './run';

const WEB_SOURCES = [
  'package-lock.json',
  'core/src',
  'scripts/build.ts',
  'scripts/serviceWorker.ts',
  'scripts/webFonts.ts',
  ...['src', 'assets', 'public', 'App.tsx', 'index.ts', 'app.json', 'metro.config.js'].map(
    (name) => `frontend/${name}`,
  ),
];

/** Written last, so that a build that failed or was stopped never passes for a fresh one. */
const WEB_FINISHED = 'dist/web/.finished';

/** Slower to build, and it makes the scripts much smaller. */
const DROP_UNUSED_CODE = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

/** Exports are then plain values and not getters. Only a circle of imports would need those. */
const PLAIN_EXPORTS = { EXPO_UNSTABLE_LIVE_BINDINGS: '0' };

function lastChangeIn(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  return Math.max(
    stats.mtimeMs,
    ...readdirSync(path).map((name) => lastChangeIn(join(path, name))),
  );
}

/** The server sends these as they are, so that no request pays for compression. */
function precompress(folder: string): void {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  for (const name of names.filter((it) => it.endsWith('.js'))) {
    const content = readFileSync(join(folder, name));
    writeFileSync(join(folder, `${name}.gz`), gzipSync(content, { level: 9 }));
    writeFileSync(join(folder, `${name}.br`), brotliCompressSync(content));
  }
}

console.log('Building the server.');
const { outputFiles } = buildSync({
  entryPoints: ['backend/src/main.ts'],
  outfile: 'dist/server.js',
  write: false,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: ['bcrypt', 'better-sqlite3', 'pg-native'],
  // The bundled CommonJS packages call `require`, which a module lacks.
  banner: {
    js: `import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
  },
});
mkdirSync('dist', { recursive: true });
for (const { path, text } of outputFiles) {
  // Tests may be starting it while `npm pack` builds it again.
  if (!existsSync(path) || readFileSync(path, 'utf8') !== text) writeFileSync(path, text);
}

if (lastChangeIn(WEB_FINISHED) < Math.max(...WEB_SOURCES.map(lastChangeIn))) {
  // Their libraries are slow to load, and most starts build nothing.
  const { makeWebFonts, preloadFonts } = await import('./webFonts');
  const { buildServiceWorker } = await import('./serviceWorker');
  await makeWebFonts();
  runStep(
    'Building the web app. The first time takes about a minute.',
    `${EXPO_EXPORT} --platform web --output-dir ../dist/web`,
    // The served app always talks to the address that it came from.
    { EXPO_PUBLIC_API_URL: '', ...DROP_UNUSED_CODE, ...PLAIN_EXPORTS },
  );
  preloadFonts('dist/web');
  await buildServiceWorker('dist/web');
  precompress('dist/web');
  writeFileSync(WEB_FINISHED, '');
}
