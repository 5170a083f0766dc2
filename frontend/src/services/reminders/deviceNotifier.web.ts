import type { Notifier } from './notifier';

const doNothing = (): Promise<void> => Promise.resolve();

/** A closed page can be woken only through a push service, and the app uses none. */
export const deviceNotifier: Notifier = {
  schedule: doNothing,
  cancel: doNothing,
  permission: () => Promise.resolve('unsupported'),
  askPermission: doNothing,
  scheduled: () => Promise.resolve(new Map<string, string>()),
  dismissFired: doNothing,
};
