import type { OwnParent, SignIn } from '@aile-panosu/core';
import { getMe } from '../api/account';
import { ignoreCallFailure } from '../api/callFailure';
import { eraseSignIn, readSignIn, writeSignIn } from '../storage/storedSignIn';
import { useAccountStore } from '../store/accountStore';
import { withdrawQuestion } from '../store/confirmationStore';
import { useFamilyStore } from '../store/familyStore';
import { eraseOfferedFiles } from './device/jsonFile';
import { inTurn } from './inTurn';
import { reconcileReminders } from './reminders/reconcile';
import { saveCache } from './sync/cacheKeeper';
import { loadStoredMarks, trySendQueue, unloadQueue } from './sync/queue';
import { forgetServerReads } from './sync/serverReads';

const saveSignIn = inTurn(() => {
  const { token, parent } = useAccountStore.getState();
  return token && parent ? writeSignIn({ token, parent }) : eraseSignIn();
});

async function forgetFamily(): Promise<void> {
  useFamilyStore.setState({ cache: null });
  forgetServerReads();
  withdrawQuestion();
  await Promise.all([saveCache(), reconcileReminders()]);
  eraseOfferedFiles();
}

export async function restoreSignIn(): Promise<void> {
  const stored = await readSignIn();
  if (stored) useAccountStore.setState(stored);
  else await eraseSignIn();
}

export async function beginSignIn({ token, parent }: SignIn): Promise<void> {
  useAccountStore.setState({ token, parent });
  await Promise.all([saveSignIn(), loadStoredMarks()]);
  trySendQueue();
}

/** The sign-in may have ended with an erasure, so only the stored marks, which hold no text, stay. */
export async function endSignIn(): Promise<void> {
  useAccountStore.setState({ token: null, parent: null });
  unloadQueue();
  await Promise.all([saveSignIn(), forgetFamily()]);
}

export async function setOwnParent(parent: OwnParent): Promise<void> {
  const familyBefore = useAccountStore.getState().parent?.familyId;
  useAccountStore.setState({ parent });
  if (familyBefore && familyBefore !== parent.familyId) await forgetFamily();
  await saveSignIn();
}

/** Catches up with what the parent did on another device: a new PIN, consent or family. */
export async function refreshOwnParent(): Promise<void> {
  const before = useAccountStore.getState().parent;
  const reply = await getMe().catch(ignoreCallFailure);
  if (!reply || JSON.stringify(reply.parent) === JSON.stringify(before)) return;
  const isOvertaken = useAccountStore.getState().parent !== before;
  await (isOvertaken ? refreshOwnParent() : setOwnParent(reply.parent));
}
