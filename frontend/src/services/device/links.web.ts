import { inviteLinkOf } from '@aile-panosu/core';

/** In a browser every link loads the page afresh, so there is only ever the first. */
export function watchLinks(onLink: (link: string) => void): Promise<void> {
  onLink(window.location.pathname);
  return Promise.resolve();
}

export function openInPhoneApp(code: string): void {
  window.location.assign(inviteLinkOf('ailepanosu://', code));
}
