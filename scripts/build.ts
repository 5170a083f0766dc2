import { buildSync } from 'esbuild';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runStep } from './run';

const WEB_SOURCES = [
  'package-lock.json',
  'core/src',
  ...['src', 'assets', 'public', 'App.tsx', 'index.ts', 'app.json'].map(
    (name) => `frontend/${name}`,
  ),
];

function lastChangeIn(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  return Math.max(
    stats.mtimeMs,
    ...readdirSync(path).map((name) => lastChangeIn(join(path, name))),
  );
}

console.log('Building the server.');
buildSync({
  entryPoints: ['backend/src/main.ts'],
  outfile: 'dist/server.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: ['bcrypt', 'better-sqlite3', 'pg-native'],
  // The bundled CommonJS packages call `require`, which a module lacks.
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
  },
});

if (lastChangeIn('dist/web/index.html') < Math.max(...WEB_SOURCES.map(lastChangeIn))) {
  runStep(
    'Building the web app. The first time takes about a minute.',
    'npm exec --workspace frontend -- expo export --platform web --output-dir ../dist/web',
    // The served app always talks to the address that it came from.
    { EXPO_PUBLIC_API_URL: '' },
  );
}
