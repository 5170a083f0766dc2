import { buildLists, groupByDay, type Day, type FamilyCache } from '@aile-panosu/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DECODER_FINGERPRINT, decodeRows } from '../api/decode';
import { decode, encode } from './format';
import { CACHE_PREFIX, eraseRecords, keysUnder, textsUnder } from './records';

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

/**
 * Another version of the app wrote it, and may have left rows out. It shows as it is until the next
 * sync, which finds an epoch that no server has, and so reads the family afresh.
 */
function upgradeCache(cache: FamilyCache): FamilyCache {
  const lists = buildLists((kind) => decodeRows(kind, cache.lists[kind]));
  const days = groupByDay(decodeRows('instances', Object.values(cache.days).flat()));
  return { ...cache, epoch: '', lists, days };
}

/** Each part starts with a line that names its write, so that parts of two writes are never joined. */
export async function readCache(): Promise<StoredCache | null> {
  const parts = await textsUnder(CACHE_PREFIX);
  const stamp = `${parts[0]?.split('\n', 1)[0]}\n`;
  const ofOneWrite = parts.filter((part) => part.startsWith(stamp));
  const text = ofOneWrite.map((part) => part.slice(stamp.length)).join('');
  const stored = decode<StoredCache & { decoder?: string }>(text);
  if (!stored || stored.decoder === DECODER_FINGERPRINT) return stored;
  return { ...stored, cache: upgradeCache(stored.cache) };
}

export async function writeCache(stored: StoredCache): Promise<void> {
  const stamp = `${stored.cache.cursor}@${Date.now()}\n`;
  const text = encode({ ...stored, decoder: DECODER_FINGERPRINT });
  const parts = split(text).map((part, index): [string, string] => [
    CACHE_PREFIX + String(index).padStart(3, '0'),
    stamp + part,
  ]);
  await AsyncStorage.multiSet(parts);
  await eraseRecords((await keysUnder(CACHE_PREFIX)).slice(parts.length));
}
