const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '..');
const STAMP = join(ROOT, 'assets/places/.sources');
const SOURCES = [
  ...['make-places', 'townList', 'borders', 'geonames'].map((name) => `scripts/${name}.mjs`),
  ...['places/spelling', 'places/countryCodes', 'text/fold'].map((name) => `lib/rules/${name}.ts`),
  ...['countries.json', 'countryClues.json', 'countryNames.ts'].map((name) => `constants/${name}`),
  'npm-shrinkwrap.json',
];

/** Makes the town list and the borders unless they are up to date. Metro and Jest call this, so every build has them. */
exports.ensurePlaces = () => {
  const hash = createHash('sha256');
  for (const file of SOURCES) hash.update(readFileSync(join(ROOT, file)));
  const sources = hash.digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  execFileSync(process.execPath, ['scripts/make-places.mjs'], { cwd: ROOT, stdio: 'inherit' });
  writeFileSync(STAMP, sources);
};
