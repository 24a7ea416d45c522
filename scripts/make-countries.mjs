// Writes constants/countries.json from Node's Unicode CLDR data, which Hermes lacks: each code's name and main language.
import { writeFileSync } from 'node:fs';

const NO_COUNTRY = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

const entries = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
  .filter((code) => names.of(code) && new Intl.Locale(`und-${code}`).region === code && !NO_COUNTRY.includes(code))
  .map((code) => [code, [names.of(code), new Intl.Locale(`und-${code}`).maximize().language]]);

writeFileSync('constants/countries.json', JSON.stringify(Object.fromEntries(entries)));
