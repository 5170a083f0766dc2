import { fieldRules, foldCase, normalizeText } from '@aile-panosu/core';
import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import type { Backend } from '../../context';
import { HttpError } from '../../utils/httpError';

/** bcrypt shares Node's four worker threads with files and compression, and leaves them two. */
const withThread = pLimit(2);

const patterns = new ZxcvbnFactory({ graphs: adjacencyGraphs });
/** Nobody tries longer patterns first, and searching them is slow. */
const MAX_PATTERN_LENGTH = 24;

/** The list leaves out repeats and runs, such as 87654321. */
function isCommon(password: string): boolean {
  if (dictionary['passwords-common'].includes(password)) return true;
  return password.length <= MAX_PATTERN_LENGTH && patterns.check(password).score === 0;
}

/** `field` names the password in the refusal. */
export function requireUnguessable(password: string, email: string, field: string): void {
  const plain = foldCase(normalizeText(password));
  const firstGuesses = ['', email, email.split('@')[0]];
  if (firstGuesses.includes(plain) || isCommon(plain)) {
    throw new HttpError('validation', { [field]: 'too_common' });
  }
}

export function hashPassword({ passwordCost }: Backend, password: string): Promise<string> {
  return withThread(() => bcrypt.hash(password, passwordCost));
}

/** Takes as long without a hash as with one, so its time does not tell whether an account exists. */
export async function matchesHash(
  backend: Backend,
  password: string,
  hash: string | undefined,
): Promise<boolean> {
  // bcrypt would accept the right 72 bytes followed by anything.
  const checked = fieldRules.password(password);
  if ('problem' in checked) return false;
  // A bare salt costs the full work, and matches nothing.
  return withThread(() =>
    bcrypt.compare(checked.value, hash ?? bcrypt.genSaltSync(backend.passwordCost)),
  );
}
