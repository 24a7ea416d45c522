// Builds dist/. With --if-stale it does so only when a source file differs from those of the last build.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeServiceWorker } from './makeServiceWorker.mjs';
import { runExpo } from './runExpo.mjs';

const FOLDERS = ['app', 'assets', 'components', 'constants', 'hooks', 'lib', 'public', 'scripts'];
const FILES = [
  'index.web.ts',
  'launch.ts',
  'app.config.ts',
  'metro.config.js',
  'babel.config.js',
  'npm-shrinkwrap.json',
];
const STAMP = 'dist/.sources';

const inFolders = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true }).map((file) => join(folder, file)),
);
const hash = createHash('sha256');
for (const file of [...FILES, ...inFolders.sort()]) {
  if (statSync(file).isFile() && !/\.test\.|^assets.places/.test(file)) hash.update(file).update(readFileSync(file));
}
const sources = hash.digest('hex');

if (!process.argv.includes('--if-stale') || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  runExpo(['export', '--platform', 'web']);
  await makeServiceWorker('dist');
  writeFileSync(STAMP, sources);
}
