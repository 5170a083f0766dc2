import type { OwnParent, Session } from '@aile-panosu/core';
import { decode, encode } from './format';
import { eraseRecords, readRecord, writeRecord } from './records';
import { eraseSecret, readSecret, writeSecret } from './secrets';

export const TOKEN_KEY = 'aile.token';
const PIN_HASH_KEY = 'aile.pinHash';
const PARENT_KEY = 'aile.parent';
const CHOSEN_SERVER_KEY = 'aile.server';

/** The address of the server that issued the token. The first release stored none. */
interface Issuer {
  issuer?: string;
}

/** iOS keeps the keychain over a reinstall, so a token counts only beside its parent's record. */
export async function readSession(): Promise<(Session & Issuer) | null> {
  const [record, token, childModePinHash] = await Promise.all([
    readRecord<Omit<OwnParent, 'childModePinHash'> & Issuer>(PARENT_KEY),
    readSecret(TOKEN_KEY).then(decode<string>),
    readSecret(PIN_HASH_KEY).then(decode<string>),
  ]);
  if (!record || !token) return null;
  const { issuer, ...parent } = record;
  return { token, issuer, parent: { ...parent, childModePinHash } };
}

export async function writeSession({ token, parent }: Session, issuer: string): Promise<void> {
  const { childModePinHash, ...record } = parent;
  await writeSecret(TOKEN_KEY, encode(token));
  await writeSecret(PIN_HASH_KEY, encode(childModePinHash));
  await writeRecord(PARENT_KEY, { ...record, issuer });
}

export async function eraseSession(): Promise<void> {
  await eraseRecords([PARENT_KEY]);
  await Promise.all([eraseSecret(TOKEN_KEY), eraseSecret(PIN_HASH_KEY)]);
}

export const readChosenServer = (): Promise<string | null> => readRecord(CHOSEN_SERVER_KEY);

export const writeChosenServer = (address: string): Promise<void> =>
  writeRecord(CHOSEN_SERVER_KEY, address);
