import countries from '@/constants/countries.json';
import { OTHER_COUNTRY_NAMES } from '@/constants/countryNames';
import { remembered } from '@/lib/rules/remembered';
import { fold } from '@/lib/rules/text/fold';
import type { Place } from '@/lib/rules/trips/schema';

const COUNTRIES: Record<string, string[] | undefined> = countries;

/** A country's names, the usual one first. */
export const namesOfCountry = (code: string): string[] => [
  ...(COUNTRIES[code]?.slice(0, 1) ?? []),
  ...(OTHER_COUNTRY_NAMES[code] ?? []),
];

const spelling = (name: string): string =>
  fold(name)
    .replaceAll('&', 'and')
    .replace(/^\s*the |\.|(?<=\bs)ain(?=t\b)/g, '')
    .trim();

const CODES = new Map(
  Object.keys(COUNTRIES).flatMap((code) => namesOfCountry(code).map((name) => [spelling(name), code] as const)),
);

const codeOfCountry = remembered((name) => CODES.get(spelling(name)) ?? null);

/** The country that an address ends in, as it is written there. */
export function countryAtEnd(address: string): string | null {
  const last = address.slice(address.lastIndexOf(',') + 1).trim();
  return codeOfCountry(last) ? last : null;
}

/** The names of a place's country, the usual one first. One that is not known has only the name that was typed. */
export function countryNamesOf({ label, country, countryCode }: Place): string[] {
  const typed = country?.trim() || countryAtEnd(label);
  const known = namesOfCountry(countryCode?.toUpperCase() ?? codeOfCountry(typed ?? '') ?? '');
  return known.length > 0 || !typed ? known : [typed];
}
