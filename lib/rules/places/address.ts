import { fold } from '@/lib/rules/text/fold';
import type { Place } from '@/lib/rules/trips/schema';

export type AddressWords = Pick<Place, 'label' | 'street' | 'city' | 'region' | 'country'>;

const betweenCommas = (text: string): string => `,${fold(text).trim().replace(/ ?, ?/g, ',')},`;

/** Whether a text has a part as one of its own, between commas. "Berliner Straße" does not say "Berlin". */
const says = (text: string, part: string): boolean => betweenCommas(text).includes(betweenCommas(part));

/** "City, Country", or the address as written when it names no city. */
export function shortAddress({ label, city, country }: AddressWords): string {
  const first = city || label;
  return country && !says(first, country) ? `${first}, ${country}` : first;
}

/** The address parts that the label does not already say. */
export function addressExtras({ label, street, city, region, country }: AddressWords): string[] {
  return [...new Set([street, city, region, country])].flatMap((part) => (part && !says(label, part) ? [part] : []));
}

export function fullAddress(words: AddressWords): string {
  return [words.label, ...addressExtras(words)].filter(Boolean).join(', ');
}
