import { linkClient } from '../api/client';
import { useAccountStore } from '../store/accountStore';
import { noteContact, useConnectionStore } from '../store/connectionStore';
import { useFamilyStore } from '../store/familyStore';
import { advanceClock, runClock } from './clock';
import { watchForeground } from './device/foreground';
import { eraseOfferedFiles } from './device/jsonFile';
import { watchNetwork } from './device/network';
import { watchOtherTabs } from './device/otherTabs';
import { keepReminders, reconcileReminders } from './reminders/reconcile';
import { loadReminderSettings } from './reminders/settings';
import { endSignIn, refreshOwnParent, restoreSignIn } from './signInState';
import { hurryCacheSave, keepCache } from './sync/cacheKeeper';
import { followMidnight, relink } from './sync/link';
import { loadStoredMarks, trySendQueue } from './sync/queue';

let opening: Promise<void> | undefined;

function catchUp(): void {
  advanceClock();
  relink();
  void refreshOwnParent();
}

function followAccount(): void {
  useAccountStore.subscribe(({ token, parent }, before) => {
    if (token !== before.token || parent?.familyId !== before.parent?.familyId) relink();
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
    else hurryCacheSave();
    void reconcileReminders();
  });
  watchOtherTabs(() => void loadStoredMarks().then(trySendQueue));
}

async function readStorage(): Promise<void> {
  await restoreSignIn();
  const { parent } = useAccountStore.getState();
  await Promise.all([keepCache(parent), loadStoredMarks(), loadReminderSettings()]);
}

function startBackgroundWork(): void {
  followAccount();
  followDevice();
  catchUp();
  runClock(followMidnight);
  keepReminders();
  eraseOfferedFiles();
}

async function open(): Promise<void> {
  linkClient({
    token: () => useAccountStore.getState().token,
    hasNetwork: () => useConnectionStore.getState().hasNetwork,
    onContact: noteContact,
    onUnauthorized: () => void endSignIn(),
  });
  // Even with its storage unreadable, the app can work from the server.
  await readStorage().finally(startBackgroundWork);
}

/** Resolves once what the phone has stored is in the stores. No request holds it up. */
export function openApp(): Promise<void> {
  return (opening ??= open());
}
