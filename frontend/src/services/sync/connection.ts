import { LIVE_CLOSE_CODES, type LiveMessage } from '@aile-panosu/core';
import { ensureInstances } from '../../api/instances';
import { openLiveSocket } from '../../api/live';
import { ignoreRequestError } from '../../api/requestError';
import { isSafeAddress } from '../../config/server';
import { useAccountStore } from '../../store/accountStore';
import { useClockStore } from '../../store/clockStore';
import { setServerReachable, useConnectionStore } from '../../store/connectionStore';
import { useFamilyStore } from '../../store/familyStore';
import { serverAddress } from '../../store/serverStore';
import { refreshOwnParent } from '../session';
import { createBackoff } from './backoff';
import { applyChanges, syncFamily, trySync } from './changes';
import { trySendQueue } from './queue';

const POLL_MS = 10_000;
/** A socket can die without a word, so even a live one is backed by a poll now and then. */
const TICKS_PER_LIVE_POLL = 6;
const MIDNIGHT_SPREAD_MS = 55_000;

const backoff = createBackoff(connect);
let disconnect: (() => void) | undefined;
let pollTimer: ReturnType<typeof setInterval> | undefined;

function onMessage(message: LiveMessage): void {
  setServerReachable(true);
  if (message.type === 'changes') {
    applyChanges(message.data).catch(ignoreRequestError);
  } else {
    backoff.reset();
    useConnectionStore.setState({ isLive: true });
    // Even an equal cursor proves nothing: the server may be back with another epoch.
    void trySync();
    trySendQueue();
  }
}

function onClose(code?: number): void {
  useConnectionStore.setState({ isLive: false });
  backoff.retryLater();
  // A call meets the same refusal, and acts on it.
  if (Object.values(LIVE_CLOSE_CODES).some((known) => known === code)) void refreshOwnParent();
}

function connect(): void {
  const { token } = useAccountStore.getState();
  const address = serverAddress();
  if (token && isSafeAddress(address))
    disconnect = openLiveSocket(address, token, { onMessage, onClose });
}

function startPolling(): void {
  let ticks = 0;
  pollTimer = setInterval(() => {
    ticks += 1;
    const { isLive, isOnline } = useConnectionStore.getState();
    const isCurrent = isLive && isOnline && useFamilyStore.getState().cache !== null;
    if (isCurrent && ticks % TICKS_PER_LIVE_POLL !== 0) return;
    syncFamily().then(trySendQueue, ignoreRequestError);
  }, POLL_MS);
}

function ensureToday(): void {
  ensureInstances().catch(ignoreRequestError);
}

function isDayUnopened(): boolean {
  const { cache } = useFamilyStore.getState();
  return cache !== null && cache.today < useClockStore.getState().today;
}

/** Has the server open the day that the phone already shows, but not in the same second as all others. */
export function followMidnight(): void {
  if (!isDayUnopened()) return;
  setTimeout(() => isDayUnopened() && ensureToday(), Math.random() * MIDNIGHT_SPREAD_MS);
}

/** Drops the socket and the poll, and starts afresh if there is a family. */
export function reconnect(): void {
  disconnect?.();
  backoff.reset();
  clearInterval(pollTimer);
  useConnectionStore.setState({ isLive: false });

  if (!useAccountStore.getState().parent?.familyId) return;
  trySendQueue();
  ensureToday();
  connect();
  startPolling();
}
