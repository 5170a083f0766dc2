import type { OwnParent, Session } from '@aile-panosu/core';
import { getMe } from '../api/account';
import { ignoreRequestError } from '../api/requestError';
import { builtInAddress } from '../config/server';
import { translate } from '../locales/i18n';
import { eraseReasonsOf } from '../storage/storedMarks';
import {
  eraseSession,
  readChosenServer,
  readSession,
  writeSession,
} from '../storage/storedSession';
import { useAccountStore } from '../store/accountStore';
import { dismissConfirmation } from '../store/confirmationStore';
import { restoreErasureState, setErasureUnanswered, useErasureStore } from '../store/erasureStore';
import { useFamilyStore } from '../store/familyStore';
import { serverAddress, useServerStore } from '../store/serverStore';
import { showToast } from '../store/toastStore';
import { useUnpaidTickStore } from '../store/unpaidTickStore';
import { eraseSharedFiles } from './device/jsonFile';
import { oneAtATime } from './oneAtATime';
import { reconcileReminders } from './reminders/reconcile';
import { saveCache } from './sync/cachePersistence';
import { loadStoredMarks, trySendQueue, unloadQueue } from './sync/queue';
import { clearServerQueries } from './sync/serverQueries';

const saveSession = oneAtATime(() => {
  const { token, parent } = useAccountStore.getState();
  const issuer = serverAddress();
  return token && parent && issuer ? writeSession({ token, parent }, issuer) : eraseSession();
});

async function forgetFamily(): Promise<void> {
  useFamilyStore.setState({ cache: null });
  useUnpaidTickStore.setState({ instances: [] });
  clearServerQueries();
  dismissConfirmation();
  await Promise.all([saveCache(), reconcileReminders()]);
  eraseSharedFiles();
}

/** A token goes only to its issuer, so a build for another server starts signed out. */
export async function restoreSession(): Promise<void> {
  const [stored, chosen] = await Promise.all([
    readSession(),
    readChosenServer(),
    restoreErasureState(),
  ]);
  const address = builtInAddress ?? stored?.issuer ?? chosen;
  useServerStore.setState({ address });
  if (stored && address && address === (stored.issuer ?? builtInAddress))
    useAccountStore.setState({ token: stored.token, parent: stored.parent });
  // This erases a sign-in that does not count, and adds the issuer to one that lacks it.
  if (stored?.issuer !== address) await saveSession().catch(console.warn);
}

export async function startSession({ token, parent }: Session): Promise<void> {
  useAccountStore.setState({ token, parent });
  setErasureUnanswered(false);
  await Promise.all([saveSession(), loadStoredMarks()]);
  trySendQueue();
}

/** The sign-in may have ended with an erasure, so only the stored marks stay, and without text. */
export async function endSession(): Promise<void> {
  const { parent } = useAccountStore.getState();
  useAccountStore.setState({ token: null, parent: null });
  unloadQueue();
  await Promise.all([saveSession(), forgetFamily(), parent && eraseReasonsOf(parent.userId)]);
}

export async function setOwnParent(parent: OwnParent): Promise<void> {
  const familyBefore = useAccountStore.getState().parent?.familyId;
  useAccountStore.setState({ parent });
  if (familyBefore && familyBefore !== parent.familyId) await forgetFamily();
  if (familyBefore && !parent.familyId) showToast(translate('newcomer.youWereRemoved'));
  await saveSession();
}

/** Catches up with what the parent did on another device: a new PIN, consent or family. */
export async function refreshOwnParent(): Promise<void> {
  const before = useAccountStore.getState().parent;
  const reply = await getMe().catch(ignoreRequestError);
  // An erasure would have ended this sign-in.
  if (reply && useErasureStore.getState().isUnanswered) setErasureUnanswered(false);
  if (!reply || JSON.stringify(reply.parent) === JSON.stringify(before)) return;
  const isOvertaken = useAccountStore.getState().parent !== before;
  await (isOvertaken ? refreshOwnParent() : setOwnParent(reply.parent));
}
