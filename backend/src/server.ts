import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { DestinationStream } from 'pino';
import { buildApp } from './app';
import { openDatabase } from './config/database';
import type { Settings } from './config/settings';
import type { Backend } from './context';
import { createLocalPublisher } from './modules/live/live.publisher';
import { serveLiveSockets } from './modules/live/live.sockets';
import { startRetentionSweeps } from './modules/privacy/retention.service';
import { createLog } from './utils/log';

const PASSWORD_COST = 12;
const SHUTDOWN_GRACE_MS = 5000;
const IDLE_CHECK_MS = 50;

/** What the starting code decides, and the environment cannot. */
export interface ServerOptions {
  webFolder?: string;
  passwordCost?: number;
  logDestination?: DestinationStream;
}

export interface RunningServer {
  url: string;
  backend: Backend;
  close: () => Promise<void>;
}

/** Lets the calls under way finish, for a while. */
async function drain(server: Server): Promise<void> {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

export async function startServer(
  settings: Settings,
  { webFolder, passwordCost = PASSWORD_COST, logDestination }: ServerOptions = {},
): Promise<RunningServer> {
  const database = await openDatabase(settings.database);
  const server = createServer();
  try {
    await once(server.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    await database.close();
    throw error;
  }

  const host = isIPv6(settings.host) ? `[${settings.host}]` : settings.host;
  const url = `http://${host}:${(server.address() as AddressInfo).port}`;
  const backend: Backend = {
    database,
    publisher: createLocalPublisher(),
    log: createLog(settings.logLevel, logDestination),
    about: { publicUrl: settings.publicUrl ?? url, operator: settings.operator },
    passwordCost,
  };
  server.on('request', buildApp(backend, settings, webFolder));
  const closeSockets = serveLiveSockets(server, backend);
  const stopSweeps = startRetentionSweeps(backend);

  async function shutDown(): Promise<void> {
    closeSockets();
    await Promise.all([drain(server), stopSweeps()]);
    await database.close();
  }

  let closing: Promise<void> | undefined;
  return { url, backend, close: () => (closing ??= shutDown()) };
}
