import { addEventListener, getInitialURL } from 'expo-linking';

/** Gives the link that started the app, and each one that is opened while it runs. */
export async function watchLinks(onLink: (link: string) => void): Promise<void> {
  addEventListener('url', ({ url }) => onLink(url));
  const first = await getInitialURL();
  if (first) onLink(first);
}

/** Passes an invitation from the web page to the phone app. Null in the phone app itself. */
export const handToPhoneApp: ((code: string) => void) | null = null;
