import type { ChangeSet } from '@aile-panosu/core';

export type LiveEvent =
  | { type: 'changes'; familyId: string; changeSet: ChangeSet }
  | { type: 'familyLeft'; userId: string }
  | { type: 'sessionsEnded'; userId: string; sessionIds: string[] };

/** Carries what has been committed from the services to the live sockets. */
export interface Publisher {
  publish: (event: LiveEvent) => void;
  subscribe: (listener: (event: LiveEvent) => void) => void;
}

export function createLocalPublisher(): Publisher {
  const listeners: ((event: LiveEvent) => void)[] = [];
  return {
    publish: (event) => listeners.forEach((listener) => listener(event)),
    subscribe: (listener) => listeners.push(listener),
  };
}
