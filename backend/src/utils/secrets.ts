import { hash, randomInt } from 'node:crypto';
import { INVITE_ALPHABET } from '@aile-panosu/core';

/** Random characters that are easy to read out and type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');
}

/** For random secrets, which need neither salt nor a slow hash. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
