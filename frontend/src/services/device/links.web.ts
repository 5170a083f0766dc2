import { appLinkOf } from '@aile-panosu/core';
import { resetUrl } from './history';

/** In a browser every link loads the page afresh, so there is only ever the first. */
export function watchLinks(onLink: (link: string) => void): Promise<void> {
  const { pathname, hash } = window.location;
  onLink(pathname + hash);
  // The navigator would carry the code on into its own addresses.
  if (pathname.startsWith('/katil')) resetUrl();
  return Promise.resolve();
}

export function openInPhoneApp(code: string): void {
  window.location.assign(appLinkOf(window.location.origin, code));
}
