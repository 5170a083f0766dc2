import { randomUUID } from 'node:crypto';
import { fieldRules, type SignIn } from '@aile-panosu/core';
import bcrypt from 'bcrypt';
import type { AccountRecord } from '../../config/tables';
import { inTransaction, type Backend, type Session, type UnitOfWork } from '../../context';
import { instantNow } from '../../utils/clock';
import { Refusal } from '../../utils/refusal';
import { findAccount, insertAccount, updateAccount } from './accounts.repository';
import type { Credentials, PasswordChange } from './accounts.validator';
import { lockProfile } from './profile.service';
import { beginSignIn, endSignIns } from './signIns.service';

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
export async function lockCheckedAccount(unit: UnitOfWork, checked: AccountRecord): Promise<void> {
  const { account } = await lockProfile(unit, checked.id);
  if (account.passwordHash !== checked.passwordHash) throw new Refusal('unauthorized');
}

export async function signUp(backend: Backend, { email, password }: Credentials): Promise<SignIn> {
  const passwordHash = await hashPassword(backend, password);
  return inTransaction(backend, async (unit) => {
    const account = { id: randomUUID(), email, passwordHash, createdAt: instantNow() };
    if (!(await insertAccount(unit.db, account))) throw new Refusal('email_taken');
    return beginSignIn(unit, account.id);
  });
}

export async function signIn(backend: Backend, { email, password }: Credentials): Promise<SignIn> {
  const account = await findAccount(backend.database.db, 'email', email);
  if (!account || !(await isPasswordOf(account, password))) throw new Refusal('wrong_credentials');
  return inTransaction(backend, async (unit) => {
    await lockCheckedAccount(unit, account);
    return beginSignIn(unit, account.id);
  });
}

/** A signed-in parent's confirmation. A wrong one does not sign them out. */
export async function confirmPassword(
  { backend, caller }: Session,
  password: string,
): Promise<AccountRecord> {
  const account = await findAccount(backend.database.db, 'id', caller.userId);
  if (!account || !(await isPasswordOf(account, password))) throw new Refusal('wrong_password');
  return account;
}

export async function changePassword(session: Session, passwords: PasswordChange): Promise<void> {
  const account = await confirmPassword(session, passwords.currentPassword);
  const passwordHash = await hashPassword(session.backend, passwords.newPassword);
  await inTransaction(session.backend, async (unit) => {
    await lockCheckedAccount(unit, account);
    await updateAccount(unit.db, account.id, { ...NO_RECOVERY, passwordHash });
    await endSignIns(unit, account.id, { except: session.caller.signInId });
  });
}
