import { type AddressWords, fullAddress } from '@/lib/rules/places/address';
import { readCoordinates } from '@/lib/rules/places/coordinates';
import { countryAtEnd, countryNamesOf } from '@/lib/rules/places/countries';
import { kmBetween, NEARBY_KM } from '@/lib/rules/places/distance';
import { relabel } from '@/lib/rules/places/relabel';
import { fold } from '@/lib/rules/text/fold';
import type { Place } from '@/lib/rules/trips/schema';

export type AddressPart = keyof AddressWords;

/** An address in the making. It moves between search and manual entry with nothing dropped, and a draft holds it. */
export type AddressWork = {
  /** "pin" is a search whose result adds a pin to the typed words, where that of "search" replaces them. */
  step: 'search' | 'manual' | 'pin';
  query: string;
  typed: Record<AddressPart, string>;
  /** The place that the typing began from, which holds the pin. */
  from: Place | null;
};

function partsOf(place: Partial<AddressWords> | null): AddressWork['typed'] {
  const { label, street, city, region, country } = place ?? {};
  return { label: label ?? '', street: street ?? '', city: city ?? '', region: region ?? '', country: country ?? '' };
}

export function beginAddress(from: Place | null): AddressWork {
  return { step: 'search', query: '', typed: partsOf(from), from };
}

export function hasTypedWords({ typed, from }: AddressWork): boolean {
  return Object.entries(partsOf(from)).some(([part, text]) => typed[part as AddressPart] !== text);
}

/** A query that was meant to replace the address becomes the label of a new one. */
export function toManualEntry(work: AddressWork): AddressWork {
  const label = work.step === 'search' ? work.query.trim() : '';
  return label ? { ...work, step: 'manual', typed: partsOf({ label }), from: null } : { ...work, step: 'manual' };
}

export function toPinSearch(work: AddressWork): AddressWork {
  return { ...work, step: 'pin', query: work.query || fullAddress(typedPlace(work)) };
}

/** The next search starts from the new words. */
export function retype(work: AddressWork, part: AddressPart, text: string): AddressWork {
  return { ...work, query: '', typed: { ...work.typed, [part]: text } };
}

export function withoutPin(place: Place): Place {
  return { ...place, lat: null, lon: null, source: 'manual' };
}

/** Whether the city or country is now another. Filling in one that was blank moves nothing. */
export function hasMoved({ typed, from }: AddressWork): boolean {
  return (['city', 'country'] as const).some(
    (part) => from?.[part] && fold(from[part].trim()) !== fold(typed[part].trim()),
  );
}

/** The typed parts, without what they still say of a city or country that has been changed. */
function movedParts(work: AddressWork): AddressWork['typed'] {
  const { typed, from } = work;
  if (!from || !hasMoved(work)) return typed;
  const changed = (part: 'city' | 'country'): boolean => Boolean(from[part]) && typed[part].trim() !== from[part];
  const leftBehind = typed.region === from.region && (changed('country') || from.region === from.city);
  const region = leftBehind ? '' : typed.region;
  const now = { city: typed.city.trim(), region: region.trim(), country: typed.country.trim() };
  return { ...typed, region, label: relabel(typed.label, from.street, from, now) };
}

/** What a field of manual entry shows. A label follows the city and country until it is typed in. */
export function shownPart(work: AddressWork, part: AddressPart): string {
  return work.typed[part] === work.from?.[part] ? movedParts(work)[part] : work.typed[part];
}

/** What manual entry gives. Any one part is an address. */
export function typedPlace(work: AddressWork): Place {
  const typed = movedParts(work);
  const part = (name: AddressPart): string | null => typed[name].trim() || null;
  const parts = { street: part('street'), city: part('city'), region: part('region'), country: part('country') };
  const { countryCode = null, lat = null, lon = null, source = 'manual' } = (!hasMoved(work) && work.from) || {};
  return { label: part('label') ?? fullAddress({ label: '', ...parts }), ...parts, countryCode, lat, lon, source };
}

/** Coordinates have no words of their own, so those of an address stay, unless its pin was somewhere else. */
function keepsWords(work: AddressWork, found: Place): boolean {
  const { label, lat, lon } = typedPlace(work);
  if (!label || readCoordinates(label)?.value) return false;
  if (work.step === 'pin') return true;
  const pasted = readCoordinates(work.query.trim())?.value;
  if (!pasted || pasted.lat !== found.lat) return false;
  return lat === null || lon === null || kmBetween({ lat, lon }, pasted) <= NEARBY_KM;
}

/** The typed address's country and that of its new pin, if they differ. */
export function countryClash(work: AddressWork, found: Place): [typed: string, found: string] | null {
  const [[typed], [other]] = [countryNamesOf(typedPlace(work)), countryNamesOf(found)];
  return typed && other && typed !== other && keepsWords(work, found) ? [typed, other] : null;
}

/** What choosing a found place gives. A pin for typed words only fills in what was left blank, and brings its country. */
export function chosenPlace(work: AddressWork, found: Place): Place {
  if (!keepsWords(work, found)) return found;
  const { label, street, city, region, country, countryCode } = typedPlace(work);
  const kept = { ...found, label, street, city: city ?? found.city };
  if (countryClash(work, found)) {
    const was = { city, region, country: country ?? countryAtEnd(label) };
    const now = { city, region: null, country: found.country ?? countryNamesOf(found)[0] };
    return { ...kept, country: now.country, label: relabel(label, street, was, now) };
  }
  return {
    ...kept,
    region: region ?? found.region,
    country: country ?? found.country,
    countryCode: found.countryCode ?? countryCode,
  };
}
