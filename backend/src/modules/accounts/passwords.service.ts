import { randomUUID } from 'node:crypto';
import { fieldRules, type Session } from '@aile-panosu/core';
import bcrypt from 'bcrypt';
import type { Backend, RequestContext } from '../../context';
import type { AccountRecord } from '../../database/tables';
import { inTransaction, type Transaction } from '../../database/transaction';
import { instantNow } from '../../utils/clock';
import { HttpError } from '../../utils/httpError';
import { findAccount, insertAccount, updateAccount } from './accounts.repository';
import type { Credentials, PasswordChange } from './accounts.validator';
import { lockProfile } from './profile.service';
import { createSession, endSessions } from './sessions.service';

export const NO_RECOVERY = { recoveryCodeHash: null, recoveryExpiresAt: null };

export function hashPassword({ passwordCost }: Backend, password: string): Promise<string> {
  return bcrypt.hash(password, passwordCost);
}

async function isPasswordOf({ passwordHash }: AccountRecord, password: string): Promise<boolean> {
  // bcrypt would accept the right 72 bytes followed by anything.
  const checked = fieldRules.password(password);
  return 'value' in checked && bcrypt.compare(checked.value, passwordHash);
}

/** Passwords are checked before the transaction, since bcrypt is slow. This sees that it still holds. */
export async function lockCheckedAccount(tx: Transaction, checked: AccountRecord): Promise<void> {
  const { account } = await lockProfile(tx, checked.id);
  if (account.passwordHash !== checked.passwordHash) throw new HttpError('unauthorized');
}

export async function signUp(backend: Backend, { email, password }: Credentials): Promise<Session> {
  const passwordHash = await hashPassword(backend, password);
  return inTransaction(backend, async (tx) => {
    const account = { id: randomUUID(), email, passwordHash, createdAt: instantNow() };
    if (!(await insertAccount(tx.db, account))) throw new HttpError('email_taken');
    return createSession(tx, account.id);
  });
}

export async function signIn(backend: Backend, { email, password }: Credentials): Promise<Session> {
  const account = await findAccount(backend.database.db, 'email', email);
  if (!account || !(await isPasswordOf(account, password)))
    throw new HttpError('wrong_credentials');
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
  if (!account || !(await isPasswordOf(account, password))) throw new HttpError('wrong_password');
  return account;
}

export async function changePassword(
  context: RequestContext,
  passwords: PasswordChange,
): Promise<void> {
  const account = await confirmPassword(context, passwords.currentPassword);
  const passwordHash = await hashPassword(context.backend, passwords.newPassword);
  await inTransaction(context.backend, async (tx) => {
    await lockCheckedAccount(tx, account);
    await updateAccount(tx.db, account.id, { ...NO_RECOVERY, passwordHash });
    await endSessions(tx, account.id, { except: context.caller.sessionId });
  });
}
