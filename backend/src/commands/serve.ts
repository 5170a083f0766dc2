import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../config/settings';
import { IN_MEMORY } from '../database/sqlite/connect';
import { lockForServing } from '../database/sqlite/serverLock';
import { startServer, type RunningServer } from '../server';
import { runCommand } from './runCommand';

/** Serves the API and the web build until the process is asked to stop. */
export async function serveUntilStopped(
  settings: Settings,
  webFolder: string,
): Promise<RunningServer> {
  if (!existsSync(join(webFolder, 'index.html'))) {
    throw new Error('The web app is not built yet. Run `npm run build` first.');
  }
  const { database } = settings;
  if (database.engine === 'sqlite' && database.file !== IN_MEMORY) {
    const lock = lockForServing(database.file);
    process.on('exit', () => lock.close());
  }
  const server = await startServer(settings, { webFolder });
  // A connection that never finished its TLS handshake would keep the process alive.
  const stop = (): Promise<never> => server.close().then(() => process.exit());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void runCommand(stop));
  return server;
}
