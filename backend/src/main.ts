import { fileURLToPath } from 'node:url';
import { config as loadEnvFile } from 'dotenv';
import { readSettings } from './config/settings';
import { startServer } from './server';

/** `dist/web`, as seen from this source file or from the bundle `dist/server.js`. */
const WEB_BUILD = import.meta.url.endsWith('.ts') ? '../../dist/web' : './web';

try {
  loadEnvFile({ quiet: true });
  const webFolder = fileURLToPath(new URL(WEB_BUILD, import.meta.url));
  const server = await startServer(readSettings(process.env), { webFolder });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
  console.log(`Aile Panosu is ready at ${server.url}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
