import { useAccountStore } from '../store/accountStore';
import { useConnectionStore } from '../store/connectionStore';
import { watchForeground } from './device/foreground';
import { hasUnstoredMarks } from './sync/queue';
import { areUpdatesHeld } from './updateHolds';

const QUIET_AFTER_MS = 30_000;
const CHECK_MS = 1000;
const OWN_SCRIPTS = [...document.querySelectorAll('script[src^="/_expo/"]')];

let registration: ServiceWorkerRegistration | undefined;
let isPageStale = false;
let lastUsedAt = 0;

function isQuietMoment(): boolean {
  const isUnused = document.hidden || Date.now() - lastUsedAt > QUIET_AFTER_MS;
  return isUnused && !areUpdatesHeld() && !hasUnstoredMarks();
}

/** Each tab waits for a quiet moment of its own, even once another has let the new worker in. */
function switchToNewRelease(): void {
  if (!isQuietMoment()) return;
  if (registration?.waiting) return registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  if (isPageStale) window.location.reload();
  isPageStale = false;
}

/** By what a reload would bring, since a new worker can also come in while this page loads. */
async function isSuperseded(): Promise<boolean> {
  const reply = await fetch('/').catch(() => null);
  if (!reply?.ok) return false;
  const page = await reply.text();
  return OWN_SCRIPTS.some((script) => !page.includes(script.getAttribute('src') ?? ''));
}

async function checkPage(): Promise<void> {
  if (navigator.serviceWorker.controller) isPageStale = await isSuperseded();
}

/** For a page that cannot go on as it is, and so waits for no quiet moment. */
export async function reloadIfStale(): Promise<void> {
  if ((await isSuperseded()) && !hasUnstoredMarks()) window.location.reload();
}

function lookForNewRelease(): void {
  navigator.serviceWorker
    .register('/sw.js')
    .then((found) => (registration = found).update())
    // The server is out of reach. There is another look when it is back.
    .catch(() => {});
}

function noteUse(): void {
  lastUsedAt = Date.now();
}

function followReleases(): void {
  void checkPage();
  navigator.serviceWorker.addEventListener('controllerchange', () => void checkPage());
  // Who opens the app is about to tap. Who reloads it has asked for the newest.
  const [opening] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (opening?.type !== 'reload') noteUse();
  for (const input of ['pointerdown', 'keydown', 'wheel', 'click']) {
    window.addEventListener(input, noteUse, { capture: true, passive: true });
  }
  watchForeground((isInFront) => {
    if (!isInFront) return;
    noteUse();
    lookForNewRelease();
  });
  // An upgrade restarts the server, and so ends the socket.
  useConnectionStore.subscribe(({ isLive, isOutdated }, before) => {
    if ((isLive && !before.isLive) || (isOutdated && !before.isOutdated)) lookForNewRelease();
  });
  setInterval(switchToNewRelease, CHECK_MS);
  lookForNewRelease();
}

/** Only once there is something to keep, since Firefox puts the question to the parent. */
function askToKeepStorage(): void {
  if (useAccountStore.getState().token) void navigator.storage.persist();
}

/** Has the browser keep the app's files and data, and moves to a new release at a quiet moment. */
export function keepAppOffline(): void {
  // Metro's server has no worker, and a page without HTTPS may not have one.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  followReleases();
  askToKeepStorage();
  useAccountStore.subscribe(({ token }, before) => token !== before.token && askToKeepStorage());
}
