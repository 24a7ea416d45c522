const { readdirSync } = require('node:fs');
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

const UNSAFE = [
  { name: 'react-native', importNames: ['Modal'], message: 'iOS may refuse one Modal after another. Use showOverlay.' },
  {
    name: 'react',
    importNames: ['useDeferredValue', 'useTransition', 'startTransition'],
    message: 'FlashList does not survive a render that is thrown away.',
  },
];

/** From the top down. Each may import only from itself and from those after it. */
const LAYERS = [
  'app',
  'components/screens',
  'components/parts',
  'components/kit',
  'components/shell',
  'hooks',
  'lib/startup',
  'lib/transfer',
  'lib/backup',
  'lib/journal',
  'lib/db',
  'lib/device',
  'modules',
  'lib/formats',
  'lib/rules',
  'constants',
];
const PURE = ['lib/formats', 'lib/rules'];

const RELATIVE = { regex: '^\\.', message: 'Import through @/, so that the layers can be checked.' };
const SHELL = { regex: '^(expo-router|react-native-toast-message)', message: 'lib/ never navigates or shows a toast.' };
const IMPURE = {
  regex: '^(@?react|@?expo|@rnmapbox|@shopify|zustand|idb-keyval|uuid)',
  message: 'This layer is pure.',
};

const COLOURS = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colours belong in constants/.',
};
const UNSPOKEN = {
  selector: 'JSXAttribute[name.name=aria-live], JSXOpeningElement[name.name=Switch] > [name.name=aria-label]',
  message: 'Phones ignore this. Use the accessibility… prop.',
};
const CLOCKS = [
  'NewExpression[callee.name=Date][arguments.length=0]',
  'MemberExpression[object.name=/^(Date|performance)$/][property.name=now]',
  'MemberExpression[object.name=Math][property.name=random]',
  'CallExpression[callee.name=/^set(Timeout|Interval)$/]',
].map((selector) => ({ selector, message: 'This layer is pure. Take the value as an argument.' }));

const TRIP_CODE = {
  regex: '^@/lib/(transfer|backup|journal|db|formats|rules/(trips|days|places))/',
  message: 'The kit knows nothing of trips.',
};

function layer(folder, ...more) {
  const higher = LAYERS.slice(
    0,
    LAYERS.findIndex((name) => folder.startsWith(name)),
  );
  const above = { regex: `^@/(${higher.join('|')})(/|$)`, message: 'Imports run downward only.' };
  const patterns = [above, RELATIVE, folder.startsWith('lib/') && SHELL, PURE.includes(folder) && IMPURE, ...more];
  return {
    files: [`${folder}/**/*.{ts,tsx}`, `${folder}.ts`],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [...BARRELS, ...UNSAFE], patterns: patterns.filter(Boolean) },
      ],
    },
  };
}

const screen = (name) =>
  layer(`components/screens/${name}`, {
    regex: `^@/components/screens/(?!${name}/)`,
    message: 'One screen never imports another. Move what they share to components/parts/.',
  });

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
    rules: { 'no-restricted-syntax': ['error', COLOURS, UNSPOKEN] },
  },
  {
    files: PURE.map((folder) => `${folder}/**/*.ts`),
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', COLOURS, ...CLOCKS] },
  },
  ...LAYERS.map((folder) => layer(folder)),
  ...readdirSync(`${__dirname}/components/screens`).map(screen),
  layer('components/kit', TRIP_CODE),
  { files: ['*.js', '{scripts,plugins,bench,e2e,test}/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
]);
