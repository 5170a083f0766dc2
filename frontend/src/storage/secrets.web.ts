import AsyncStorage from '@react-native-async-storage/async-storage';
import { writeText } from './records';

// A browser has no keychain. Its storage is guarded by the page's origin and content policy.

export function readSecret(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

export function writeSecret(key: string, text: string): Promise<void> {
  return writeText(key, text);
}

export function eraseSecret(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}
