import clues from '@/constants/countryClues.json';
import { codeOfCountry, codeOfState, namesOfCountry } from '@/lib/rules/places/countryCodes';
import { spelling } from '@/lib/rules/places/spelling';
import type { Place } from '@/lib/rules/trips/schema';

type Clues = Pick<Place, 'label'> & Partial<Place>;

let townsOfGeorgiaState: Set<string> | undefined;

/** Georgia is a country and a state. The pin tells which, or else the town. */
function isGeorgiaState(name: string, { label, city, lon }: Clues): boolean {
  if (spelling(name) !== 'georgia') return false;
  if (typeof lon === 'number') return lon < 0;
  const towns = (townsOfGeorgiaState ??= new Set(clues.townsOfGeorgiaState.split('|').map(spelling)));
  return `${label},${city ?? ''}`.split(',').some((part) => towns.has(spelling(part)));
}

const lastParts = (address: string, count: number): string => address.split(',').slice(-count).join(',').trim();

/** The name of a country can have a comma of its own. */
const nameAtEnd = (address: string): string | null =>
  [lastParts(address, 2), lastParts(address, 1)].find(
    (end) => codeOfCountry(end) && (!end.includes(',') || / of\b/i.test(end)),
  ) ?? null;

/** The country that an address ends in, as it is written there. */
export function countryAtEnd(address: string): string | null {
  const name = nameAtEnd(address);
  return name && !isGeorgiaState(name, { label: address }) ? name : null;
}

/** A place's country: its code, or else by its country's name, or else by the end of its label. */
export function countryCodeOf(place: Clues): string | null {
  if (place.countryCode) return place.countryCode.toUpperCase();
  const name = place.country?.trim() || nameAtEnd(place.label) || '';
  if (isGeorgiaState(name, place)) return 'US';
  return codeOfCountry(name) ?? codeOfState(name || lastParts(place.label, 1));
}

/** The names of a place's country, the usual one first. One that is not known has only the name that was typed. */
export function countryNamesOf(place: Place): string[] {
  const known = namesOfCountry(countryCodeOf(place) ?? '');
  const typed = place.country?.trim() || countryAtEnd(place.label);
  return known.length > 0 || !typed ? known : [typed];
}
