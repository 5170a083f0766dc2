import AsyncStorage from '@react-native-async-storage/async-storage';
import { decode, encode } from './format';

export const CACHE_PREFIX = 'aile.cache.';

export async function readRecord<Value>(key: string): Promise<Value | null> {
  return decode<Value>(await AsyncStorage.getItem(key));
}

/** Where storage is full the cache gives way, since only that can be had from the server again. */
export async function writeText(key: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await eraseCache();
    await AsyncStorage.setItem(key, text);
  }
}

export function writeRecord(key: string, value: unknown): Promise<void> {
  return writeText(key, encode(value));
}

export async function eraseRecords(keys: readonly string[]): Promise<void> {
  // Android refuses an empty list.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

/** The stored texts in the order of their keys. */
export async function textsUnder(prefix: string): Promise<string[]> {
  const keys = await keysUnder(prefix);
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return pairs.flatMap(([, text]) => text ?? []);
}

export async function eraseCache(): Promise<void> {
  await eraseRecords(await keysUnder(CACHE_PREFIX));
}
