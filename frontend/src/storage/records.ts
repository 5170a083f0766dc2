import AsyncStorage from '@react-native-async-storage/async-storage';
import { decode, encode } from './format';

export async function readRecord<Value>(key: string): Promise<Value | null> {
  return decode<Value>(await AsyncStorage.getItem(key));
}

export function writeRecord(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, encode(value));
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
