import type { PlaceResult } from '@/lib/rules/places/describe';
import type { Match } from '@/lib/rules/places/matchAddress';
import type { Place } from '@/lib/rules/trips/schema';
import type { PlaceSummary, TripSummary } from '@/lib/rules/trips/summary';

/** A pin for one address, which several trips may share word for word. */
export type PinOffer = Match & { place: Place; trips: { id: string; title: string }[] };

const isUnpinned = ({ where, lat }: PlaceSummary): boolean => where !== '' && lat === null;

/** Whether a trip's address, or one of its stops, has no pin. */
export const lacksPins = (trip: TripSummary): boolean => isUnpinned(trip) || (trip.stops?.some(isUnpinned) ?? false);

/** A place with a pin, and its words as they were. */
export function withPin(place: Place, { countryCode, lat, lon }: PlaceResult): Place {
  return { ...place, countryCode, lat, lon, source: 'geocoded' };
}
