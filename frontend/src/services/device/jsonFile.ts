import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** On Android the sheet can close before the chosen app has read the file. */
const ANDROID_READ_TIME_MS = 60_000;

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

let eraseTimer: ReturnType<typeof setTimeout> | undefined;

/** Also run on opening, in case the app was closed with the share sheet up. */
export function eraseSharedFiles(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}

export async function shareJsonFile(name: string, json: string): Promise<void> {
  clearTimeout(eraseTimer);
  try {
    outbox().create({ idempotent: true });
    const file = new File(outbox(), name);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  } finally {
    if (Platform.OS === 'android') eraseTimer = setTimeout(eraseSharedFiles, ANDROID_READ_TIME_MS);
    else eraseSharedFiles();
  }
}
