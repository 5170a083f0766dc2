import { configureClient } from '../api/client';
import { useAccountStore } from '../store/accountStore';
import { setServerReachable, useConnectionStore } from '../store/connectionStore';
import { useFamilyStore } from '../store/familyStore';
import { serverAddress } from '../store/serverStore';
import { restoreUnpaidTicks } from '../store/unpaidTickStore';
import { advanceClock, runClock } from './clock';
import { watchForeground } from './device/foreground';
import { eraseSharedFiles } from './device/jsonFile';
import { watchNetwork } from './device/network';
import { watchOtherTabs } from './device/storageEvents';
import { watchReminders, reconcileReminders } from './reminders/reconcile';
import { loadReminderSettings } from './reminders/settings';
import { endSession, refreshOwnParent, restoreSession } from './session';
import { flushCacheSave, persistCache } from './sync/cachePersistence';
import { followMidnight, reconnect } from './sync/connection';
import { applyEdit } from './sync/edits';
import { loadStoredMarks, trySendQueue } from './sync/queue';

let opening: Promise<void> | undefined;

function catchUp(): void {
  advanceClock();
  reconnect();
  void refreshOwnParent();
}

function followAccount(): void {
  useAccountStore.subscribe(({ token, parent }, before) => {
    if (token !== before.token || parent?.familyId !== before.parent?.familyId) reconnect();
  });
  // A partner becomes the founder when the founder leaves.
  useFamilyStore.subscribe(({ cache }, { cache: before }) => {
    if (cache && before && cache.lists.parents !== before.lists.parents) void refreshOwnParent();
  });
}

function followDevice(): void {
  watchNetwork((hasNetwork) => {
    useConnectionStore.setState({ hasNetwork, isOnline: hasNetwork });
    catchUp();
  });
  watchForeground((isInFront) => {
    if (isInFront) catchUp();
    else flushCacheSave();
    void reconcileReminders();
  });
  watchOtherTabs(() => void loadStoredMarks().then(trySendQueue));
}

async function readStorage(): Promise<void> {
  await restoreSession();
  const { parent } = useAccountStore.getState();
  await Promise.all([
    persistCache(parent),
    loadStoredMarks(),
    loadReminderSettings(),
    restoreUnpaidTicks(),
  ]);
}

function startBackgroundWork(): void {
  followAccount();
  followDevice();
  catchUp();
  runClock(followMidnight);
  watchReminders();
  eraseSharedFiles();
}

async function open(firstScreen?: Promise<void>): Promise<void> {
  configureClient({
    serverAddress,
    token: () => useAccountStore.getState().token,
    hasNetwork: () => useConnectionStore.getState().hasNetwork,
    onContact: setServerReachable,
    onVersionCheck: (isOutdated) => useConnectionStore.setState({ isOutdated }),
    onUnauthorized: () => void endSession(),
    onNoFamily: () => void refreshOwnParent(),
    applyEdit,
  });
  // Even with its storage unreadable, the app can work from the server.
  await readStorage().finally(() => {
    advanceClock();
    void Promise.resolve(firstScreen).then(startBackgroundWork);
  });
}

/**
 * Resolves once what the phone has stored is in the stores. No request holds it up.
 * Syncing and reminders wait for `firstScreen`.
 */
export function initApp(firstScreen?: Promise<void>): Promise<void> {
  return (opening ??= open(firstScreen));
}
