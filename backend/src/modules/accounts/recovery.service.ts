import { foldCase, normalizeEmail, type Instant, type Session } from '@aile-panosu/core';
import type { Backend } from '../../context';
import type { DbConnection } from '../../database/connection';
import type { AccountRecord } from '../../database/tables';
import { inTransaction } from '../../database/transaction';
import { DAY_MS, instantNow } from '../../utils/clock';
import { HttpError } from '../../utils/httpError';
import { hashSecret, randomCode } from '../../utils/secrets';
import { findAccount, updateAccount } from './accounts.repository';
import type { Recovery } from './accounts.validator';
import { hashPassword, requireUnguessable } from './passwordHashes';
import { NO_RECOVERY } from './passwords.service';
import { lockProfile } from './profile.service';
import { createSession, endSessions } from './sessions.service';

const CODE_GROUPS = [4, 4, 4];
const CODE_LIFE_MS = DAY_MS;

/** Case, spaces and dashes make no difference, nor does a pasted message around the code. */
function hashRecoveryCode(typed: string): string {
  const code = /\b[A-Z2-9]{4}-[A-Z2-9]{4}-[A-Z2-9]{4}\b/.exec(typed)?.[0] ?? typed;
  return hashSecret(foldCase(code).replace(/[^a-z0-9]/g, ''));
}

function requireCode(
  account: AccountRecord | undefined,
  code: string,
): asserts account is AccountRecord {
  const isFresh = (account?.recoveryExpiresAt ?? '') > instantNow();
  if (!isFresh || account?.recoveryCodeHash !== hashRecoveryCode(code)) {
    throw new HttpError('wrong_credentials');
  }
}

/** For the operator. It replaces any earlier code. Null where no account has the address. */
export function issueRecoveryCode(
  database: DbConnection,
  email: string,
): Promise<{ code: string; expiresAt: Instant } | null> {
  return database.transact(async ({ db }) => {
    const account = await findAccount(db, 'email', normalizeEmail(email));
    if (!account) return null;
    const code = CODE_GROUPS.map(randomCode).join('-');
    const expiresAt = instantNow(CODE_LIFE_MS);
    const recovery = { recoveryCodeHash: hashRecoveryCode(code), recoveryExpiresAt: expiresAt };
    await updateAccount(db, account.id, recovery);
    return { code, expiresAt };
  });
}

export async function recoverAccount(
  backend: Backend,
  { email, code, password }: Recovery,
): Promise<Session> {
  const account = await findAccount(backend.database.db, 'email', email);
  requireCode(account, code);
  requireUnguessable(password, email, 'password');
  const passwordHash = await hashPassword(backend, password);
  return inTransaction(backend, async (tx) => {
    // Again under the lock, so that two calls cannot both use it.
    requireCode((await lockProfile(tx, account.id)).account, code);
    await updateAccount(tx.db, account.id, { ...NO_RECOVERY, passwordHash });
    await endSessions(tx, account.id);
    return createSession(tx, account.id);
  });
}
