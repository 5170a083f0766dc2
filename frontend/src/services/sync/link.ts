import { LIVE_CLOSE_CODES, type LiveMessage } from '@aile-panosu/core';
import { ignoreCallFailure } from '../../api/callFailure';
import { postEnsure } from '../../api/instances';
import { openLiveSocket } from '../../api/live';
import { serverAddressProblem } from '../../config/server';
import { useAccountStore } from '../../store/accountStore';
import { useClockStore } from '../../store/clockStore';
import { noteContact, useConnectionStore } from '../../store/connectionStore';
import { useFamilyStore } from '../../store/familyStore';
import { refreshOwnParent } from '../signInState';
import { createBackoff } from './backoff';
import { sendChange, syncFamily, takeChanges, trySync } from './changes';
import { trySendQueue } from './queue';

const POLL_MS = 10_000;
/** A socket can die without a word, so even a live one is backed by a poll now and then. */
const TICKS_PER_LIVE_POLL = 6;

const backoff = createBackoff(connect);
let hangUp: (() => void) | undefined;
let pollTimer: ReturnType<typeof setInterval> | undefined;

function onMessage(message: LiveMessage): void {
  noteContact(true);
  if (message.type === 'changes') {
    takeChanges(message.data).catch(ignoreCallFailure);
  } else if (message.type === 'ready') {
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
  // The answer ends the sign-in or the membership, and with it this link.
  if (code === LIVE_CLOSE_CODES.unauthorized || code === LIVE_CLOSE_CODES.no_family) {
    void refreshOwnParent();
  }
}

function connect(): void {
  const { token } = useAccountStore.getState();
  if (token) hangUp = openLiveSocket(token, { onMessage, onClose });
}

function startPolling(): void {
  let ticks = 0;
  pollTimer = setInterval(() => {
    ticks += 1;
    const { isLive, isOnline } = useConnectionStore.getState();
    const isCurrent = isLive && isOnline && useFamilyStore.getState().cache !== null;
    if (isCurrent && ticks % TICKS_PER_LIVE_POLL !== 0) return;
    syncFamily().then(trySendQueue, ignoreCallFailure);
  }, POLL_MS);
}

function ensureToday(): void {
  sendChange(postEnsure).catch(ignoreCallFailure);
}

/** Has the server open the day that the phone's clock has reached. */
export function followMidnight(): void {
  const { cache } = useFamilyStore.getState();
  if (cache && cache.today < useClockStore.getState().today) ensureToday();
}

/** Drops the socket and the poll, and starts afresh if there is a family and a network. */
export function relink(): void {
  hangUp?.();
  backoff.reset();
  clearInterval(pollTimer);
  useConnectionStore.setState({ isLive: false });

  const { parent } = useAccountStore.getState();
  if (serverAddressProblem || !parent?.familyId || !useConnectionStore.getState().hasNetwork)
    return;
  trySendQueue();
  ensureToday();
  connect();
  startPolling();
}
