import { addEventListener, getInitialURL } from 'expo-linking';
import { watchForeground } from './foreground';

/** Gives the link that started the app, and each one that is opened while it runs. */
export async function watchLinks(onLink: (link: string) => void): Promise<void> {
  let known: string | null = null;
  async function readOpeningLink(): Promise<void> {
    const link = await getInitialURL();
    if (link && link !== known) onLink(link);
    known = link;
  }

  addEventListener('url', ({ url }) => onLink(url));
  // Android can close the app's window and keep its code running. A link then comes with no event.
  watchForeground((isInFront) => {
    if (isInFront) void readOpeningLink();
  });
  await readOpeningLink();
}

/** Passes an invitation from the web page to the phone app. Null in the phone app itself. */
export const openInPhoneApp: ((code: string) => void) | null = null;
