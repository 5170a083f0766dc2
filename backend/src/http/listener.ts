import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { Server as TlsServer } from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SecureContextOptions } from 'node:tls';
import type { Settings } from '../config/settings';
import { EXPRESS_MESSAGES } from './httpMessages';

const SHUTDOWN_GRACE_MS = 3500;
const IDLE_CHECK_MS = 50;
/** With Node's own 5 s, a tap after a short pause would pay for a new connection. */
const KEEP_ALIVE_MS = 65_000;
/** With Node's own 511, a rush of phones would have connections dropped and sent again. */
const BACKLOG = 4096;
const OPTIONS = { ...EXPRESS_MESSAGES, keepAliveTimeout: KEEP_ALIVE_MS };

export function createTlsListener(certificate: SecureContextOptions): TlsServer {
  return new TlsServer({ ...OPTIONS, ...certificate });
}

export function createListener({ tls }: Settings): Server {
  if (!tls) return createServer(OPTIONS);
  try {
    return createTlsListener({ cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) });
  } catch (cause) {
    const { message } = cause as Error;
    throw new Error(`TLS_CERT and TLS_KEY must be a PEM certificate and its key: ${message}`, {
      cause,
    });
  }
}

export const portOf = (server: Server): number => (server.address() as AddressInfo).port;

/** Returns the served address. */
export async function listen(
  server: Server,
  { host, port }: Pick<Settings, 'host' | 'port'>,
): Promise<string> {
  await once(server.listen(port, host, BACKLOG), 'listening').catch(
    (cause: NodeJS.ErrnoException) => {
      const message =
        cause.code === 'EADDRINUSE'
          ? `Port ${port} is already in use. Stop the program that has it, or set another PORT.`
          : `Cannot listen at this HOST and PORT: ${cause.message}`;
      throw new Error(message, { cause });
    },
  );
  const address = isIPv6(host) ? `[${host}]` : host;
  return `${server instanceof TlsServer ? 'https' : 'http'}://${address}:${portOf(server)}`;
}

/** Returns the function that cuts the WebSockets that are open at that moment. */
export function trackUpgrades(server: Server): () => void {
  const streams = new Set<Duplex>();
  server.on('upgrade', (_request, stream) => {
    streams.add(stream.once('close', () => streams.delete(stream)));
  });
  return () => streams.forEach((stream) => stream.destroy());
}

/** Lets the calls under way finish, for a while. */
export async function drain(server: Server): Promise<void> {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = sleep(SHUTDOWN_GRACE_MS, null, { ref: false });
  await Promise.race([once(server.close(), 'close'), deadline]);
  clearInterval(idleCheck);
  server.closeAllConnections();
}
