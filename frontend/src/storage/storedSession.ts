import type { OwnParent, Session } from '@aile-panosu/core';
import { decode, encode } from './format';
import { eraseRecords, readRecord, writeRecord } from './records';
import { eraseSecret, readSecret, writeSecret } from './secrets';

export const TOKEN_KEY = 'aile.token';
const PIN_HASH_KEY = 'aile.pinHash';
const PARENT_KEY = 'aile.parent';

/** iOS keeps the keychain over a reinstall, so a token counts only beside its parent's record. */
export async function readSession(): Promise<Session | null> {
  const [parent, token, childModePinHash] = await Promise.all([
    readRecord<Omit<OwnParent, 'childModePinHash'>>(PARENT_KEY),
    readSecret(TOKEN_KEY).then(decode<string>),
    readSecret(PIN_HASH_KEY).then(decode<string>),
  ]);
  return parent && token ? { token, parent: { ...parent, childModePinHash } } : null;
}

export async function writeSession({ token, parent }: Session): Promise<void> {
  const { childModePinHash, ...record } = parent;
  await writeSecret(TOKEN_KEY, encode(token));
  await writeSecret(PIN_HASH_KEY, encode(childModePinHash));
  await writeRecord(PARENT_KEY, record);
}

export async function eraseSession(): Promise<void> {
  await eraseRecords([PARENT_KEY]);
  await Promise.all([eraseSecret(TOKEN_KEY), eraseSecret(PIN_HASH_KEY)]);
}
