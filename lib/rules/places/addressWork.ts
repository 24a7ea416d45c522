import { type AddressWords, fullAddress } from '@/lib/rules/places/address';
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

/** What manual entry gives. Any one part is an address. */
export function typedPlace(work: AddressWork): Place {
  const part = (name: AddressPart): string | null => work.typed[name].trim() || null;
  const parts = { street: part('street'), city: part('city'), region: part('region'), country: part('country') };
  const { countryCode = null, lat = null, lon = null, source = 'manual' } = (!hasMoved(work) && work.from) || {};
  return { label: part('label') ?? fullAddress({ label: '', ...parts }), ...parts, countryCode, lat, lon, source };
}

/** What choosing a found place gives. In a search for a pin, it only fills in what was left blank. */
export function chosenPlace(work: AddressWork, found: Place): Place {
  if (work.step !== 'pin') return found;
  const { label, street, city, region, country, countryCode } = typedPlace(work);
  if (!label) return found;
  return {
    ...found,
    label,
    street,
    city: city ?? found.city,
    region: region ?? found.region,
    country: country ?? found.country,
    countryCode: found.countryCode ?? countryCode,
  };
}
