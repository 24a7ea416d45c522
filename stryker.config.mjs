import { ensurePlaces } from './scripts/ensurePlaces.js';

// Made here once, and not by each of the test runners in their copy.
ensurePlaces();

// One file: npm run test:mutation -- --mutate lib/backup/rotation.ts
export default {
  mutate: ['lib/{journal,backup}/**/*.ts', '!**/*.test.ts'],
  thresholds: { high: 90, low: 85, break: 85 },
  testRunner: 'jest',
  jest: { configFile: 'test/mutation/jest.config.js', enableFindRelatedTests: false },
  // A timeout counts as a catch, so a busy machine must not cause one. Endless loops are stopped sooner, by their count.
  timeoutMS: 60_000,
  // Jest holds on to some memory for each file that it has run.
  maxTestRunnerReuse: 100,
  disableTypeChecks: false,
  ignorePatterns: ['/*', '!/{lib,constants,modules,test,scripts,assets}', '!/*.json', '!/*.config.js'],
  tempDirName: '.cache/stryker',
  cleanTempDir: 'always',
  reporters: ['clear-text', 'progress', 'html', 'json'],
  clearTextReporter: { reportTests: false, logTests: false },
  htmlReporter: { fileName: '.cache/mutation/index.html' },
  jsonReporter: { fileName: '.cache/mutation/report.json' },
};
