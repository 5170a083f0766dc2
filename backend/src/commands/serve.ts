import { existsSync } from 'node:fs';
import type { Server } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Settings } from '../config/settings';
import { IN_MEMORY } from '../database/sqlite/connect';
import { lockForServing } from '../database/sqlite/serverLock';
import { startServer, type RunningServer } from '../server';
import { runCommand } from './runCommand';

const STOP_WITHIN_MS = 4500;

/** Serves the API and the web build until the process is asked to stop. */
export async function serveUntilStopped(
  settings: Settings,
  webFolder: string,
  listener?: Server,
): Promise<RunningServer> {
  if (!existsSync(join(webFolder, 'index.html'))) {
    throw new Error('The web app is not built yet. Run `npm run build` first.');
  }
  const { database } = settings;
  if (database.engine === 'sqlite' && database.file !== IN_MEMORY) {
    const lock = lockForServing(database.file);
    process.on('exit', () => lock.close());
  }
  const server = await startServer(settings, { webFolder, listener });
  async function stop(): Promise<never> {
    // A silent database never lets go. All that was answered is committed, so leaving loses nothing.
    await Promise.race([server.close(), sleep(STOP_WITHIN_MS)]);
    process.exit();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void runCommand(stop));
  return server;
}
