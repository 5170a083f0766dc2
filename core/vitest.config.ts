import { defineProject } from 'vitest/config';

// The code is pure, so test files can share a process.
export default defineProject({ test: { name: 'core', isolate: false, testTimeout: 300_000 } });
