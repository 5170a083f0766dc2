import { randomBytes } from 'node:crypto';
import type { SignIn } from '@aile-panosu/core';
import { inTransaction, type Backend, type Caller, type UnitOfWork } from '../../context';
import { DAY_MS, HOUR_MS, instantNow } from '../../utils/clock';
import { Refusal } from '../../utils/refusal';
import { digestOf } from '../../utils/secrets';
import { readOwnParent } from './profile.service';
import {
  deleteSignIns,
  deleteSignInsUnusedSince,
  findSignIn,
  insertSignIn,
  touchSignIn,
  type SignInChoice,
} from './signIns.repository';

const TOKEN_BYTES = 32;
const LONGEST_IDLE_MS = 180 * DAY_MS;
/** Use is noted this seldom, so that reading does not write. */
const TOUCH_EVERY_MS = 12 * HOUR_MS;

export async function beginSignIn({ db }: UnitOfWork, userId: string): Promise<SignIn> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await insertSignIn(db, { id: digestOf(token), userId, lastUsedAt: instantNow() });
  return { token, parent: await readOwnParent(db, userId) };
}

export async function identifyCaller({ database }: Backend, token: string): Promise<Caller> {
  const signInId = digestOf(token);
  const [signIn] = await findSignIn(database.db, { id: signInId });
  if (!signIn) throw new Refusal('unauthorized');
  const idleMs = Date.now() - Date.parse(signIn.lastUsedAt);
  if (idleMs > LONGEST_IDLE_MS) throw new Refusal('unauthorized');
  if (idleMs > TOUCH_EVERY_MS) {
    await database.transact(({ db }) => touchSignIn(db, signInId, instantNow()));
  }
  return { signInId, userId: signIn.userId, familyId: signIn.familyId };
}

/** Their live sockets close too. */
export async function endSignIns(
  { db, announce }: UnitOfWork,
  userId: string,
  choice: SignInChoice = {},
): Promise<void> {
  announce({ type: 'signInsEnded', userId, signInIds: await deleteSignIns(db, userId, choice) });
}

export function endIdleSignIns(backend: Backend): Promise<void> {
  return inTransaction(backend, async ({ db, announce }) => {
    for (const { id, userId } of await deleteSignInsUnusedSince(db, instantNow(-LONGEST_IDLE_MS))) {
      announce({ type: 'signInsEnded', userId, signInIds: [id] });
    }
  });
}
