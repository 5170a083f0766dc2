import { create } from 'zustand';
import type { InstallOffer } from './installOffer';

function firstOffer(): InstallOffer | null {
  const { userAgent, maxTouchPoints } = navigator;
  if (!window.matchMedia('(display-mode: browser)').matches) return null;
  // An iPad calls itself a Mac.
  if (/iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1))
    return { way: 'share' };
  return /Android/.test(userAgent) ? { way: 'menu' } : null;
}

export const useInstallOffer = create<InstallOffer | null>(firstOffer);

const withdrawOffer = (): void => useInstallOffer.setState(null, true);

window.addEventListener('appinstalled', withdrawOffer);
window.addEventListener('beforeinstallprompt', (event) => {
  // It can be used only once.
  const install = (): unknown =>
    (event as Event & { prompt: () => Promise<unknown> }).prompt().finally(withdrawOffer);
  useInstallOffer.setState({ way: 'button', install }, true);
});
