import { type Day, yearOf } from '@/lib/rules/dates/day';
import { inMonth, type QueryReading } from '@/lib/rules/search/query';
import { nightsByYear } from '@/lib/rules/search/totals';
import { hasAllWords } from '@/lib/rules/text/fold';
import { statusOn } from '@/lib/rules/trips/status';
import { soonestFirst, type TripSummary } from '@/lib/rules/trips/summary';

/** Rows that share a card, under a section's title, a year label or both. */
export type TripGroup = {
  title?: string;
  /** The trips only mention the search words. */
  mentions?: boolean;
  /** `nights` are all that the list has in the year. They are `mixed` when those are not simply the rows' own. */
  year?: { number: number; nights: number; mixed: boolean };
  trips: TripSummary[];
};

function memoriesByYear(memories: TripSummary[], shown: TripSummary[], others: TripSummary[]): TripGroup[] {
  const nights = nightsByYear(shown);
  const groups: Required<Pick<TripGroup, 'year' | 'trips'>>[] = [];
  const mixed = new Set(others.filter((trip) => trip.nights > 0).map((trip) => yearOf(trip.startDate)));
  let yearStart = '';
  for (const trip of memories) {
    if (!yearStart || trip.endDate < yearStart) {
      yearStart = trip.endDate.slice(0, 4);
      groups.push({
        year: { number: Number(yearStart), nights: nights.get(Number(yearStart)) ?? 0, mixed: false },
        trips: [],
      });
    }
    groups[groups.length - 1].trips.push(trip);
    if (trip.startDate < yearStart)
      for (let year = yearOf(trip.startDate); year <= Number(yearStart); year++) mixed.add(year);
  }
  return groups.map(({ year, trips }, index) => ({
    title: index === 0 ? 'Memories' : undefined,
    year: { ...year, mixed: mixed.has(year.number) },
    trips,
  }));
}

/**
 * Sorts trips, held latest first, into the Trips screen's groups. Those whose title or address fits a reading of the
 * query go by status. Of the others, those that `mentioned` has for a reading come last.
 */
export function groupTrips(
  journal: TripSummary[],
  today: Day,
  readings: QueryReading[],
  mentioned: Set<string>[] = [],
): { groups: TripGroup[]; shown: TripSummary[] } {
  const shown: TripSummary[] = [];
  const found: Record<string, TripSummary[]> = { ongoing: [], upcoming: [], memory: [], mention: [] };
  for (const trip of journal) {
    let kind = '';
    for (let index = 0; index < readings.length; index++) {
      if (!inMonth(trip, readings[index].month)) continue;
      if (hasAllWords(trip.key, readings[index].words)) kind = statusOn(today, trip);
      else if (mentioned[index]?.has(trip.id)) kind ||= 'mention';
    }
    if (!kind) continue;
    found[kind].push(trip);
    shown.push(trip);
  }
  const { ongoing, upcoming, memory, mention } = found;
  const groups: TripGroup[] = [
    { title: 'Ongoing', trips: ongoing.sort(soonestFirst) },
    { title: 'Upcoming', trips: upcoming.reverse().sort(soonestFirst) },
    ...memoriesByYear(memory, shown, [...ongoing, ...upcoming, ...mention]),
    { title: mention.length < shown.length ? 'Also mentioned in' : 'Mentioned in', mentions: true, trips: mention },
  ];
  return { groups: groups.filter((group) => group.trips.length > 0), shown };
}
