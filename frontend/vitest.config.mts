import { defineProject } from 'vitest/config';

// Logic and content run here. What needs React Native runs under Jest, from test/native.
export default defineProject({
  test: { name: 'frontend', include: ['test/logic/**/*.test.ts'], testTimeout: 300_000 },
});
