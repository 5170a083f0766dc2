import { defineConfig } from '@playwright/test';
import everyday from '../../playwright.config';

/** For `.ci/hosted`, which gives these tests a network of their own. */
export default defineConfig({
  ...everyday,
  testDir: '.',
  testIgnore: [],
  outputDir: 'test-results',
  globalSetup: './support/requireOwnNetwork.ts',
  // A change to that network would cut another test's calls short.
  workers: 1,
  timeout: 180_000,
});
