// Generates both native projects, checks them against allowed-on-phones.json, and boots both release bundles.
// It needs no phone SDK, and compiles no native code.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import initSqlJs from 'sql.js';
import { boot, bundleIn } from '../test/boot/boot.mjs';
import { runExpo } from './runExpo.mjs';

const PHONES = ['ios', 'android'];
/** Each library, with a piece of its code. */
const NOT_AT_LAUNCH = {
  papaparse: 'UndetectableDelimiter',
  'ical.js': 'invalid ical body',
  'markdown-it': 'blockquote_open',
};
const COPY = '.cache/phones';
const read = (...path) => readFileSync(join(...path), 'utf8');
const allowed = JSON.parse(read('scripts/allowed-on-phones.json'));
const linked = (platform) => JSON.parse(execSync(`npx expo-modules-autolinking ${platform} --json`));

/** Generates both projects, and says where Mapbox is in them. Prebuild rewrites package.json, so it runs on a copy. */
function generate(token) {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = token;
  rmSync(COPY, { recursive: true, force: true });
  mkdirSync(COPY, { recursive: true });
  for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(path, join(COPY, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(COPY, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], { cwd: COPY, stdio: 'pipe' });
  return [
    ...PHONES.map((platform) => '@rnmapbox/maps' in linked(`react-native-config --platform ${platform}`).dependencies),
    ...['ios/Podfile', 'android/build.gradle'].map((file) => /mapbox/i.test(read(COPY, file))),
  ];
}

assert.deepEqual(generate(''), [false, false, false, false]);
// The build with a token holds the most, so it is the one checked from here on.
assert.deepEqual(generate('pk.check'), [true, true, true, true]);

const iosFile = (name) => plist.default.parse(read(COPY, 'ios/TripJournal', name));
const info = iosFile('Info.plist');
const keysOf = (object, pattern = /./) =>
  Object.keys(object)
    .filter((key) => pattern.test(key))
    .sort();
assert.deepEqual(keysOf(info, /UsageDescription$/), allowed.iosUsageTexts);
assert.deepEqual(keysOf(iosFile('TripJournal.entitlements')), allowed.iosEntitlements);
assert.deepEqual(
  keysOf(info, /^(UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace|UIBackgroundModes|RCTAsyncStorage)/),
  [],
);
assert.ok(info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication[0]);
// The local network is for finding Metro in development builds. A build phase takes it out of releases.
assert.match(read(COPY, 'ios/TripJournal.xcodeproj/project.pbxproj'), /Strip Local Network Keys for Release/);
assert.equal(iosFile('Supporting/Expo.plist').EXUpdatesEnabled, false);
assert.equal(iosFile('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
assert.ok(
  linked('resolve --platform apple').modules.some(({ pods }) => pods.some(({ podName }) => podName === 'ICloudFolder')),
);

// Gradle merges each linked library's manifest into the app's, so theirs count too.
const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;
const { manifest } = await readAndroidManifestAsync(join(COPY, 'android/app/src/main/AndroidManifest.xml'));
const libraries = [
  ...linked('resolve --platform android').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
  ...Object.values(linked('react-native-config --platform android').dependencies).map(
    ({ platforms }) => platforms.android.sourceDir,
  ),
];
const requests = [...manifest['uses-permission']];
for (const path of libraries.map((folder) => join(folder, 'src/main/AndroidManifest.xml')).filter(existsSync)) {
  requests.push(...((await readAndroidManifestAsync(path)).manifest['uses-permission'] ?? []));
}
const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
const blocked = requests.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
assert.deepEqual(
  [...new Set(requests.map(nameOf))].filter((name) => !blocked.includes(name)).sort(),
  allowed.androidPermissions,
);

const { $: application } = manifest.application[0];
assert.equal(application['android:allowBackup'], 'false');
assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
const rules = read(COPY, 'android/app/src/main/res/xml/data_extraction_rules.xml');
assert.equal(rules.match(/<exclude domain="(root|file|database|sharedpref)" path="\."/g).length, 8);
assert.doesNotMatch(rules, /<include/);

const packages = keysOf(
  JSON.parse(read('npm-shrinkwrap.json')).packages,
  /\/(expo-updates|expo-insights|@sentry|@react-native-firebase|netinfo)(\/|$)/,
);
assert.deepEqual(packages, []);
console.log('The iOS and Android configuration asks for only what is allowed.');

process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '';
const exportBoth = (folder, ...options) =>
  runExpo(['export', ...PHONES.flatMap((platform) => ['--platform', platform]), '--output-dir', folder, ...options], {
    stdio: 'pipe',
  });

// Hermes' compiler has no build for Linux on Arm.
if (process.platform !== 'linux' || process.arch !== 'arm64') exportBoth('.cache/bytecode');
exportBoth('.cache/bundles', '--no-bytecode');
for (const platform of PHONES) {
  const bundle = bundleIn('.cache/bundles', platform);
  assert.ok(!read(bundle).includes('RNMBX'));
  const app = await boot(bundle, platform, new (await initSqlJs()).Database());
  await app.press('Start');
  await app.press('Add your first trip');
  for (const [library, code] of Object.entries(NOT_AT_LAUNCH))
    assert.deepEqual([read(bundle).includes(code), app.hasRun(code)], [true, false], library);
  await app.type('Title', 'Coast weekend');
  await app.press('Save');
  await app.press('Add note');
  await app.type('Text', '**Pack** for example.org');
  await app.press('Save');
  await app.shown('example.org');
  assert.ok(app.hasRun(NOT_AT_LAUNCH['markdown-it']));
  assert.deepEqual(app.rows('SELECT title, notes FROM trips'), [['Coast weekend', '**Pack** for example.org']]);
  app.stop();
  console.log(`The ${platform} release bundle runs from launch to a saved trip.`);
}
