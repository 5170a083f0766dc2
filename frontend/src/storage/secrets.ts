import * as SecureStore from 'expo-secure-store';

/** Keeps secrets out of backups, so that they never move to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key: string): Promise<string | null> {
  // Android throws where its keystore has lost the key. The secret is then as good as absent.
  return SecureStore.getItemAsync(key, OPTIONS).catch(() => null);
}

export function writeSecret(key: string, text: string): Promise<void> {
  return SecureStore.setItemAsync(key, text, OPTIONS);
}

export function eraseSecret(key: string): Promise<void> {
  return SecureStore.deleteItemAsync(key, OPTIONS);
}
