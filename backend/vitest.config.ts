import { defineProject } from 'vitest/config';

export default defineProject({
  test: { name: 'backend', testTimeout: 60_000, hookTimeout: 60_000 },
});
