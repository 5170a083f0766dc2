import { LIVE_CLOSE_CODES, type LiveMessage } from '@aile-panosu/core';
import type { WebSocket } from 'ws';
import type { Caller } from '../../context';
import type { LiveEvent } from '../../publisher';

export const SOCKETS_PER_ACCOUNT = 20;
const REPLACED_CLOSE_CODE = 1013;
/** A phone this far behind is cut off. It catches up through `/sync`. */
const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;

interface Listener {
  socket: WebSocket;
  caller: Caller;
  /** Messages that came before the socket was told `ready`. Null from then on. */
  held: string[] | null;
}

type Groups = Map<string | null, Set<Listener>>;

export interface Subscribers {
  /** Holds the family's changes for the socket until the returned function is called. */
  add: (socket: WebSocket, caller: Caller) => () => void;
  deliver: (event: LiveEvent) => void;
}

function enter(groups: Groups, key: string | null, listener: Listener): Set<Listener> {
  const group = groups.get(key) ?? new Set();
  groups.set(key, group);
  return group.add(listener);
}

function leave(groups: Groups, key: string | null, listener: Listener): void {
  const group = groups.get(key);
  if (group?.delete(listener) && group.size === 0) groups.delete(key);
}

function send({ socket, held }: Listener, message: string): void {
  if (held) held.push(message);
  else if (socket.bufferedAmount > MAX_BACKLOG_BYTES) socket.terminate();
  else socket.send(message);
}

/** The signed-in sockets of this process. */
export function createSubscribers(): Subscribers {
  const byFamily: Groups = new Map();
  const byAccount: Groups = new Map();

  function forget(listener: Listener): void {
    leave(byFamily, listener.caller.familyId, listener);
    leave(byAccount, listener.caller.userId, listener);
  }

  function dismiss(listener: Listener, code: number): void {
    forget(listener);
    listener.socket.close(code);
  }

  function add(socket: WebSocket, caller: Caller): () => void {
    const held: string[] = [];
    const listener: Listener = { socket, caller, held };
    enter(byFamily, caller.familyId, listener);
    const ofAccount = [...enter(byAccount, caller.userId, listener)];
    // The oldest gives way: it is the likeliest to be a dead connection.
    for (const old of ofAccount.slice(0, -SOCKETS_PER_ACCOUNT)) dismiss(old, REPLACED_CLOSE_CODE);
    socket.on('close', () => forget(listener));
    return () => {
      listener.held = null;
      for (const message of held) send(listener, message);
    };
  }

  function deliver(event: LiveEvent): void {
    if (event.type === 'changes') {
      const listeners = byFamily.get(event.familyId);
      if (!listeners) return;
      const text = JSON.stringify({ type: 'changes', data: event.changeSet } satisfies LiveMessage);
      for (const listener of listeners) send(listener, text);
      return;
    }
    for (const listener of byAccount.get(event.userId) ?? []) {
      if (event.type === 'familyLeft') {
        dismiss(listener, LIVE_CLOSE_CODES.no_family);
      } else if (event.sessionIds.includes(listener.caller.sessionId)) {
        dismiss(listener, LIVE_CLOSE_CODES.unauthorized);
      }
    }
  }

  return { add, deliver };
}
