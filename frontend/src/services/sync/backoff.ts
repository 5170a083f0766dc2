const FIRST_WAIT_MS = 1000;
const MAX_WAIT_MS = 30_000;

interface Backoff {
  /** Plans the next try, after a wait twice as long as the last. */
  retryLater: () => void;
  reset: () => void;
}

export function createBackoff(retry: () => void): Backoff {
  let waitMs = FIRST_WAIT_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    retryLater() {
      clearTimeout(timer);
      // The random share keeps phones from all returning at once to a restarted server.
      timer = setTimeout(retry, waitMs * (1 - Math.random() / 4));
      waitMs = Math.min(waitMs * 2, MAX_WAIT_MS);
    },
    reset() {
      clearTimeout(timer);
      waitMs = FIRST_WAIT_MS;
    },
  };
}
