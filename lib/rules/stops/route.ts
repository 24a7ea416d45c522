import { type Day, daysBetween } from '@/lib/rules/dates/day';
import type { Place, Stop, Trip, TripDay, TripFields } from '@/lib/rules/trips/schema';
import { covers, type Span } from '@/lib/rules/trips/status';

/** A trip with at least those of its days that have stops, in order. */
export type RoutedTrip = Span & Pick<TripFields, 'place'> & { days: Pick<TripDay, 'date' | 'stops'>[] };

/** All that a trip's page needs before any of its days is in view. */
export type ShownTrip = Trip & RoutedTrip;

export type DatedStop = Stop & { date: Day };

/** The stops within a trip's dates, in order. */
export function stopsOf(trip: RoutedTrip): DatedStop[] {
  return trip.days.flatMap(({ date, stops }) => (covers(trip, date) ? stops.map((stop) => ({ ...stop, date })) : []));
}

/** What a place is called where there is room for a word or two. */
export const nameOfPlace = ({ city, label }: Place): string => city || label;

/** Where the night that begins on a date is spent: at the last overnight stop so far, or else at the trip's address. */
export function bedOn(trip: RoutedTrip, date: Day): Place | null {
  if (!covers(trip, date) || date === trip.endDate) return null;
  return stopsOf(trip).findLast((stop) => stop.overnight && stop.date <= date)?.place ?? trip.place;
}

/** A bed from a date on, and the other stops until the next bed. Only the first can have no `place`. */
export type Stay = { place: Place | null; from: Day; nights: number; visits: Place[] };

/** The trip from bed to bed, beginning at its address. */
export function staysOf(trip: RoutedTrip): Stay[] {
  const stays: Omit<Stay, 'nights'>[] = [{ place: trip.place, from: trip.startDate, visits: [] }];
  for (const { place, overnight, date } of stopsOf(trip)) {
    const last = stays[stays.length - 1];
    if (last.place && nameOfPlace(last.place) === nameOfPlace(place)) continue;
    if (overnight) stays.push({ place, from: date, visits: [] });
    else last.visits.push(place);
  }
  return stays
    .map((stay, index) => ({ ...stay, nights: daysBetween(stay.from, stays[index + 1]?.from ?? trip.endDate) }))
    .filter(({ place, visits }) => place || visits.length > 0);
}
