import { fold, hasAllWords, queryWords } from '@/lib/rules/text/fold';
import type { TripSummary } from '@/lib/rules/trips/summary';

/** Takes distinct values from the latest trips until there are enough, so a long journal is not read to its end. */
function latestDistinct<T>(
  journal: TripSummary[],
  most: number,
  offer: (trip: TripSummary) => [identity: string, value: T][],
): T[] {
  const found = new Map<string, T>();
  for (const trip of journal) {
    if (found.size >= most) break;
    for (const [identity, value] of offer(trip)) if (!found.has(identity)) found.set(identity, value);
  }
  return [...found.values()].slice(0, most);
}

/** Recent companions who fit what is typed and are not on the trip yet. */
export function suggestCompanions(journal: TripSummary[], typed: string, chosen: string[]): string[] {
  const words = queryWords(typed);
  const seen = new Set(chosen);
  const taken = new Set(chosen.map(fold));
  return latestDistinct(journal, 6, ({ companions }) =>
    companions.flatMap((name): [string, string][] => {
      if (seen.has(name)) return [];
      seen.add(name);
      const folded = fold(name);
      return !taken.has(folded) && hasAllWords(folded, words) ? [[folded, name]] : [];
    }),
  );
}

export function suggestCurrencies(journal: TripSummary[]): string[] {
  return latestDistinct(journal, 4, ({ currency }) => (currency ? [[currency, currency]] : []));
}

/** A trip's address, or with a number one of its stops. */
export type OwnPlaceAt = { tripId: string; stop?: number };

function placesOf(trip: TripSummary, words: string[]): [identity: string, at: OwnPlaceAt][] {
  if (!hasAllWords(trip.key, words)) return [];
  const lines = trip.key.split('\n');
  const stopLines = lines.slice(-1 - (trip.stops?.length ?? 0), -1);
  const places = [
    ...(trip.stops ?? [])
      .map(({ lat }, stop) => ({ text: stopLines[stop], lat, at: { tripId: trip.id, stop } }))
      .reverse(),
    { text: lines[lines.length - 1], lat: trip.lat, at: { tripId: trip.id } },
  ];
  return places.flatMap(({ text, lat, at }) =>
    text && hasAllWords(text, words) ? [[`${text} ${lat}`, at] as [string, OwnPlaceAt]] : [],
  );
}

/** A few addresses and stops that fit what is typed, each once: those of one trip first, and then the most recent. */
export function suggestPlaces(journal: TripSummary[], typed: string, firstFrom?: string): OwnPlaceAt[] {
  const words = queryWords(typed);
  const first = journal.filter((trip) => trip.id === firstFrom);
  return latestDistinct([...first, ...journal], 4, (trip) => placesOf(trip, words));
}
