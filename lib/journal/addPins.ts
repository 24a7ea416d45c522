import isEqual from 'fast-deep-equal';
import { readDays } from '@/lib/db/dayRows';
import { readTrip } from '@/lib/db/tripRows';
import { commit, type Inverse, type Undo } from '@/lib/journal/commit';
import { editTrip } from '@/lib/journal/editTrip';
import { type PinOffer, withPin } from '@/lib/rules/places/pins';
import type { Progress } from '@/lib/rules/queue';
import type { Place } from '@/lib/rules/trips/schema';

/** `added` counts the offers that were still good for at least one place. */
export type AddedPins = { added: number; undo: Undo };

function byTrip(offers: PinOffer[]): Map<string, PinOffer[]> {
  const trips = new Map<string, PinOffer[]>();
  for (const offer of offers) for (const { id } of offer.trips) trips.set(id, [...(trips.get(id) ?? []), offer]);
  return trips;
}

/** Gives addresses and stops their pins. A place that has changed since it was matched is left alone. */
export async function addPins(offers: PinOffer[], onProgress?: Progress): Promise<AddedPins> {
  const used = new Set<PinOffer>();
  const undo = await commit(async (change) => {
    const inverses = new Map<string, Inverse>();
    const trips = [...byTrip(offers)];
    for (const [index, [id, own]] of trips.entries()) {
      onProgress?.(index / trips.length);
      const trip = await readTrip(change.sql, id);
      if (!trip) continue;
      const pin = (place: Place): Place => {
        const offer = own.find((one) => isEqual(one.place, place));
        if (offer) used.add(offer);
        return offer ? withPin(place, offer.found) : place;
      };
      const place = trip.place && pin(trip.place);
      const days = (await readDays(change.sql, id)).flatMap((day) => {
        const stops = day.stops.map((stop) => ({ ...stop, place: pin(stop.place) }));
        return isEqual(stops, day.stops) ? [] : [{ ...day, stops }];
      });
      if (place !== trip.place || days.length > 0)
        inverses.set(id, await editTrip(change, trip, { fields: { place }, days }));
    }

    return async (undoing) => {
      const leftAlone: string[] = [];
      for (const [id, inverse] of inverses) {
        // One trip that has been deleted since must not keep the others from being put back.
        const trip = await readTrip(undoing.sql, id);
        if (trip && (await inverse(undoing)).length > 0) leftAlone.push(trip.title);
      }
      return leftAlone;
    };
  });
  return { added: used.size, undo };
}
