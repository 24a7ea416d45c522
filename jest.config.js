const preset = require('jest-expo/ios/jest-preset');

// Far from UTC, so that code which leans on the machine's own zone fails here.
process.env.TZ = 'Pacific/Kiritimati';
// test/app.js ends the app itself, in the order that a phone would.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'uuid',
  'entities',
  'node-diff3',
  'lucide-react-native',
  '@shopify/flash-list',
];

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['lib', 'constants', 'test'].map((folder) => `<rootDir>/${folder}`),
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  testTimeout: 120_000,
};
