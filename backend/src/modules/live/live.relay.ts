import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { listenOnChannel, notifyChannel } from '../../database/postgres/notifications';
import type { Db } from '../../database/tables';
import { createLocalPublisher, type LiveEvent, type Publisher } from '../../publisher';
import { logFault } from '../../utils/log';

const CHANNEL = 'aile_panosu_live';
/** A notification holds less than 8000 bytes. */
const SESSIONS_PER_MESSAGE = 100;
/** Under load, the events of this long go out in one statement. */
const GATHER_MS = 20;

interface RelayMessage {
  sender: string;
  event: LiveEvent;
}

interface RelayOptions {
  url: string;
  db: Db;
  log: Logger;
  /** Called when events of other processes may have been missed. */
  onGap: () => void;
}

export interface Relay extends Publisher {
  close: () => Promise<void>;
}

/**
 * What other processes are told. A change travels without its rows, as the empty set that follows
 * it: a phone sees that it is behind and asks `/sync`. So a message is small and holds no family text.
 */
function forOtherProcesses(event: LiveEvent): LiveEvent[] {
  if (event.type === 'changes') {
    const { changeSet } = event;
    const empty = { ...changeSet, since: changeSet.cursor, rows: {}, removed: [] };
    return [{ ...event, changeSet: empty }];
  }
  if (event.type === 'familyLeft') return [event];
  const parts: LiveEvent[] = [];
  for (let start = 0; start < event.sessionIds.length; start += SESSIONS_PER_MESSAGE) {
    parts.push({
      ...event,
      sessionIds: event.sessionIds.slice(start, start + SESSIONS_PER_MESSAGE),
    });
  }
  return parts;
}

/** A publisher that reaches every server process on one PostgreSQL database. */
export async function connectRelay({ url, db, log, onGap }: RelayOptions): Promise<Relay> {
  const local = createLocalPublisher();
  const sender = randomUUID();
  const outbox: string[] = [];
  let sending = Promise.resolve();
  const onFault = (fault: unknown): void => logFault(log, fault, 'the relay of live events');

  function onPayload(payload: string): void {
    const message = JSON.parse(payload) as RelayMessage;
    if (message.sender !== sender) local.publish(message.event);
  }

  async function emptyOutbox(): Promise<void> {
    if (outbox.length === 0) return;
    await Promise.all([notifyChannel(db, CHANNEL, outbox.splice(0)), sleep(GATHER_MS)]);
  }

  const stopListening = await listenOnChannel(url, CHANNEL, { onPayload, onGap, onFault });
  return {
    subscribe: local.subscribe,
    publish(own) {
      local.publish(own);
      for (const event of forOtherProcesses(own)) {
        outbox.push(JSON.stringify({ sender, event } satisfies RelayMessage));
      }
      sending = sending.then(emptyOutbox).catch(onFault);
    },
    close: () => sending.then(stopListening),
  };
}
