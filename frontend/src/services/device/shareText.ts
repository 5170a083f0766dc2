import { Share } from 'react-native';

/** `offered`: the system's share sheet opened, whatever was chosen there. */
export type ShareOutcome = 'offered' | 'copied';

export async function shareText(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'offered';
}
