import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../config/settings';
import { startServer, type RunningServer } from '../server';

/** Serves the API and the web build until the process is asked to stop. */
export async function serveUntilStopped(
  settings: Settings,
  webFolder: string,
): Promise<RunningServer> {
  if (!existsSync(join(webFolder, 'index.html'))) {
    throw new Error('The web app is not built yet. Run `npm run build` first.');
  }
  const server = await startServer(settings, { webFolder });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
  return server;
}
