import type { Day } from '@/lib/rules/dates/day';
import type { Point } from '@/lib/rules/places/distance';
import { statusOn, type TripStatus } from '@/lib/rules/trips/status';
import type { PlaceSummary, StopSummary, TripSummary } from '@/lib/rules/trips/summary';

/** One place of one trip, however often the trip goes there. */
export type Pin = Point & { trip: TripSummary; where: string; status: TripStatus };

export const PROMINENCE: Record<TripStatus, number> = { memory: 0, upcoming: 1, ongoing: 2 };

const isLocated = <T extends PlaceSummary>(place: T): place is T & Point => place.lat !== null && place.lon !== null;

const pinAt = (pins: Pin[], { lat, lon }: PlaceSummary): Pin | undefined =>
  pins.find((pin) => pin.lat === lat && pin.lon === lon);

const placesOf = (trip: TripSummary): PlaceSummary[] => (trip.stops ? [trip, ...trip.stops] : [trip]);

/** A pin for each place with coordinates that a trip has, as its address or as a stop. */
export function pinsOf(trips: TripSummary[], today: Day): Pin[] {
  const pins: Pin[] = [];
  for (const trip of trips) {
    const status = statusOn(today, trip);
    const own: Pin[] = [];
    for (const place of placesOf(trip)) {
      if (!isLocated(place) || pinAt(own, place)) continue;
      const pin = { trip, lat: place.lat, lon: place.lon, where: place.where, status };
      own.push(pin);
      pins.push(pin);
    }
  }
  return pins;
}

/** A trip's own pins in the order that it reaches them, returns included. */
export function routeThrough(trip: TripSummary, pins: Pin[]): Pin[] {
  return placesOf(trip)
    .flatMap((place) => pinAt(pins, place) ?? [])
    .filter((pin, index, route) => pin !== route[index - 1]);
}

/** The same for all pins at one point, whichever trips they belong to. */
export const pointKey = ({ lat, lon }: Point): string => `${lat},${lon}`;

/** The trips behind some pins, each once. A trip's pins lie together, as `pinsOf` gives them. */
export function tripsOf(pins: Pin[]): TripSummary[] {
  return pins.filter((pin, index) => pin.trip !== pins[index - 1]?.trip).map((pin) => pin.trip);
}

/** A trip's stops at some points, in order. */
export function stopsAt(trip: TripSummary, points: ReadonlySet<string>): StopSummary[] {
  return (trip.stops ?? []).filter((stop) => isLocated(stop) && points.has(pointKey(stop)));
}

export const countPlaces = (pins: Pin[]): number => new Set(pins.map((pin) => pin.where)).size;
