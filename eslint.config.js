const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const SOURCE = ['{app,components,constants,hooks,lib,modules,types}/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.*', 'test/**'];

const message = 'Hermes lacks this, and tests under Node would not notice.';
const HERMES_LACKS = [
  ...[
    'supportedValuesOf',
    'DisplayNames',
    'Segmenter',
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
  ].map((property) => ({ object: 'Intl', property, message })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message })),
  { object: 'Array', property: 'fromAsync', message },
  ...['toSorted', 'formatRange', 'formatRangeToParts', 'formatToParts'].map((property) => ({ property, message })),
];

const BARRELS = ['date-fns', 'zod', 'lucide-react-native', 'react-native-keyboard-controller'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the part that you need. The whole package slows the start.',
}));

/** Imports run downward only. */
function layer(folder, above) {
  const patterns = [{ group: above.map((name) => `@/${name}/*`), message: `${folder}/ must not import from above.` }];
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: BARRELS, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist/', '.cache/', '.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  // TypeScript checks these, and knows the platform suffixes.
  { rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' } },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_LACKS],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'The app has no server.' })),
      ],
    },
  },
  {
    files: SOURCE,
    ignores: [...TESTS, 'constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours belong in constants/.' },
      ],
    },
  },
  layer('components', ['app']),
  layer('hooks', ['app', 'components']),
  layer('lib', ['app', 'components', 'hooks']),
  layer('constants', ['app', 'components', 'hooks', 'lib']),
  { files: ['*.js', '{scripts,plugins,bench,e2e,test}/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
]);
