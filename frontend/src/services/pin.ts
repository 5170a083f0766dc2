import { NO_WRONG_TRIES, pinWaitMs } from '@aile-panosu/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';
import { useAccountStore } from '../store/accountStore';
import { useChildModeStore } from '../store/childModeStore';
import { updateOwnParent } from './account';
import { serverNow } from './clock';

const SALT_BYTES = 16;

/** No slow hash could shield four digits from someone who holds it; the wait does the guarding. */
function hashOf(pin: string, salt: string): string {
  return `sha256:${salt}:${bytesToHex(sha256(utf8ToBytes(salt + pin)))}`;
}

export async function savePin(pin: string): Promise<void> {
  await updateOwnParent({ childModePinHash: hashOf(pin, bytesToHex(getRandomBytes(SALT_BYTES))) });
  useChildModeStore.setState({ wrongTries: NO_WRONG_TRIES });
}

export function pinWaitSeconds(): number {
  return Math.ceil(pinWaitMs(useChildModeStore.getState().wrongTries, serverNow()) / 1000);
}

/** Needs no connection. A wrong PIN counts towards the wait. */
export function tryPin(pin: string): boolean {
  const stored = useAccountStore.getState().parent?.childModePinHash;
  const isRight = stored === hashOf(pin, stored?.split(':')[1] ?? '');
  useChildModeStore.setState(({ wrongTries: { inARow } }) => ({
    wrongTries: isRight ? NO_WRONG_TRIES : { inARow: inARow + 1, lastAtMs: serverNow() },
  }));
  return isRight;
}
