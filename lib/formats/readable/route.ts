import { fullAddress } from '@/lib/rules/places/address';
import { nameOfPlace, type RoutedTrip, type Stay, staysOf, stopsOf } from '@/lib/rules/stops/route';
import { counted } from '@/lib/rules/text/plain';
import type { Stop } from '@/lib/rules/trips/schema';

export const stopInWords = ({ place, overnight }: Stop): string =>
  fullAddress(place) + (overnight ? ' (overnight)' : '');

/** "Bled · 5 nights". A place that the trip only sets out from has no nights. */
export function stayInWords({ place, nights }: Stay): string {
  return [place && nameOfPlace(place), place && nights > 0 && counted(nights, 'night')].filter(Boolean).join(' · ');
}

/** Every bed in order, each with the stops until the next, on one line, or nothing for a trip without stops. */
export function routeInWords(trip: RoutedTrip): string {
  if (stopsOf(trip).length === 0) return '';
  return staysOf(trip)
    .map((stay) => {
      const visits = stay.visits.map(nameOfPlace).join('; ');
      return stay.place && visits ? `${stayInWords(stay)} (stops: ${visits})` : stayInWords(stay) || visits;
    })
    .join(' → ');
}
