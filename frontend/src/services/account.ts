import type { Family } from '@aile-panosu/core';
import {
  deleteMe,
  postPassword,
  postPasswordCheck,
  postRecovery,
  postSignIn,
  postSignOut,
  postSignUp,
  putMe,
  type OwnParentPatch,
} from '../api/account';
import { postFamily, postJoin, type Membership } from '../api/families';
import { NoReplyError, RequestError, hasErrorCode, ignoreRequestError } from '../api/requestError';
import { eraseMarksOf } from '../storage/storedMarks';
import { useAccountStore } from '../store/accountStore';
import { setErasureUnanswered, useErasureStore } from '../store/erasureStore';
import { phoneTimeZone } from './device/phoneClock';
import { startSession, endSession, refreshOwnParent, setOwnParent } from './session';
import { trySync } from './sync/changes';
import { sendQueue } from './sync/queue';

export async function signUp(email: string, password: string): Promise<void> {
  await startSession(await postSignUp(email, password));
}

export async function signIn(email: string, password: string): Promise<void> {
  await startSession(await postSignIn(email, password));
}

export async function recoverAccount(email: string, code: string, password: string): Promise<void> {
  const session = await postRecovery(email, code, password).catch((error: unknown) => {
    if (!hasErrorCode(error, 'wrong_credentials')) throw error;
    // An earlier try may have used up the code although its reply was lost.
    return postSignIn(email, password);
  });
  await startSession(session);
}

async function leavePhone(parentId: string): Promise<void> {
  setErasureUnanswered(false);
  await endSession().finally(() => eraseMarksOf(parentId));
}

/** Waits for no reply, so it works offline too. Unsent marks are dropped. */
export async function signOut(): Promise<void> {
  const { parent } = useAccountStore.getState();
  if (!parent) return;
  postSignOut().catch(ignoreRequestError);
  await leavePhone(parent.userId);
}

async function enterFamily(request: Promise<Membership>): Promise<Family> {
  try {
    const { family, parent } = await request;
    await setOwnParent(parent);
    return family;
  } catch (error) {
    // An earlier try may have worked although its reply was lost.
    if (hasErrorCode(error, 'already_member')) await refreshOwnParent();
    throw error;
  }
}

export function createFamily(name: string, displayName: string): Promise<Family> {
  const request = postFamily(name, displayName, phoneTimeZone()).catch((error: unknown) => {
    // The form has no field for the zone, so one that the server does not know must not stop it.
    if (error instanceof RequestError && error.fields?.timeZone)
      return postFamily(name, displayName);
    throw error;
  });
  return enterFamily(request);
}

/** A parent who has an empty family of their own gives it up. */
export function joinFamily(code: string, displayName: string): Promise<Family> {
  const hasFamily = Boolean(useAccountStore.getState().parent?.familyId);
  return enterFamily(postJoin(code, displayName, hasFamily));
}

export async function updateOwnParent(patch: OwnParentPatch): Promise<void> {
  const { parent } = await putMe(patch);
  await setOwnParent(parent);
  // The reply is no change set, yet a new name or a withdrawn consent changes the family's rows.
  if (parent.familyId) await trySync();
}

/** `unanswered` is the new password of an earlier try that got no reply, and may have worked. */
export async function changePassword(
  current: string,
  next: string,
  unanswered?: string,
): Promise<void> {
  await postPassword(current, next).catch((error: unknown) => {
    if (!unanswered || !hasErrorCode(error, 'wrong_password')) throw error;
    return postPassword(unanswered, next);
  });
}

/** Rejects with `wrong_password` unless it is the account's. */
export async function checkPassword(password: string): Promise<void> {
  await postPasswordCheck(password);
}

export async function eraseMyData(password: string, eraseAccount: boolean): Promise<void> {
  const { parent } = useAccountStore.getState();
  if (!parent) throw new RequestError('unauthorized');
  // The children may stay with the other parent, and then so do their points.
  await sendQueue();
  const wasUnanswered = useErasureStore.getState().isUnanswered;
  setErasureUnanswered(true);
  await deleteMe(parent.email, password, eraseAccount).catch((error: unknown) => {
    setErasureUnanswered(wasUnanswered || error instanceof NoReplyError);
    throw error;
  });
  await leavePhone(parent.userId);
}
