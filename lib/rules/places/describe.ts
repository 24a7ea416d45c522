import { fold, queryWords } from '@/lib/rules/text/fold';
import type { Place } from '@/lib/rules/trips/schema';

export type PlaceResult = Omit<Place, 'source' | 'lat' | 'lon'> & { lat: number; lon: number };

export type ReverseAddress = Partial<
  Record<'name' | 'streetNumber' | 'street' | 'city' | 'region' | 'country' | 'isoCountryCode', string | null>
>;

const [CITY, COUNTRY] = [2, 4];

/**
 * Names a hit. A system geocoder answers with coordinates only, and looking those up gives whatever stands there:
 * "Paris" comes back as a house in Paris. So the address is kept from the finest part that the user named, and when
 * it does not account for all their words, those words are the label.
 */
export function describeHit(query: string, lat: number, lon: number, address: ReverseAddress = {}): PlaceResult {
  const words = queryWords(query);
  const street = [address.streetNumber, address.street].filter(Boolean).join(' ') || null;
  const sameAsStreet =
    address.name === address.streetNumber || (address.street && address.name?.includes(address.street));
  const finestFirst = [sameAsStreet ? null : address.name, street, address.city, address.region, address.country];
  const wordsIn = finestFirst.map((part) => queryWords(part ?? ''));

  // The last word may be unfinished, unless it is a whole word of the address.
  const [all, last] = [wordsIn.flat(), words.pop() ?? ''];
  const unfinished = last.length >= 3 && !all.includes(last) && !/\d/.test(last);
  words.push((unfinished && all.findLast((word) => word.startsWith(last))) || last);

  const named = wordsIn.findIndex(
    (partWords) => partWords.length > 0 && partWords.every((word) => words.includes(word)),
  );
  const accounted = named >= 0 && words.every((word) => wordsIn.slice(named).some((part) => part.includes(word)));
  // Words that name no part may be a whole region, whose middle lies in some village. A house number rules that out.
  const finestKept = accounted ? named : /\d/.test(query) ? CITY : named < 0 ? COUNTRY : Math.max(CITY, named);
  const parts = finestFirst.map((part, index) => (index >= finestKept && part) || null);
  const distinct = parts.filter(
    (part, index) => part && parts.findIndex((other) => fold(other ?? '') === fold(part)) === index,
  );
  return {
    label: accounted ? distinct.join(', ') : query.trim(),
    street: parts[1],
    city: parts[2],
    region: parts[3],
    country: parts[4],
    countryCode: address.isoCountryCode?.match(/^[A-Za-z]{2}$/)?.[0] ?? null,
    lat,
    lon,
  };
}
