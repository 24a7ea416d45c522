// Writes assets/places/. Each file appears whole, since several test workers may be making and reading it at once.
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { borders } from './borders.mjs';
import { townList } from './townList.mjs';

mkdirSync('assets/places', { recursive: true });
for (const [name, text] of Object.entries({ towns: townList, borders })) {
  const path = `assets/places/${name}.txt`;
  writeFileSync(`${path}.${process.pid}`, text);
  renameSync(`${path}.${process.pid}`, path);
}
