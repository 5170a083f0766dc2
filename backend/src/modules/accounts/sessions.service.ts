import { randomBytes } from 'node:crypto';
import type { Instant, Session } from '@aile-panosu/core';
import type { Backend, Caller } from '../../context';
import { inTransaction, type Transaction } from '../../database/transaction';
import { HOUR_MS, instantNow } from '../../utils/clock';
import { HttpError } from '../../utils/httpError';
import { hashSecret } from '../../utils/secrets';
import { readOwnParent } from './profile.service';
import {
  deleteSessions,
  deleteSessionsUnusedSince,
  findSession,
  insertSession,
  touchSession,
  type SessionFilter,
} from './sessions.repository';

const TOKEN_BYTES = 32;
/** Use is noted this seldom, so that reading does not write. */
const TOUCH_EVERY_MS = 12 * HOUR_MS;

export async function createSession({ db }: Transaction, userId: string): Promise<Session> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await insertSession(db, { id: hashSecret(token), userId, lastUsedAt: instantNow() });
  return { token, parent: await readOwnParent(db, userId) };
}

export async function authenticate({ database }: Backend, token: string): Promise<Caller> {
  const sessionId = hashSecret(token);
  const [session] = await findSession(database.db, { id: sessionId });
  if (!session) throw new HttpError('unauthorized');
  if (Date.now() - Date.parse(session.lastUsedAt) > TOUCH_EVERY_MS) {
    await database.transact(
      ({ db }) => touchSession(db, { id: sessionId, lastUsedAt: instantNow() }),
      sessionId,
    );
  }
  return { sessionId, userId: session.userId, familyId: session.familyId };
}

/** Their live sockets close too. */
export async function endSessions(
  { db, publishOnCommit }: Transaction,
  userId: string,
  filter: SessionFilter = {},
): Promise<void> {
  publishOnCommit({
    type: 'sessionsEnded',
    userId,
    sessionIds: await deleteSessions(db, userId, filter),
  });
}

export function endSessionsUnusedSince(backend: Backend, cutoff: Instant): Promise<void> {
  return inTransaction(backend, async ({ db, publishOnCommit }) => {
    for (const { id, userId } of await deleteSessionsUnusedSince(db, cutoff)) {
      publishOnCommit({ type: 'sessionsEnded', userId, sessionIds: [id] });
    }
  });
}
