import { type Day, yearOf } from '@/lib/rules/dates/day';
import { goesTo } from '@/lib/rules/search/filter';
import { inMonth, type QueryReading } from '@/lib/rules/search/query';
import { hasAllWords } from '@/lib/rules/text/fold';
import { type Count, countTrips, type Scope } from '@/lib/rules/totals/count';
import { statusOn, type TripStatus } from '@/lib/rules/trips/status';
import { soonestFirst, type TripSummary } from '@/lib/rules/trips/summary';

/** Rows that share a card, under a section's title, a year label or both. */
export type TripGroup = {
  title?: string;
  /** The trips only mention the search words. */
  mentions?: boolean;
  /** `nights` are all the past ones that the list has in the year. They are `mixed` when not simply the rows' own. */
  year?: { number: number; trips: number; nights: number; mixed: boolean };
  trips: TripSummary[];
};

function memoriesByYear(memories: TripSummary[], nights: Map<number, number>, others: TripSummary[]): TripGroup[] {
  const groups: Required<Pick<TripGroup, 'year' | 'trips'>>[] = [];
  const mixed = new Set(others.filter((trip) => trip.nights > 0).map((trip) => yearOf(trip.startDate)));
  let yearStart = '';
  for (const trip of memories) {
    if (!yearStart || trip.endDate < yearStart) {
      yearStart = trip.endDate.slice(0, 4);
      const number = Number(yearStart);
      groups.push({ year: { number, trips: 0, nights: nights.get(number) ?? 0, mixed: false }, trips: [] });
    }
    const group = groups[groups.length - 1];
    group.trips.push(trip);
    if (!trip.idea) group.year.trips++;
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
 * Sorts trips, held latest first, into the Trips screen's groups, and counts them. Those whose title or places fit a
 * reading of the query go by status, though trips in a country that it names put the rest after them. Of the others,
 * those that `mentioned` has for a reading come last.
 */
export function groupTrips(
  journal: TripSummary[],
  today: Day,
  readings: QueryReading[],
  mentioned: Set<string>[] = [],
  scope: Scope = {},
): { groups: TripGroup[]; shown: TripSummary[]; count: Count } {
  const shown: TripSummary[] = [];
  const found: Record<string, TripSummary[]> = { country: [], words: [], mention: [] };
  for (const trip of journal) {
    let fit = '';
    for (let index = 0; index < readings.length && fit !== 'country'; index++) {
      const { words, month, country } = readings[index];
      if (!inMonth(trip, month)) continue;
      const worded = hasAllWords(trip.key, words);
      if (country && (worded || country.code) && goesTo(trip, country.name)) fit = 'country';
      else if (worded) fit = 'words';
      else if (mentioned[index]?.has(trip.id)) fit ||= 'mention';
    }
    if (!fit) continue;
    found[fit].push(trip);
    shown.push(trip);
  }
  const { country, words, mention } = found;
  const [first, rest] = country.length > 0 ? [country, words] : [words, []];
  const byStatus: Record<TripStatus, TripSummary[]> = { ongoing: [], upcoming: [], memory: [] };
  for (const trip of first) byStatus[statusOn(today, trip)].push(trip);
  const { ongoing, upcoming, memory } = byStatus;
  const count = countTrips(shown, today, scope);
  // A trip that ends after the filter's year is under a later year's label, whose nights lie outside that period.
  const { nightsByYear } = scope.period ? countTrips(shown, today, { only: scope.only }) : count;
  const others = [...ongoing, ...rest, ...mention].filter((trip) => trip.startDate < today);
  const groups: TripGroup[] = [
    { title: 'Ongoing', trips: ongoing.sort(soonestFirst) },
    { title: 'Upcoming', trips: upcoming.reverse().sort(soonestFirst) },
    ...memoriesByYear(memory, nightsByYear, others),
    { title: 'Other matches', trips: rest },
    { title: mention.length < shown.length ? 'Also mentioned in' : 'Mentioned in', mentions: true, trips: mention },
  ];
  return { groups: groups.filter((group) => group.trips.length > 0), shown, count };
}
