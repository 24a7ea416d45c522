// Writes constants/countryClues.json: what tells a typed address's country without the town list. Countries' own names
// are from Node's Unicode CLDR data, and states and towns from GeoNames, under CC BY 4.0.
import { readFileSync, writeFileSync } from 'node:fs';
import { regionNames, towns } from './geonames.mjs';

const countries = JSON.parse(readFileSync('constants/countries.json'));
/** Languages of a country beside its main one. */
const ALSO_SPOKEN = {
  BE: 'fr de',
  CH: 'fr it rm',
  CY: 'tr',
  FI: 'sv',
  GB: 'cy',
  IE: 'ga',
  LU: 'de lb',
  MA: 'fr',
  TN: 'fr',
  DZ: 'fr',
  US: 'es',
  ZA: 'af',
};
/** Where an address often ends in its state. */
const WITH_STATES = ['US', 'CA', 'AU'];
/** States whose names other well-known places have too. */
const SHARED = ['Georgia', 'Victoria'];

const localNames = Object.entries(countries).map(([code, [english, language]]) => {
  const languages = [language, ...(ALSO_SPOKEN[code]?.split(' ') ?? [])];
  const names = Intl.DisplayNames.supportedLocalesOf(languages).map((one) =>
    new Intl.DisplayNames(one, { type: 'region' }).of(code),
  );
  return [code, [...new Set(names)].filter((name) => name !== english)];
});

const statesOf = (country) =>
  [...regionNames]
    .filter(([code, name]) => code.startsWith(country) && !SHARED.includes(name))
    .map(([, name]) => name)
    .sort();

const clues = {
  localNames: Object.fromEntries(localNames.filter(([, names]) => names.length > 0)),
  states: Object.fromEntries(WITH_STATES.map((country) => [country, statesOf(country)])),
  townsOfGeorgiaState: towns
    .filter(({ country, admin1 }) => country === 'US' && admin1 === 'GA')
    .map(({ name }) => name)
    .sort()
    .join('|'),
};
writeFileSync('constants/countryClues.json', `${JSON.stringify(clues)}\n`);
