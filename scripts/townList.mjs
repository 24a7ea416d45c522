// The town list, in the format that lib/rules/places/townList.ts describes. The data is from GeoNames, under CC BY 4.0.
import { buildSync } from 'esbuild';
import { regionNames, towns } from './geonames.mjs';

const contents = `export * from '@/lib/rules/places/spelling'; export * from '@/lib/rules/places/countryCodes';`;
const [rules] = buildSync({
  stdin: { contents, resolveDir: '.' },
  bundle: true,
  format: 'esm',
  write: false,
}).outputFiles;
const { spelling, everyNameOfCountry } = await import(`data:text/javascript,${encodeURIComponent(rules.text)}`);

const WELL_KNOWN = 50_000;
const COUNTRY_SIZE = 35;
/** Where people write a region by its code. */
const CODED = ['US'];
const SCRIPTS = { Hans: ['Han'], Hant: ['Han'], Jpan: ['Han'], Kore: ['Hangul'] };

/** What people type for some cities, which the data does not tell from airport codes. */
const SHORT_NAMES = {
  'New York City US': 'NYC',
  'Los Angeles US': 'LA',
  'San Francisco US': 'SF',
  'Kuala Lumpur MY': 'KL',
  'Ho Chi Minh City VN': 'HCMC',
  'Mexico City MX': 'CDMX',
};

/** Vietnamese names are often written as one word, as in Sapa and Danang. */
const informalNamesOf = ({ name, country }) =>
  [SHORT_NAMES[`${name} ${country}`], country === 'VN' && name.replaceAll(' ', '')].filter(Boolean);

const ownScripts = new Map();
function isReadableIn(country, name) {
  if (!ownScripts.has(country)) {
    const { script } = new Intl.Locale(`und-${country}`).maximize();
    const letters = ['Latin', ...(SCRIPTS[script] ?? [script])].map((one) => `\\p{scx=${one}}`).join('');
    ownScripts.set(country, new RegExp(`^[${letters}\\p{M} .'’-]+$`, 'u'));
  }
  return ownScripts.get(country).test(name);
}

/** GeoNames writes airport codes in capitals, and machine transliterations in small letters. */
function otherNamesOf({ otherNames, people, kind, country }) {
  if (people < (kind === 'PPLC' ? 0 : kind === 'PPLA' ? WELL_KNOWN / 5 : WELL_KNOWN)) return [];
  return otherNames.filter((name) => !/^[a-z]|^[A-Z]+$/.test(name) && isReadableIn(country, name));
}

const areas = new Map();
function areaOf(country, admin1) {
  const region = regionNames.get(`${country}.${admin1}`) ?? '';
  const area = [country, region, region && CODED.includes(country) ? admin1 : ''].join('\t');
  if (!areas.has(area)) areas.set(area, areas.size);
  return areas.get(area).toString(36);
}

const sizeOf = ({ people }) => Math.round(Math.log2(people + 1));
const capitalized = (key) => key.replace(/(^| )[a-z]/g, (letter) => letter.toUpperCase());

function entry(names, shown, area, { lat, lon }, size) {
  const keys = [...new Set(names.map(spelling))].filter(Boolean);
  const name = shown === capitalized(keys[0]) ? '' : shown;
  return { size, line: `|${keys.join('|')}|${name}@${lat.toFixed(3)} ${lon.toFixed(3)} ${size.toString(36)}${area}` };
}

// A country's pin is on its capital, and a region's on its largest town.
const [countrySeats, regionSeats, namesakes] = [new Map(), new Map(), new Set()];
for (const town of towns) {
  const region = `${town.country}.${town.admin1}`;
  if (!countrySeats.has(town.country) || town.kind === 'PPLC') countrySeats.set(town.country, town);
  if (!regionSeats.has(region) && regionNames.has(region)) regionSeats.set(region, town);
  const names =
    town.people >= WELL_KNOWN / 10 ? [town.name, ...(/^PPL[AC]$/.test(town.kind) ? otherNamesOf(town) : [])] : [];
  // A region that is called after its town is left out. A state is not: Oregon is more than Oregon City.
  if (!CODED.includes(town.country) && names.includes(regionNames.get(region))) namesakes.add(region);
}

const entries = [
  ...[...countrySeats].map(([code, seat]) => entry(everyNameOfCountry(code), '*', areaOf(code), seat, COUNTRY_SIZE)),
  ...towns.map((town) =>
    entry(
      [town.name, ...otherNamesOf(town), ...informalNamesOf(town)],
      town.name,
      areaOf(town.country, town.admin1),
      town,
      sizeOf(town),
    ),
  ),
  ...[...regionSeats]
    .filter(([region]) => !namesakes.has(region))
    .map(([region, seat]) =>
      entry([regionNames.get(region)], '*', areaOf(seat.country, seat.admin1), seat, Math.max(0, sizeOf(seat) - 2)),
    ),
].sort((a, b) => b.size - a.size);

export const townList = `${[...areas.keys()].join(';')}\n${entries.map(({ line }) => line).join('\n')}\n`;
