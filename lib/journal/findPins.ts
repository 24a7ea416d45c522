import { readStopDays } from '@/lib/db/dayRows';
import { readTrip } from '@/lib/db/tripRows';
import { findSpot, loadTowns } from '@/lib/device/places/gazetteer';
import { inSlices } from '@/lib/device/yieldToScreen';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import { readCoordinates } from '@/lib/rules/places/coordinates';
import { countryCodeOf } from '@/lib/rules/places/countries';
import type { PlaceResult } from '@/lib/rules/places/describe';
import { type Match, matchAddress } from '@/lib/rules/places/matchAddress';
import { lacksPins, type PinOffer } from '@/lib/rules/places/pins';
import type { TownList } from '@/lib/rules/places/townList';
import { inBatches, type Progress, type Steps } from '@/lib/rules/queue';
import { remembered } from '@/lib/rules/remembered';
import { stopsOf } from '@/lib/rules/stops/route';
import type { Place } from '@/lib/rules/trips/schema';

type Address = Pick<PinOffer, 'place' | 'trips'>;

/** `missed` are the addresses that the list does not have. */
export type FoundPins = { offers: PinOffer[]; missed: Place[] };

const BATCH = 100;

/** Each address without a pin once, with the trips that have it. */
async function readAddresses(onProgress: Progress): Promise<Address[]> {
  const addresses = new Map<string, Address>();
  const rows = useJournal.getState().trips.filter(lacksPins);
  for (const [batch, start] of inBatches(rows, BATCH)) {
    onProgress(start / rows.length);
    await journalDatabase().read(async (sql) => {
      for (const { id, stops } of batch) {
        const trip = await readTrip(sql, id);
        if (!trip) continue;
        const days = stops ? await readStopDays(sql, id) : [];
        for (const { place } of [trip, ...stopsOf({ ...trip, days })]) {
          if (!place || place.lat !== null) continue;
          const key = JSON.stringify(place, Object.keys(place).sort());
          const address = addresses.get(key) ?? { place, trips: [] };
          if (address.trips.at(-1)?.id !== id) address.trips.push({ id, title: trip.title });
          addresses.set(key, address);
        }
      }
    });
  }
  return [...addresses.values()];
}

function* matchAll(list: TownList, addresses: Address[]): Steps<(Match | null)[]> {
  // Addresses share towns and regions, and each look-up is a pass over the whole list.
  const towns = remembered((text) => [...list(text)]);
  const matches: (Match | null)[] = [];
  for (const { place } of addresses) yield matches.push(matchAddress(towns, place)) / addresses.length;
  return matches;
}

/** An address that is coordinates or a maps link is its own pin, unless that lies outside its country. */
async function matchSpot(place: Place, spot: PlaceResult): Promise<Match | null> {
  const [found, code] = [await findSpot(spot), countryCodeOf(place)];
  return !code || code === found.countryCode ? { found, sure: true } : null;
}

/** Matches the journal's addresses that have no pin against the town list. It changes nothing. */
export async function findPins(onProgress: Progress): Promise<FoundPins> {
  const [list, addresses] = await Promise.all([loadTowns(), readAddresses((part) => onProgress(part / 4))]);
  const matches = await inSlices(matchAll(list, addresses), (part) => onProgress((1 + 3 * part) / 4));
  const result: FoundPins = { offers: [], missed: [] };
  for (const [index, address] of addresses.entries()) {
    const spot = readCoordinates(address.place.label)?.value;
    const match = spot ? await matchSpot(address.place, spot) : matches[index];
    if (match) result.offers.push({ ...address, ...match });
    else result.missed.push(address.place);
  }
  return result;
}
