import type { Server } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { LIVE_CLOSE_CODES, type ErrorCode, type LiveMessage } from '@aile-panosu/core';
import { MemoryStore, type Options } from 'express-rate-limit';
import { WebSocketServer, type WebSocket } from 'ws';
import { z } from 'zod';
import type { Backend } from '../../context';
import { requireSupportedVersion } from '../../middleware/apiVersion';
import { isClockPlausible } from '../../utils/clock';
import { HttpError } from '../../utils/httpError';
import { logFault } from '../../utils/log';
import { authenticate } from '../accounts/sessions.service';
import { withFamily } from '../changes/changes.service';
import { createSubscribers } from './live.subscribers';

const SIGN_IN_WITHIN_MS = 5000;
const HEARTBEAT_MS = 30_000;
/** A phone sends nothing but its token. */
const MAX_MESSAGE_BYTES = 1024;
const CLOSE_CODES = { goingAway: 1001, tooSlow: 1008, fault: 1011, tooOften: 1013 } as const;

const handshakeSchema = z.object({ token: z.string(), apiVersion: z.unknown().optional() });

function parseHandshake(handshake: string): z.infer<typeof handshakeSchema> {
  try {
    return handshakeSchema.parse(JSON.parse(handshake));
  } catch {
    throw new HttpError('unauthorized');
  }
}

/** Serves `/live`. Returns the function that closes every socket. */
export function serveLiveSockets(
  server: Server,
  backend: Backend,
  signInRate: Pick<Options, 'windowMs'> & { limit: number },
): () => void {
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/live',
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const subscribers = createSubscribers();
  const awaitingPong = new WeakSet<WebSocket>();
  const rechecks = new WeakMap<WebSocket, () => Promise<void>>();
  const signIns = new MemoryStore();
  signIns.init(signInRate as Options);

  async function signInSocket(socket: WebSocket, handshake: string): Promise<void> {
    const { token, apiVersion } = parseHandshake(handshake);
    requireSupportedVersion(apiVersion);
    if (!isClockPlausible()) return socket.close(CLOSE_CODES.fault);
    const caller = await authenticate(backend, token);
    const { totalHits } = await signIns.increment(caller.userId);
    if (totalHits > signInRate.limit) socket.close(CLOSE_CODES.tooOften);
    if (socket.readyState !== socket.OPEN) return;
    // Listen first and read afterwards, so that no change and no sign-out falls between the two.
    const startDelivery = subscribers.add(socket, caller);
    async function recheck(): Promise<void> {
      const { familyId } = await authenticate(backend, token);
      if (familyId !== caller.familyId) throw new HttpError('no_family');
    }
    rechecks.set(socket, recheck);
    await recheck();
    const cursor = await withFamily({ backend, caller }, (change) => change.cursor);
    socket.send(JSON.stringify({ type: 'ready', cursor } satisfies LiveMessage));
    startDelivery();
  }

  function rejectSocket(socket: WebSocket, error: unknown): void {
    const closeCodes: Partial<Record<ErrorCode, number>> = LIVE_CLOSE_CODES;
    const code = error instanceof HttpError && closeCodes[error.code];
    if (code) return socket.close(code);
    logFault(backend.log, error, 'a live sign-in');
    socket.close(CLOSE_CODES.fault);
  }

  function onConnection(socket: WebSocket): void {
    // Not `unauthorized`: a slow network must not sign a parent out.
    const deadline = setTimeout(() => socket.close(CLOSE_CODES.tooSlow), SIGN_IN_WITHIN_MS);
    socket.on('close', () => clearTimeout(deadline));
    // The library closes the socket itself after a bad or oversized frame.
    socket.on('error', () => clearTimeout(deadline));
    socket.on('pong', () => awaitingPong.delete(socket));
    socket.once('message', (handshake: Buffer) => {
      clearTimeout(deadline);
      signInSocket(socket, handshake.toString()).catch((error: unknown) =>
        rejectSocket(socket, error),
      );
    });
  }

  /** Another process may end a sign-in and die before it says so. One by one, so calls get a turn. */
  async function recheckSessions(): Promise<void> {
    for (const socket of sockets.clients) {
      const recheck = rechecks.get(socket);
      if (!recheck || socket.readyState !== socket.OPEN) continue;
      await recheck().catch((error: unknown) => rejectSocket(socket, error));
      await nextTurn();
    }
  }

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      awaitingPong.add(socket);
    }
    void recheckSessions();
  }, HEARTBEAT_MS);

  backend.publisher.subscribe(subscribers.deliver);
  server.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, onConnection),
  );

  return () => {
    clearInterval(heartbeat);
    signIns.shutdown();
    sockets.close();
    for (const socket of sockets.clients) {
      socket.close(CLOSE_CODES.goingAway);
      socket.terminate();
    }
  };
}
