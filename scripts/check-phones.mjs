// Generates both native projects, checks them against allowed-on-phones.json, and exports both bundles.
// It needs no phone SDK, and compiles no native code.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import { runExpo } from './runExpo.mjs';

const COPY = '.cache/phones';
const read = (...path) => readFileSync(join(...path), 'utf8');
const allowed = JSON.parse(read('scripts/allowed-on-phones.json'));
const linked = (platform) => JSON.parse(execSync(`npx expo-modules-autolinking ${platform} --json`));

// Prebuild rewrites package.json, so it runs on a copy.
rmSync(COPY, { recursive: true, force: true });
mkdirSync(COPY, { recursive: true });
for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins'])
  cpSync(path, join(COPY, path), { recursive: true });
symlinkSync(resolve('node_modules'), join(COPY, 'node_modules'), 'junction');
runExpo(['prebuild', '--no-install'], { cwd: COPY, stdio: 'pipe' });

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

// Hermes' compiler has no build for Linux on Arm.
const noCompiler = process.platform === 'linux' && process.arch === 'arm64';
runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  '.cache/bundles',
  ...(noCompiler ? ['--no-bytecode'] : []),
]);
