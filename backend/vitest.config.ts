import { defineProject } from 'vitest/config';

/** Only there to end a hang. On a busy machine a sound test can take ten times as long. */
const TIMEOUT_MS = 300_000;

export default defineProject({
  test: {
    name: 'backend',
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS / 2 } },
  },
});
