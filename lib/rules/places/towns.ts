import { LIMITS } from '@/constants/limits';
import { namesOfCountry } from '@/lib/rules/places/countries';
import type { PlaceResult } from '@/lib/rules/places/describe';
import { remembered } from '@/lib/rules/remembered';
import { fold } from '@/lib/rules/text/fold';

/** A town, or with no name a country. */
export type Town = [name: string, region: string, countryCode: string, lat: number, lon: number];

/** Each word has a space before it, so that a match begins at a word. */
const spaced = (text: string): string =>
  ` ${fold(text)
    .replace(/[\s,./()"-]+/g, ' ')
    .replace(/\bsaint\b/g, 'st')
    .trim()}`;

const countryWords = remembered((code) => namesOfCountry(code).map(spaced));

function resultOf([name, region, countryCode, lat, lon]: Town): PlaceResult {
  const [country = countryCode] = namesOfCountry(countryCode);
  return {
    label: [name, region, country].filter(Boolean).join(', '),
    street: null,
    city: name || null,
    region: region || null,
    country,
    countryCode,
    lat,
    lon,
  };
}

/** Searches towns, given largest first. A whole name beats the start of one, which beats a match further in. */
export function createTownSearch(towns: Town[]): (query: string) => PlaceResult[] {
  const indexed = towns.map((town) => {
    const [name, region, code] = town;
    const names = name ? [spaced(name)] : countryWords(code);
    return { town, names, all: `${names[0]} ${region.toLowerCase()}${countryWords(code).join('')}` };
  });
  return (query) => {
    const typed = spaced(query);
    const words = typed.split(/(?= )/);
    const rankOf = (names: string[]): number =>
      [
        (name: string) => name === typed || name === `${typed} city`,
        (name: string) => name.startsWith(typed),
        (name: string) => typed.startsWith(`${name} `),
        (name: string) => name.includes(words[0]),
        () => true,
      ].findIndex((fits) => names.some(fits));
    const ranks: Town[][] = [];
    for (const { town, names, all } of indexed) {
      if (words.every((word) => all.includes(word))) (ranks[rankOf(names)] ??= []).push(town);
    }
    return ranks.flat().slice(0, LIMITS.placeResults).map(resultOf);
  };
}
