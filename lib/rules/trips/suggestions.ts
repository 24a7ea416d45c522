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

/** One recent trip for each address that fits what is typed. */
export function suggestPlaces(journal: TripSummary[], typed: string): TripSummary[] {
  const words = queryWords(typed);
  return latestDistinct(journal, 4, (trip) => {
    if (!trip.where || !hasAllWords(trip.key, words)) return [];
    const address = trip.key.slice(trip.key.lastIndexOf('\n') + 1);
    return hasAllWords(address, words) ? [[`${address} ${trip.lat}`, trip]] : [];
  });
}
