import { everyNameOfCountry, namesOfCountry } from '@/lib/rules/places/countryCodes';
import type { PlaceResult } from '@/lib/rules/places/describe';
import { spelling } from '@/lib/rules/places/spelling';
import { remembered } from '@/lib/rules/remembered';

/** A town, or with no name a whole region or country. `size` goes up by one each time its people double. */
export type Town = {
  name: string;
  region: string;
  regionCode: string;
  countryCode: string;
  lat: number;
  lon: number;
  size: number;
};

/** `byOtherName` is set where the text was not found in the town's usual name. */
export type Hit = Town & { byOtherName: boolean };

/** The towns whose line holds a text, largest first. */
export type TownList = (text: string) => Iterable<Hit>;

const LINE = /^\|([^|]*)\|(?:.*\|)?(.*)@(\S+) (\S+) (.)(.+)$/;

const capitalized = (spelled: string): string => spelled.replace(/(^| )[a-z]/g, (letter) => letter.toUpperCase());

/**
 * The list stays one string, which the engine searches natively: parsing it all would take seconds without a JIT.
 * The first line lists the areas. Each other line is `|spelling|other spelling|Name@lat lon size+area`, with the last two
 * in base 36. The name is left out where its spelling gives it, and is `*` for a whole area.
 */
export function readTownList(list: string): TownList {
  const firstLineEnd = list.indexOf('\n');
  if (list[firstLineEnd + 1] !== '|') throw new Error('The list of towns could not be read');
  const areas = list.slice(0, firstLineEnd).split(';');
  return function* (text) {
    for (let at = list.indexOf(text, firstLineEnd); at >= 0;) {
      const [start, end] = [list.lastIndexOf('\n', at) + 1, list.indexOf('\n', at + 1)];
      const [, spelled, name, lat, lon, size, area] = LINE.exec(list.slice(start, end)) as RegExpExecArray;
      const [countryCode, region, regionCode] = areas[parseInt(area, 36)].split('\t');
      yield {
        name: name === '*' ? '' : name || capitalized(spelled),
        region,
        regionCode,
        countryCode,
        lat: Number(lat),
        lon: Number(lon),
        size: parseInt(size, 36),
        byOtherName: at > start + spelled.length,
      };
      at = list.indexOf(text, end);
    }
  };
}

/** Other names are often old or rare, so a town found by one has to be this much larger to come first. */
const OTHER_NAME_COST = 6;
/** Only well-known towns have other names, and those still come before a village. */
const SMALL_TOWN = 13;

export const weightOf = ({ size, byOtherName }: Hit): number =>
  byOtherName ? Math.max(size - OTHER_NAME_COST, SMALL_TOWN) : size;

/** The towns of exactly this spelling, likeliest first. */
export const townsCalled = (list: TownList, spelled: string): Hit[] =>
  [...list(`|${spelled}|`), ...list(`\n|${spelled} city|`)].sort((a, b) => weightOf(b) - weightOf(a));

/** The list gives degrees to three decimals, so a finer pin is not from it. */
export const isAsRoughAsTowns = (...degrees: number[]): boolean =>
  degrees.every((one) => one === Number(one.toFixed(3)));

/** The towns and areas whose pin is exactly this one. */
export const townsAt = (list: TownList, lat: number, lon: number): Hit[] => [
  ...list(`@${lat.toFixed(3)} ${lon.toFixed(3)} `),
];

const countryWords = remembered((code) => [code, ...everyNameOfCountry(code)].map(spelling).join(' '));
const regionWords = remembered(spelling);

/** Whether each word begins one of the words for a town's region or country. */
export function liesIn({ region, regionCode, countryCode }: Town, words: string[]): boolean {
  const area = ` ${regionWords(region)} ${regionCode.toLowerCase()} ${countryWords(countryCode)}`;
  return words.every((word) => area.includes(` ${word}`));
}

export function describeTown({ name, region, countryCode, lat, lon }: Town): PlaceResult {
  const [country = countryCode] = namesOfCountry(countryCode);
  const ownRegion = spelling(region) === spelling(name) ? '' : region;
  return {
    label: [name, ownRegion, country].filter(Boolean).join(', '),
    street: null,
    city: name || null,
    region: ownRegion || null,
    country,
    countryCode,
    lat,
    lon,
  };
}
