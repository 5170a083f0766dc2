import { randomUUID } from 'node:crypto';
import type { Session } from '@aile-panosu/core';
import type { Backend, RequestContext } from '../../context';
import type { AccountRecord } from '../../database/tables';
import { inTransaction, type Transaction } from '../../database/transaction';
import { instantNow } from '../../utils/clock';
import { HttpError } from '../../utils/httpError';
import { findAccount, insertAccount, updateAccount } from './accounts.repository';
import type { Credentials, PasswordChange } from './accounts.validator';
import { hashPassword, matchesHash, requireUnguessable } from './passwordHashes';
import { lockProfile } from './profile.service';
import { createSession, endSessions } from './sessions.service';

export const NO_RECOVERY = { recoveryCodeHash: null, recoveryExpiresAt: null };

/** Passwords are checked before the transaction, since bcrypt is slow. This sees that it still holds. */
export async function lockCheckedAccount(tx: Transaction, checked: AccountRecord): Promise<void> {
  const { account } = await lockProfile(tx, checked.id);
  if (account.passwordHash !== checked.passwordHash) throw new HttpError('unauthorized');
}

export async function signUp(backend: Backend, { email, password }: Credentials): Promise<Session> {
  requireUnguessable(password, email, 'password');
  const passwordHash = await hashPassword(backend, password);
  return inTransaction(backend, async (tx) => {
    const account = { id: randomUUID(), email, passwordHash, createdAt: instantNow() };
    if (!(await insertAccount(tx.db, account))) throw new HttpError('email_taken');
    return createSession(tx, account.id);
  });
}

export async function signIn(
  backend: Backend,
  { email, password }: Credentials,
  address: string,
): Promise<Session> {
  const account = await findAccount(backend.database.db, 'email', email);
  const isRight = await backend.guesses.onSignIn(email, address, () =>
    matchesHash(backend, password, account?.passwordHash),
  );
  if (!account || !isRight) throw new HttpError('wrong_credentials');
  return inTransaction(backend, async (tx) => {
    await lockCheckedAccount(tx, account);
    return createSession(tx, account.id);
  });
}

/** A signed-in parent's confirmation. A wrong one does not sign them out. */
export async function confirmPassword(
  { backend, caller }: RequestContext,
  password: string,
): Promise<AccountRecord> {
  const account = await findAccount(backend.database.db, 'id', caller.userId);
  const isRight = await backend.guesses.onSession(caller.sessionId, () =>
    matchesHash(backend, password, account?.passwordHash),
  );
  if (!account || !isRight) throw new HttpError('wrong_password');
  return account;
}

export async function changePassword(
  context: RequestContext,
  passwords: PasswordChange,
): Promise<void> {
  const account = await confirmPassword(context, passwords.currentPassword);
  requireUnguessable(passwords.newPassword, account.email, 'newPassword');
  const passwordHash = await hashPassword(context.backend, passwords.newPassword);
  await inTransaction(context.backend, async (tx) => {
    await lockCheckedAccount(tx, account);
    await updateAccount(tx.db, account.id, { ...NO_RECOVERY, passwordHash });
    await endSessions(tx, account.id, { except: context.caller.sessionId });
  });
}
