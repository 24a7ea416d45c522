import { yearOf } from '@/lib/rules/dates/day';
import { remembered } from '@/lib/rules/remembered';
import { fold } from '@/lib/rules/text/fold';
import { tripsDuring, type TripSummary } from '@/lib/rules/trips/summary';

export type TripFilter = { year?: number; companion?: string; country?: string; leastRating?: number };

export const isFiltering = (filter: TripFilter): boolean => Object.values(filter).some(Boolean);

/** "zoe" and "Zoë" are one person. */
const personOf = remembered(fold);

export function applyFilter(
  journal: TripSummary[],
  { year, companion, country, leastRating = 0 }: TripFilter,
): TripSummary[] {
  const trips = year ? tripsDuring(journal, { startDate: `${year}-01-01`, endDate: `${year}-12-31` }) : journal;
  if (!companion && !country && !leastRating) return trips;
  const person = companion && personOf(companion);
  return trips.filter(
    (trip) =>
      trip.rating >= leastRating &&
      (!country || trip.country === country) &&
      (!person || trip.companions.some((name) => personOf(name) === person)),
  );
}

/** What the journal can be filtered by: years from the latest, and names in alphabetical order. */
export function filterChoices(journal: TripSummary[]): { year: number[]; companion: string[]; country: string[] } {
  const [years, people, countries] = [new Set<number>(), new Map<string, string>(), new Set<string>()];
  for (const trip of journal) {
    for (let year = yearOf(trip.startDate); year <= yearOf(trip.endDate); year++) years.add(year);
    for (const name of trip.companions) people.set(personOf(name), name);
    if (trip.country) countries.add(trip.country);
  }
  return {
    year: [...years].sort((a, b) => b - a),
    companion: [...people.keys()].sort().flatMap((person) => people.get(person) ?? []),
    country: [...countries].sort(),
  };
}
