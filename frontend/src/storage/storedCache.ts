import type { Day, FamilyCache } from '@aile-panosu/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { decode, encode } from './format';
import { eraseRecords, keysUnder, textsUnder } from './records';

const PREFIX = 'aile.cache.';
/** Android reads at most 2 MB a key, and a UTF-16 unit takes up to three bytes there. */
const PART_LENGTH = 600_000;

interface StoredCache {
  parentId: string;
  cache: FamilyCache;
  clock: { skewMs: number; today: Day };
}

function split(text: string): string[] {
  if (text.length <= PART_LENGTH) return [text];
  const cutsEmoji = (text.codePointAt(PART_LENGTH - 1) ?? 0) > 0xffff;
  const end = cutsEmoji ? PART_LENGTH - 1 : PART_LENGTH;
  return [text.slice(0, end), ...split(text.slice(end))];
}

/** Each part starts with a line that names its write, so that parts of two writes are never joined. */
export async function readCache(): Promise<StoredCache | null> {
  const parts = await textsUnder(PREFIX);
  const stamp = `${parts[0]?.split('\n', 1)[0]}\n`;
  const ofOneWrite = parts.filter((part) => part.startsWith(stamp));
  return decode<StoredCache>(ofOneWrite.map((part) => part.slice(stamp.length)).join(''));
}

export async function writeCache(stored: StoredCache): Promise<void> {
  const stamp = `${stored.cache.cursor}@${Date.now()}\n`;
  const parts = split(encode(stored)).map((part, index): [string, string] => [
    PREFIX + String(index).padStart(3, '0'),
    stamp + part,
  ]);
  await AsyncStorage.multiSet(parts);
  await eraseRecords((await keysUnder(PREFIX)).slice(parts.length));
}

export async function eraseCache(): Promise<void> {
  await eraseRecords(await keysUnder(PREFIX));
}
