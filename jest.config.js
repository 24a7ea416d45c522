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

function onPhone(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['lib', 'constants', 'test'].map((folder) => `<rootDir>/${folder}`),
    transform: { ...require(`jest-expo/${platform}/jest-preset`).transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  projects: [
    onPhone('ios', ['**/*.test.*']),
    // Whatever meets the platform runs a second time.
    onPhone('android', ['test/**/*.test.*', 'lib/**/(region|dates|amount).test.*']),
  ],
  maxWorkers: '100%',
  testTimeout: 120_000,
};
