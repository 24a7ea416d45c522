import type { Day } from '@/lib/rules/dates/day';
import { hasAllWords } from '@/lib/rules/text/fold';
import { statusOn } from '@/lib/rules/trips/status';
import { soonestFirst, type TripSummary } from '@/lib/rules/trips/summary';

/** Rows that share a card, under a section's title, a year label or both. */
export type TripGroup = {
  title?: 'Ongoing' | 'Upcoming' | 'Memories' | 'Also mentioned in';
  year?: string;
  nights: number;
  trips: TripSummary[];
};

/**
 * Sorts a journal, held latest first, into the Trips screen's groups. Trips whose title or address has all the words
 * go by status; of the others, those in `mentioned` come last. A memory counts in the year that it ended.
 */
export function groupTrips(journal: TripSummary[], today: Day, words: string[], mentioned?: Set<string>): TripGroup[] {
  const ongoing: TripSummary[] = [];
  const upcoming: TripSummary[] = [];
  const others: TripSummary[] = [];
  const years: TripGroup[] = [];
  let current: TripGroup | undefined;
  let yearStart = '';
  for (const trip of journal) {
    if (!hasAllWords(trip.key, words)) {
      if (mentioned?.has(trip.id)) others.push(trip);
      continue;
    }
    const status = statusOn(today, trip);
    if (status !== 'memory') {
      (status === 'ongoing' ? ongoing : upcoming).push(trip);
      continue;
    }
    if (!current || trip.endDate < yearStart) {
      yearStart = trip.endDate.slice(0, 4);
      current = { title: current ? undefined : 'Memories', year: yearStart, nights: 0, trips: [] };
      years.push(current);
    }
    current.trips.push(trip);
    current.nights += trip.nights;
  }
  const groups: TripGroup[] = [
    { title: 'Ongoing', nights: 0, trips: ongoing.sort(soonestFirst) },
    { title: 'Upcoming', nights: 0, trips: upcoming.reverse().sort(soonestFirst) },
    ...years,
    { title: 'Also mentioned in', nights: 0, trips: others },
  ];
  return groups.filter((group) => group.trips.length > 0);
}
