import { useAccountStore } from '../store/accountStore';
import { useConnectionStore } from '../store/connectionStore';
import { watchForeground } from './device/foreground';
import { hasUnstoredMarks } from './sync/queue';
import { areUpdatesHeld } from './updateHolds';

const QUIET_AFTER_MS = 30_000;
const CHECK_MS = 1000;

let registration: ServiceWorkerRegistration | undefined;
/** The worker of the release that this page runs. */
let ownWorker: ServiceWorker | null = null;
let lastInputAt = 0;
let isReloading = false;

function isQuietMoment(): boolean {
  const isUnused = document.hidden || Date.now() - lastInputAt > QUIET_AFTER_MS;
  return isUnused && !areUpdatesHeld() && !hasUnstoredMarks();
}

/** Each tab waits for a quiet moment of its own, even once another has let the new worker in. */
function switchToNewRelease(): void {
  if (isReloading || !isQuietMoment()) return;
  registration?.waiting?.postMessage({ type: 'SKIP_WAITING' });
  isReloading = ownWorker !== null && ownWorker !== navigator.serviceWorker.controller;
  if (isReloading) window.location.reload();
}

function lookForNewRelease(): void {
  navigator.serviceWorker
    .register('/sw.js')
    .then((found) => (registration = found).update())
    // The server is out of reach. There is another look when it is back.
    .catch(() => {});
}

function followReleases(): void {
  const workers = navigator.serviceWorker;
  ownWorker = workers.controller;
  workers.addEventListener('controllerchange', () => {
    ownWorker ??= workers.controller;
    switchToNewRelease();
  });
  for (const input of ['pointerdown', 'keydown', 'wheel', 'click']) {
    window.addEventListener(input, () => (lastInputAt = Date.now()), {
      capture: true,
      passive: true,
    });
  }
  watchForeground((isInFront) => (isInFront ? lookForNewRelease() : switchToNewRelease()));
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
