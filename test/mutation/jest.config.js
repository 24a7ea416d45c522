// The tests that run for each mutant: on an iPhone's files and the usual fakes, but without loading React Native.
const { resolve } = require('node:path');
const [{ transformIgnorePatterns, moduleNameMapper }] = require('../../jest.config').projects;

module.exports = {
  rootDir: resolve(__dirname, '../..'),
  roots: ['<rootDir>/lib'],
  testMatch: ['**/lib/{journal,backup}/**/*.test.ts'],
  // These are slow, and check what the quick tests beside them check piece by piece.
  testPathIgnorePatterns: ['/histories.test.ts', '/limit.test.ts'],
  haste: { defaultPlatform: 'ios', platforms: ['ios'] },
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }] },
  transformIgnorePatterns,
  moduleNameMapper,
  setupFilesAfterEnv: ['<rootDir>/test/setup.js', '<rootDir>/test/mutation/setup.js'],
  runner: '<rootDir>/test/mutation/runner.js',
  testEnvironment: resolve(__dirname, 'environment.js'),
  testTimeout: 30_000,
  watchman: false,
};
