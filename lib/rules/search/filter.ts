import { remembered } from '@/lib/rules/remembered';
import { fold } from '@/lib/rules/text/fold';
import type { Scope } from '@/lib/rules/totals/count';
import { spanOfYear, yearsOf } from '@/lib/rules/totals/periods';
import { countriesOf, tripsDuring, type TripSummary } from '@/lib/rules/trips/summary';

export type TripFilter = { year?: number; companion?: string; country?: string; leastRating?: number };

export const isFiltering = (filter: TripFilter): boolean => Object.values(filter).some(Boolean);

/** "zoe" and "Zoë" are one person. */
const personOf = remembered(fold);

/** Whether a trip's address or any of its stops is in a country. */
export const goesTo = (trip: TripSummary, country: string): boolean =>
  trip.country === country || Boolean(trip.stops?.some((stop) => stop.country === country));

/** What totals count under a filter: a year's own nights, and only those that Countries gives to its country. */
export function scopeOf(journal: TripSummary[], { year, country }: TripFilter): Scope {
  return { period: year ? spanOfYear(year) : undefined, only: country ? { country, journal } : undefined };
}

export function applyFilter(
  journal: TripSummary[],
  { year, companion, country, leastRating = 0 }: TripFilter,
): TripSummary[] {
  const trips = year ? tripsDuring(journal, spanOfYear(year)) : journal;
  if (!companion && !country && !leastRating) return trips;
  const person = companion && personOf(companion);
  return trips.filter(
    (trip) =>
      trip.rating >= leastRating &&
      (!country || goesTo(trip, country)) &&
      (!person || trip.companions.some((name) => personOf(name) === person)),
  );
}

/** What the journal can be filtered by: years from the latest, and names in alphabetical order. */
export function filterChoices(journal: TripSummary[]): { year: number[]; companion: string[]; country: string[] } {
  const [people, countries] = [new Map<string, string>(), new Set<string>()];
  for (const trip of journal) {
    for (const name of trip.companions) people.set(personOf(name), name);
    for (const country of countriesOf(trip)) countries.add(country);
  }
  return {
    year: yearsOf(journal),
    companion: [...people.keys()].sort().flatMap((person) => people.get(person) ?? []),
    country: [...countries].sort(),
  };
}
