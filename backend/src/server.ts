import type { Server } from 'node:http';
import type { DestinationStream } from 'pino';
import { buildApp } from './app';
import type { Settings } from './config/settings';
import type { Backend } from './context';
import { openDatabase } from './database/open';
import { createListener, drain, listen, trackUpgrades } from './http/listener';
import { rateOf } from './middleware/rateLimits';
import { connectRelay, type Relay } from './modules/live/live.relay';
import { serveLiveSockets } from './modules/live/live.sockets';
import { startRetentionSweeps } from './modules/privacy/retention.service';
import { createLocalPublisher } from './publisher';
import { createGuessThrottle } from './utils/guessThrottle';
import { createLog, logFault } from './utils/log';

const PASSWORD_COST = 12;

/** What the starting code decides, and the environment cannot. */
export interface ServerOptions {
  webFolder?: string;
  /** In place of the one that the settings describe. */
  listener?: Server;
  passwordCost?: number;
  logDestination?: DestinationStream;
}

export interface RunningServer {
  url: string;
  backend: Backend;
  close: () => Promise<void>;
}

export async function startServer(
  settings: Settings,
  { webFolder, listener, passwordCost = PASSWORD_COST, logDestination }: ServerOptions = {},
): Promise<RunningServer> {
  const log = createLog(settings.logLevel, logDestination);
  const server = listener ?? createListener(settings);
  const database = await openDatabase(settings.database, (fault) =>
    logFault(log, fault, 'a scrub'),
  );
  let relay: Relay | undefined;
  let url: string;

  async function disconnect(): Promise<void> {
    await relay?.close();
    await database.close();
  }

  try {
    if (settings.database.engine === 'postgres') {
      // A phone whose socket is cut signs in again and syncs, so it misses nothing.
      const onGap = trackUpgrades(server);
      relay = await connectRelay({ url: settings.database.url, db: database.db, log, onGap });
    }
    url = await listen(server, settings);
  } catch (error) {
    await disconnect();
    throw error;
  }

  const backend: Backend = {
    database,
    publisher: relay ?? createLocalPublisher(),
    log,
    about: { publicUrl: settings.publicUrl, operator: settings.operator },
    maxFamilies: settings.maxFamilies,
    passwordCost,
    guesses: createGuessThrottle(),
  };
  server.on('request', buildApp(backend, settings, webFolder));
  const closeSockets = serveLiveSockets(
    server,
    backend,
    rateOf('everyday', settings.rateLimitFactor),
  );
  const stopSweeps = startRetentionSweeps(backend);

  async function shutDown(): Promise<void> {
    closeSockets();
    await Promise.all([drain(server), stopSweeps()]);
    await disconnect();
  }

  let closing: Promise<void> | undefined;
  return { url, backend, close: () => (closing ??= shutDown()) };
}
