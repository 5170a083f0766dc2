// eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest loads this as CommonJS
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const phoneProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setUp.ts'],
  // These two ship only as ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|@noble|'),
  ),
});

module.exports = {
  projects: ['ios', 'android'].map(phoneProject),
  globalSetup: '<rootDir>/test/native/support/startServer.mjs',
  globalTeardown: '<rootDir>/test/native/support/stopServer.mjs',
  // A first run compiles React Native while a test waits.
  testTimeout: 300_000,
};
