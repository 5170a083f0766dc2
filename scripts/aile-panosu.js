#!/usr/bin/env node
import { existsSync } from 'node:fs';

const bundle = new URL('../dist/server.js', import.meta.url);

if (existsSync(bundle)) {
  await import(bundle.href);
} else {
  console.error('Aile Panosu is not built yet. Run `npm run build` in its folder first.');
  process.exitCode = 1;
}
